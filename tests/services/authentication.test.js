import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";
import { createAuthenticationService } from "../../client/services/authentication";

jest.mock("expo-local-authentication");

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const service = createAuthenticationService();

const mockPhone = ({
  level = SecurityLevel.SECRET,
  hasHardware = true,
  isEnrolled = true,
  types = [],
  result,
}) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(
    types,
  );
  LocalAuthentication.authenticateAsync.mockResolvedValue(result);
};

test("the prompt allows the passcode fallback", async () => {
  mockPhone({ result: { success: true } });
  await service.authenticate("Unlock Morrow");
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: "Unlock Morrow",
    disableDeviceFallback: false,
  });
});

test.each([
  ["user_cancel", "cancelled"],
  ["lockout", "lockout"],
  ["authentication_failed", "failed"],
  ["not_enrolled", "failed"],
])(
  "with a passcode, the error %s is the outcome %s",
  async (error, expected) => {
    mockPhone({ result: { success: false, error } });
    expect(await service.authenticate("Unlock")).toBe(expected);
  },
);

test.each(["passcode_not_set", "not_enrolled"])(
  "without a passcode, the error %s is the outcome noPasscode",
  async (error) => {
    mockPhone({ level: SecurityLevel.NONE, result: { success: false, error } });
    expect(await service.authenticate("Unlock")).toBe("noPasscode");
  },
);

test.each([
  ["available", {}],
  ["noPasscode", { level: SecurityLevel.NONE }],
  ["noHardware", { hasHardware: false }],
  ["notEnrolled", { isEnrolled: false }],
])("the status %s is reported", async (status, phone) => {
  mockPhone(phone);
  expect((await service.getBiometrics()).status).toBe(status);
});

test("an unavailable face sensor is a denied permission only on iOS", async () => {
  mockPhone({
    hasHardware: false,
    types: [AuthenticationType.FACIAL_RECOGNITION],
  });
  expect(await service.getBiometrics()).toEqual(
    Platform.select({
      ios: { kind: "faceId", status: "denied" },
      android: { kind: "generic", status: "noHardware" },
    }),
  );
});
