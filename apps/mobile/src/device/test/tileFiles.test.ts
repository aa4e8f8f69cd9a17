import { isWholeImage } from "@lavina/institute";
import { File } from "expo-file-system";
import { IMAGE } from "../../../../../test/support/tileFiles";
import { createCacheFiles, createTileFiles } from "../tileFiles";

const mockDisk = new Map();
const mockFolders = new Set();

// As strict as the library: a move needs the folder to exist, and leave to overwrite.
jest.mock("expo-file-system", () => {
  const join = (parts) =>
    parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");
  class Directory {
    constructor(...parts) {
      this.uri = `${join(parts)}/`;
    }
    create({ intermediates, idempotent }) {
      if (!intermediates || (mockFolders.has(this.uri) && !idempotent))
        throw new Error("Unable to create");
      mockFolders.add(this.uri);
    }
  }
  class File {
    static downloadFileAsync = jest.fn();
    constructor(...parts) {
      this.uri = join(parts);
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    get size() {
      return mockDisk.get(this.uri).length;
    }
    get parentDirectory() {
      return new Directory(this.uri.replace(/[^/]+$/, ""));
    }
    async bytes() {
      return mockDisk.get(this.uri);
    }
    write(bytes) {
      if (!mockFolders.has(this.parentDirectory.uri))
        throw new Error("Unable to write");
      mockDisk.set(this.uri, bytes);
    }
    async move(target, options) {
      if (
        !mockFolders.has(target.parentDirectory.uri) ||
        (target.exists && !options.overwrite)
      )
        throw new Error("Unable to move");
      mockDisk.set(target.uri, mockDisk.get(this.uri));
      mockDisk.delete(this.uri);
      this.uri = target.uri;
    }
  }
  const Paths = {
    document: new Directory("file:///documents"),
    cache: new Directory("file:///cache"),
    availableDiskSpace: 5e9,
  };
  return { Directory, File, Paths };
});

jest.mock("expo-file-system/legacy", () => ({
  getInfoAsync: async (uri) => ({
    exists: mockDisk.has(uri),
    size: mockDisk.get(uri)?.length,
  }),
  async deleteAsync(uri, options) {
    if (!mockDisk.delete(uri) && !options.idempotent)
      throw new Error("No such file");
  },
}));

const PATH = "slope/15/1/2.png";
const URI = `file:///documents/tiles/${PATH}`;
const OLD = Uint8Array.of(1, 2, 3);
const { signal } = new AbortController();
const files = createTileFiles();

/** Android writes what has arrived even when it then fails. */
function download(bytes, message) {
  File.downloadFileAsync.mockImplementationOnce(async (_url, target) => {
    if (bytes) mockDisk.set(target.uri, bytes);
    if (message) throw new Error(message);
  });
  return files.download(
    { url: "https://institute.test/2.png", path: PATH, isWhole: isWholeImage },
    signal,
  );
}

beforeEach(() => {
  mockDisk.clear();
  mockDisk.set(URI, OLD);
});

it("replaces a file with a whole download, and leaves nothing else behind", async () => {
  expect(await download(IMAGE)).toBe(IMAGE.length);
  expect([...mockDisk]).toEqual([[URI, IMAGE]]);
  expect(File.downloadFileAsync.mock.lastCall[2]).toEqual({
    idempotent: true,
    signal,
  });
});

it.each([
  [
    "Android's 404",
    null,
    "Unable to download a file: response has status: 404",
    "notFound",
  ],
  [
    "iOS's 404",
    null,
    "Unable to download a file: response has status 404",
    "notFound",
  ],
  ["a 429", null, "response has status: 429", "busy"],
  ["a 500", null, "response has status 500", "serverError"],
  ["a reset half way", IMAGE.slice(0, 10), "Connection reset", "unreachable"],
  ["a cut-off image", IMAGE.slice(0, -1), null, "badReply"],
  ["an empty reply", new Uint8Array(), null, "badReply"],
  ["a login page", Buffer.from("<h1>Please sign in</h1>"), null, "badReply"],
  [
    "a huge reply",
    Buffer.concat([IMAGE, Buffer.alloc(5e6), IMAGE]),
    null,
    "badReply",
  ],
])("keeps the old file after %s", async (_, bytes, message, reason) => {
  await expect(download(bytes, message)).rejects.toMatchObject({ reason });
  expect([...mockDisk]).toEqual([[URI, OLD]]);
});

it("reports a file that cannot be put in place as not saved", async () => {
  jest
    .spyOn(File.prototype, "move")
    .mockRejectedValueOnce(new Error("No space left on device"));
  await expect(download(IMAGE)).rejects.toMatchObject({ reason: "notSaved" });
  expect([...mockDisk]).toEqual([[URI, OLD]]);
});

it("reads and removes files, whether they are there or not", async () => {
  const look = () =>
    Promise.all([files.exists(PATH), files.read(PATH), files.imageUri(PATH)]);
  expect(await look()).toEqual([true, OLD, URI]);
  await files.remove(["topo/15/1/2.png", PATH]);
  expect(await look()).toEqual([false, null, null]);
});

it("takes an empty file as missing", async () => {
  mockDisk.set(URI, new Uint8Array());
  expect(await files.exists(PATH)).toBe(false);
});

it("writes a cache file under the system's cache directory", async () => {
  await createCacheFiles().write("bulletin/13/1/2.png", IMAGE);
  expect(mockDisk.get("file:///cache/map/bulletin/13/1/2.png")).toBe(IMAGE);
});

it("keeps a template's braces, and knows the free space", () => {
  expect(files.urlOf("topo/{z}/{x}/{y}.png")).toBe(
    "file:///documents/tiles/topo/{z}/{x}/{y}.png",
  );
  expect(files.getFreeBytes()).toBe(5e9);
});
