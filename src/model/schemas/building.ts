import { z } from "zod";

import { getDistance } from "@/geometry/vector2";

import {
  angleSchema,
  contourSchema,
  coordinateSchema,
  createElementFields,
  createPointsSchema,
  heightSchema,
  idSchema,
  point2Schema,
} from "./primitives";
import { DOOR_STYLES } from "../building/door-shapes";
import { MOLDING_PROFILE_IDS } from "../building/molding-profiles";
import { OPENING_SHAPES } from "../building/opening-shapes";
import { CATALOG_IDS } from "../furniture/catalog";
import {
  MAX_FURNITURE_SIZE,
  MAX_OPENING_SIZE,
  MAX_WALL_THICKNESS,
  MIN_OPENING_SIZE,
  MIN_WALL_LENGTH,
  MIN_WALL_THICKNESS,
} from "../limits";

// These elements are upright. Their points are world X and Y, and `level` is the Z of their floor.

export const WALL_ALIGNMENTS = ["inner", "center", "outer"] as const;
export const OPENING_KINDS = ["door", "window", "opening"] as const;

export const wallSchema = z
  .object({
    ...createElementFields("wall"),
    level: coordinateSchema,
    start: point2Schema,
    end: point2Schema,
    thickness: z.number().min(MIN_WALL_THICKNESS).max(MAX_WALL_THICKNESS),
    height: heightSchema.positive(),
    /** The part of the wall that the line from `start` to `end` follows. */
    alignment: z.enum(WALL_ALIGNMENTS),
    /** The side of that line that the inner face looks toward. */
    innerSide: z.enum(["left", "right"]),
    innerMaterialId: idSchema,
    outerMaterialId: idSchema,
  })
  .refine(({ start, end }) => getDistance(start, end) >= MIN_WALL_LENGTH);

const hostFaceSchema = z.object({
  /** 0 is a solid's profile, and 1 its first hole. */
  ringIndex: z.int().min(0).default(0),
  /** Null for the face that has the shape of the profile. */
  segmentIndex: z.int().min(0).nullable().default(0),
  /** The angle on the face of the opening's horizontal axis. */
  rotation: angleSchema.default(0),
});

const openingSizeSchema = z.number().min(MIN_OPENING_SIZE).max(MAX_OPENING_SIZE);

export const openingSchema = z.object({
  ...createElementFields("opening"),
  /** A wall or a solid. */
  hostId: idSchema,
  /** The front face on a solid. On a wall, the front is the outer face. */
  face: hostFaceSchema.prefault({}),
  kind: z.enum(OPENING_KINDS),
  /** A drawn contour lies within the unit square, and is stretched to the size. */
  shape: z.union([z.enum(OPENING_SHAPES), contourSchema]),
  /** From the start of the wall or face to the nearer side of the opening. */
  offset: coordinateSchema,
  sill: coordinateSchema,
  width: openingSizeSchema,
  height: openingSizeSchema,
  doorStyle: z.enum(DOOR_STYLES).default("single"),
  /** `left` is the side at `offset`. */
  hingeSide: z.enum(["left", "right"]),
  /** The face that a door opens toward, or that has a window's sill. */
  swing: z.enum(["front", "back"]),
  materialId: idSchema,
});

export const roomSchema = z.object({
  ...createElementFields("room"),
  level: coordinateSchema,
  name: z.string(),
  /** The centre of the name. The room is the region around it. */
  position: point2Schema,
  /** A fixed outline, for a region that walls do not enclose. */
  boundary: contourSchema.nullable(),
  holes: z.array(contourSchema).readonly(),
  /** Null for no floor, or no ceiling. */
  floorMaterialId: idSchema.nullable(),
  ceilingMaterialId: idSchema.nullable(),
  floorRotation: angleSchema,
  hasDimensions: z.boolean(),
});

export const moldingSchema = z.object({
  ...createElementFields("molding"),
  /** The room that the molding runs around. Null for one that follows `points` at `level`. */
  hostId: idSchema.nullable(),
  level: coordinateSchema,
  /** The molding projects to the left of this path. */
  points: createPointsSchema(0),
  closed: z.boolean(),
  /** A drawn contour has x out from the wall, and y up from its lowest point. */
  profile: z.union([z.enum(MOLDING_PROFILE_IDS), contourSchema]),
  /** Of the lowest point above the floor. Null keeps the top against the ceiling. */
  elevation: coordinateSchema.nullable(),
  materialId: idSchema,
});

const furnitureLengthSchema = z.number().positive().max(MAX_FURNITURE_SIZE);

export const furnitureSchema = z.object({
  ...createElementFields("furniture"),
  catalogId: z.enum(CATALOG_IDS),
  level: coordinateSchema,
  /** The centre of the footprint. */
  position: point2Schema,
  /** At 0 the back is toward +Y. */
  rotation: angleSchema,
  isMirrored: z.boolean(),
  size: z.object({
    width: furnitureLengthSchema,
    depth: furnitureLengthSchema,
    height: furnitureLengthSchema,
  }),
  /** Of the base above the floor. */
  elevation: coordinateSchema,
  materialId: idSchema,
});

export type Wall = Readonly<z.infer<typeof wallSchema>>;
export type Opening = Readonly<z.infer<typeof openingSchema>>;
export type Room = Readonly<z.infer<typeof roomSchema>>;
export type Molding = Readonly<z.infer<typeof moldingSchema>>;
export type Furniture = Readonly<z.infer<typeof furnitureSchema>>;
