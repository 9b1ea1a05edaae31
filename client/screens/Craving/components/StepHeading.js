import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText, Stack } from "../../../components";

/** A step's centred text. `title` is announced, because screen reader focus stays on the footer. */
const StepHeading = ({ label, title, titleVariant = "title", body }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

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
