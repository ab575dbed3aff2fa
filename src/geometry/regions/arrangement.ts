import { expandBounds } from "../bounds";
import { clampNumber } from "../scalar";
import { getDistanceToSegment, getOrientation, getSegmentBounds } from "../segment";
import { GRID_STEPS_PER_METER } from "../tolerances";
import type { Point2, Segment } from "../types";
import { getDistance, interpolatePoints } from "../vector2";
import { createBridges, MAX_BRIDGE_STEPS } from "./gap-bridges";
import { createGridEdge, findJunctions, type GridEdge, type Junction } from "./grid-edge";
import type { SegmentSource } from "./segment-source";

/** In metres. Reaches the start of any bridge that crosses an edge, rounding included. */
const QUERY_MARGIN = (MAX_BRIDGE_STEPS + 2) / GRID_STEPS_PER_METER;

/** A long diagonal is queried in parts this many metres wide, as its bounds may hold a whole plan. */
const QUERY_WIDTH = 2;
const MAX_QUERY_COUNT = 64;

/** Scanning this many of an edge's neighbours is faster than a query for a vertex on the edge. */
const MAX_REUSED_EDGE_COUNT = 24;

/**
 * A search ends after this many edges, counted each time they are visited. Detail far smaller than
 * GAP_TOLERANCE, as in a drawing imported in too small a unit, would otherwise take minutes.
 */
const MAX_VISIT_COUNT = 250_000;

class VisitLimitError extends Error {}

/** Returns `fallback` when `search` takes an `Arrangement` past MAX_VISIT_COUNT. */
export function runLimitedSearch<Result>(search: () => Result, fallback: Result): Result {
  try {
    return search();
  } catch (error) {
    if (error instanceof VisitLimitError) return fallback;
    throw error;
  }
}

interface Vertex {
  readonly startingEdges: GridEdge[];
  /** Null until an edge near the vertex is intersected. */
  bridges: GridEdge[] | null;
}

/**
 * The planar graph of a source's segments and of the bridges over their gaps. It is built on
 * demand: an edge is intersected with its neighbours when a traversal first reaches it.
 */
export class Arrangement {
  readonly source: SegmentSource;
  private readonly originX: number;
  private readonly originY: number;
  private readonly verticesByX = new Map<number, Map<number, Vertex>>();
  private readonly junctionsByEdge = new Map<GridEdge, Junction[]>();
  private edgeCount = 0;
  private visitCount = 0;

  /** Grid coordinates are relative to `origin`, so that they stay small in a distant survey. */
  constructor(source: SegmentSource, origin: Point2) {
    this.source = source;
    this.originX = Math.round(origin[0] * GRID_STEPS_PER_METER);
    this.originY = Math.round(origin[1] * GRID_STEPS_PER_METER);
  }

  toGridPoint(point: Point2): Point2 {
    return [
      Math.round(point[0] * GRID_STEPS_PER_METER) - this.originX,
      Math.round(point[1] * GRID_STEPS_PER_METER) - this.originY,
    ];
  }

  fromGridPoint(gridPoint: Point2): Point2 {
    return [
      (gridPoint[0] + this.originX) / GRID_STEPS_PER_METER,
      (gridPoint[1] + this.originY) / GRID_STEPS_PER_METER,
    ];
  }

  /** Returns an edge between two grid points that has junctions but is no part of the graph. */
  createProbe(start: Point2, end: Point2): GridEdge {
    const exactSegment = { start: this.fromGridPoint(start), end: this.fromGridPoint(end) };
    return createGridEdge(Infinity, { start, end }, exactSegment);
  }

  /** An edge of the graph meets itself, so both of its ends are junctions. */
  getJunctions(edge: GridEdge): readonly Junction[] {
    let junctions = this.junctionsByEdge.get(edge);
    if (!junctions) {
      junctions = findJunctions(edge, this.findCrossingCandidates(edge));
      this.junctionsByEdge.set(edge, junctions);
    }
    return junctions;
  }

  /** Returns the fraction of `probe` before the first of the source's edges, or 1 if it meets none. */
  findClearFraction(probe: GridEdge): number {
    const edges = new Set(this.findNearbyEdges(probe.exactSegment));
    return findJunctions(probe, edges)[0]?.fraction.value ?? 1;
  }

