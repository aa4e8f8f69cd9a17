import { act, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { bulletin, feature } from "../../../../../test/support/caaml";
import { controlAppState } from "../../../../../test/support/appState";
import {
  mountApp,
  phoneServices,
  press,
} from "../../../../../test/support/nativeApp";
import { stopTheClock } from "../../map/test/fixtures";

const POINTS = [
  { lat: 46.77, lon: 9.85, eleM: 2000 },
  { lat: 46.771, lon: 9.85, eleM: 2050 },
];
const UNNAMED_GPX = `<gpx><trk><trkseg>${POINTS.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join("")}</trkseg></trk></gpx>`;

const advanceTimers = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const getHeading = (name) => screen.getByRole("heading", { name });

async function fetch(url) {
  if (url.includes("/caaml/"))
    return Response.json({ bulletins: [bulletin()] });
  if (url.includes("/warningregion/"))
    return Response.json({
      features: [feature({ id: "CH-1111", name: "Hochtal" })],
    });
  return new Response(null, { status: 404 });
}

let services, getSharedTour;

stopTheClock();
beforeEach(async () => {
  controlAppState();
  services = phoneServices({ fetch });
  getSharedTour = jest.spyOn(services.institute, "getSharedTour");
  await mountApp(services);
  await advanceTimers(0);
});

async function openLink(link) {
  const [onLink] = services.links.subscribe.mock.lastCall;
  await act(async () => onLink(link));
  await advanceTimers(100);
}

const openUrl = (url) => openLink({ kind: "url", url });

function openFile(text, sizeBytes = text.length) {
  const read = jest.fn(async () => new TextEncoder().encode(text));
  return openLink({
    kind: "file",
    open: (name) => ({ name, sizeBytes, read, release: () => undefined }),
  });
}

it("scrolls to the top on a second tap on the tab", async () => {
  await press("More");
  ScrollView.prototype.scrollTo.mockClear();
  await press("More");
  await advanceTimers(100);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 0,
    animated: true,
  });
});

it("does not render an uninvolved tab's button on a tab switch", async () => {
  const getButtonProps = () => screen.getByLabelText("Tours").props;
  const expected = getButtonProps();
  await press("More");
  expect(getButtonProps() === expected).toBe(true);
});

describe("a region link", () => {
  it("opens the region", async () => {
    await openUrl("lavina://region/CH-1111");
    expect(getHeading("Hochtal")).toBeVisible();
  });

  it("is not covered by a sheet that was open", async () => {
    await press("More");
    await press(/^Units/);
    await openUrl("lavina://region/CH-1111");
    expect(screen.queryByTestId("sheet")).toBeNull();
  });

  it("reports an unknown region", async () => {
    await openUrl("lavina://region/CH-9999");
    expect(screen.getByText(/^This link names a region/)).toBeVisible();
  });
});

describe("a tour link", () => {
  it("requests nothing if the user cancels", async () => {
    await openUrl("lavina://tour/SKI2027");
    await press("Cancel");
    expect(getSharedTour).not.toHaveBeenCalled();
  });

  it("opens the tour once the user agrees", async () => {
    getSharedTour.mockResolvedValue({ name: "Pischahorn", segments: [POINTS] });
    await openUrl("lavina://tour/SKI2027");
    await press("Import tour");
    await advanceTimers(100);
    expect(getHeading("Pischahorn")).toBeVisible();
  });

  it("reports an unknown code", async () => {
    await openUrl("lavina://tour/SKI2027");
    await press("Import tour");
    await advanceTimers(100);
    expect(screen.getByText(/^No tour has this code/)).toBeVisible();
  });

  it("reports a malformed code", async () => {
    await openUrl("lavina://tour/%00");
    expect(screen.getByText(/^Lavina can’t open this link/)).toBeVisible();
  });
});

describe("a file", () => {
  it("opens as a tour, with a default name if it has none", async () => {
    await openFile(UNNAMED_GPX);
    expect(getHeading("Imported tour")).toBeVisible();
  });

  it("has the picker's size limit", async () => {
    await openFile(UNNAMED_GPX, 6_000_000);
    expect(screen.getByText(/^The file is larger than 5/)).toBeVisible();
  });

  it("is refused if it is not GPX", async () => {
    await openFile("%PDF-1.7");
    expect(screen.getByText(/^This is not a GPX file/)).toBeVisible();
  });

  it("is reported if it cannot be opened", async () => {
    await openLink({
      kind: "file",
      open() {
        throw new Error("Permission denied");
      },
    });
    expect(screen.getByText(/^The file could not be opened/)).toBeVisible();
  });
});
