export type ColorScheme = "light" | "dark";

type Gradient = readonly [string, string, ...string[]];

export interface Colors {
  readonly screenBackground: string;
  /** Cards, sheets and toolbars. */
  readonly surfaceBackground: string;
  /** Tiles and chips. */
  readonly controlBackground: string;
  readonly fieldBackground: string;
  readonly foreground: string;
  readonly mutedForeground: string;
  readonly linkForeground: string;
  readonly separator: string;
  /** The outline of a surface that floats over the canvas. */
  readonly surfaceBorder: string;
  readonly sheetHandle: string;
  readonly swatchOutline: string;
  readonly activeGradient: Gradient;
  readonly activeForeground: string;
  readonly tabBarGradient: Gradient;
  readonly tabBarBorder: string;
  /** The readout, tooltips and toasts. */
  readonly overlayBackground: string;
  readonly overlayForeground: string;
  readonly overlayMutedForeground: string;
  readonly canvasBackground: string;
  /** Behind a rendered model. */
  readonly renderBackground: string;
  readonly minorGridLine: string;
  readonly majorGridLine: string;
  readonly selectionOutline: string;
  readonly selectionBackground: string;
  readonly snapIndicator: string;
  readonly statusNegative: string;
  readonly statusPositive: string;
}

export const COLORS: Record<ColorScheme, Colors> = {
  light: {
    screenBackground: "#FAFAFA",
    surfaceBackground: "#FFFFFF",
    controlBackground: "#EBEBEB",
    fieldBackground: "#FAFAFA",
    foreground: "#1C1C1E",
    mutedForeground: "#69696D",
    linkForeground: "#0066D6",
    separator: "#E5E5EA",
    surfaceBorder: "#F0F0F2",
    sheetHandle: "#C7C7CC",
    swatchOutline: "#00000014",
    activeGradient: ["#5E5E5E", "#3E3E3E", "#1F1F1F"],
    activeForeground: "#FFFFFF",
    tabBarGradient: ["#FFFFFF", "#E9E9E9"],
    tabBarBorder: "#D4D4D8",
    overlayBackground: "#2E2E31F2",
    overlayForeground: "#FFFFFF",
    overlayMutedForeground: "#D4D4D8",
    canvasBackground: "#FFFFFF",
    renderBackground: "#F1F0EC",
    minorGridLine: "#F3F3F5",
    majorGridLine: "#DEDEE3",
    selectionOutline: "#007AFF",
    selectionBackground: "#EBF4FF",
    snapIndicator: "#DB7300",
    statusNegative: "#D70015",
    statusPositive: "#34C759",
  },
  dark: {
    screenBackground: "#111214",
    surfaceBackground: "#222327",
    controlBackground: "#2C2D32",
    fieldBackground: "#1A1B1E",
    foreground: "#F2F2F4",
    mutedForeground: "#A0A0A8",
    linkForeground: "#4DA3FF",
    separator: "#34353B",
    surfaceBorder: "#34353B",
    sheetHandle: "#55565D",
    swatchOutline: "#FFFFFF33",
    activeGradient: ["#FFFFFF", "#E4E4E7", "#C9C9CE"],
    activeForeground: "#1C1C1E",
    tabBarGradient: ["#2C2D32", "#1C1D20"],
    tabBarBorder: "#3D3E45",
    overlayBackground: "#08090AEB",
    overlayForeground: "#FFFFFF",
    overlayMutedForeground: "#C9C9CE",
    canvasBackground: "#17181B",
    renderBackground: "#17181B",
    minorGridLine: "#222428",
    majorGridLine: "#33353B",
    selectionOutline: "#0A84FF",
    selectionBackground: "#1D2F47",
    snapIndicator: "#FF9F0A",
    statusNegative: "#FF6259",
    statusPositive: "#30D158",
  },
};
