import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  Divider,
  IconTile,
  Stack,
} from "../../../components";
import { getLocalDate } from "../../../domain/dates";
import { getSyncStatus } from "../../../domain/syncStatus";
import { useToday } from "../../../hooks/useToday";
import { syncNow } from "../../../stores/syncEngine";
import { useSyncStatusStore } from "../../../stores/syncStatusStore";
import {
  formatInstantTime,
  formatNumber,
  formatRelativeDate,
} from "../../../utils/format";
import { STATUS_TEXT } from "../statusText";
import SyncProgress from "./SyncProgress";

const formatSyncTime = (instant, today) =>
  `${formatRelativeDate(getLocalDate(instant), today)}, ${formatInstantTime(instant)}`;

const DetailRow = ({ label, value }) => (
  <Stack
    isRow
    isWrapping
    gap="xs"
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    style={styles.detail}
  >
    <AppText color="muted">{label}</AppText>
    <AppText variant="bodyBold">{value}</AppText>
  </Stack>
);

const SyncStatusCard = () => {
  const navigation = useNavigation();
  const today = useToday();
  const state = useSyncStatusStore();
  const { lastSuccessAt } = state.queueState;
  const status = getSyncStatus(state);
  const { icon, color, title, message } = STATUS_TEXT[status];
  const pendingCount =
    state.progress?.phase === "push"
      ? state.progress.totalCount - state.progress.doneCount
      : state.pendingCount;

  return (
    <Card tone={color === "danger" ? undefined : color}>
      <Stack isRow style={styles.header}>
        <IconTile name={icon} color={color} />
        <Stack gap="xs" isFlexible>
          <AppText variant="heading" role="heading" aria-live="polite">
            {title}
          </AppText>
          <AppText variant="small" color="body">
            {message}
          </AppText>
        </Stack>
      </Stack>
      <SyncProgress />
      <Divider />
      <DetailRow
        label="Last synced"
        value={
          lastSuccessAt && !state.isJoining
            ? formatSyncTime(lastSuccessAt, today)
            : "Not yet"
        }
      />
      <DetailRow
        label="Changes waiting"
        value={pendingCount > 0 ? formatNumber(pendingCount) : "None"}
      />
      {status === "conflict" ? (
        <Button
          label="Choose now"
          isCompact
          onPress={() => navigation.navigate("SyncJoin")}
        />
      ) : (
        <Button
          variant="tonal"
          color="secondary"
          icon="sync-outline"
          label="Sync now"
          isCompact
          isLoading={state.isSyncing}
          onPress={syncNow}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: "flex-start" },
  detail: { justifyContent: "space-between" },
});

export default SyncStatusCard;
