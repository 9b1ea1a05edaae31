import { screen } from "@testing-library/react-native";
import { setMode } from "../../dev/fakeModes";
import { createProfile } from "../support/factories";
import { launchApp, pressControl, renderApp } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const launchWithFailingDatabase = async () => {
  const services = await createTestServices({ fixture: "day-48" });
  setMode("database", "open-fails");
  await launchApp(services);
};

test("a database that failed to open can be retried", async () => {
  await launchWithFailingDatabase();
  setMode("database", "working");
  await pressControl("Try again");
  expect(screen.getByRole("heading", { name: "Day 48" })).toBeOnTheScreen();
});

test("a database from a newer version asks for an update", async () => {
  const services = await createTestServices();
  await (
    await services.database.openConnection()
  ).execAsync("PRAGMA user_version = 999");
  await launchApp(services);
  expect(screen.getByText("Please update Morrow")).toBeOnTheScreen();
});

describe("a screen that throws", () => {
  const ThrowingDatePicker = () => {
    throw new Error("DatePicker failed to render");
  };

  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    await renderApp({
      records: { Profile: [createProfile()] },
      services: { DatePicker: ThrowingDatePicker },
    });
    await pressControl("Settings");
    await pressControl(/^Start date/);
  });

  afterEach(() => console.error.mockRestore());

  test("shows a retry state", () => {
    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  test("still opens breathing", async () => {
    await pressControl("Need a minute");
    expect(screen.getByText("Breathe in")).toBeOnTheScreen();
  });
});
