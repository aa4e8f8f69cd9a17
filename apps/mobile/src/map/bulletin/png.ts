// fast-png needs a latin1 TextDecoder, which Expo's runtime lacks, and deflate is slow without a JIT.
import { buf as getAdler32 } from "adler-32";
import { buf as getCrc32 } from "crc-32";

export const IMAGE_SIDE_PX = 256;
/** A filter byte, which stays 0, and then two pixels a byte. */
export const SCANLINE_BYTES = 1 + IMAGE_SIDE_PX / 2;

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** 4 bits a pixel, indexed colour, and the default compression, filter and interlace methods. */
const PIXEL_FORMAT = [4, 3, 0, 0, 0];
/** The zlib header, and the start of a final block that is stored uncompressed. */
const STORED_BLOCK_START = [0x78, 0x01, 0x01];

type Bytes = ArrayLike<number>;

function concatBytes(...parts: Bytes[]): Uint8Array {
  const bytes = new Uint8Array(
    parts.reduce((sum, { length }) => sum + length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeChunk(type: string, ...data: Bytes[]): Uint8Array {
  const body = concatBytes(
    [...type].map((letter) => letter.charCodeAt(0)),
    ...data,
  );
  return concatBytes(
    encodeUint32(body.length - type.length),
    body,
    encodeUint32(getCrc32(body)),
  );
}

/** `palette` holds up to 16 colours as "#RRGGBBAA". */
export function encodePng(
  scanlines: Uint8Array,
  palette: string[],
): Uint8Array {
  const colors = palette.map((color) =>
    encodeUint32(parseInt(color.slice(1), 16)),
  );
  const side = encodeUint32(IMAGE_SIDE_PX);
  const { length } = scanlines;
  return concatBytes(
    SIGNATURE,
    encodeChunk("IHDR", side, side, PIXEL_FORMAT),
    encodeChunk("PLTE", ...colors.map((rgba) => rgba.subarray(0, 3))),
    encodeChunk("tRNS", ...colors.map((rgba) => rgba.subarray(3))),
    encodeChunk(
      "IDAT",
      STORED_BLOCK_START,
      Uint8Array.of(length, length >> 8, ~length, ~length >> 8),
      scanlines,
      encodeUint32(getAdler32(scanlines)),
    ),
    encodeChunk("IEND"),
  );
}
