import { strToU8, zipSync } from "fflate";

import { createGradientImage } from "@/formats/usdz/gradient-image";
import { readPoint3 } from "@/geometry/vector3";
import type { ModelMesh } from "@/model/parsed-model";

import { getAreaVector } from "./mesh-measures";

/** 256 × 1 pixels. */
export const PNG_BYTES = createGradientImage("#FF0000", "#0000FF");

/** The header of a JPEG of 3 × 2 pixels. */
export const JPEG_BYTES = Uint8Array.from(
  Buffer.from("ffd8ffe000104a46494600010100000100010000ffc0000b080002000301011100ffd9", "hex"),
);

/** The header of a GIF of 1 × 1 pixels. */
export const GIF_BYTES = strToU8("GIF89a\x01\x00\x01\x00");

/** Returns a USDZ file whose first entry is the root layer. */
export function buildUsdz(entries: Record<string, string | Uint8Array>): Uint8Array {
  const files = Object.entries(entries).map(([name, content]) => [
    name,
    typeof content === "string" ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(files), { level: 0 });
}

/** Rounds to four decimals and turns -0 into 0, so that `toEqual` can compare with literals. */
export function roundValues(values: ArrayLike<number>): number[] {
  return Array.from(values, (value) => Math.round(value * 1e4) / 1e4 + 0);
}

/** Returns each triangle's area multiplied by the normal that its winding gives. */
export function getAreaVectors({ positions, indices }: ModelMesh): number[][] {
  return Array.from({ length: indices.length / 3 }, (_, triangleIndex) => {
    const corners = [0, 1, 2].map((corner) =>
      readPoint3(positions, indices[triangleIndex * 3 + corner]),
    );
    return roundValues(getAreaVector(corners));
  });
}

/** An OBJ box from the origin to (`width`, `height`, `depth`), with Y up. */
export function buildObjBox(width: number, height: number, depth: number, header = "") {
  const vertices = [0, 1, 2, 3, 4, 5, 6, 7].map(
    (index) => `v ${index & 1 ? width : 0} ${index & 2 ? height : 0} ${index & 4 ? depth : 0}`,
  );
  const faces = ["1 3 4 2", "5 6 8 7", "1 2 6 5", "3 7 8 4", "1 5 7 3", "2 4 8 6"];
  return strToU8([header, ...vertices, ...faces.map((face) => `f ${face}`)].join("\n"));
}
