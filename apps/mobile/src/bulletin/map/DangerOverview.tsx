import { dayCourse, PERIODS, type Period } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import {
  IconButton,
  QueryPlaceholder,
  Segmented,
  Text,
} from "../../components";
import { useSize } from "../../hooks";
import { useLocale } from "../../providers";
import { useBulletin, useBulletinStore } from "../BulletinProvider";
import { SourceCredit } from "../status/SourceCredit";
import { DangerMap } from "./DangerMap";
import { Legend } from "./Legend";

/** A little taller than Switzerland, to leave its corners to the buttons. */
const MAP_ASPECT_RATIO = 1.45;

type DangerOverviewProps = {
  onOpenRegion: (id: string) => void;
  /** Given in a scrolling page. Without it, the map fills the screen. */
  onExpand?: () => void;
};

/** The region map with its time-of-day switch and legend. */
export function DangerOverview({
  onOpenRegion,
  onExpand,
}: DangerOverviewProps): ReactNode {
  const { t } = useLocale();
  const store = useBulletinStore();
  const { issue } = useBulletin();
  const shapes = useStore(store.shapes, (state) => state.cached?.value.shapes);
  const [view, onLayout] = useSize();

  // A new issue starts on the whole day again, so that yesterday's "Early" hides nothing today.
  const issuedAt = issue?.validity?.issuedAt;
  const [choice, setChoice] = useState<{ period: Period; issuedAt?: string }>({
    period: "allDay",
  });
  const changesDuringDay = issue?.regions.some(dayCourse) ?? false;
  const period =
    changesDuringDay && choice.issuedAt === issuedAt ? choice.period : "allDay";

  if (!shapes)
    return (
      <QueryPlaceholder
        query={store.shapes}
        failedTitle={t("bulletin.map.failed")}
        skeleton={[250, 28]}
      />
    );
  return (
    <>
      {changesDuringDay && (
        <Segmented
          label={t("bulletin.period.label")}
          options={PERIODS.map((value) => ({
            value,
            label: t(`bulletin.period.${value}`),
          }))}
          value={period}
          onChange={(chosen) => setChoice({ period: chosen, issuedAt })}
        />
      )}
      <View
        onLayout={onLayout}
        className="-mx-4"
        style={
          onExpand
            ? { aspectRatio: MAP_ASPECT_RATIO }
            : { flexGrow: 1, minHeight: 220 }
        }
      >
        {view && (
          <DangerMap
            shapes={shapes}
            view={view}
            period={period}
            isInScrollingPage={onExpand !== undefined}
            onOpenRegion={onOpenRegion}
          />
        )}
        {onExpand && (
          <View className="absolute right-4 top-1">
            <IconButton
              variant="floating"
              icon="expand"
              label={t("bulletin.map.expand")}
              onPress={onExpand}
            />
          </View>
        )}
      </View>
      {changesDuringDay && (
        <Text variant="note" className="text-center">
          {t(`bulletin.periodHint.${period}`)}
        </Text>
      )}
      <Legend />
      <SourceCredit />
    </>
  );
}
