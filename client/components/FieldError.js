import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { sizes } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Stack from "./Stack";

const FieldError = ({ message }) => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Stack isRow gap="xs">
      <Icon name="alert-circle" color="danger" size={sizes.iconSmall} />
      <AppText
        role="alert"
        variant="small"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </Stack>
  );
};

const styles = StyleSheet.create({
  message: { flex: 1 },
});

export default FieldError;
