import { strToU8 } from "fflate";

import { buildDxfFile, buildDxfLayer, buildDxfLine, buildDxfPolyline } from "./dxf-builder";
import { buildObjBox, JPEG_BYTES } from "./model-files";

/** A 4 × 3 m room in millimetres, and a line on a layer that is switched off. */
export const PLAN_FILE = {
  name: "Ground floor.dxf",
  bytes: buildDxfFile({
    header: { $INSUNITS: { 70: 4 } },
    layers: [buildDxfLayer("Walls"), buildDxfLayer("Notes", { 62: -7 })],
    entities: [
      buildDxfPolyline([0, 0, 4000, 0, 4000, 3000, 0, 3000], { 8: "Walls", 70: 1 }),
      buildDxfLine([0, 0], [4000, 3000], { 8: "Notes" }),
    ],
  }),
};

/** 120 cm wide, 80 cm high and 40 cm deep. `CABINET_MATERIAL_FILE` makes it red. */
export const CABINET_FILE = {
  name: "cabinet.obj",
  bytes: buildObjBox(120, 80, 40, "mtllib cabinet.mtl\nusemtl paint"),
};

export const CABINET_MATERIAL_FILE = {
  name: "cabinet.mtl",
  bytes: strToU8("newmtl paint\nKd 1 0 0"),
};

/** 3 × 2 pixels. */
export const PHOTO_FILE = { name: "sketch.jpg", bytes: JPEG_BYTES };
