import {
  bboxOfPoints,
  getStretchLine,
  type RatedCrux,
  type Tour,
} from "@lavina/domain";
import { useMemo, type ComponentProps, type ReactNode } from "react";
import { IconButton, ScreenBody } from "../../components";
import { Palettes } from "../../constants";
import { FullMap } from "../../map";
import { useLocale } from "../../providers";
import { CruxNumber } from "../cruxes/CruxNumber";
import { useCruxes, type TourCruxes } from "../cruxes/useCruxes";
import { useCruxFormat } from "../cruxes/useCruxFormat";
import { formatCruxElevation } from "../cruxes/wording";
import { useLoadedTour } from "../hooks";
import { LostTrack } from "../LostTrack";
import { getCruxFrame } from "./frames";
import { PanelRow } from "./PanelRow";
import { createCruxMarker, createHalos, findStretch } from "./trackOverlay";
import { useTourOverlay } from "./useTourOverlay";

const SELECTION_COLOR = `${Palettes.light.ink}4D`;

type SelectedCruxProps = {
  crux: RatedCrux;
  tourCruxes: TourCruxes;
  onSelectCrux: (cruxNumber: number) => void;
};

function SelectedCrux({
  crux,
  tourCruxes: { cruxes, isBulletinApplied },
  onSelectCrux,
}: SelectedCruxProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const texts = useCruxFormat(isBulletinApplied)(crux);
  return (
    <PanelRow
      leading={<CruxNumber number={crux.number} />}
      title={texts.title}
      note={texts.shortMatchText}
      details={
        texts.shortMatchText
          ? formatCruxElevation(crux, locale)
          : texts.location
      }
      label={texts.spoken}
      trailing={
        cruxes.length > 1 && (
          <IconButton
            isRepeatable
            icon="arrow-forward"
            label={t("tours.crux.next")}
            onPress={() => onSelectCrux((crux.number % cruxes.length) + 1)}
          />
        )
      }
    />
  );
}

type TourMapProps = Pick<
  ComponentProps<typeof FullMap>,
  "onOpenAreas" | "onOpenEmergency" | "onOpenRegion" | "onOpenWeather"
> & {
  tour: Tour;
  cruxNumber?: number;
  /** Must be stable. */
  onSelectCrux: (cruxNumber: number) => void;
};

/** A tour, or one of its cruxes up close. It leaves the active tour as it is. */
export function TourMap({
  tour,
  cruxNumber,
  onSelectCrux,
  ...links
}: TourMapProps): ReactNode {
  const result = useLoadedTour(tour);
  const loaded = typeof result === "string" ? null : result;
  const sampledTrack = loaded?.sampledTrack ?? null;
  const tourCruxes = useCruxes(loaded?.tour ?? null);
  const overlay = useTourOverlay(sampledTrack, tourCruxes.cruxes, onSelectCrux);
  const { name } = tour;

  const content = useMemo(() => {
    if (!sampledTrack || !overlay) return null;
    const crux = tourCruxes.cruxes.find(({ number }) => number === cruxNumber);
    if (!crux) return { ...overlay, name };

    const { samples } = sampledTrack;
    const marker = createCruxMarker(samples, crux);
    return {
      ...overlay,
      name,
      bbox: getCruxFrame(
        bboxOfPoints(getStretchLine(samples, findStretch(samples, crux))),
      ),
      lines: [
        ...createHalos(samples, [crux], SELECTION_COLOR),
        ...overlay.lines,
      ],
      markers: [
        ...overlay.markers.filter(({ id }) => id !== marker.id),
        marker,
      ],
      panelRow: (
        <SelectedCrux
          crux={crux}
          tourCruxes={tourCruxes}
          onSelectCrux={onSelectCrux}
        />
      ),
    };
  }, [sampledTrack, overlay, tourCruxes, cruxNumber, name, onSelectCrux]);

  if (result === "lost") {
    return (
      <ScreenBody>
        <LostTrack />
      </ScreenBody>
    );
  }
  return (
    content && (
      <FullMap {...links} isBelowHeader frame={content.bbox} tour={content} />
    )
  );
}
