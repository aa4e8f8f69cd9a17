import type { ReactNode } from "react";
import { useUpdateDueText } from "../../bulletin";
import { useLocale } from "../../providers";
import type { BulletinLayerMode } from "../bulletin/useBulletinLayer";
import type { Gaps } from "../plan/gaps";
import { MapNote } from "../surface/MapNote";
import { PanelButton } from "../surface/PanelButton";

type MapNotesProps = {
  gaps: Gaps;
  zoom: number;
  mode: BulletinLayerMode;
  isPointOpen: boolean;
  hasTourRow: boolean;
  hasUnknownTrackSlope: boolean;
  onZoom: (zoom: number) => void;
};

/** The panel's rows that say what is missing or in doubt. */
export function MapNotes({
  gaps,
  zoom,
  mode,
  isPointOpen,
  hasTourRow,
  hasUnknownTrackSlope,
  onZoom,
}: MapNotesProps): ReactNode {
  const { t } = useLocale();
  const updateDueText = useUpdateDueText();
  const updateDueNote = updateDueText && (
    <MapNote icon="time" text={updateDueText} />
  );
  // The point card says what is missing at its own point.
  if (isPointOpen) return updateDueNote;

  const { downloadedZoom } = gaps;
  // Below a tour's row, one more would cover the position on a small phone.
  const hasGreyInKey = mode !== "areas" && gaps.slope === null;
  const needsGapNote = gaps.map !== null && !(hasTourRow && hasGreyInKey);
  return (
    <>
      {(needsGapNote || downloadedZoom !== null) && (
        <MapNote
          icon="cloud-offline"
          text={t(`map.mapGap.${gaps.map ?? "zoom"}`)}
        >
          {downloadedZoom !== null && (
            <PanelButton
              icon={downloadedZoom < zoom ? "remove" : "add"}
              text={t(downloadedZoom < zoom ? "map.zoomOut" : "map.zoomIn")}
              onPress={() => onZoom(downloadedZoom)}
            />
          )}
        </MapNote>
      )}
      {gaps.slope === "notCovered" && (
        <MapNote icon="alert-circle" text={t("map.slopeGap.notCovered")} />
      )}
      {gaps.lacksRoutes && (
        <MapNote icon="alert-circle" text={t("map.routes.notDownloaded")} />
      )}
      {hasUnknownTrackSlope && (
        <MapNote icon="help-circle" text={t("map.unknownTrackSlope")} />
      )}
      {(mode === "expired" || mode === "unrated") && (
        <MapNote icon="alert-circle" text={t(`map.bulletin.${mode}`)} />
      )}
      {mode !== "off" && updateDueNote}
    </>
  );
}
