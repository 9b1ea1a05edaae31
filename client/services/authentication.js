import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { Platform } from "react-native";

const OUTCOMES_BY_ERROR = {
  user_cancel: "cancelled",
  system_cancel: "cancelled",
  app_cancel: "cancelled",
  lockout: "lockout",
};

const NO_PASSCODE_ERRORS = ["passcode_not_set", "not_enrolled"];

const hasPasscode = async () =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

// Android lists the sensors that exist, not the one that is enrolled, so it gets no specific kind.
const getKind = (types) => {
  if (Platform.OS === "ios" && types.length > 0) {
    return types.includes(AuthenticationType.FACIAL_RECOGNITION)
      ? "faceId"
      : "touchId";
  }
  return "generic";
};

const getStatus = async (kind) => {
  if (!(await hasPasscode())) {
    return "noPasscode";
  }
  if (!(await hasHardwareAsync())) {
    // iOS reports no hardware when the user denied this app the use of Face ID.
    return kind === "faceId" ? "denied" : "noHardware";
  }
  return (await isEnrolledAsync()) ? "available" : "notEnrolled";
};

export const createAuthenticationService = () => ({
  /**
   * `kind` is "faceId", "touchId" or "generic". `status` is "available",
   * "noPasscode", "noHardware", "denied" or "notEnrolled".
   */
  getBiometrics: async () => {
    const kind = getKind(await supportedAuthenticationTypesAsync());
    return { kind, status: await getStatus(kind) };
  },

  /** Returns "success", "cancelled", "lockout", "noPasscode" or "failed". */
  authenticate: async (promptMessage) => {
    const { success, error } = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    if (success) {
      return "success";
    }
    // "not_enrolled" can also mean that only the biometrics are gone, which must not unlock.
    if (NO_PASSCODE_ERRORS.includes(error) && !(await hasPasscode())) {
      return "noPasscode";
    }
    return OUTCOMES_BY_ERROR[error] ?? "failed";
  },
});
