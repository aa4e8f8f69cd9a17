import { Failure } from "@lavina/domain";
import { classifyStatus, describeFileRequest } from "@lavina/institute";
import { Directory, File, Paths } from "expo-file-system";
import { deleteAsync, getInfoAsync } from "expo-file-system/legacy";
import type { TileFiles } from "../providers";

/** Far above any tile or grid, and small enough to read into memory. */
const MAX_FILE_BYTES = 4_000_000;

// The library gives the status only in its message: "status: 404" on Android, "status 404" on iOS.
function toDownloadFailure(operation: string, error: unknown): Failure {
  const status = /status:? (\d{3})\b/.exec(String(error))?.[1];
  return status
    ? new Failure(
        classifyStatus(Number(status)),
        `${operation}: status ${status}`,
        error,
      )
    : new Failure("unreachable", `${operation}: connection failed`, error);
}

let downloadCount = 0;

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function openDirectory(root: Directory): TileFiles {
  const urlOf = (path: string): string =>
    `${root.uri.replace(/\/$/, "")}/${path}`;

  return {
    urlOf,
    async download({ url, path, isWhole }, signal) {
      // Android writes straight into its target, so a file moves into place only once it is whole.
      const arriving = new File(Paths.cache, `tile-${downloadCount++}.part`);
      const arrivingUri = arriving.uri;
      const operation = describeFileRequest(url);
      try {
        await File.downloadFileAsync(url, arriving, {
          idempotent: true,
          signal,
        }).catch((error: unknown) => {
          throw toDownloadFailure(operation, error);
        });
        const bytes =
          arriving.size <= MAX_FILE_BYTES ? await arriving.bytes() : null;
        if (!bytes || !isWhole(bytes))
          throw new Failure(
            "badReply",
            `${operation}: invalid or incomplete file`,
          );
        const target = new File(root, path);
        createParentDirectory(target);
        await arriving.move(target, { overwrite: true });
        return bytes.length;
      } catch (error) {
        await deleteAsync(arrivingUri, { idempotent: true });
        throw error instanceof Failure
          ? error
          : new Failure("notSaved", `${operation}: file write failed`, error);
      }
    },
    async write(path, bytes) {
      const file = new File(root, path);
      createParentDirectory(file);
      file.write(bytes);
    },
    async read(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },
    imageUri: async (path) =>
      new File(root, path).exists ? urlOf(path) : null,
    hasDirectory: async (path) => new Directory(root, path).exists,
    async exists(path) {
      // `File.exists` would block the screen while a whole area is checked.
      const info = await getInfoAsync(urlOf(path));
      return info.exists && info.size > 0;
    },
    async remove(paths) {
      // `File.delete` would block the screen.
      for (const path of paths)
        await deleteAsync(urlOf(path), { idempotent: true });
    },
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}

export function createTileFiles(): TileFiles {
  return openDirectory(new Directory(Paths.document, "tiles"));
}

export function createCacheFiles(): TileFiles {
  return openDirectory(new Directory(Paths.cache, "map"));
}
