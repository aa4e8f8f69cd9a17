export type GpxCause =
  | "tooLarge"
  | "tooLong"
  | "tooFewPoints"
  | "waypointsOnly"
  | "cutOff"
  | "notGpx"
  | "badCoordinates";

/** Why a file gives no tour, for a screen to put into the user's words. */
export class GpxRefusal extends Error {
  readonly reason: GpxCause;

  constructor(reason: GpxCause) {
    super(reason);
    this.name = "GpxRefusal";
    this.reason = reason;
  }
}
