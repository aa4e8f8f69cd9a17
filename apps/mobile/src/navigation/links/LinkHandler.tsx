import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useBulletin } from "../../bulletin";
import { Sheet, Text } from "../../components";
import type { TranslationKey } from "../../i18n";
import { useNotices } from "../../lib";
import {
  useLocale,
  useServices,
  type IncomingLink,
  type PickedFile,
} from "../../providers";
import { useToursStore } from "../../tours";
import type { StackRoutes } from "../routes";
import { parseDeepLink } from "./parseDeepLink";
import { TourLinkSheet } from "./TourLinkSheet";

type Prompt = { code: string } | { errorKey: TranslationKey };

/** Opens the GPX files and `lavina:` links that other apps pass in. */
export function LinkHandler(): ReactNode {
  const { t } = useLocale();
  const { links, logger } = useServices();
  const { regionById } = useBulletin();
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  const notices = useNotices();
  const tours = useToursStore();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const closePrompt = (): void => setPrompt(null);

  function openTour(tourId: string): void {
    closePrompt();
    navigation.navigate("Tabs", { screen: "Tours" }, { pop: true });
    navigation.navigate("TourDetail", { tourId });
  }

  function openRegion(regionId: string): void {
    // With no regions loaded yet, Region Detail shows the bulletin's loading state.
    if (regionById.size > 0 && !regionById.has(regionId))
      return notices.show("links.unknownRegion");
    navigation.navigate("Tabs", { screen: "Bulletin" }, { pop: true });
    navigation.navigate("RegionDetail", { regionId });
  }

  function openUrl(url: string): void {
    const link = parseDeepLink(url);
    if (link?.kind === "tour") setPrompt({ code: link.code });
    if (link?.kind === "region") openRegion(link.regionId);
    if (link?.kind === "invalid") notices.show("links.invalid");
  }

  async function importFile(
    open: (defaultName: string) => PickedFile,
  ): Promise<void> {
    try {
      const result = await tours.importFile(open(t("links.defaultTourName")));
      if (!result) return;
      if ("error" in result) setPrompt({ errorKey: result.error });
      else openTour(result.tourId);
    } catch {
      // The error is not logged, because its message can hold the file's name.
      logger.warn("Incoming file could not be opened");
      setPrompt({ errorKey: "tours.import.refused.notOpened" });
    }
  }

  const handleLink = useEffectEvent((link: IncomingLink) => {
    closePrompt();
    if (link.kind === "file") void importFile(link.open);
    else openUrl(link.url);
  });
  useEffect(() => links.subscribe((link) => handleLink(link)), [links]);

  if (!prompt) return null;
  return "code" in prompt ? (
    <TourLinkSheet
      key={prompt.code}
      code={prompt.code}
      onImported={openTour}
      onClose={closePrompt}
    />
  ) : (
    <Sheet title={t("tours.import.failed")} onClose={closePrompt}>
      <Text>{t(prompt.errorKey)}</Text>
    </Sheet>
  );
}
