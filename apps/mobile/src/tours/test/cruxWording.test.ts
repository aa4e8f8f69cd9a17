import { createFormatter, createTranslate } from "../../i18n";
import { formatCruxLength, formatCruxSummary } from "../cruxes/wording";

const t = createTranslate("en");
const createLocale = (units = "metric") => ({
  t,
  format: createFormatter("en", units, t),
});
const createCrux = (kind, coverage = "all") => ({
  matches: kind ? [{ kind }] : [],
  coverage,
});

it.each(["metric", "imperial"])(
  "gives %s lengths that add up to their total",
  (units) => {
    const cruxes = [3, 14, 14, 14, 1014].map((toM) => ({ fromM: 0, toM }));
    const getLength = (list) =>
      parseInt(formatCruxLength(list, createLocale(units)));
    expect(cruxes.reduce((sum, crux) => sum + getLength([crux]), 0)).toBe(
      getLength(cruxes),
    );
  },
);

it.each([
  [
    "3 cruxes: 1 in named slopes, 1 borderline",
    {},
    [createCrux("named"), createCrux("borderline"), createCrux()],
  ],
  ["1 crux", {}, [createCrux("noZone")]],
  [
    "1 crux: none in named slopes, but others can slide too",
    {},
    [createCrux()],
  ],
  ["1 crux", {}, [createCrux(null, "part")]],
  ["1 crux · only partly examined", { unknownNearbyM: 20 }, [createCrux()]],
  ["No crux found", {}, []],
  ["Only partly examined: there may be cruxes", { hasGaps: true }, []],
  ["Cruxes not known", { unknownNearbyM: 4000 }, []],
])("summarizes a tour as %j", (expected, analysis, cruxes) => {
  const tour = {
    distanceM: 4000,
    analysis: { unknownNearbyM: 0, ...analysis },
  };
  expect(formatCruxSummary(tour, cruxes, createLocale())).toBe(expected);
});
