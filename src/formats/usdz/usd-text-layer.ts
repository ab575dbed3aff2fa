import { strFromU8, strToU8 } from "three/examples/jsm/libs/fflate.module.js";

import { assertObjectCount } from "../model-limits";
import { decodeInBlocks } from "../text-blocks";
import { type PausableTask, scaleProgress } from "../time-slices";
import { getAttributeValue, type LayerData } from "./usd-layers";
import { parseLayer } from "./usd-loader";

const TEXT_SIGNATURE = "#usda";

/** In characters. USDLoader parses a shorter layer within a time slice. */
const MIN_LARGE_LAYER_LENGTH = 8192;
const MIN_EXTRACTED_LENGTH = 200;
const BLOCK_LENGTH = 32_768;

const NUMBER_LIST_START = /^[\s(]*[-\d]/;
const PLACEHOLDER_PREFIX = "extractedArray";

export function isLargeTextLayer(bytes: Uint8Array): boolean {
  const signature = strFromU8(bytes.subarray(0, TEXT_SIGNATURE.length), true);
  return bytes.length >= MIN_LARGE_LAYER_LENGTH && signature === TEXT_SIGNATURE;
}

function countPrims(text: string): number {
  let primCount = 0;
  for (let offset = text.indexOf("def "); offset >= 0; offset = text.indexOf("def ", offset + 1)) {
    primCount++;
  }
  return primCount;
}

/** False for a list that has a comment in it. */
function isLongNumberList(list: string): boolean {
  return (
    list.length >= MIN_EXTRACTED_LENGTH &&
    NUMBER_LIST_START.test(list.slice(0, MIN_EXTRACTED_LENGTH)) &&
    !list.includes("#") &&
    !list.includes("/")
  );
}

/** Returns the numbers of a list of numbers or tuples, flattened. */
function* parseNumberList(list: string): PausableTask<number[]> {
  const values: number[] = [];
  for (let start = 0; start < list.length;) {
    const commaOffset = list.indexOf(",", start + BLOCK_LENGTH);
    const end = commaOffset < 0 ? list.length : commaOffset;
    const items = list.slice(start, end).replaceAll("(", "").replaceAll(")", "").split(",");
    // A list can end in a comma.
    if (items[items.length - 1].trim() === "") items.pop();
    for (let index = 0; index < items.length; index++) values.push(+items[index]);
    start = end + 1;
    yield end / list.length;
  }
  return values;
}

/** Returns `text` with a placeholder for each long number list, which goes into `arrays`. */
function* extractArrays(text: string, arrays: Map<unknown, number[]>): PausableTask<string> {
  const keptParts: string[] = [];
  let keptStart = 0;
  let start = text.indexOf("[");
  let end = text.indexOf("]", start);
  while (start >= 0 && end >= 0) {
    const list = text.slice(start + 1, end);
    if (isLongNumberList(list)) {
      const placeholder = PLACEHOLDER_PREFIX + arrays.size;
      const task = scaleProgress(parseNumberList(list), start / text.length, end / text.length);
      arrays.set(placeholder, yield* task);
      keptParts.push(text.slice(keptStart, start + 1), placeholder);
      keptStart = end;
    }
    start = text.indexOf("[", end);
    end = text.indexOf("]", start);
  }
  return keptParts.join("") + text.slice(keptStart);
}

/**
 * Number lists are nearly all of a large text layer, and USDLoader scans each of their characters
 * several times without a pause. It gets the layer without them.
 */
export function* parseLargeTextLayer(bytes: Uint8Array): PausableTask<LayerData> {
  const blocks: string[] = [];
  const decodeTask = decodeInBlocks(bytes, (block) => blocks.push(block));
  yield* scaleProgress(decodeTask, 0, 0.3);
  const text = blocks.join("");
  assertObjectCount(countPrims(text));

  const arrays = new Map<unknown, number[]>();
  const shortText = yield* scaleProgress(extractArrays(text, arrays), 0.3, 1);
  const { specsByPath } = parseLayer(strToU8(shortText));
  for (const [path, spec] of Object.entries(specsByPath)) {
    const values = arrays.get(getAttributeValue(spec)?.[0]);
    if (values) specsByPath[path] = { ...spec, fields: { ...spec.fields, default: values } };
  }
  return { specsByPath };
}
