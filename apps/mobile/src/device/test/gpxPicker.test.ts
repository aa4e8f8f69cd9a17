import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { createGpxPicker } from "../gpxPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

const CACHE_URI = "file:///cache/DocumentPicker/1.gpx";

async function pickFile() {
  const cachedCopy = {
    size: 70,
    exists: true,
    bytes: jest.fn(),
    delete: jest.fn(),
  };
  File.mockImplementation(() => cachedCopy);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: CACHE_URI, name: "Piz Calderas.gpx", size: 0 }],
  });
  return { file: await createGpxPicker().pick(), cachedCopy };
}

it("returns null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createGpxPicker().pick()).toBeNull();
});

it("requests a cached copy of a file of any MIME type", async () => {
  await pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: "*/*",
    copyToCacheDirectory: true,
  });
});

it("reports the size without reading the file", async () => {
  const { file, cachedCopy } = await pickFile();
  expect(file).toMatchObject({ name: "Piz Calderas.gpx", sizeBytes: 70 });
  expect(cachedCopy.bytes).not.toHaveBeenCalled();
});

it("deletes the cached copy on release", async () => {
  const { file, cachedCopy } = await pickFile();
  file.release();
  expect(File).toHaveBeenLastCalledWith(CACHE_URI);
  expect(cachedCopy.delete).toHaveBeenCalled();
});
