import { act, fireEvent, screen } from "@testing-library/react-native";
import { controlAppState } from "../../../../../test/support/appState";
import {
  layOut,
  mountApp,
  phoneServices,
  press,
  strayTexts,
} from "../../../../../test/support/nativeApp";
import { climb, gpx } from "../../../../../test/support/tours";
import { storesFor } from "../../stores";
import { createFakeInstitute } from "./fakeInstitute";

const advanceTimers = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function pressControl(name, role = "button") {
  await press(name, role);
  await advanceTimers(100);
  await layOut();
  expect(strayTexts()).toEqual([]);
}

function createGpxPicker(segments) {
  const bytes = new TextEncoder().encode(gpx({ segments }));
  return {
    pick: async () => ({
      name: "tour.gpx",
      sizeBytes: bytes.length,
      read: async () => bytes,
      release() {},
    }),
  };
}

/** `segments` is the track of the file that `importGpxFile` picks. */
export async function launchApp({
  server = createFakeInstitute(),
  segments = [climb()],
  ...options
} = {}) {
  const services = phoneServices({
    gpxPicker: createGpxPicker(segments),
    fetch: server.fetch,
    tileFiles: server.createTileFiles(),
    ...options,
  });
  const setAppState = controlAppState();
  await mountApp(services);
  await advanceTimers(0);

  async function resumeAt(time) {
    await setAppState("background");
    jest.setSystemTime(Date.parse(time));
    await setAppState("active");
    await advanceTimers(100);
  }
  return { ...services, stores: storesFor(services), resumeAt };
}

export async function enterShareCode(code) {
  await pressControl("Tours");
  await pressControl(/share code/i);
  fireEvent.changeText(screen.getByLabelText("Code or link"), code);
}

export async function importTour() {
  await enterShareCode("ski 1234");
  await pressControl("Import tour");
}

export async function importGpxFile() {
  await pressControl("Tours");
  await pressControl(/GPX file/);
}
