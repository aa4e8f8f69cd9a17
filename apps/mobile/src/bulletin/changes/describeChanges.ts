import {
  ASPECTS,
  compareRatings,
  DAY_MS,
  highestRating,
  isWet,
  ratingLabel,
  type ChangeScope,
  type Danger,
  type Direction,
  type ForecastChange,
  type Period,
  type Rating,
  type RegionComparison,
} from "@lavina/domain";
import type { Locale } from "../../providers";
import {
  aspectsText,
  bandText,
  capitalize,
  formatProblemNames,
} from "../wording";

/** `direction` is null for a rating that was gained or lost: no rating is not a lower one. */
type ChangeText = { direction: Direction | null; text: string };

/** `text` is the leading change, short enough for a row. */
export type ChangeDescription = ChangeText & {
  /** Names the forecast that `sentences` compare with. */
  title: string;
  sentences: ChangeText[];
};

type ChangeOfType<Type> = Extract<ForecastChange, { type: Type }>;

type Context = Locale & {
  changes: ForecastChange[];
  /** With dry and wet problems, a text says which kind it means. */
  hasBothKinds: boolean;
  /** The kind that a row's level and rose stand for; null if they stand for both. */
  headlineKind: "dry" | "wet" | null;
  /** "was 2+", or "was 2+ on Sun 5 Apr". */
  formatPrevious(rating: Rating): string;
};

function formatSubject(
  scope: ChangeScope,
  period: Period,
  { t }: Locale,
): string {
  const periodText =
    period === "allDay" ? "" : t(`bulletin.periodInText.${period}`);
  if (scope === "region") return periodText;
  const name =
    scope === "dry" || scope === "wet"
      ? t(`changes.kind.${scope}`)
      : t(`bulletin.problemInText.${scope}`);
  return `${name} ${periodText}`.trim();
}

function prefixSubject(
  text: string,
  scope: ChangeScope,
  period: Period,
  context: Context,
): string {
  const isImplied =
    !context.hasBothKinds && (scope === "dry" || scope === "wet");
  const subject = formatSubject(isImplied ? "region" : scope, period, context);
  return capitalize(
    subject ? context.t("changes.about", { subject, text }) : text,
  );
}

/** One text for all problems that were gained, or for all that were lost. */
function describeProblems(direction: Direction, context: Context): string {
  const types = context.changes.flatMap((change) =>
    change.type === "problem" && change.direction === direction
      ? change.scope
      : [],
  );
  const subject = formatProblemNames(types, context);
  return direction === "up"
    ? context.t("changes.newProblem", { subject, count: types.length })
    : context.t("changes.named.down", { subject });
}

/** For a kind of avalanche that appears in, or disappears from, a part of the day. */
function describePresence(
  { direction, scope, period }: ChangeOfType<"rating">,
  context: Context,
): string {
  const subject = capitalize(formatSubject(scope, period, context));
  return context.t(`changes.named.${direction}`, { subject });
}

/** Calculations count an unstated zone as all slopes, but the bulletin does not say so. */
function isZoneUnstated(change: ForecastChange): boolean {
  if (change.type === "aspects") return change.to.length === 0;
  return change.type === "elevation" && change.to === null;
}

function describeAspects(
  { direction, changed, to }: ChangeOfType<"aspects">,
  form: "row" | "sentence",
  locale: Locale,
): string {
  if (to.length === ASPECTS.length)
    return locale.t(`changes.${form}.aspects.all`);
  const aspects = aspectsText(changed, locale);
  return locale.t(
    direction === "up"
      ? `changes.${form}.aspects.up`
      : "changes.sentence.aspects.down",
    { aspects },
  );
}

function describeBand(
  { from, to }: ChangeOfType<"elevation">,
  locale: Locale,
): string {
  if (!to?.above && !to?.below)
    return locale.t("changes.sentence.elevation.all");
  return locale.t("changes.sentence.elevation.moved", {
    from: from ? bandText(from, locale) : locale.t("changes.notStated"),
    to: bandText(to, locale),
  });
}

function describeBandShift(
  { bound, from, to }: ChangeOfType<"elevation">,
  locale: Locale,
): string {
  const [fromM, toM] = [from?.[bound], to?.[bound]];
  if (typeof fromM !== "number" || typeof toM !== "number")
    return locale.t("changes.row.elevation.up");
  return locale.t(`changes.row.elevation.${toM < fromM ? "lower" : "higher"}`, {
    distance: locale.format.bulletinElevation(Math.abs(toM - fromM)),
  });
}

