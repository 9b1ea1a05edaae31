import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Divider, ListRow, SectionLabel } from "../../../components";
import {
  PLAN_OUTCOME_LABELS,
  PLAN_TYPE_LABELS,
} from "../../../constants/plans";
import { colors, radii, sizes, spacing } from "../../../constants/theme";
import { getLocalDate } from "../../../domain/dates";
import { useToday } from "../../../hooks/useToday";
import {
  formatDate,
  formatInstantTime,
  formatWeekdayAndDate,
} from "../../../utils/format";

const MAX_DATE_FONT_SCALE = 1.3;

const listDetails = (plan, { isPast, date, today }) => [
  isPast ? PLAN_OUTCOME_LABELS[plan.status] : PLAN_TYPE_LABELS[plan.type],
  `${formatDate(date, { weekday: "short" })} ${formatInstantTime(plan.at)}`,
  date.slice(0, 4) !== today.slice(0, 4) && date.slice(0, 4),
  !isPast && plan.menu && "menu ready",
];

/** One row of a virtualized section, which draws its part of the section's card. The first has `sectionTitle`. */
const PlanRow = ({ plan, isPast, sectionTitle, isLast }) => {
  const navigation = useNavigation();
  const today = useToday();
  const date = getLocalDate(plan.at);
  const description = listDetails(plan, { isPast, date, today })
    .filter(Boolean)
    .join(" · ");

  return (
    <View>
      {sectionTitle && (
        <View style={styles.sectionTitle}>
          <SectionLabel>{sectionTitle}</SectionLabel>
        </View>
      )}
      <View
        style={[
          styles.row,
          sectionTitle && styles.first,
          isLast && styles.last,
        ]}
      >
        {!sectionTitle && <Divider style={styles.divider} />}
        <ListRow
          title={plan.title}
          description={description}
          label={`${plan.title}, ${formatWeekdayAndDate(date, today)}, ${description}`}
          leading={
            <View style={styles.date}>
              <AppText
                variant="small"
                maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
              >
                {formatDate(date, { month: "short" })}
              </AppText>
              <AppText
                variant="heading"
                color={isPast ? "muted" : "strong"}
                maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
              >
                {Number(date.slice(8))}
              </AppText>
            </View>
          }
          onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  sectionTitle: { marginVertical: spacing.md },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderLeftWidth: sizes.outline,
    borderRightWidth: sizes.outline,
  },
  first: {
    borderTopWidth: sizes.outline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: sizes.outline,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: {
    marginLeft: spacing.lg + sizes.iconTile + spacing.md,
    marginRight: spacing.lg,
  },
  date: { minWidth: sizes.iconTile, alignItems: "center" },
});

export default memo(PlanRow);
