import { createElevationPlane, GROUND_PLANE } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import type { Point2, Polyline } from "@/geometry/types";

import type { MoldingProfileId } from "../building/molding-profiles";
import type { OpeningStyle } from "../building/opening";
import type { CatalogId } from "../furniture/catalog";
import type { FurnitureSize } from "../furniture/types";
import type { LibraryMaterialId } from "../material-library";
import type { Dimension } from "../schemas/elements";
import type { CameraView } from "../schemas/presentation";

// Coordinates are metres from the inner south-west corner. Wall lines follow inner faces.

export const CEILING_HEIGHT = 2.7;

export const WALL_RUNS: readonly (Polyline & { readonly thickness: number })[] = [
  { points: createRectangle([0, 0], [6.8, 9.4]), closed: true, thickness: 0.24 },
  {
    points: [
      [0, 5.7],
      [4, 5.7],
      [4, 9.4],
    ],
    closed: false,
    thickness: 0.12,
  },
  {
    points: [
      [4.12, 7],
      [6.8, 7],
    ],
    closed: false,
    thickness: 0.12,
  },
];

/** `position` lies on the face that a door opens toward. */
export const OPENINGS: readonly (Partial<OpeningStyle> &
  Pick<OpeningStyle, "kind"> & { readonly position: Point2 })[] = [
  { kind: "door", position: [6.8, 6.15], width: 0.95, materialId: "walnut" },
  { kind: "door", position: [4, 6.25], width: 0.85 },
  { kind: "door", position: [4.65, 7], width: 0.8 },
  { kind: "window", position: [2.3, 9.4], width: 1.9, height: 1.4 },
  { kind: "window", position: [6.3, 9.4], shape: "round", width: 0.7, height: 0.7, sill: 1.15 },
  { kind: "window", position: [0, 4.4], width: 1.3, height: 1.4 },
  { kind: "window", position: [1.9, 0], width: 2.2, height: 2.3, sill: 0 },
  { kind: "window", position: [4.9, 0], width: 1.4, height: 1.4 },
];

interface RoomLayout {
  readonly position: Point2;
  readonly floorMaterialId: LibraryMaterialId;
  readonly wallMaterialId?: LibraryMaterialId;
  readonly moldingProfiles: readonly MoldingProfileId[];
}

export type SampleRoomName = "living" | "bedroom" | "bathroom";

export const ROOMS: readonly (RoomLayout & { readonly name: SampleRoomName })[] = [
  {
    name: "living",
    position: [3.3, 4.3],
    floorMaterialId: "oak-planks",
    moldingProfiles: ["skirting", "ogee-cornice"],
  },
  {
    name: "bedroom",
    position: [3.05, 7.3],
    floorMaterialId: "herringbone-parquet",
    wallMaterialId: "paint-sage",
    moldingProfiles: ["skirting", "cove-cornice"],
  },
  {
    name: "bathroom",
    position: [5.2, 8.25],
    floorMaterialId: "tile",
    wallMaterialId: "marble",
    moldingProfiles: [],
  },
];

interface FurnitureLayout extends Partial<FurnitureSize> {
  readonly catalogId: CatalogId;
  /** A piece near a wall moves against it. */
  readonly position: Point2;
  readonly rotation?: number;
  readonly materialId?: LibraryMaterialId;
}

