import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import helplinesByRegion from "../../client/content/helplines.json";
import { getLocale } from "../../client/utils/locale";
import { pressControl, renderApp } from "../support/renderApp";

const openSupport = async (regionCode = "GB") => {
  jest.replaceProperty(getLocale(), "regionCode", regionCode);
  await renderApp();
  await pressControl(/Read this first/, "link");
};

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue();
});

test("the withdrawal warning opens before Setup", async () => {
  await openSupport();
  expect(
    screen.getByText("Stopping suddenly can be dangerous"),
  ).toBeOnTheScreen();
});

test.each([
  ["GB", "tel:999"],
  ["US", "tel:911"],
  ["AU", "tel:000"],
])("the emergency button in %s opens %s", async (regionCode, expectedUrl) => {
  await openSupport(regionCode);
  await pressControl(/^Call \d/);
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test("a helpline is dialled without separators", async () => {
  await openSupport("US");
  await pressControl(/^Call SAMHSA/);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:18006624357");
});

test("a call that cannot start shows the number", async () => {
  Linking.openURL.mockRejectedValue(new Error("No activity handles tel:"));
  await openSupport();
  await pressControl(/^Call Samaritans/);
  expect(screen.getByText(/You can dial 116 123/)).toBeOnTheScreen();
});

test.each(["ZA", null])(
  "region %s shows the general line",
  async (regionCode) => {
    await openSupport(regionCode);
    expect(
      screen.getByText(/^Call your local emergency number/),
    ).toBeOnTheScreen();
  },
);

test("every number has a source address", () => {
  const entries = Object.values(helplinesByRegion).flatMap((region) => [
    region.emergency,
    ...region.helplines,
  ]);
  expect(entries.filter(({ source }) => !URL.canParse(source))).toEqual([]);
});
