import { Inflate } from "three/examples/jsm/libs/fflate.module.js";

import { assertUnpackedModelSize } from "../model-limits";
import { type PausableTask, scaleProgress } from "../time-slices";
import type { LayerData } from "./usd-layers";
import { parseLayer } from "./usd-loader";
import { isLargeTextLayer, parseLargeTextLayer } from "./usd-text-layer";
import { computeChecksum, readZipEntries, type ZipEntry } from "./zip-entries";

export const LAYER_EXTENSION = /\.usd[ac]?$/i;
const IMAGE_EXTENSION = /\.(png|jpe?g|avif)$/i;

/** In bytes. A compressed block can unpack to a thousand times its length. */
const COMPRESSED_BLOCK_LENGTH = 2048;

/** The content of a USDZ file, by entry name. */
export interface UsdzAssets {
  readonly layers: Map<string, LayerData>;
  readonly images: Record<string, Uint8Array>;
}

/** Throws a RangeError as soon as the data exceeds its stated size. */
function* unpackEntry({ data, isCompressed, unpackedSize }: ZipEntry): PausableTask<Uint8Array> {
  if (!isCompressed) return data;
  const bytes = new Uint8Array(unpackedSize);
  let length = 0;
  const inflater = new Inflate((block) => {
    bytes.set(block, length);
    length += block.length;
  });
  for (let start = 0; start < data.length; start += COMPRESSED_BLOCK_LENGTH) {
    const end = start + COMPRESSED_BLOCK_LENGTH;
    inflater.push(data.subarray(start, end), end >= data.length);
    yield start / data.length;
  }
  return bytes;
}

/** Verifies the layer first, because one wrong byte can make USDLoader exhaust memory. */
function* readLayer(entry: ZipEntry): PausableTask<LayerData> {
  const unpackedProgress = entry.isCompressed ? 0.3 : 0;
  const bytes = yield* scaleProgress(unpackEntry(entry), 0, unpackedProgress);
  const checksum = yield* scaleProgress(computeChecksum(bytes), unpackedProgress, 0.4);
  if (checksum !== entry.checksum) throw new Error(`CRC-32 mismatch in entry ${entry.name}`);
  if (!isLargeTextLayer(bytes)) return parseLayer(bytes);
  return yield* scaleProgress(parseLargeTextLayer(bytes), 0.4, 1);
}

/** Throws for an oversized or damaged archive. */
export function* readUsdzAssets(archive: Uint8Array): PausableTask<UsdzAssets> {
  const entries = readZipEntries(archive);
  assertUnpackedModelSize(
    entries.reduce((sum, { data, unpackedSize }) => sum + Math.max(data.length, unpackedSize), 0),
  );
  const assets: UsdzAssets = { layers: new Map(), images: {} };
  let start = 0;
  for (const entry of entries) {
    const end = Math.min(1, start + entry.data.length / archive.length);
    if (LAYER_EXTENSION.test(entry.name)) {
      assets.layers.set(entry.name, yield* scaleProgress(readLayer(entry), start, end));
    } else if (IMAGE_EXTENSION.test(entry.name)) {
      // A copy, so that a texture does not keep the whole archive in memory.
      assets.images[entry.name] = (yield* scaleProgress(unpackEntry(entry), start, end)).slice();
    }
    start = end;
    yield end;
  }
  return assets;
}