export const FURNITURE: readonly FurnitureLayout[] = [
  { catalogId: "rug", position: [1.75, 2.05], rotation: 90, width: 2.7, depth: 2.1 },
  { catalogId: "sofa", position: [0.45, 2.05], materialId: "fabric-green" },
  { catalogId: "coffee-table", position: [1.65, 2.05], rotation: 90 },
  { catalogId: "armchair", position: [2.7, 2.75], rotation: -60, materialId: "fabric-rust" },
  { catalogId: "radiator", position: [0.05, 4.4] },
  { catalogId: "shelves", position: [1.15, 5.4], width: 1.5 },
  { catalogId: "chest-of-drawers", position: [2.95, 5.35], width: 1.3, materialId: "walnut" },
  { catalogId: "mirror", position: [2.95, 5.55], width: 0.9 },
  { catalogId: "pendant-lamp", position: [1.65, 2.05], height: 0.6 },

  { catalogId: "dining-table", position: [4.6, 1.75], rotation: 90, materialId: "walnut" },
  { catalogId: "chair", position: [4.1, 1.4], rotation: 90 },
  { catalogId: "chair", position: [4.1, 2.1], rotation: 90 },
  { catalogId: "chair", position: [5.1, 1.4], rotation: -90 },
  { catalogId: "chair", position: [5.1, 2.1], rotation: -90 },
  { catalogId: "pendant-lamp", position: [4.6, 1.75], height: 1 },

  { catalogId: "base-cabinet", position: [6.5, 1.9] },
  { catalogId: "sink", position: [6.5, 2.6] },
  { catalogId: "base-cabinet", position: [6.5, 3.3] },
  { catalogId: "hob", position: [6.5, 3.9] },
  { catalogId: "base-cabinet", position: [6.5, 4.5] },
  { catalogId: "fridge", position: [6.5, 5.1] },
  { catalogId: "wall-cabinet", position: [6.65, 2.6], width: 2 },
  { catalogId: "wall-cabinet", position: [6.65, 4.5], width: 0.6 },

  { catalogId: "double-bed", position: [1, 8.1], rotation: 90 },
  { catalogId: "bedside-table", position: [0.2, 9.15], rotation: 90 },
  { catalogId: "wardrobe", position: [1.75, 6], width: 2.2 },
  { catalogId: "desk", position: [3.7, 8.7], rotation: -90, width: 1.2, depth: 0.55 },
  { catalogId: "chair", position: [3.35, 8.75], rotation: 90 },
  { catalogId: "pendant-lamp", position: [2, 8], height: 0.6 },

  { catalogId: "bath", position: [6.42, 8.55], rotation: -90 },
  { catalogId: "basin", position: [5.45, 9.2] },
  { catalogId: "mirror", position: [5.45, 9.35] },
  { catalogId: "wc", position: [4.6, 9.1] },
  { catalogId: "pendant-lamp", position: [5.6, 7.5], width: 0.3, depth: 0.3, height: 0.4 },
];

const FRONT_PLANE = createElevationPlane([0, -0.24, 0], [0, -1, 0]);

export const DIMENSIONS: readonly Pick<Dimension, "plane" | "start" | "end" | "offset">[] = [
  { plane: GROUND_PLANE, start: [0, 9.4], end: [4, 9.4], offset: 0.75 },
  { plane: GROUND_PLANE, start: [4.12, 9.4], end: [6.8, 9.4], offset: 0.75 },
  { plane: GROUND_PLANE, start: [0, 0], end: [0, 5.58], offset: 0.75 },
  { plane: GROUND_PLANE, start: [0, 5.7], end: [0, 9.4], offset: 0.75 },
  { plane: GROUND_PLANE, start: [-0.24, -0.24], end: [7.04, -0.24], offset: -0.75 },
  { plane: FRONT_PLANE, start: [-0.24, 0], end: [-0.24, CEILING_HEIGHT], offset: 0.4 },
];

export type SampleViewName = "overview" | "living" | "bedroom";

const EYE_LEVEL = { fovDeg: 80, isEyeLevel: true, sectionHeight: null };

export const CAMERA_VIEWS: readonly (Omit<CameraView, "id"> & { name: SampleViewName })[] = [
  {
    name: "overview",
    position: [13.2, -13, 25.4],
    target: [3.2, 4.5, 0.6],
    fovDeg: 50,
    isEyeLevel: false,
    sectionHeight: 1.65,
  },
  { name: "living", position: [3.5, 0.25, 1.35], target: [0.6, 4.2, 0.95], ...EYE_LEVEL },
  { name: "bedroom", position: [3.8, 6, 1.4], target: [1, 8.8, 1.1], ...EYE_LEVEL },
];
