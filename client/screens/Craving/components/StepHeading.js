import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText, Stack } from "../../../components";
import { useLockStore } from "../../../stores/lockStore";

/** A step's centred text. `title` is announced, because screen reader focus stays on the footer. */
const StepHeading = ({ label, title, titleVariant = "title", body }) => {
  const isLocked = useLockStore((state) => state.isLocked);

  useEffect(() => {
    if (!isLocked) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [isLocked, title]);

  return (
    <Stack gap="sm">
      {label && (
        <AppText variant="label" color="secondaryDeep" align="center">
          {label}
        </AppText>
      )}
      <AppText variant={titleVariant} role="heading" align="center">
        {title}
      </AppText>
      {body && <AppText align="center">{body}</AppText>}
    </Stack>
  );
};

export default StepHeading;
