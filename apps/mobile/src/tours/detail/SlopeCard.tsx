import {
  MAX_SAMPLED_TRACK_M,
  type SlopeShares,
  type Tour,
  type TrackLengths,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useIsBulletinOutdated } from "../../bulletin";
import { Button, Card, Text } from "../../components";
import { useLocale, useTheme } from "../../providers";
import type { RatedGround } from "../hooks";
import { STEEP_BANDS, UNKNOWN_SLOPE_COLOR } from "../slopeBands";
import { useToursStore } from "../store";
import { isTooLongToSample } from "../survey";
import { lengthText } from "../wording";
import { CRITICAL_ALPHA, ElevationProfile } from "./ElevationProfile";

type KeyProps = { color: string; figure: string; label?: string };

function Key({ color, figure, label }: KeyProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View
        className="h-3.5 w-3.5 rounded border border-black/20"
        style={{ backgroundColor: color }}
      />
      <Text variant="caption" tone="muted" className="shrink">
        <Text variant="strong">{figure}</Text>
        {label ? ` ${label}` : null}
      </Text>
    </View>
  );
}

type SharesProps = { shares: SlopeShares; lengths: TrackLengths };

function Shares({
  shares,
  lengths: { criticalM, unratedM },
}: SharesProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { colors } = useTheme();
  const isOutdated = useIsBulletinOutdated();
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
      {STEEP_BANDS.map(({ share, color, degrees }) => (
        <Key
          key={share}
          color={color}
          figure={format.percent(shares[share])}
          label={t("tours.slope.over", { degrees })}
        />
      ))}
      {shares.unknown > 0 && (
        <Key
          color={UNKNOWN_SLOPE_COLOR}
          figure={format.percent(shares.unknown)}
          label={t("tours.slope.unknownShare")}
        />
      )}
      {criticalM > 0 && (
        <Key
          color={colors.muted + CRITICAL_ALPHA}
          figure={lengthText(criticalM, locale)}
          label={t(
            `tours.slope.${isOutdated ? "criticalOutdated" : "critical"}`,
          )}
        />
      )}
      {criticalM > 0 && unratedM > 0 && (
        <Text variant="caption" className="w-full">
          {t("tours.card.partlyNoBulletin")}
        </Text>
      )}
    </View>
  );
}

type NoSlopeProps = { title: string; why: string; children?: ReactNode };

function NoSlope({ title, why, children }: NoSlopeProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <View className="min-w-[60%] flex-1">
        <Key color={UNKNOWN_SLOPE_COLOR} figure={title} />
        <Text variant="caption" tone="muted">
          {why}
        </Text>
      </View>
      {children}
    </View>
  );
}

type SlopeCardProps = { tour: Tour; ground: RatedGround };

function SlopeKeys({ tour, ground }: SlopeCardProps): ReactNode {
  const { t, format } = useLocale();
  const terrain = useToursStore().survey.terrainOf(tour.id);
  const { cached, failure, isBusy } = useStore(terrain);
  const shares = cached?.value.slopeShares;

  if (shares && shares.unknown < 1)
    return <Shares shares={shares} lengths={ground.total} />;
  if (shares || isTooLongToSample(tour)) {
    const length = format.quantity("distanceM", MAX_SAMPLED_TRACK_M, 0);
    return (
      <NoSlope
        title={t("tours.slope.unknown")}
        why={t(`tours.slope.${shares ? "outsideModel" : "tooLong"}`, {
          length,
        })}
      />
    );
  }
  const title = t("tours.slope.notYetKnown");
  if (!failure) return <NoSlope title={title} why={t("tours.slope.asking")} />;
  return (
    <NoSlope
      title={title}
      why={t(
        failure === "unreachable"
          ? "tours.slope.whenOnline"
          : `common.failure.${failure}`,
      )}
    >
      <Button
        variant="plain"
        className="-mr-3"
        label={t("common.retry")}
        isBusy={isBusy}
        onPress={() => void terrain.retry()}
      />
    </NoSlope>
  );
}

/** The elevation profile, and the key to its colours and the map's. */
export function SlopeCard({ tour, ground }: SlopeCardProps): ReactNode {
  return (
    <Card className="gap-2 p-3">
      <ElevationProfile tour={tour} ground={ground} />
      <SlopeKeys tour={tour} ground={ground} />
    </Card>
  );
}
