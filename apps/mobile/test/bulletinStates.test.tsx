import { act, screen } from "@testing-library/react-native";
import { setUpOneRegionApp } from "../../../test/support/oneRegionApp";

const HIDDEN_TOO = { includeHiddenElements: true };

const app = setUpOneRegionApp();

it("shows the stored bulletin at once, says offline after 10 s, and takes the slow answer", async () => {
  const { keyValueStore } = await app.launch();
  screen.unmount();
  await app.advanceTime(60_000);
  app.publishLevel(3);
  const reply = app.replies["/caaml/"];
  app.replies["/caaml/"] = () =>
    new Promise((resolve) => setTimeout(() => resolve(reply()), 40_000));

  await app.launch({ keyValueStore });
  await app.advanceTime(9_999);
  expect(
    screen.getByRole("button", { name: /^Hochtal, level 2/ }),
  ).toBeVisible();
  expect(screen.queryByText(/^Offline/)).toBeNull();
  await app.advanceTime(1);
  expect(
    screen.getByText(/^Offline – showing data from Thu 7 Jan, 07:30/),
  ).toBeVisible();
  await app.advanceTime(30_000);
  expect(
    screen.getByRole("button", { name: /^Hochtal, level 3/ }),
  ).toBeVisible();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

it("doubts the off season from the day after it was last confirmed", async () => {
  app.replies["/caaml/"] = () => Response.json({ bulletins: [] });
  await app.launch();
  app.replies = {};
  await app.press("Refresh");
  expect(screen.getByText("No bulletin is being issued")).toBeVisible();
  expect(screen.queryByText(/^A newer bulletin/)).toBeNull();
  jest.setSystemTime(Date.parse("2027-01-08T05:00:00Z"));
  await app.setAppState("active");
  expect(
    screen.getByText(/^A newer bulletin may exist since Thu 7 Jan, 07:30/),
  ).toBeVisible();
});

it("does not call a region unrated when the bulletin failed to load", async () => {
  delete app.replies["/caaml/"];
  const map = {};
  await app.launch({
    mapView: { Map: (props) => void Object.assign(map, props) },
  });
  await app.press("Map");
  await act(async () => map.onLongPress({ lat: 46.8, lon: 8.2 }));
  await app.press("Hochtal, Level unknown");
  expect(screen.getByText("The bulletin could not be loaded")).toBeVisible();
  app.publishLevel(4);
  await app.press("Retry");
  expect(screen.getByRole("button", { name: "level 4, High" })).toBeVisible();
});

it("says on the map's point card that an update is due", async () => {
  const mapProps = {};
  await app.launch({
    mapView: { Map: (props) => void Object.assign(mapProps, props) },
  });
  app.replies = {};
  jest.setSystemTime(Date.parse("2027-01-07T09:00:00Z"));
  await app.setAppState("active");
  await app.press("Map");
  await act(async () => mapProps.onLongPress({ lat: 46.8, lon: 8.2 }));
  expect(
    screen.getByText(/^A newer bulletin may exist since 08:00/),
  ).toBeVisible();
});

describe("the user's own region", () => {
  const createLocation = (accuracyM) => ({
    getAccess: async () => "granted",
    watch(onFix) {
      onFix({ lat: 46.5, lon: 8.5, accuracyM, atMs: Date.now() });
      return () => undefined;
    },
  });

  it("is unknown, not outside, while the shapes are missing", async () => {
    delete app.replies["/warningregion/"];
    await app.launch({ location: createLocation(20) });
    expect(screen.getByText("Your region is not known yet")).toBeVisible();
  });

  it("appears once a retry has loaded the shapes", async () => {
    const shapesReply = app.replies["/warningregion/"];
    delete app.replies["/warningregion/"];
    await app.launch({ location: createLocation(20) });
    app.replies["/warningregion/"] = shapesReply;
    await app.advanceTime(30_000);
    expect(screen.getByLabelText(/^Hochtal.*you are here$/)).toBeVisible();
  });

  it("is marked as approximate for a coarse fix", async () => {
    await app.launch({ location: createLocation(5000) });
    expect(screen.getByText("Your position is only approximate")).toBeVisible();
  });
});

it("keeps the map's chequer and hatching out of any scaling, which phones draw wrongly", async () => {
  app.publishLevel(5);
  jest.setSystemTime(Date.parse("2027-01-07T16:00:00Z"));
  await app.launch();
  const patterned = screen
    .getByTestId("danger-map")
    .findAll(
      ({ type, props }) => typeof type === "string" && props.fill?.brushRef,
    );
  const isTransformed = (node) =>
    node !== null &&
    (Boolean(node.props.transform) || isTransformed(node.parent));

  expect(isTransformed(screen.getByTestId("region-CH-1111", HIDDEN_TOO))).toBe(
    true,
  );
  expect(patterned.map(isTransformed)).toEqual([false, false]);
});
