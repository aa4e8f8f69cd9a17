import { ratingLabel, type Region } from "@lavina/domain";
import type { ReactNode } from "react";
import { Banner } from "../../components";
import { useNow } from "../../hooks";
import { useLocale } from "../../providers";
import { useRegionChange } from "../changes";

type ChangeNoteProps = { region: Region };

export function ChangeNote({ region }: ChangeNoteProps): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const change = useRegionChange(region);
  if (!change) return null;

  const { since, was, now, moved, direction, newProblems } = change;
  const levels = {
    was: was ? ratingLabel(was) : "",
    now: now ? ratingLabel(now) : "",
  };
  const lines = newProblems.map((type) =>
    t("bulletin.change.newProblem", { problem: t(`bulletin.problem.${type}`) }),
  );
  if (moved && direction)
    lines.unshift(t(`bulletin.change.${moved}.${direction}`, levels));
  else if (moved)
    lines.unshift(
      t(
        was ? "bulletin.change.noLongerRated" : "bulletin.change.newlyRated",
        levels,
      ),
    );

  return (
    <Banner
      icon={direction ? `arrow-${direction}-circle` : "swap-vertical"}
      title={t("bulletin.change.since", {
        time: format.zoned(format.dateTime(since, nowMs), nowMs),
      })}
      body={lines.join("\n")}
    />
  );
}
