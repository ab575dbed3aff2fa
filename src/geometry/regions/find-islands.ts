import { getBounds, getBoundsCorners } from "../bounds";
import { ScanlineIndex } from "../scanline-index";
import type { Point2, Segment } from "../types";
import type { Arrangement } from "./arrangement";
import type { GridEdge } from "./grid-edge";
import { getGridContour, type Loop, traceLoop } from "./trace-loop";

/**
 * Returns the outline of each group of lines that lies in the face inside `border` without touching
 * it. Segments are visited from left to right, so an island is met at its leftmost vertex, and
 * what it contains is skipped without being intersected.
 */
export function findIslands(arrangement: Arrangement, border: Loop): Loop[] {
  const gridBounds = getBounds(getGridContour(border));
  const segments = arrangement.source.findSegments(
    getBounds(getBoundsCorners(gridBounds).map((corner) => arrangement.fromGridPoint(corner))),
  );

  const face = new ScanlineIndex(gridBounds, segments.length);
  const connectedEdges = new Set<GridEdge>();
  const addLoop = (loop: Loop) => {
    face.addContour(getGridContour(loop));
    for (const junction of loop.junctions) {
      for (const crossing of junction.crossings) connectedEdges.add(crossing.otherEdge);
    }
  };
  addLoop(border);

  const candidates: { x: number; y: number; segment: Segment }[] = [];
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    const leftEnd = segment.start[0] <= segment.end[0] ? segment.start : segment.end;
    const vertex = arrangement.toGridPoint(leftEnd);
    if (face.containsPoint(vertex[0], vertex[1])) {
      candidates.push({ x: vertex[0], y: vertex[1], segment });
    }
  }
  candidates.sort((a, b) => a.x - b.x);

  const islands: Loop[] = [];
  for (const { x, y, segment } of candidates) {
    if (!face.containsPoint(x, y)) continue;
    const edge = arrangement.getEdge(segment);
    if (!edge || connectedEdges.has(edge)) continue;
    const probeStart: Point2 = [x - 1, y];
    const island = traceLoop(arrangement, arrangement.createProbe(probeStart, [x, y]));
    addLoop(island);
    islands.push(island);
  }
  return islands;
}
