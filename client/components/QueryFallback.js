import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, spacing } from "../constants/theme";
import EmptyState from "./EmptyState";

/** The loading or failed state of a `useQuery` or `usePagedQuery` result. */
const QueryFallback = ({ query }) =>
  query.status === "failed" ? (
    <EmptyState
      icon="cloudy-night-outline"
      title="This didn't load"
      message="Everything you saved is still on this phone."
      actionLabel="Try again"
      onAction={query.reload}
    />
  ) : (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.muted}
      style={styles.indicator}
    />
  );

const styles = StyleSheet.create({
  indicator: { padding: spacing.xxl },
});

export default QueryFallback;
