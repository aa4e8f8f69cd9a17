import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { DAVOS, setUpSampleApp } from "../../../../../test/support/sampleApp";

const GERMAN_BULLETIN_TEXT = /Hinter Kämmen/;

const app = setUpSampleApp();

describe("a new language", () => {
  beforeEach(async () => {
    await app.launch({ pins: [DAVOS] });
    await app.press(/^Davos,/, "Back", "More", /^Language/, "Deutsch");
  });

  it("refetches the bulletin", async () => {
    await app.press("Bulletin", /^Davos,/);
    expect(screen.getByText(GERMAN_BULLETIN_TEXT)).toBeVisible();
  });

  it("is no change of the bulletin", async () => {
    await app.press("Bulletin", /^Davos,/);
    expect(screen.UNSAFE_queryAllByProps({ role: "status" })).toHaveLength(0);
  });

  it("labels the cached text while there is no signal", async () => {
    await app.setSwitches({ airplaneMode: true });
    await app.press(/^Sprache/, "English", "Bulletin", /^Davos,/);
    expect(screen.getByText(/texts are in German for now/)).toBeVisible();
    expect(screen.getByText(GERMAN_BULLETIN_TEXT)).toBeVisible();
  });
});

describe("imperial units, after a restart without signal", () => {
  beforeEach(async () => {
    await app.launch({ pins: [DAVOS] });
    await app.press("More", /^Units/, /^Imperial/);
    await app.launch({ airplaneMode: true });
    await app.press(/^Davos,/);
  });

  it("round the bulletin's 2200 m towards the wider zone", () => {
    expect(screen.getByText("Above 7,200 ft")).toBeVisible();
  });

  it("apply to the forecast's elevation", async () => {
    await app.press("Weather here");
    expect(screen.getByText(/^Forecast for \d+\sft$/)).toBeVisible();
  });

  it("apply to each weather measure", async () => {
    await app.press("Weather here");
    for (const label of [
      /^Temperature: .*°F$/,
      /^Snowfall: .*\sin\/h$/,
      /^Snow depth: .*\sin$/,
      /^Wind: .*\smph$/,
    ])
      expect(screen.getByLabelText(label)).toBeVisible();
  });
});

describe("More, without signal", () => {
  beforeEach(async () => {
    await app.launch({ airplaneMode: true });
    await app.press("More");
  });

  it("shows the disclaimer", async () => {
    await app.press(/^Disclaimer/);
    expect(screen.getByText("Routes are not for navigation")).toBeVisible();
  });

  it.each([
    [
      /^WSL Institute for Snow and Avalanche Research SLF/,
      "https://www.slf.ch",
    ],
    [/^CC BY 4.0/, "https://creativecommons.org/licenses/by/4.0/"],
  ])("links the credit %s to %s", async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await app.press(/^About Lavina/, name);
    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it("shows a licence with its packages' notices", async () => {
    await app.press(/^About Lavina/, /^ISC/);
    expect(screen.getByTestId("sheet")).toHaveTextContent(
      /Permission to use.*d3-shapeCopyright/s,
    );
  });
});

it("says that a setting could not be stored, and keeps the old one", async () => {
  await app.launch({ airplaneMode: true });
  app.keyValueStore.failsToWrite = true;
  await app.press("More", /^Units/, /^Imperial/);
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByRole("radio", { name: /^Metric/ })).toBeChecked();
});

describe("Clear weather and articles", () => {
  const listRows = () => [...app.keyValueStore.rows].sort();
  let previousRows;

  beforeEach(async () => {
    await app.launch({ pins: [DAVOS] });
    await app.setSwitches({ airplaneMode: true });
    for (const name of ["settings", "wallet", "tours", "tourTrack/a"])
      app.keyValueStore.rows.set(`lavina/${name}`, "user data");
    previousRows = listRows();
    await app.press("More", /^Storage/, /Clear weather and articles/);
  });

  it("removes nothing on Cancel", async () => {
    await app.press("Cancel");
    expect(listRows()).toEqual(previousRows);
    expect(screen.getByLabelText(/^Weather: [1-9]\sKB/)).toBeVisible();
  });

  it("removes only those rows", async () => {
    await app.press("Clear");
    expect(listRows()).toEqual(
      previousRows.filter(([key]) => !/^lavina\/(weather|article)/.test(key)),
    );
  });

  it("says what it cleared", async () => {
    await app.press("Clear");
    expect(screen.getByText(/^\d+\sKB cleared\. The articles/)).toBeVisible();
    expect(screen.getByLabelText(/^Weather: 0\sKB/)).toBeVisible();
  });
});
