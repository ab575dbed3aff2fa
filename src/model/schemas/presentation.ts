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
  intensity: z.number().min(0),
  color: colorSchema,
});

export const cameraViewSchema = z.object({
  id: idSchema,
  name: z.string(),
  position: point3Schema,
  target: point3Schema,
  /** The vertical field of view. */
  fovDeg: z.number().gt(0).lt(180),
});

/** The fields of project.json that describe how the model is rendered. */
export const presentationFields = {
  materials: z.array(materialSchema).readonly(),
  lights: z.array(lightSchema).readonly(),
  cameraViews: z.array(cameraViewSchema).readonly(),
};

export type Material = Readonly<z.infer<typeof materialSchema>>;
export type Light = Readonly<z.infer<typeof lightSchema>>;
export type CameraView = Readonly<z.infer<typeof cameraViewSchema>>;
export type Presentation = Readonly<z.infer<z.ZodObject<typeof presentationFields>>>;
