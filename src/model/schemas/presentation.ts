import { z } from "zod";

import {
  colorSchema,
  fractionSchema,
  idSchema,
  point3Schema,
  relativePathSchema,
  sizeSchema,
} from "./primitives";

export const materialSchema = z.object({
  id: idSchema,
  name: z.string(),
  baseColor: colorSchema,
  roughness: fractionSchema,
  metalness: fractionSchema,
  texturePath: relativePathSchema.nullable(),
  /** Texture repeats per metre. */
  uvScale: sizeSchema,
  opacity: fractionSchema.default(1),
});

export const lightSchema = z.object({
  id: idSchema,
  kind: z.enum(["sun", "point"]),
  position: point3Schema,
  /** The direction in which a sun's light travels. */
  direction: point3Schema,
  /** 1 is the sun of a clear day, or a point light that lights one room. */
  intensity: z.number().min(0),
  color: colorSchema,
});

export const cameraViewSchema = z.object({
  id: idSchema,
  name: z.string(),
  position: point3Schema,
  target: point3Schema,
  /** The field of view along the canvas's longer side. */
  fovDeg: z.number().gt(0).lt(180),
  /** True keeps vertical lines vertical. */
  isEyeLevel: z.boolean().default(false),
  /** The world Z above which the model is cut away. */
  sectionHeight: z.number().nullable().default(null),
});

export const sunStudySchema = z.object({
  month: z.int().min(1).max(12).default(6),
  day: z.int().min(1).max(31).default(21),
  /** Local solar time: the sun is highest at 12. */
  solarHour: z.number().min(0).max(24).default(15),
  /** Positive north of the equator. */
  latitudeDeg: z.number().min(-90).max(90).default(51.5),
  /** The bearing of true north, clockwise from the top of the plan (+Y). */
  northAngleDeg: z.number().min(-360).max(360).default(0),
});

/** The fields of project.json that describe how the model is rendered. */
export const presentationFields = {
  materials: z.array(materialSchema).readonly(),
  lights: z.array(lightSchema).readonly(),
  cameraViews: z.array(cameraViewSchema).readonly(),
  sunStudy: sunStudySchema.prefault({}),
};

export type Material = Readonly<z.infer<typeof materialSchema>>;
export type Light = Readonly<z.infer<typeof lightSchema>>;
export type CameraView = Readonly<z.infer<typeof cameraViewSchema>>;
export type SunStudy = Readonly<z.infer<typeof sunStudySchema>>;
export type Presentation = Readonly<z.infer<z.ZodObject<typeof presentationFields>>>;
