import { z } from "zod";

import {
  angleSchema,
  colorSchema,
  contourSchema,
  coordinateSchema,
  createElementFields,
  createPointsSchema,
  fractionSchema,
  heightSchema,
  idSchema,
  planeSchema,
  point2Schema,
  relativePathSchema,
  sizeSchema,
  transformSchema,
} from "./primitives";

export const strokeSchema = z.object({
  ...createElementFields("stroke"),
  kind: z.enum(["freehand", "polyline", "line"]),
  plane: planeSchema,
  points: createPointsSchema(2),
  closed: z.boolean(),
  /** The line weight in points. */
  width: z.number().positive().max(100),
  /** `LAYER_LINE_COLOR` draws the stroke in its layer's colour. */
  color: colorSchema,
  lineStyle: z.enum(["solid", "dashed"]).default("solid"),
});

export const dimensionSchema = z.object({
  ...createElementFields("dimension"),
  plane: planeSchema,
  start: point2Schema,
  end: point2Schema,
  /** The dimension line's distance from `start`, to the left of the measured direction. */
  offset: coordinateSchema,
  textOverride: z.string().nullable(),
  orientation: z.enum(["aligned", "horizontal", "vertical"]).default("aligned"),
  /** The elements whose vertices `start` and `end` follow. */
  startElementId: idSchema.nullable().default(null),
  endElementId: idSchema.nullable().default(null),
});

export const labelSchema = z.object({
  ...createElementFields("label"),
  plane: planeSchema,
  /** The centre of the text. */
  position: point2Schema,
  text: z.string(),
  /** The height of a capital letter, in metres. */
  textHeight: sizeSchema,
  rotation: angleSchema,
});

export const fillSchema = z.object({
  ...createElementFields("fill"),
  plane: planeSchema,
  boundary: contourSchema,
  holes: z.array(contourSchema).readonly().default([]),
  mode: z.enum(["solid", "pattern", "gradient"]),
  patternId: z.string(),
  patternScale: sizeSchema,
  rotation: angleSchema,
  /** The solid colour, the pattern's lines, or the start of the gradient. */
  colorA: colorSchema,
  /** The pattern's background, or the end of the gradient. */
  colorB: colorSchema.nullable(),
  gradientAngle: angleSchema,
  /** The length and width of one tile or plank. Null uses the pattern's own size. */
  moduleSize: z.tuple([sizeSchema, sizeSchema]).readonly().nullable().default(null),
  /** The point from which the pattern is set out. */
  patternOrigin: point2Schema.default([0, 0]),
  /** Replaces the colours and the pattern in 3D. */
  materialId: idSchema.nullable().default(null),
});

export const solidSchema = z.object({
  ...createElementFields("solid"),
  plane: planeSchema,
  profile: contourSchema,
  holes: z.array(contourSchema).readonly(),
  /** Along the plane's normal, before `transform`. */
  height: heightSchema,
  materialId: idSchema,
  /** Applied in world space, after the plane. */
  transform: transformSchema,
});

export const importedAssetSchema = z.object({
  ...createElementFields("importedAsset"),
  type: z.enum(["dxf", "usdz", "obj"]),
  fileName: z.string(),
  storedPath: relativePathSchema,
  /** Applied after `unitScale`. */
  transform: transformSchema,
  /** Metres per unit of the file. */
  unitScale: sizeSchema,
  /** An OBJ's material library and textures. */
  companionFiles: z
    .array(z.object({ fileName: z.string(), storedPath: relativePathSchema }))
    .readonly()
    .default([]),
  /** The drawing's own layers that are switched off. */
  hiddenLayerNames: z.array(z.string()).readonly().default([]),
  /** Replaces a model's own materials. */
  materialId: idSchema.nullable().default(null),
});

export const referenceImageSchema = z.object({
  ...createElementFields("referenceImage"),
  fileName: z.string(),
  storedPath: relativePathSchema,
  /** The image covers (0, 0) to (`width`, `height`) in metres on the XY plane of `transform`. */
  width: sizeSchema,
  height: sizeSchema,
  transform: transformSchema,
  opacity: fractionSchema,
  locked: z.boolean(),
});

export type Stroke = Readonly<z.infer<typeof strokeSchema>>;
export type Dimension = Readonly<z.infer<typeof dimensionSchema>>;
export type Label = Readonly<z.infer<typeof labelSchema>>;
export type Fill = Readonly<z.infer<typeof fillSchema>>;
export type Solid = Readonly<z.infer<typeof solidSchema>>;
export type ImportedAsset = Readonly<z.infer<typeof importedAssetSchema>>;
export type ReferenceImage = Readonly<z.infer<typeof referenceImageSchema>>;
