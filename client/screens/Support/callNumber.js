import { Linking } from "react-native";
import { showErrorToast } from "../../utils/toast";

/** Opens the dialler with the digits of `displayedNumber`. */
export const callNumber = (displayedNumber) =>
  Linking.openURL(`tel:${displayedNumber.replace(/\D/g, "")}`).catch(() =>
    showErrorToast(
      `The call didn't start. You can dial ${displayedNumber} from any phone.`,
    ),
  );
