import type { fills as english } from "../en/fills";

export const fills = {
  brush: "Pinsel",
  modes: { solid: "Vollton", pattern: "Muster", gradient: "Verlauf" },
  firstColors: { solid: "Farbe", pattern: "Linienfarbe", gradient: "Startfarbe" },
  secondColors: { pattern: "Hintergrundfarbe", gradient: "Endfarbe" },
  patternScale: "Musterfaktor",
  patternRotation: "Musterwinkel",
  moduleLength: "Modullänge",
  moduleWidth: "Modulbreite",
  gradientAngle: "Richtung",
  origin: "Ursprung",
  perimeter: "Umfang",
  patterns: {
    diagonal: "Diagonal",
    "cross-hatch": "Gekreuzt",
    brick: "Ziegel",
    "square-tile": "Fliesen",
    "hexagon-tile": "Sechseck",
    plank: "Dielen",
    herringbone: "Fischgrät",
    chevron: "Chevron",
    concrete: "Beton",
    stone: "Naturstein",
    insulation: "Dämmung",
    grass: "Rasen",
  },
} satisfies typeof english;
