import { defineMode } from "./fakeModes";

const getOutcome = defineMode("authentication", [
  "success",
  "cancelled",
  "failed",
  "lockout",
]);

const getStatus = defineMode("biometrics", [
  "available",
  "notEnrolled",
  "noHardware",
  "denied",
  "noPasscode",
]);

/** Records the message of each prompt in `promptMessages`. */
export const createAuthenticationFake = () => {
  const promptMessages = [];
  return {
    promptMessages,
    getBiometrics: async () => ({
      kind: getStatus() === "noHardware" ? "generic" : "faceId",
      status: getStatus(),
    }),
    authenticate: async (promptMessage) => {
      promptMessages.push(promptMessage);
      return getStatus() === "noPasscode" ? "noPasscode" : getOutcome();
    },
  };
};
