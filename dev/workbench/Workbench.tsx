import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { instituteUrl, switches } from "../services/browserSwitches";
import { clearTileFiles } from "../services/tileFiles";
import { DEFAULT_SWITCHES, PANEL, type Switches } from "../switches";
import { SampleTours } from "./SampleTours";
import { TourWalk } from "./TourWalk";
import "./workbench.css";

async function apply(changes: Partial<Switches>): Promise<void> {
  await fetch(`${instituteUrl}/dev/switches`, {
    method: "POST",
    body: JSON.stringify({ ...switches.getState(), ...changes }),
  });
  switches.setState(changes);
}

/** The app in a phone frame, beside the switches of its stand-ins. */
export function Workbench(): ReactNode {
  const current = useStore(switches);
  const [launches, setLaunches] = useState(0);
  const restart = (): void => setLaunches((count) => count + 1);
  useEffect(() => void apply({}), []);

  async function choose(changes: Partial<Switches>): Promise<void> {
    if (!changes.bulletin) return apply(changes);
    await apply({ ...changes, revisedAtMs: Date.now() });
    // The app would rightly keep its valid bulletin over an empty or an older one.
    if (changes.bulletin === "expired" || changes.bulletin === "offSeason")
      localStorage.removeItem("lavina/bulletin");
    restart();
  }

  async function reset(): Promise<void> {
    localStorage.clear();
    await clearTileFiles();
    await apply(DEFAULT_SWITCHES);
    restart();
  }

  const isOn = (changes: Partial<Switches>): boolean =>
    Object.entries(changes).every(
      ([name, value]) => current[name as keyof Switches] === value,
    );

  return (
    <main className="workbench">
      <iframe
        key={launches}
        className="phone"
        name="phone"
        title="Lavina"
        src="/"
      />
      <aside className="panel">
        <h1>Lavina</h1>
        <p>Development stand-ins. Nothing here is a forecast.</p>
        {Object.entries(PANEL).map(([title, choices]) => (
          <fieldset key={title}>
            <legend>{title}</legend>
            {Object.entries(choices).map(([label, changes]) => (
              <button
                key={label}
                aria-pressed={isOn(changes)}
                onClick={() => void choose(changes)}
              >
                {label}
              </button>
            ))}
          </fieldset>
        ))}
        <SampleTours />
        <TourWalk />
        <fieldset>
          <legend>App</legend>
          <button onClick={restart}>Restart</button>
          <button onClick={() => void reset()}>Reset</button>
        </fieldset>
      </aside>
    </main>
  );
}
