import { cruxesOf, type Crux } from "@lavina/domain";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useForecastFormat } from "../../bulletin";
import { Button, Chip, Flanked, Text } from "../../components";
import { Palettes, SlopeColors } from "../../constants";
import { useLocale, type Locale } from "../../providers";
import type { RatedGround } from "../hooks";
import { lengthsText, lengthText } from "../wording";

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 30;
const DEGREES = { from30: 30, from35: 35, from40: 40 };

function elevationText({ elevation }: Crux, { format }: Locale): string {
  if (!elevation) return "";
  const low = format.figure(format.convert("elevationM", elevation.lowM));
  const high = format.quantity("elevationM", elevation.highM);
  return elevation.lowM === elevation.highM ? high : `${low}–${high}`;
}

type CruxRowProps = { crux: Crux };

function CruxRow({ crux }: CruxRowProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { markText } = useForecastFormat();
  const degrees = DEGREES[crux.steepest];
  const place = [
    t("tours.crux.after", {
      distance: format.quantity("distanceM", crux.fromM),
    }),
    crux.aspects
      .map((aspect) => t(`bulletin.compass.letters.${aspect}`))
      .join(", "),
    elevationText(crux, locale),
    !crux.isRated && t("tours.crux.noBulletin"),
  ];
  // A wedge, not a square, so that it is not taken for a danger level.
  const wedge = (
    <Svg aria-hidden width={44} height={44}>
      <Path
        d={`M3 38H41V${38 - 38 * Math.tan((degrees * Math.PI) / 180)}Z`}
        fill={SlopeColors[crux.steepest]}
        stroke={Palettes.light.ink}
        strokeOpacity={0.35}
        strokeLinejoin="round"
      />
    </Svg>
  );
  return (
    <View accessible className="px-3.5 py-2">
      <Flanked leading={wedge}>
        <Text variant="strong">
          {t("tours.crux.title", {
            length: lengthText(crux.steepM, locale),
            degrees,
          })}
        </Text>
        <Text variant="caption" tone="muted">
          {place.filter(Boolean).join(" · ")}
        </Text>
        {crux.isCritical && (
          <Chip
            variant="strong"
            className="mt-1 self-start"
            text={markText(t("tours.crux.critical"))}
          />
        )}
      </Flanked>
    </View>
  );
}

type CruxesProps = { ground: RatedGround };

/** The track's steep stretches, the most serious first. */
export function Cruxes({ ground }: CruxesProps): ReactNode {
  const locale = useLocale();
  const { segments, total, isSampled } = ground;
  const cruxes = useMemo(() => cruxesOf(segments), [segments]);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);

  return (
    <View className="py-1">
      <Text variant="caption" className="px-3.5 py-2">
        {lengthsText(total, isSampled, locale)}
      </Text>
      {cruxes.slice(0, shown).map((crux) => (
        <CruxRow key={crux.fromM} crux={crux} />
      ))}
      {cruxes.length > shown && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={locale.t("tours.crux.more", { count: cruxes.length - shown })}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </View>
  );
}
