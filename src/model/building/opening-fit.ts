import { getBounds } from "@/geometry/bounds";
import { transformFramePoint } from "@/geometry/frame";
import type { Interval } from "@/geometry/interval";
import { composeMatrix2, multiplyMatrices2, transformPoints2 } from "@/geometry/matrix2";
import { createTranslation, multiplyMatrices4, transformPoint3 } from "@/geometry/matrix4";
import { getPolygonArea } from "@/geometry/polygon";
import { catchClippingError, subtractPolygons } from "@/geometry/polygon-boolean";
import { type CutFailure, fitCuts, type SideCut } from "@/geometry/prism-cuts";
import { PLANE_TOLERANCE, roundCoordinate } from "@/geometry/tolerances";
import type { Bounds, Contour, Matrix4, Point2, Point3, Polygon } from "@/geometry/types";

import type { EditErrorCode } from "../edit-error";
import { getHostFace, getHostPrism, type HostFace, type OpeningHost } from "./host-faces";
import { createOpeningContour } from "./opening-shapes";
import { getClearInterval, type ResolvedWall } from "./wall-seams";
import type { Opening } from "../schemas/building";
import type { Solid } from "../schemas/elements";
import type { Element } from "../schemas/project";

/** An opening that fits its host. */
export interface ResolvedOpening extends Opening {
  /** From `contour` to the world. Z points out of the front face. */
  readonly frame: Matrix4;
  readonly contour: Contour;
  /** The thickness of the host. */
  readonly depth: number;
  /** The offsets of the two corners beside the opening, on the side of its swing. */
  readonly cornerOffsets: Interval;
}

export interface ResolvedSolid extends Solid {
  readonly cuts?: readonly SideCut[];
  /** What openings leave of the profile, in the coordinates of the solid's prism. */
  readonly cutProfiles?: readonly Polygon[];
}

export interface OpeningFailure {
  readonly openingId: string;
  readonly code: EditErrorCode;
  readonly worldContour: readonly Point3[];
}

interface HostFit {
  /** The fields that the openings add to their host. */
  readonly hostCuts: Pick<ResolvedSolid, "cuts" | "cutProfiles">;
  readonly openings: readonly ResolvedOpening[];
  readonly failures: readonly OpeningFailure[];
}

const FAILURE_CODES: Record<CutFailure, EditErrorCode> = {
  "no-parallel-face": "opening-without-parallel-face",
  "outside-face": "opening-outside-face",
  "outside-opposite-face": "opening-outside-face",
  "overlaps-cut": "opening-overlaps-opening",
};

/** In square metres. It exceeds the rounding of a boolean operation. */
const AREA_TOLERANCE = 1e-4;

export function isResolvedOpening(element: Element): element is ResolvedOpening {
  return element.elementType === "opening" && "frame" in element;
}

/** Returns `host` as it is without its openings. */
export function removeCuts<Host extends ResolvedWall | ResolvedSolid>(host: Host): Host {
  return host.cuts ? { ...host, cuts: undefined, cutProfiles: undefined } : host;
}

function getOpeningContour({ shape, width, height }: Opening): Contour {
  if (typeof shape === "string") return createOpeningContour(shape, width, height);
  return transformPoints2([width, 0, 0, height, 0, 0], shape);
}

/** Returns the plan position of the point `x` along the opening and `depth` behind its front. */
export function toPlanPoint({ frame }: ResolvedOpening, [x, depth]: Point2): Point2 {
  const [worldX, worldY] = transformPoint3(frame, [x, 0, -depth]);
  return [worldX, worldY];
}

/** Returns the rectangle that the opening takes out of its host in plan. */
export function getOpeningFootprint(
  opening: ResolvedOpening,
  [minDepth, maxDepth]: Interval = [0, opening.depth],
): Contour {
  const corners: Point2[] = [
    [0, minDepth],
    [opening.width, minDepth],
    [opening.width, maxDepth],
    [0, maxDepth],
  ];
  return corners.map((corner) => toPlanPoint(opening, corner));
}

export function getOpeningBounds(opening: ResolvedOpening): Bounds {
  return getBounds(getOpeningFootprint(opening));
}

