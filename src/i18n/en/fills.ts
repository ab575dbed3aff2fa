import type { PatternId } from "@/model/patterns/patterns";

export const fills = {
  brush: "Brush",
  modes: { solid: "Solid", pattern: "Pattern", gradient: "Gradient" },
  firstColors: { solid: "Colour", pattern: "Line colour", gradient: "Start colour" },
  secondColors: { pattern: "Background colour", gradient: "End colour" },
  patternScale: "Pattern scale",
  patternRotation: "Pattern angle",
  moduleLength: "Piece length",
  moduleWidth: "Piece width",
  gradientAngle: "Direction",
  origin: "Set origin",
  perimeter: "Perimeter",
  patterns: {
    diagonal: "Diagonal",
    "cross-hatch": "Cross hatch",
    brick: "Brick",
    "square-tile": "Square tile",
    "hexagon-tile": "Hexagon tile",
    plank: "Plank",
    herringbone: "Herringbone",
    chevron: "Chevron",
    concrete: "Concrete",
    stone: "Stone",
    insulation: "Insulation",
    grass: "Grass",
  } satisfies Record<PatternId, string>,
};
