/** "toggle" is for a star or a tick. */
export type HapticEffect = "longPress" | "toggle";

export type Haptics = { play(effect: HapticEffect): Promise<void> };
