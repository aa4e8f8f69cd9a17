import type { Region } from "@lavina/domain";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { IconButton } from "../../components";
import { useHaptics } from "../../hooks";
import { useLocale } from "../../providers";
import { useBulletinStore } from "../BulletinProvider";

type PinButtonProps = { region: Region };

export function PinButton({ region: { id, name } }: PinButtonProps): ReactNode {
  const { t } = useLocale();
  const playHaptic = useHaptics();
  const { pinned } = useBulletinStore();
  const isPinned = useStore(pinned, (pins) =>
    pins.some((pin) => pin.id === id),
  );

  function togglePin(): void {
    playHaptic("toggle");
    void pinned.update((pins) => [
      ...pins.filter((pin) => pin.id !== id),
      ...(isPinned ? [] : [{ id, name }]),
    ]);
  }

  return (
    <IconButton
      icon={isPinned ? "star" : "star-outline"}
      label={t(isPinned ? "bulletin.mine.unpin" : "bulletin.mine.pin")}
      onPress={togglePin}
    />
  );
}
