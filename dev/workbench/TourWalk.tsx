import { blankSamples, unpackTrack, type LatLon } from "@lavina/domain";
import { useEffect, useState, type ReactNode } from "react";
import { switches } from "../services/browserSwitches";

const STEP_COUNT = 400;
const STEP_INTERVAL_MS = 400;
/** About 300 m to the north-west. */
const OFF_TRACK_DEG = 0.0025;

function readRow(name: string): string {
  const text = localStorage.getItem(`lavina/${name}`) ?? "{}";
  return (JSON.parse(text) as { data?: string | null }).data ?? "";
}

function getActiveTourPoint(step: number): LatLon | null {
  const track = unpackTrack(readRow(`tourTrack/${readRow("activeTour")}`));
  const samples = blankSamples(track).flat();
  return (
    samples[Math.round((step / STEP_COUNT) * (samples.length - 1))] ?? null
  );
}

/** Moves the stand-in GPS along the app's active tour. */
export function TourWalk(): ReactNode {
  const [step, setStep] = useState<number | null>(null);
  const [isWalking, setWalking] = useState(false);
  const [isOffTrack, setOffTrack] = useState(false);

  useEffect(() => {
    if (!isWalking) return;
    const timer = setInterval(
      () => setStep((current) => Math.min((current ?? 0) + 1, STEP_COUNT)),
      STEP_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isWalking]);

  useEffect(() => {
    const point = step === null ? null : getActiveTourPoint(step);
    if (!point) return switches.setState({ position: null });
    const offsetDeg = isOffTrack ? OFF_TRACK_DEG : 0;
    switches.setState({
      position: { lat: point.lat + offsetDeg, lon: point.lon - offsetDeg },
    });
  }, [step, isOffTrack]);

  return (
    <fieldset>
      <legend>Position on the active tour (tap “Show my position”)</legend>
      <button aria-pressed={isWalking} onClick={() => setWalking(!isWalking)}>
        Walk
      </button>
      <button
        aria-pressed={isOffTrack}
        onClick={() => setOffTrack(!isOffTrack)}
      >
        Off the track
      </button>
      <input
        type="range"
        aria-label="Position along the tour"
        max={STEP_COUNT}
        value={step ?? 0}
        onChange={({ target }) => setStep(target.valueAsNumber)}
      />
    </fieldset>
  );
}
