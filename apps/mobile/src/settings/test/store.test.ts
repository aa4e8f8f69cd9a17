import { getLocales } from "expo-localization";
import { memoryStore, storeContext } from "../../../../../test/support/phone";
import { createSettingsStore } from "../store";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

const setPhoneLanguage = (languageTag) =>
  getLocales.mockReturnValue([{ languageTag }]);
beforeEach(() => setPhoneLanguage("de-CH"));

async function launch(keyValueStore = memoryStore()) {
  const settings = createSettingsStore(storeContext({ keyValueStore }));
  await settings.restore();
  return settings;
}

it("follows the phone’s language, or English, until one is chosen", async () => {
  const settings = await launch();
  expect(settings.language.getState()).toBe("de");
  setPhoneLanguage("rm-CH");
  settings.followSystemLanguage();
  expect(settings.language.getState()).toBe("en");
  await settings.change({ lang: "it" });
  setPhoneLanguage("fr-CH");
  settings.followSystemLanguage();
  expect(settings.language.getState()).toBe("it");
  await settings.change({ lang: "system" });
  expect(settings.language.getState()).toBe("fr");
});

it("keeps the old setting when the new one cannot be stored", async () => {
  const phone = memoryStore();
  const settings = await launch(phone);
  await settings.change({ lang: "fr" });
  phone.failsToWrite = true;
  expect(await settings.change({ lang: "it" })).toBe(false);
  expect(settings.language.getState()).toBe("fr");
  expect((await launch(phone)).language.getState()).toBe("fr");
});

it("counts the bytes of each row under one kind", async () => {
  const phone = memoryStore(
    new Map([
      ["lavina/bulletin", "ü"],
      ["lavina/regionShapes", "123"],
      ["lavina/weather/46,7", "1234"],
      ["lavina/weather/region/CH-1111", "1234"],
      ["lavina/tourTrack/a", "123456"],
      ["lavina/wallet", "1"],
    ]),
  );
  const settings = await launch(phone);
  expect(await settings.measureUsage()).toEqual({
    maps: 0,
    tours: 6,
    bulletin: 5,
    weather: 8,
    articles: 0,
    other: 1,
  });
  phone.failsToRead = true;
  await expect(settings.measureUsage()).rejects.toMatchObject({
    reason: "unreadable",
  });
});

it("starts in German on a phone set to Swiss German", async () => {
  setPhoneLanguage("gsw-CH");
  expect((await launch()).language.getState()).toBe("de");
});
