import type { TileOverlay } from "@lavina/mobile/src/providers";
import * as L from "leaflet";
import { readTileFile } from "../tileFiles";

const RETRY_DELAY_MS = 5000;

/** A browser cannot open "file:" URLs, so these tiles come from the stand-in file system. */
class FileTileLayer extends L.GridLayer {
  private readonly urlTemplate: string;

  constructor(urlTemplate: string, options: L.GridLayerOptions) {
    super(options);
    this.urlTemplate = urlTemplate;
  }

  override createTile(coords: L.Coords, done: L.DoneCallback): HTMLElement {
    const image = document.createElement("img");
    image.alt = "";
    image.dataset.file = L.Util.template(this.urlTemplate, coords);
    void readTileFile(image.dataset.file).then(async (file) => {
      if (!file) return done(new Error("No such file"), image);
      image.src = URL.createObjectURL(file);
      await image.decode().then(
        () => done(undefined, image),
        (error: Error) => done(error, image),
      );
      URL.revokeObjectURL(image.src);
    });
    return image;
  }
}

/** As Google's view does. */
function retryTile({ tile }: L.TileErrorEvent): void {
  const url = tile.src;
  setTimeout(() => {
    if (tile.isConnected) tile.src = url;
  }, RETRY_DELAY_MS);
}

export function tileLayer(
  { urlTemplate }: TileOverlay,
  pane: string,
): L.GridLayer {
  const options = { pane, updateWhenZooming: false, updateWhenIdle: false };
  return urlTemplate.startsWith("file:")
    ? new FileTileLayer(urlTemplate, options)
    : L.tileLayer(urlTemplate, options).on("tileerror", retryTile);
}