  /** Returns the same object for all segments that round alike, and null for zero length. */
  getEdge(segment: Segment): GridEdge | null {
    return this.internEdge(this.toGridPoint(segment.start), this.toGridPoint(segment.end), segment);
  }

  /** An interned edge starts at its lower x, or at its lower y when it is vertical. */
  private internEdge(start: Point2, end: Point2, exactSegment: Segment): GridEdge | null {
    const order = end[0] - start[0] || end[1] - start[1];
    if (order === 0) return null;
    if (order < 0) {
      return this.internEdge(end, start, { start: exactSegment.end, end: exactSegment.start });
    }
    const { startingEdges } = this.getVertex(start);
    for (let index = 0; index < startingEdges.length; index++) {
      const otherEnd = startingEdges[index].end;
      if (otherEnd[0] === end[0] && otherEnd[1] === end[1]) return startingEdges[index];
    }
    const edge = createGridEdge(this.edgeCount++, { start, end }, exactSegment);
    startingEdges.push(edge);
    return edge;
  }

  private getVertex(gridPoint: Point2): Vertex {
    let verticesByY = this.verticesByX.get(gridPoint[0]);
    if (!verticesByY) {
      verticesByY = new Map();
      this.verticesByX.set(gridPoint[0], verticesByY);
    }
    let vertex = verticesByY.get(gridPoint[1]);
    if (!vertex) {
      vertex = { startingEdges: [], bridges: null };
      verticesByY.set(gridPoint[1], vertex);
    }
    return vertex;
  }

  private findCrossingCandidates(edge: GridEdge): Set<GridEdge> {
    const nearbyEdges = this.findNearbyEdges(edge.exactSegment);
    const candidates = new Set<GridEdge>();
    const addBridges = (gridPoint: Point2) => {
      const distance = getDistanceToSegment(gridPoint, edge);
      if (distance > MAX_BRIDGE_STEPS) return;
      const vertex = this.getVertex(gridPoint);
      if (!vertex.bridges) {
        const canReuseQuery = distance <= 1 && nearbyEdges.length <= MAX_REUSED_EDGE_COUNT;
        const point = this.fromGridPoint(gridPoint);
        const edges = canReuseQuery
          ? nearbyEdges
          : this.findNearbyEdges({ start: point, end: point });
        vertex.bridges = createBridges(gridPoint, edges).flatMap(
          ({ gridSegment, exactSegment }) =>
            this.internEdge(gridSegment.start, gridSegment.end, exactSegment) ?? [],
        );
      }
      for (let index = 0; index < vertex.bridges.length; index++)
        candidates.add(vertex.bridges[index]);
    };
    for (let index = 0; index < nearbyEdges.length; index++) {
      candidates.add(nearbyEdges[index]);
      addBridges(nearbyEdges[index].start);
      addBridges(nearbyEdges[index].end);
    }
    this.countVisits(candidates.size);
    return candidates;
  }

  private countVisits(count: number): void {
    this.visitCount += count;
    if (this.visitCount > MAX_VISIT_COUNT) throw new VisitLimitError();
  }

  /** Returns at least the source's edges within QUERY_MARGIN of `segment`, possibly repeated. */
  private findNearbyEdges(segment: Segment): GridEdge[] {
    const { start, end } = segment;
    const width = Math.min(Math.abs(end[0] - start[0]), Math.abs(end[1] - start[1]));
    const queryCount = clampNumber(Math.ceil(width / QUERY_WIDTH), 1, MAX_QUERY_COUNT);
    const maxSide = QUERY_MARGIN * getDistance(start, end);
    const edges: GridEdge[] = [];
    for (let queryIndex = 0; queryIndex < queryCount; queryIndex++) {
      const bounds = getSegmentBounds({
        start: interpolatePoints(start, end, queryIndex / queryCount),
        end: interpolatePoints(start, end, (queryIndex + 1) / queryCount),
      });
      const neighbors = this.source.findSegments(expandBounds(bounds, QUERY_MARGIN));
      this.countVisits(neighbors.length);
      for (let index = 0; index < neighbors.length; index++) {
        const startSide = getOrientation(segment, neighbors[index].start);
        const endSide = getOrientation(segment, neighbors[index].end);
        if (startSide > maxSide && endSide > maxSide) continue;
        if (startSide < -maxSide && endSide < -maxSide) continue;
        const edge = this.getEdge(neighbors[index]);
        if (edge) edges.push(edge);
      }
    }
    return edges;
  }
}
