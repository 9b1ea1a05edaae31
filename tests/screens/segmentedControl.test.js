import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SegmentedControl } from "../../client/components";

const OPTIONS = [
  { value: 30, label: "30 days" },
  { value: 365, label: "Year" },
];

test("a segment has a role that the platform's screen reader speaks", () => {
  const expectedRole = Platform.select({ ios: "button", android: "tab" });
  render(<SegmentedControl label="Range" options={OPTIONS} value={365} />);
  expect(screen.getByRole(expectedRole, { name: "Year" })).toBeSelected();
});
