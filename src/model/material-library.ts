import type { Material } from "./schemas/presentation";

/** A `texturePath` under this directory names an image that is bundled with the app. */
export const LIBRARY_TEXTURE_DIRECTORY = "assets/library/";

/** The side of the square that each bundled image covers, in metres. */
export const LIBRARY_TEXTURE_SIZES = {
  veneer: 0.8,
  planks: 2.5,
  herringbone: 2.5,
  brick: 1.35,
  concrete: 2,
  marble: 1.25,
  terrazzo: 0.625,
  tile: 1.2,
  fabric: 0.25,
  leather: 0.4,
} as const;

export type LibraryTextureName = keyof typeof LIBRARY_TEXTURE_SIZES;

interface MaterialDefinition {
  readonly name: string;
  readonly baseColor: string;
  readonly roughness: number;
  readonly metalness?: number;
  readonly opacity?: number;
  readonly texture?: LibraryTextureName;
}

const DEFINITIONS = {
  plaster: { name: "Plaster", baseColor: "#F4F1EC", roughness: 0.9 },
  "paint-white": { name: "White paint", baseColor: "#FAFAF8", roughness: 0.7 },
  "paint-sage": { name: "Sage paint", baseColor: "#A7B5A0", roughness: 0.8 },
  "paint-terracotta": { name: "Terracotta paint", baseColor: "#C57B5C", roughness: 0.8 },
  "paint-navy": { name: "Navy paint", baseColor: "#2C3E5C", roughness: 0.8 },
  "paint-charcoal": { name: "Charcoal paint", baseColor: "#37393D", roughness: 0.8 },
  oak: { name: "Oak", baseColor: "#DAB88C", roughness: 0.6, texture: "veneer" },
  "oak-planks": { name: "Oak boards", baseColor: "#E0C199", roughness: 0.55, texture: "planks" },
  walnut: { name: "Walnut", baseColor: "#82583A", roughness: 0.5, texture: "veneer" },
  "herringbone-parquet": {
    name: "Herringbone parquet",
    baseColor: "#DAB386",
    roughness: 0.5,
    texture: "herringbone",
  },
  brick: { name: "Brick", baseColor: "#DCC6B4", roughness: 0.95, texture: "brick" },
  concrete: { name: "Concrete", baseColor: "#C6C4BF", roughness: 0.85, texture: "concrete" },
  marble: { name: "Marble", baseColor: "#F8F7F4", roughness: 0.2, texture: "marble" },
  terrazzo: { name: "Terrazzo", baseColor: "#F8F4EC", roughness: 0.35, texture: "terrazzo" },
  tile: { name: "Tile", baseColor: "#CFE0DC", roughness: 0.25, texture: "tile" },
  ceramic: { name: "Ceramic", baseColor: "#FCFCFB", roughness: 0.12 },
  "fabric-linen": { name: "Linen", baseColor: "#F0E7D8", roughness: 1, texture: "fabric" },
  "fabric-green": { name: "Green fabric", baseColor: "#4F7561", roughness: 1, texture: "fabric" },
  "fabric-rust": { name: "Rust fabric", baseColor: "#C4683F", roughness: 1, texture: "fabric" },
  leather: { name: "Leather", baseColor: "#9E6036", roughness: 0.48, texture: "leather" },
  brass: { name: "Brass", baseColor: "#E2BC72", roughness: 0.3, metalness: 1 },
  steel: { name: "Steel", baseColor: "#CDD1D6", roughness: 0.34, metalness: 1 },
  "black-metal": { name: "Black metal", baseColor: "#2E2F33", roughness: 0.45, metalness: 0.6 },
  glass: { name: "Glass", baseColor: "#BCDAE2", roughness: 0.08, opacity: 0.28 },
  mirror: { name: "Mirror", baseColor: "#E6F1F5", roughness: 0.16, metalness: 1 },
} satisfies Record<string, MaterialDefinition>;

export type LibraryMaterialId = keyof typeof DEFINITIONS;
type LibraryMaterial = Material & { readonly id: LibraryMaterialId };

function createLibraryMaterial(id: LibraryMaterialId): LibraryMaterial {
  const { texture, ...fields }: MaterialDefinition = DEFINITIONS[id];
  return {
    id,
    metalness: 0,
    opacity: 1,
    ...fields,
    texturePath: texture ? `${LIBRARY_TEXTURE_DIRECTORY}${texture}.jpg` : null,
    uvScale: texture ? 1 / LIBRARY_TEXTURE_SIZES[texture] : 1,
  };
}

/** In display order, with plaster first. */
export const MATERIAL_LIBRARY: readonly LibraryMaterial[] = (
  Object.keys(DEFINITIONS) as LibraryMaterialId[]
).map(createLibraryMaterial);
