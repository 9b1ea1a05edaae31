import { StyleSheet, View } from "react-native";
import { spacing } from "../constants/theme";
import AppText from "./AppText";
import ChevronIcon from "./ChevronIcon";
import IconTile from "./IconTile";
import PressableBox from "./PressableBox";
import Stack from "./Stack";

/** `leading` replaces the icon tile and `trailing` replaces the chevron. Without `onPress` the row is static. */
const ListRow = ({
  icon,
  color = "primary",
  title,
  description,
  value,
  leading,
  trailing,
  onPress,
  style,
  ...pressableProps
}) => {
  const content = (
    <>
      {leading ?? <IconTile name={icon} color={color} />}
      <Stack gap={null} isFlexible>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyBold"
            color={color === "danger" ? "danger" : "strong"}
            style={styles.text}
          >
            {title}
          </AppText>
          {value && (
            <AppText color="muted" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {description && <AppText variant="small">{description}</AppText>}
      </Stack>
      {trailing ?? (onPress && <ChevronIcon />)}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <PressableBox
      label={[title, value, description].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.row, style]}
      {...pressableProps}
    >
      {content}
    </PressableBox>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});

export default ListRow;
