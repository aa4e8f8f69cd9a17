import { useState, type ReactNode } from "react";
import { SAMPLE_CODES } from "../institute/tours/codes";

const CODES = {
  "Ski tour": SAMPLE_CODES.skiTour,
  Snowshoe: SAMPLE_CODES.snowshoe,
  Freeride: SAMPLE_CODES.freeride,
};

export function SampleTours(): ReactNode {
  const [copied, setCopied] = useState<string | null>(null);
  const copy = (code: string): void =>
    void navigator.clipboard.writeText(code).then(() => setCopied(code));
  return (
    <fieldset>
      <legend>Tours to import (click a code to copy it)</legend>
      {Object.entries(CODES).map(([label, code]) => (
        <button
          key={code}
          aria-pressed={code === copied}
          onClick={() => copy(code)}
        >
          {label}: {code}
        </button>
      ))}
      <a href="/sample-tour.gpx" download>
        Sample GPX file (drop it on the phone)
      </a>
      <a href={`/#lavina://tour/${SAMPLE_CODES.skiTour}`} target="phone">
        Tour link
      </a>
    </fieldset>
  );
}
