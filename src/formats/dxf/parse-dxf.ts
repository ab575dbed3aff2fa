import { type PausableTask, scaleProgress } from "@/formats/time-slices";
import type { ParsedDrawing } from "@/model/parsed-drawing";

import { DxfError } from "./dxf-error";
import { isDwgFile, isDxfFile } from "./file-detection";
import { assertDxfFileSize } from "./limits";
import { buildDrawing } from "./reader/build-drawing";
import { createGroupReader } from "./reader/create-group-reader";
import { expandBlocks } from "./reader/expand-blocks";
import { readDocument } from "./reader/read-document";

/** Reads the model space of a text or binary DXF file. Every refusal is a `DxfError`. */
export function* parseDxf(bytes: Uint8Array): PausableTask<ParsedDrawing> {
  if (isDwgFile(bytes)) throw new DxfError("dxf-is-dwg");
  assertDxfFileSize(bytes.length);
  if (!isDxfFile(bytes)) throw new DxfError("dxf-unrecognized");

  const document = yield* scaleProgress(readDocument(createGroupReader(bytes)), 0, 0.75);
  yield* scaleProgress(expandBlocks(document), 0.75, 0.85);
  return yield* scaleProgress(buildDrawing(document), 0.85, 1);
}
