import { screen } from "@testing-library/react-native";
import { mainNavigation } from "../../client/navigation/navigationActions";
import { setMode } from "../../dev/fakeModes";
import { openJourney } from "../support/openJourney";
import { pressControl } from "../support/renderApp";

const openCard = async (options) => {
  const services = await openJourney({ isPremium: true, ...options });
  await pressControl("One week, earned");
  await pressControl("Share a card");
  return services;
};

test("the card shows the money kept on the date of the badge", async () => {
  await openCard();
  expect(screen.getByLabelText(/^Card preview/)).toHaveAccessibleName(
    "Card preview: One week, 7 alcohol-free days, £60.00 kept, 16 January 2027",
  );
});

test("the money can be left out", async () => {
  await openCard();
  await pressControl("Show money kept", "switch");
  expect(screen.getByLabelText(/^Card preview/)).not.toHaveTextContent(/£/);
});

test("an unset spend has no money switch", async () => {
  await openCard({ profile: { costPerDrink: null } });
  expect(screen.queryByRole("switch")).toBeNull();
});

test("Share passes the captured image to the share sheet", async () => {
  const { files } = await openCard();
  await pressControl("Share");
  expect(files.sharedFiles).toEqual([
    { uri: "file:///cache/capture.png", mimeType: "image/png" },
  ]);
});

test("a failed capture is reported", async () => {
  await openCard();
  setMode("viewCapture", "failing");
  await pressControl("Share");
  expect(screen.getByText(/couldn't be shared/)).toBeOnTheScreen();
});

test("a free user is led to the paywall", async () => {
  await openCard({ isPremium: false });
  await pressControl("Share with Premium");
  expect(mainNavigation.ref.getCurrentRoute().name).toBe("Paywall");
});
