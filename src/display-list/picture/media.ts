import type { PictureOptions } from "./types";

/** What stays legible on a medium. Lengths are in points. */
export interface MediumLimits {
  /** Coordinates are rounded to this many steps per point. */
  readonly stepsPerPoint: number;
  /** Smaller detail is dropped. */
  readonly minFeatureSize: number;
  /** A vertex is dropped when that moves its line by no more than this. 0 keeps every vertex. */
  readonly maxDeviation: number;
  /** A denser hatch becomes a tint. */
  readonly minHatchSpacing: number;
  readonly minFontSize: number;
  readonly annotationFontSize: number;
  /** Only this many of the largest texts are drawn. */
  readonly maxTextCount: number;
  /** Multiplies every line weight. */
  readonly lineWidthScale: number;
  /** When true, a text that does not fit can be left out, because zooming in shows it. */
  readonly isZoomable: boolean;
}

const SCREEN_LIMITS: MediumLimits = {
  stepsPerPoint: 10,
  minFeatureSize: 0.5,
  // After `minFeatureSize`, so few vertices qualify that the search costs more than it saves.
  maxDeviation: 0,
  minHatchSpacing: 2.5,
  minFontSize: 3.5,
  annotationFontSize: 12,
  maxTextCount: 300,
  lineWidthScale: 1,
  isZoomable: true,
};

const PAPER_LIMITS: MediumLimits = {
  stepsPerPoint: 100,
  minFeatureSize: 0.05,
  maxDeviation: 0.05,
  minHatchSpacing: 1.2,
  minFontSize: 1,
  annotationFontSize: 8,
  maxTextCount: Infinity,
  lineWidthScale: 0.5,
  isZoomable: false,
};

export const MEDIUM_LIMITS: Record<PictureOptions["medium"], MediumLimits> = {
  screen: SCREEN_LIMITS,
  /** It is painted at every pointer move, so it leaves out what cannot be snapped to. */
  magnifier: { ...SCREEN_LIMITS, minHatchSpacing: Infinity, maxTextCount: 0 },
  miniature: { ...SCREEN_LIMITS, maxTextCount: 0, lineWidthScale: 0.6 },
  paper: PAPER_LIMITS,
  /** A sheet on screen, where it has a fraction of its size. */
  preview: {
    ...PAPER_LIMITS,
    stepsPerPoint: 2,
    minFeatureSize: 1.5,
    maxDeviation: 0.4,
    maxTextCount: 300,
  },
};
