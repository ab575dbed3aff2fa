import { z } from "zod";

import { MAX_GRID_SPACING, MAX_NAME_LENGTH, MIN_GRID_SPACING } from "../limits";
import { PROJECT_UNITS } from "../units";
import { furnitureSchema, moldingSchema, openingSchema, roomSchema, wallSchema } from "./building";
import {
  dimensionSchema,
  fillSchema,
  importedAssetSchema,
  labelSchema,
  referenceImageSchema,
  solidSchema,
  strokeSchema,
} from "./elements";
import { presentationFields } from "./presentation";
import { colorSchema, heightSchema, idSchema, relativePathSchema } from "./primitives";

export const FORMAT_VERSION = 1;

export const BACKGROUNDS = ["light", "dark"] as const;

/** What the user chooses for a project. Forms validate their fields with these schemas. */
export const projectSettingsSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  unit: z.enum(PROJECT_UNITS),
  gridSpacing: z.number().min(MIN_GRID_SPACING).max(MAX_GRID_SPACING),
  defaultHeight: heightSchema.positive(),
  background: z.enum(BACKGROUNDS),
});

const projectMetadataSchema = projectSettingsSchema.extend({
  id: idSchema,
  createdAt: z.iso.datetime({ offset: true }),
  modifiedAt: z.iso.datetime({ offset: true }),
  thumbnailPath: relativePathSchema,
  formatVersion: z.literal(FORMAT_VERSION),
});

const layerSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: z.string(),
  /** A layer with a higher order is drawn on top. */
  order: z.int(),
  visible: z.boolean(),
  locked: z.boolean(),
  color: colorSchema,
});

const elementCollectionsSchema = z.object({
  strokes: z.array(strokeSchema).readonly(),
  dimensions: z.array(dimensionSchema).readonly(),
  fills: z.array(fillSchema).readonly(),
  solids: z.array(solidSchema).readonly(),
  importedAssets: z.array(importedAssetSchema).readonly(),
  labels: z.array(labelSchema).readonly().default([]),
  referenceImages: z.array(referenceImageSchema).readonly().default([]),
  walls: z.array(wallSchema).readonly().default([]),
  openings: z.array(openingSchema).readonly().default([]),
  rooms: z.array(roomSchema).readonly().default([]),
  moldings: z.array(moldingSchema).readonly().default([]),
  furniture: z.array(furnitureSchema).readonly().default([]),
});

/** The structure of project.json. */
export const projectFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  project: projectMetadataSchema,
  layers: z.array(layerSchema).min(1).readonly(),
  ...elementCollectionsSchema.shape,
  ...presentationFields,
});

export type Background = (typeof BACKGROUNDS)[number];
export type Layer = Readonly<z.infer<typeof layerSchema>>;
export type ProjectSettings = Readonly<z.infer<typeof projectSettingsSchema>>;
export type ProjectMetadata = Readonly<z.infer<typeof projectMetadataSchema>>;
export type ProjectFile = Readonly<z.infer<typeof projectFileSchema>>;
export type ElementCollections = Readonly<z.infer<typeof elementCollectionsSchema>>;

/** Anything that lies on a layer. */
export type Element = Readonly<ElementCollections[keyof ElementCollections][number]>;
export type ElementType = Element["elementType"];

/** The immutable project in memory: project.json with its metadata at the top level. */
export type Project = ProjectMetadata & Omit<ProjectFile, "project">;

export const COLLECTION_NAMES = {
  referenceImage: "referenceImages",
  fill: "fills",
  importedAsset: "importedAssets",
  stroke: "strokes",
  solid: "solids",
  wall: "walls",
  opening: "openings",
  room: "rooms",
  molding: "moldings",
  furniture: "furniture",
  dimension: "dimensions",
  label: "labels",
} as const satisfies Record<ElementType, keyof ElementCollections>;
