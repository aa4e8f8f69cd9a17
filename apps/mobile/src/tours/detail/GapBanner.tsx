import type { TrackGap } from "@lavina/domain";
import type { ReactNode } from "react";
import { Banner } from "../../components";
import { useLocale } from "../../providers";

type GapBannerProps = { gaps: TrackGap[] };

export function GapBanner({ gaps }: GapBannerProps): ReactNode {
  const { t, format } = useLocale();
  if (gaps.length === 0) return null;
  const totalM = gaps.reduce((sumM, { lengthM }) => sumM + lengthM, 0);
  const length = format.distance(Math.round(totalM / 10) * 10);
  const kind = gaps.every(({ isJump }) => isJump) ? "jump" : "gap";
  return (
    <Banner
      icon="alert-circle"
      title={t(`tours.${kind}.title`, { length })}
      body={t(`tours.${kind}.body`)}
    />
  );
}
