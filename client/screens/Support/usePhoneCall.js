import { useState } from "react";
import { Linking } from "react-native";

/**
 * `startCall` opens the dialler with the digits of `displayedNumber`. A failure sets `error`
 * and not a toast, because Support also opens while locked, when toasts are hidden.
 */
export const usePhoneCall = (displayedNumber) => {
  const [error, setError] = useState(null);

  const startCall = async () => {
    setError(null);
    try {
      await Linking.openURL(`tel:${displayedNumber.replace(/\D/g, "")}`);
    } catch {
      setError(
        `The call didn't start. You can dial ${displayedNumber} from any phone.`,
      );
    }
  };

  return { startCall, error };
};
