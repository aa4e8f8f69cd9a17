import type { Switches } from "../switches";

type Group = { title: string; choices: Record<string, Partial<Switches>> };

export const GROUPS: Group[] = [
  {
    title: "Bulletin",
    choices: {
      Normal: { bulletin: "normal" },
      "Spring day": { bulletin: "spring" },
      "Level 5": { bulletin: "level5" },
      "Off season": { bulletin: "offSeason" },
      Expired: { bulletin: "expired" },
    },
  },
  {
    title: "Network",
    choices: {
      Good: { fault: "none", airplaneMode: false },
      Slow: { fault: "slow", airplaneMode: false },
      "Time-out": { fault: "hang", airplaneMode: false },
      Error: { fault: "error", airplaneMode: false },
      "Wi-Fi login": { fault: "loginPage", airplaneMode: false },
      "Airplane mode": { airplaneMode: true },
    },
  },
  {
    title: "Location",
    choices: {
      Allowed: { location: "allowed", fixAgeMinutes: 0 },
      "Old fix": { location: "allowed", fixAgeMinutes: 12 },
      Denied: { location: "denied", wasAskedForLocation: true },
      Off: { location: "off" },
    },
  },
];
