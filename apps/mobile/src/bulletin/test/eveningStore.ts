// Gives each test a bulletin store, launched on the evening of 6 January 2027.
import { launchBulletinStore } from "../../../../../test/support/bulletinStore";
import {
  bulletin,
  morningBulletin,
  rating,
} from "../../../../../test/support/caaml";

export const atLevel = (level) => ({ dangerRatings: [rating(level)] });
export const NEBENTAL = {
  regions: [{ regionID: "CH-2222", name: "Nebental" }],
};
export const EVENING = bulletin(atLevel(2));
export const MORNING = morningBulletin(atLevel(3));

export let app;
beforeEach(async () => {
  app = await launchBulletinStore("2027-01-06T18:00+01:00");
});
afterEach(() => app.stop());

export function receiveAt(swissTime, ...bulletins) {
  app.setTrueTime(`2027-01-${swissTime}+01:00`);
  return app.receive(...bulletins);
}
