// Small bulletins of our own, in SLF's wire format.
const WORDS = ["low", "moderate", "considerable", "high", "very_high"];

export function rating(
  level,
  validTimePeriod = "all_day",
  subdivision = undefined,
) {
  return {
    mainValue: WORDS[level - 1] ?? level,
    validTimePeriod,
    customData: subdivision && { CH: { subdivision } },
  };
}

export function problem(problemType, level, fields = {}) {
  return {
    problemType,
    dangerRatingValue: WORDS[level - 1],
    validTimePeriod: "all_day",
    comment: `About ${problemType}.`,
    ...fields,
  };
}

/** By default the evening issue of 6 January 2027, for one region at level 3. */
export function bulletin(fields = {}) {
  return {
    bulletinID: "52838-A",
    lang: "en",
    publicationTime: "2027-01-06T16:00:00Z",
    validTime: {
      startTime: "2027-01-06T16:00:00Z",
      endTime: "2027-01-07T16:00:00Z",
    },
    nextUpdate: "2027-01-07T07:00:00Z",
    regions: [{ regionID: "CH-1111", name: "Hochtal" }],
    dangerRatings: [rating(3)],
    ...fields,
  };
}

export function square(west, south, size) {
  return [
    [west, south],
    [west + size, south],
    [west + size, south + size],
    [west, south + size],
    [west, south],
  ];
}

export function feature(properties, ...rings) {
  return {
    type: "Feature",
    properties,
    geometry: {
      type: "Polygon",
      coordinates: rings.length ? rings : [square(8, 46, 1)],
    },
  };
}

/** One period of v5's structured weather, by default the forecast of the default bulletin. */
export function weatherPeriod(fields = {}, end = "2027-01-07T16:00:00.000Z") {
  return {
    period: { end },
    wind: { speedKmh: 21, direction: "W" },
    newSnow: [
      { snowCm: 2, elevationM: 1500 },
      { snowCm: 9, elevationM: 2500 },
    ],
    timeSeries: {
      temperatures: [{ valueC: -4, elevationM: 2000 }],
      snowfallLimit: [{ elevationM: 1200 }],
    },
    ...fields,
  };
}

/** The 08:00 update of the default bulletin. */
export function morningBulletin(fields = {}) {
  return bulletin({
    publicationTime: "2027-01-07T07:00:00Z",
    validTime: {
      startTime: "2027-01-07T07:00:00Z",
      endTime: "2027-01-07T16:00:00Z",
    },
    nextUpdate: "2027-01-07T16:00:00Z",
    ...fields,
  });
}

/** The evening issue of 7 January 2027. */
export function nextEveningBulletin(fields = {}) {
  return bulletin({
    publicationTime: "2027-01-07T16:00:00Z",
    validTime: {
      startTime: "2027-01-07T16:00:00Z",
      endTime: "2027-01-08T16:00:00Z",
    },
    nextUpdate: "2027-01-08T07:00:00Z",
    ...fields,
  });
}

/** The reduced bulletin for 8 January that comes with the default one. */
export function tendencyBulletin(fields = {}) {
  return nextEveningBulletin({
    publicationTime: "2027-01-06T16:00:00Z",
    nextUpdate: "2027-01-07T07:00:00Z",
    dangerRatings: [rating(2)],
    avalancheProblems: [problem(undefined, 2)],
    ...fields,
  });
}
