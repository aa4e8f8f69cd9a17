import type { ProblemType } from "@lavina/domain";
import type { ReactNode } from "react";
import { Icon, Touchable } from "../../components";
import { FloatingShadow } from "../../constants";
import { useLocale } from "../../providers";
import { MapText } from "../surface/MapText";

type ProblemFilterProps = { type: ProblemType; onClear: () => void };

/** Says that the Bulletin layer leaves out the other problems. A tap brings them back. */
export function ProblemFilter({
  type,
  onClear,
}: ProblemFilterProps): ReactNode {
  const { t } = useLocale();
  const text = t("map.bulletin.only", {
    problem: t(`bulletin.problemInText.${type}`),
  });
  return (
    <Touchable
      aria-label={`${text}. ${t("map.bulletin.showAll")}`}
      onPress={() => onClear()}
      style={FloatingShadow}
      className="min-h-[48px] max-w-full flex-row items-center gap-2 rounded-[24px] bg-ink py-1 pl-4 pr-3"
    >
      <MapText variant="strong" tone="card" className="shrink">
        {text}
      </MapText>
      <Icon name="close" tone="card" />
    </Touchable>
  );
}
