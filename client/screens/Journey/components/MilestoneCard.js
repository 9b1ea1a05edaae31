import { StyleSheet, View } from "react-native";
import { AppText, Sunrise } from "../../../components";
import { colors, radii, sizes, spacing } from "../../../constants/theme";
import { formatDate, formatNumber } from "../../../utils/format";

const ASPECT_RATIO = 4 / 5;

/** The card is an image with a fixed layout, so its text ignores the system font scale. */
const CardText = (textProps) => (
  <AppText align="center" allowFontScaling={false} {...textProps} />
);

/** `ref` receives the view to capture, which has no rounded corners. `moneyText` is optional. */
const MilestoneCard = ({ ref, badge, moneyText }) => {
  const { dayCount, title, earnedDate } = badge;
  const unitText = dayCount === 1 ? "alcohol-free day" : "alcohol-free days";
  const description = [
    `Card preview: ${title}`,
    `${formatNumber(dayCount)} ${unitText}`,
    moneyText,
    formatDate(earnedDate),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <Sunrise sunPosition={0.5} sunElevation={0.25} />
        <View style={styles.sky}>
          <CardText variant="label" color="primaryLight">
            {title}
          </CardText>
          <CardText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(dayCount)}
          </CardText>
          <CardText variant="stat">{unitText}</CardText>
          {moneyText && (
            <CardText variant="bodyBold" color="primaryLight">
              {moneyText}
            </CardText>
          )}
        </View>
        <View style={styles.footer}>
          <CardText variant="bodyBold">Morrow</CardText>
          <CardText variant="small">{formatDate(earnedDate)}</CardText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderColor: colors.controlOutline,
    borderWidth: sizes.outline,
    borderRadius: radii.sheet,
  },
  card: {
    aspectRatio: ASPECT_RATIO,
    justifyContent: "space-between",
    backgroundColor: colors.page,
  },
  sky: { height: "64%", justifyContent: "center", gap: spacing.xs / 2 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

export default MilestoneCard;
