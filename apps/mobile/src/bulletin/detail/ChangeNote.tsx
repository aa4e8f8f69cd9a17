import type { Region } from "@lavina/domain";
import type { ReactNode } from "react";
import { Banner } from "../../components";
import { useRegionChanges } from "../changes";

type ChangeNoteProps = { region: Region };

export function ChangeNote({ region }: ChangeNoteProps): ReactNode {
  const changes = useRegionChanges(region);
  if (!changes) return null;
  const { direction, title, sentences } = changes;
  return (
    <Banner
      icon={direction ? `arrow-${direction}-circle` : "swap-vertical"}
      title={title}
      body={sentences.map((sentence) => sentence.text).join("\n")}
    />
  );
}
