import { createCenteredInterval } from "@/geometry/interval";

import { MIRROR, PENDANT_LAMP, RADIATOR, RUG } from "./accessories";
import { BASIN, BATH, SHOWER, WC } from "./bathroom";
import { DOUBLE_BED, SINGLE_BED } from "./beds";
import { BASE_CABINET, FRIDGE, HOB, SINK, WALL_CABINET } from "./kitchen";
import { ARMCHAIR, CHAIR, CHAISE_SOFA, SOFA } from "./seating";
import { STAIR } from "./stair";
import { BEDSIDE_TABLE, CHEST_OF_DRAWERS, SHELVES, WARDROBE } from "./storage";
import { COFFEE_TABLE, DESK, DINING_TABLE, ROUND_TABLE } from "./tables";
import type { Extents, FurnitureDefinition, FurnitureSize } from "./types";

/** The keys are stored in projects. */
export const FURNITURE_CATALOG = {
  sofa: SOFA,
  "chaise-sofa": CHAISE_SOFA,
  armchair: ARMCHAIR,
  "coffee-table": COFFEE_TABLE,
  shelves: SHELVES,
  rug: RUG,
  "dining-table": DINING_TABLE,
  "round-table": ROUND_TABLE,
  chair: CHAIR,
  "double-bed": DOUBLE_BED,
  "single-bed": SINGLE_BED,
  "bedside-table": BEDSIDE_TABLE,
  wardrobe: WARDROBE,
  "chest-of-drawers": CHEST_OF_DRAWERS,
  desk: DESK,
  "base-cabinet": BASE_CABINET,
  "wall-cabinet": WALL_CABINET,
  sink: SINK,
  hob: HOB,
  fridge: FRIDGE,
  wc: WC,
  basin: BASIN,
  bath: BATH,
  shower: SHOWER,
  mirror: MIRROR,
  "pendant-lamp": PENDANT_LAMP,
  radiator: RADIATOR,
  stair: STAIR,
} satisfies Record<string, FurnitureDefinition>;

export type CatalogId = keyof typeof FURNITURE_CATALOG;

export const CATALOG_IDS = Object.keys(FURNITURE_CATALOG) as CatalogId[];

/** Categories and their pieces, in display order. */
export const FURNITURE_CATEGORIES = [
  {
    id: "living",
    catalogIds: ["sofa", "chaise-sofa", "armchair", "coffee-table", "shelves", "rug"],
  },
  { id: "dining", catalogIds: ["dining-table", "round-table", "chair"] },
  {
    id: "bedroom",
    catalogIds: [
      "double-bed",
      "single-bed",
      "bedside-table",
      "wardrobe",
      "chest-of-drawers",
      "desk",
    ],
  },
  { id: "kitchen", catalogIds: ["base-cabinet", "wall-cabinet", "sink", "hob", "fridge"] },
  { id: "bathroom", catalogIds: ["wc", "basin", "bath", "shower", "mirror"] },
  { id: "fixtures", catalogIds: ["pendant-lamp", "radiator", "stair"] },
] as const satisfies readonly { id: string; catalogIds: readonly CatalogId[] }[];

export type FurnitureCategoryId = (typeof FURNITURE_CATEGORIES)[number]["id"];

export interface SizedFurniture {
  readonly catalogId: CatalogId;
  readonly size: FurnitureSize;
}

/** A dimension of `size` below the minimum of the piece is raised to it. */
export function getFurnitureExtents(catalogId: CatalogId, size: FurnitureSize): Extents {
  const { minSize } = FURNITURE_CATALOG[catalogId];
  const width = Math.max(size.width, minSize.width);
  const depth = Math.max(size.depth, minSize.depth);
  const height = Math.max(size.height, minSize.height);
  const x = createCenteredInterval(width);
  const y = createCenteredInterval(depth);
  return { width, depth, height, x, y, left: x[0], right: x[1], front: y[0], back: y[1] };
}
