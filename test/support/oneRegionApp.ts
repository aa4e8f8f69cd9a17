// The whole app on the phone's code path, with one region, Hochtal, and replies that a test can replace.
import { act } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { stopTheClock } from "../../apps/mobile/src/map/test/fixtures";
import { storesFor } from "../../apps/mobile/src/stores";
import catalogue from "../../dev/institute/articles/catalogue.json";
import { readMarkdown } from "../../dev/institute/articles/markdown";
import { controlAppState } from "./appState";
import { bulletin, feature, problem, rating } from "./caaml";
import {
  layOut,
  mountApp,
  phoneServices,
  press,
  strayTexts,
} from "./nativeApp";

export const ARTICLES = catalogue.map((entry) => {
  const file = `${__dirname}/../../dev/institute/articles/content/en/${entry.id}.md`;
  return { ...entry, lang: "en", ...readMarkdown(readFileSync(file, "utf8")) };
});
const createHourlyValues = (getValue) =>
  Array.from({ length: 72 }, (_, hour) => getValue(hour));
const WEATHER = {
  elevationM: 2400,
  hourly: {
    time: createHourlyValues((hour) =>
      new Date(Date.UTC(2027, 0, 7, 4 + hour)).toISOString(),
    ),
    tempC: createHourlyValues((hour) => (hour % 24) - 15),
    snowfallCm: createHourlyValues((hour) => (hour === 9 ? null : 1)),
    snowDepthM: createHourlyValues(() => 1.2),
    windKmh: createHourlyValues(() => 0),
  },
};

function createDefaultReplies() {
  return {
    "/warningregion/": () =>
      Response.json({
        features: [feature({ id: "CH-1111", name: "Hochtal" })],
      }),
    "/weather": () => Response.json(WEATHER),
    "/articles/en/": (url) =>
      Response.json(ARTICLES.find(({ id }) => url.includes(`/${id}`))),
    "/articles/en": () => Response.json({ articles: catalogue }),
  };
}

/** Registers the hooks that reset the replies and the clock, and fail a test on a console error. */
export function setUpOneRegionApp() {
  const app = {
    /** A function that returns the response, by a part of the request's URL. */
    replies: {},
    consoleErrors: [],
    setAppState: null,

    async fetch(url) {
      const part = Object.keys(app.replies).find((key) => url.includes(key));
      return part ? app.replies[part](url) : Response.error();
    },

    /** Issues a bulletin now, with `level` for Hochtal. */
    publishLevel(level) {
      const issue = bulletin({
        publicationTime: new Date().toISOString(),
        dangerRatings: [rating(level)],
        avalancheProblems: [problem("wind_slab", level, { aspects: ["N"] })],
      });
      app.replies["/caaml/"] = () => Response.json({ bulletins: [issue] });
    },

    advanceTime: (durationMs) =>
      act(() => jest.advanceTimersByTimeAsync(durationMs)),

    /** Takes what `phoneServices` takes, and resolves to the services. */
    async launch(options = {}) {
      const services = phoneServices({ fetch: app.fetch, ...options });
      await storesFor(services).bulletin.pinned.update(() => [
        { id: "CH-1111", name: "Hochtal" },
      ]);
      await mountApp(services);
      await app.advanceTime(0);
      await layOut();
      return services;
    },

    async press(name, role = "button") {
      await press(name, role);
      await app.advanceTime(100);
      await layOut();
      expect(strayTexts()).toEqual([]);
    },
  };

  stopTheClock();
  beforeEach(() => {
    app.replies = createDefaultReplies();
    app.publishLevel(2);
    app.setAppState = controlAppState();
    app.consoleErrors = [];
    for (const method of ["error", "warn"])
      jest
        .spyOn(console, method)
        .mockImplementation((...parts) =>
          app.consoleErrors.push(parts.join(" ")),
        );
  });
  afterEach(() => expect(app.consoleErrors).toEqual([]));

  return app;
}
