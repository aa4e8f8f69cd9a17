import { screen } from "@testing-library/react-native";
import { DAVOS, setUpSampleApp } from "../../../../../test/support/sampleApp";

const FAILING_LIST = { fault: "error", faultPath: "articles" };
const FAILING_EQUIPMENT = { failingArticles: ["what-to-carry", "transceiver"] };

const app = setUpSampleApp();

describe("after a change of language without signal", () => {
  beforeEach(async () => {
    await app.launch();
    await app.setSwitches({ airplaneMode: true });
    await app.press("More", /^Language/, "Italiano", "Sapere", /^Soccorso/);
    await app.press(/^Companion rescue, .*in inglese/);
  });

  it("labels an article as being in the old language", () => {
    expect(screen.getByText(/restano nella lingua precedente/)).toBeVisible();
  });

  it("shows the translation once the signal is back", async () => {
    await app.setSwitches({ airplaneMode: false });
    expect(screen.getByRole("heading", { name: "Autosoccorso" })).toBeVisible();
    expect(screen.queryByText(/in inglese/)).toBeNull();
  });
});

describe("the sync", () => {
  it("is repeated by Retry after a failure", async () => {
    await app.launch(FAILING_LIST);
    await app.press("Knowledge");
    expect(screen.getByText("The articles could not be loaded")).toBeVisible();
    await app.setSwitches({ fault: "none" });
    await app.press("Retry");
    expect(screen.getByText("Saved for offline reading")).toBeVisible();
  });

  it("counts the articles that failed", async () => {
    await app.launch(FAILING_EQUIPMENT);
    await app.press("Knowledge");
    expect(
      screen.getByText(/^2 new or revised articles are still to load/),
    ).toBeVisible();
  });

  it("fills an empty category on Check now", async () => {
    await app.launch(FAILING_EQUIPMENT);
    await app.press("Knowledge", "Equipment, 0 articles");
    expect(screen.getByText("No articles here yet")).toBeVisible();
    await app.setSwitches({ failingArticles: [] });
    await app.press("Check now");
    expect(
      screen.getByRole("button", { name: /^What to carry/ }),
    ).toBeVisible();
  });

  it("does not promise offline reading on a full phone", async () => {
    await app.launch(FAILING_LIST);
    await app.press("Knowledge");
    app.keyValueStore.failsToWrite = true;
    await app.setSwitches({ fault: "none" });
    await app.returnToForeground();
    expect(
      screen.getByText(/^Could not be saved for offline reading/),
    ).toBeVisible();
    expect(screen.getByLabelText("Rescue, 3 articles")).toBeVisible();
  });
});

it.each([
  ["revision", { revisedArticles: ["wind-slab"] }, /This article was revised/],
  [
    "withdrawal",
    { withdrawnArticles: ["wind-slab"] },
    /This article was withdrawn/,
  ],
])("shows an open article's %s", async (_, switches, expected) => {
  await app.launch();
  await app.press("Knowledge", /^Avalanche problems/, /^Wind slab/);
  await app.setSwitches(switches);
  await app.returnToForeground();
  expect(screen.getByText(expected)).toBeVisible();
});

describe("an explanation in the bulletin", () => {
  beforeEach(async () => {
    await app.launch({ pins: [DAVOS], failingArticles: ["wet-snow"] });
    await app.press(/^Davos,/);
  });

  it.each([
    ["a problem", /^Wind slab/, /Wind picks up snow/],
    ["the rose", /^north-west to east/, "Both have to match"],
  ])("links %s to its article", async (_, name, expected) => {
    await app.press(name, /Read more/);
    expect(screen.getByText(expected)).toBeVisible();
  });

  it("has no link to an article that is not cached", async () => {
    await app.press(/^Wet snow/);
    expect(screen.getByTestId("sheet")).not.toHaveTextContent(/Read more/);
  });
});

describe("the problems in the bulletin", () => {
  it("lead to the search without a starred region", async () => {
    await app.launch();
    await app.press("Knowledge", /Choose your regions/);
    expect(screen.getByLabelText("Region name")).toBeVisible();
  });

  it("are today's for a starred region", async () => {
    await app.launch({ pins: [DAVOS] });
    await app.press("Knowledge");
    expect(screen.getByText("In today’s bulletin")).toBeVisible();
    expect(screen.getAllByText(/^Davos · 2\smin/)).toHaveLength(2);
  });

  it("lead to their articles", async () => {
    await app.launch({ pins: [DAVOS] });
    await app.press("Knowledge", /Wet snow/);
    expect(screen.getByText(/Start early and finish early/)).toBeVisible();
  });

  it("are marked once the bulletin has expired", async () => {
    await app.launch({ pins: [DAVOS] });
    await app.press("Knowledge");
    await app.setSwitches({ airplaneMode: true });
    await app.returnToForeground("2027-01-08T05:00:00Z");
    expect(screen.getByText("In the outdated bulletin")).toBeVisible();
    expect(screen.getByText(/Expired yesterday at 17:00/)).toBeVisible();
  });
});