function writeSentence(change: ForecastChange, context: Context): string {
  const { direction, scope } = change;
  if (isZoneUnstated(change))
    return prefixSubject(
      context.t("changes.sentence.zoneUnstated"),
      scope,
      "allDay",
      context,
    );
  switch (change.type) {
    case "problem":
      return describeProblems(direction, context);
    case "aspects":
      return prefixSubject(
        describeAspects(change, "sentence", context),
        scope,
        "allDay",
        context,
      );
    case "elevation":
      return prefixSubject(
        describeBand(change, context),
        scope,
        "allDay",
        context,
      );
    case "rating": {
      if (!change.from || !change.to) return describePresence(change, context);
      const text = context.t(`changes.sentence.level.${direction}`, {
        from: ratingLabel(change.from),
        to: ratingLabel(change.to),
      });
      return prefixSubject(text, scope, change.period, context);
    }
  }
}

/** Changes that share a sentence, such as the two bounds of a band, keep the first one's direction. */
function writeSentences(context: Context): ChangeText[] {
  return context.changes
    .map((change) => ({
      direction: change.direction,
      text: `${writeSentence(change, context)}.`,
    }))
    .filter(
      ({ text }, index, all) =>
        all.findIndex((other) => other.text === text) === index,
    );
}

/** "now 200 m further down, also on S, SW" */
function summarizeZone(leading: ForecastChange, context: Context): string {
  const { scope, direction } = leading;
  if (direction === "down") return context.t("changes.row.zoneSmaller");
  if (isZoneUnstated(leading)) return context.t("changes.row.zoneUnstated");
  const [first = "", second] = context.changes.flatMap((change) => {
    if (change.scope !== scope || change.direction !== direction) return [];
    if (change.type === "elevation") return describeBandShift(change, context);
    return change.type === "aspects"
      ? describeAspects(change, "row", context)
      : [];
  });
  return second
    ? context.t("changes.row.zoneBoth", { first, second })
    : context.t("changes.row.zone", { first });
}

function summarizeChange(change: ForecastChange, context: Context): string {
  if (change.type === "problem")
    return describeProblems(change.direction, context);
  if (change.type !== "rating") {
    const scope =
      change.scope === context.headlineKind ? "region" : change.scope;
    return prefixSubject(
      summarizeZone(change, context),
      scope,
      "allDay",
      context,
    );
  }
  const { scope, period, from, to } = change;
  if (!from || !to) return describePresence(change, context);
  // The row's own line already says "later in the day".
  const shownPeriod =
    period === "later" && scope !== "region" ? "allDay" : period;
  return prefixSubject(
    `${ratingLabel(to)}, ${context.formatPrevious(from)}`,
    scope,
    shownPeriod,
    context,
  );
}

/** Whether the badge's change from `from` to `to` says at least as much as `leading`. */
function isHeadlineChange(
  leading: ForecastChange,
  from: Rating,
  to: Rating,
): boolean {
  const order = compareRatings(to, from);
  if (order === 0 || leading.direction !== (order > 0 ? "up" : "down"))
    return false;
  return (
    from.level !== to.level ||
    (leading.type === "rating" && leading.from?.level === leading.to?.level)
  );
}

function findHeadlineKind({
  ratings,
  problemDetails,
}: Danger): Context["headlineKind"] {
  const level = highestRating(ratings)?.level;
  const topProblems = problemDetails.filter(
    ({ rating }) => rating?.level === level,
  );
  if (!topProblems.some(isWet)) return "dry";
  return topProblems.every(isWet) ? "wet" : null;
}

export function describeChanges(
  { day, previous, changes }: RegionComparison,
  current: { day: string; forecast: Danger | null },
  locale: Locale,
): ChangeDescription {
  const { t, format } = locale;
  const date = format.date(day, Date.parse(current.day));
  const isFromDayBefore = Date.parse(current.day) - Date.parse(day) <= DAY_MS;
  const problems = [previous, current.forecast].flatMap(
    (danger) => danger?.problemDetails ?? [],
  );
  const context: Context = {
    ...locale,
    changes,
    hasBothKinds: new Set(problems.map(isWet)).size > 1,
    headlineKind: current.forecast && findHeadlineKind(current.forecast),
    formatPrevious: (rating) =>
      t(isFromDayBefore ? "changes.was" : "changes.wasOn", {
        level: ratingLabel(rating),
        date,
      }),
  };
  const title = t(
    day === current.day ? "changes.titleSameDay" : "changes.title",
    { date },
  );
  const from = highestRating(previous?.ratings ?? []);
  const to = highestRating(current.forecast?.ratings ?? []);

  const [leading] = changes;
  if (!leading || !from || !to) {
    const text = from
      ? capitalize(context.formatPrevious(from))
      : t("changes.row.newlyRated");
    const sentence = from
      ? t("changes.sentence.noLongerRated", { from: ratingLabel(from) })
      : t("changes.sentence.newlyRated");
    return {
      direction: null,
      text,
      title,
      sentences: [{ direction: null, text: sentence }],
    };
  }
  const { direction } = leading;
  const text = isHeadlineChange(leading, from, to)
    ? t(`changes.row.level.${direction}`, { was: context.formatPrevious(from) })
    : summarizeChange(leading, context);
  return { direction, text, title, sentences: writeSentences(context) };
}
