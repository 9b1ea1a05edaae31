import { isCopyReminderDue } from "../../client/domain/copyReminder";
import { createProfile } from "../support/factories";

const OVERDUE = {
  profile: createProfile(),
  lastExportAt: null,
  isDismissed: false,
  isSyncEnabled: false,
  today: "2027-06-01",
};

test("the reminder is not due while sync is on", () => {
  expect(isCopyReminderDue({ ...OVERDUE, isSyncEnabled: true })).toBe(false);
});

test.each([
  ["2027-05-03", false],
  ["2027-05-02", true],
])("with an export on %s, due is %s", (date, expected) => {
  expect(
    isCopyReminderDue({ ...OVERDUE, lastExportAt: Date.parse(date) }),
  ).toBe(expected);
});