function crossesJunction(wall: ResolvedWall, { offset, width, sill }: Opening): boolean {
  return wall.junctions.some(
    ({ interval, height }) =>
      sill < height &&
      offset < interval[1] - PLANE_TOLERANCE &&
      offset + width > interval[0] + PLANE_TOLERANCE,
  );
}

function getCornerOffsets(host: OpeningHost, face: HostFace, opening: Opening): Interval {
  if (host.elementType === "solid") return [0, face.size[0]];
  const side = opening.swing === "front" ? "outer" : "inner";
  return getClearInterval(host, [side], opening.offset + opening.width / 2);
}

function isCoveredBy(polygon: Polygon, cover: readonly Polygon[]): boolean {
  return subtractPolygons([polygon], cover).every((rest) => getPolygonArea(rest) < AREA_TOLERANCE);
}

/** `remainder` is what earlier cuts have left of `profile`, and undefined before the first. */
function subtractCut(
  profile: Polygon,
  remainder: Polygon[] | undefined,
  cut: Polygon,
): Polygon[] | EditErrorCode {
  if (!isCoveredBy(cut, [profile])) return "opening-outside-face";
  if (remainder && !isCoveredBy(cut, remainder)) return "opening-overlaps-opening";
  return subtractPolygons(remainder ?? [profile], [cut]);
}

/** Cuts `openings` through `host`. Of two that overlap, the later one fails. */
export function fitOpenings(host: OpeningHost, openings: readonly Opening[]): HostFit {
  const prism = getHostPrism(host);
  const [boundary, ...holes] = prism.rings.map((ring) => ring.points);
  const resolvedOpenings: ResolvedOpening[] = [];
  const failures: OpeningFailure[] = [];
  const sideCuts: (SideCut & { readonly opening: Omit<ResolvedOpening, "depth"> })[] = [];
  let cutProfiles: Polygon[] | undefined;

  function addFailure({ id, frame, contour }: Omit<ResolvedOpening, "depth">, code: EditErrorCode) {
    const worldContour = contour.map((point) => transformFramePoint(frame, point));
    failures.push({ openingId: id, code, worldContour });
  }

  function cutProfile(opening: Omit<ResolvedOpening, "depth">, cut: Polygon) {
    const result =
      catchClippingError(() => subtractCut({ boundary, holes }, cutProfiles, cut)) ??
      "opening-outside-face";
    if (typeof result === "string") return addFailure(opening, result);
    cutProfiles = result;
    resolvedOpenings.push({ ...opening, depth: prism.top - prism.bottom });
  }

  for (const source of openings) {
    const face = getHostFace(host, source.face);
    if (!face) {
      failures.push({ openingId: source.id, code: "opening-outside-face", worldContour: [] });
      continue;
    }
    const { offset, sill } = source;
    const opening = {
      ...source,
      frame: multiplyMatrices4(face.frame, createTranslation([offset, sill, 0])),
      contour: getOpeningContour(source),
      cornerOffsets: getCornerOffsets(host, face, source),
    };
    const cutMatrix = multiplyMatrices2(face.cutMatrix, composeMatrix2([offset, sill]));
    const contour = transformPoints2(cutMatrix, opening.contour);
    const { ringIndex, segmentIndex } = source.face;
    if (host.elementType === "wall" && crossesJunction(host, source)) {
      addFailure(opening, "opening-crosses-junction");
    } else if (segmentIndex === null ? sideCuts.length > 0 : cutProfiles) {
      addFailure(opening, "opening-directions-differ");
    } else if (segmentIndex === null) {
      cutProfile(opening, { boundary: contour, holes: [] });
    } else {
      sideCuts.push({ ringIndex, segmentIndex, contour, opening });
    }
  }

  const cuts: SideCut[] = [];
  fitCuts(prism, sideCuts).forEach((fit, index) => {
    const { opening, ...cut } = sideCuts[index];
    if (!fit.fits) return addFailure(opening, FAILURE_CODES[fit.reason]);
    cuts.push(cut);
    resolvedOpenings.push({ ...opening, depth: roundCoordinate(fit.cut.depth) });
  });
  return { hostCuts: { cuts, cutProfiles }, openings: resolvedOpenings, failures };
}
