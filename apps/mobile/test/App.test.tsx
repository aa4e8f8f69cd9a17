import { screen } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";
import {
  ARTICLES,
  setUpOneRegionApp,
} from "../../../test/support/oneRegionApp";
import { en } from "../src/i18n/locales/en";

jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

const HIDDEN_TOO = { includeHiddenElements: true };

const app = setUpOneRegionApp();
beforeEach(() => useReducedMotion.mockReturnValue(false));

it("opens every tab, a region and its weather", async () => {
  await app.launch();
  expect(screen.getByTestId("region-CH-1111", HIDDEN_TOO)).toBeTruthy();
  await app.press(/^Hochtal, level 2, Moderate, Wind slab, north/);
  expect(screen.getByText("About wind_slab.")).toBeVisible();
  await app.press("Weather here");
  expect(screen.getByText("Forecast for 2400 m")).toBeVisible();
  await app.press("Back");
  await app.press("Back");

  await app.press("Map");
  expect(screen.getByRole("button", { name: "Download area" })).toBeVisible();
  await app.press("Tours");
  expect(screen.getByText("No tours yet")).toBeVisible();
  await app.press("Knowledge");
  expect(screen.getByText("Saved for offline reading")).toBeVisible();
  await app.press("More");
  for (const name of [
    /^Offline areas/i,
    /shop/i,
    /^Storage/,
    /^Disclaimer/,
    /^About/,
  ]) {
    await app.press(name);
    expect(screen.getAllByRole("heading").at(-1)).toHaveTextContent(name);
    await app.press("Back");
  }
});

it("opens every article", async () => {
  await app.launch();
  await app.press("Knowledge");
  for (const category of new Set(ARTICLES.map((entry) => entry.category))) {
    await app.press(new RegExp(`^${en.knowledge.category[category]}`));
    for (const { title } of ARTICLES.filter(
      (entry) => entry.category === category,
    )) {
      await app.press(new RegExp(title));
      expect(screen.getByRole("heading", { name: title })).toBeVisible();
    }
    await app.press("Back");
    await app.press("Back");
  }
});

it("keeps the other screens working when one crashes", async () => {
  let isBroken = true;
  function Map() {
    if (isBroken) throw new Error("The map view crashed");
  }
  await app.launch({ mapView: { Map } });
  await app.press("Map");
  expect(screen.getByText("This screen stopped working")).toBeVisible();
  expect(app.consoleErrors.splice(0)).toEqual([
    expect.stringContaining("The map view crashed"),
  ]);

  await app.press("Bulletin");
  await app.press(/^Hochtal, level 2/);
  expect(screen.getByText("Level 2 of 5", { exact: false })).toBeVisible();
  await app.press("Back");
  await app.press("Map");
  isBroken = false;
  await app.press("Retry");
  expect(screen.getByRole("button", { name: "Download area" })).toBeVisible();
});

it.each([
  [false, "default"],
  [true, "none"],
])(
  "with reduced motion %s, screens open with %s",
  async (isReduced, expectedAnimation) => {
    useReducedMotion.mockReturnValue(isReduced);
    await app.launch();
    await app.press(/^Hochtal/);
    const top = screen.root.findAllByType("RNSScreen").at(-1);
    expect(top.props.stackAnimation).toBe(expectedAnimation);
  },
);

it("shows a toast once: over an open sheet, and on after that closes", async () => {
  const { keyValueStore } = await app.launch();
  await app.press("More");
  await app.press(/^Units/);
  keyValueStore.failsToWrite = true;
  await app.press(/^Imperial/, "radio");
  const toast = () => screen.queryByText(/could not be saved/);
  expect(screen.getByTestId("sheet-overlay")).toContainElement(toast());
  await app.press("Close");
  expect(toast()).toBeVisible();
  await app.advanceTime(6000);
  expect(toast()).toBeNull();
});
