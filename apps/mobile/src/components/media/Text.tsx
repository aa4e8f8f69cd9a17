import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

const VARIANTS = {
  display: "font-display text-3xl",
  title: "font-display text-2xl",
  heading: "font-display text-xl",
  label: "font-semibold text-lg",
  strong: "font-semibold text-base",
  body: "font-regular text-base",
  lead: "font-medium text-xl leading-[1.6875rem]",
  reading: "font-regular text-lg leading-[1.625rem]",
  note: "font-medium text-sm",
  caption: "font-regular text-sm",
  axis: "font-medium text-xs",
};

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  accent: "text-accent",
  /** On an ink or accent ground. */
  card: "text-card",
  white: "text-white",
  black: "text-black",
};

/** Titles start large, so they grow less than body text, as the systems' own do. */
const MAX_SCALE: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.2,
  title: 1.5,
  heading: 1.75,
};

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: keyof typeof TONES;
};

export function Text({
  variant = "body",
  tone = "ink",
  className = "",
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
