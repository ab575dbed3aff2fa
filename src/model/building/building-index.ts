import { expandBounds, getBounds, mergeBounds } from "@/geometry/bounds";
import { GAP_TOLERANCE } from "@/geometry/tolerances";
import type { Bounds, Point2, Polygon } from "@/geometry/types";

import { areItemsIdentical, memoizeByIdentity } from "../identity-cache";
import { MAX_COORDINATE } from "../limits";
import { DerivedCollection } from "./derived-collection";
import type { OpeningHost } from "./host-faces";
import { MOLDING_REACH, type ResolvedMolding, resolveMolding } from "./molding";
import {
  fitOpenings,
  getOpeningBounds,
  type OpeningFailure,
  type ResolvedOpening,
  type ResolvedSolid,
} from "./opening-fit";
import { type ResolvedRoom, resolveRoom } from "./room";
import {
  type BoundaryIndex,
  type BoundarySource,
  createRoomBoundary,
  findBoundedRegion,
  isDividingLine,
  isUprightSolid,
  measureWallHeight,
} from "./room-boundaries";
import { areLevelsEqual, getJoinBounds } from "./wall";
import { type JoinedWall, joinWall } from "./wall-joins";
import { type ResolvedWall, resolveWall } from "./wall-seams";
import type { Molding, Opening, Room, Wall } from "../schemas/building";
import type { Solid, Stroke } from "../schemas/elements";
import type { Project } from "../schemas/project";

/** The elements whose geometry depends on other elements, on every layer. */
interface ResolvedBuilding {
  readonly walls: readonly ResolvedWall[];
  readonly solids: readonly ResolvedSolid[];
  /** Without those whose host is missing, and those in `failures`. */
  readonly openings: readonly ResolvedOpening[];
  readonly failures: readonly OpeningFailure[];
  readonly rooms: readonly ResolvedRoom[];
  readonly moldings: readonly ResolvedMolding[];
}

const WORLD_BOUNDS = expandBounds(getBounds([[0, 0]]), MAX_COORDINATE);
const NO_SOURCES: readonly BoundarySource[] = [];

const groupByHostId = memoizeByIdentity((openings: readonly Opening[]) => {
  const groups = new Map<string, Opening[]>();
  for (const opening of openings) {
    const group = groups.get(opening.hostId);
    if (group) group.push(opening);
    else groups.set(opening.hostId, [opening]);
  }
  return groups;
});

/** Returns a function that cuts openings through hosts, and repeats no cut that it has made. */
function createHostCutter<Host extends OpeningHost>() {
  const cutHost = memoizeByIdentity((host: Host, ...openings: Opening[]) => {
    const fit = fitOpenings(host, openings);
    return { ...fit, host: { ...host, ...fit.hostCuts } };
  });
  return memoizeByIdentity((uncutHosts: readonly Host[], allOpenings: readonly Opening[]) => {
    const openings: ResolvedOpening[] = [];
    const failures: OpeningFailure[] = [];
    if (allOpenings.length === 0) return { hosts: uncutHosts, openings, failures };
    const groups = groupByHostId(allOpenings);
    const hosts = uncutHosts.map((host) => {
      const group = groups.get(host.id);
      if (!group) return host;
      const fit = cutHost(host, ...group);
      for (const opening of fit.openings) openings.push(opening);
      for (const failure of fit.failures) failures.push(failure);
      return fit.host;
    });
    return { hosts: areItemsIdentical(hosts, uncutHosts) ? uncutHosts : hosts, openings, failures };
  });
}

const cutWalls = createHostCutter<ResolvedWall>();
const cutSolids = createHostCutter<Solid>();

const concatOpenings = memoizeByIdentity((a: ResolvedOpening[], b: ResolvedOpening[]) =>
  a.concat(b),
);
const isBoundingSolid = memoizeByIdentity(isUprightSolid);
const filterBoundingSolids = memoizeByIdentity((solids: readonly Solid[]) =>
  solids.filter((solid) => isBoundingSolid(solid)),
);
const filterDividingLines = memoizeByIdentity((strokes: readonly Stroke[]) =>
  strokes.filter(isDividingLine),
);
const getBoundarySources = memoizeByIdentity(
  (walls: readonly BoundarySource[], solids: readonly Solid[], strokes: readonly Stroke[]) =>
    walls.concat(filterBoundingSolids(solids), filterDividingLines(strokes)),
);

function getFootprintBounds(wall: JoinedWall): Bounds {
  return mergeBounds(getBounds(wall.footprint), getJoinBounds(wall));
}

/** An outline that is missing can come back with a change anywhere. */
function getOutlineBounds(outline: readonly Point2[] | undefined): Bounds {
  return outline ? expandBounds(getBounds(outline), MOLDING_REACH) : WORLD_BOUNDS;
}

/** Resolves projects one after another, at the cost of what differs from the last one. */
class BuildingIndex {
  readonly walls = new DerivedCollection<JoinedWall, ResolvedWall>(getFootprintBounds);
  readonly boundaries: BoundaryIndex = new DerivedCollection(({ bounds }) => bounds);
  private readonly drawnWalls = new DerivedCollection<Wall, Wall>(getJoinBounds);
  private readonly joinedWalls = new DerivedCollection<Wall, JoinedWall>(getFootprintBounds);
  private readonly openings = new DerivedCollection<ResolvedOpening, ResolvedOpening>(
    getOpeningBounds,
  );
  private readonly rooms = new DerivedCollection<Room, ResolvedRoom>((room) =>
    getOutlineBounds(room.region?.boundary),
  );
  private readonly moldings = new DerivedCollection<Molding, ResolvedMolding>((molding) =>
    getOutlineBounds(molding.runs[0]?.path.points),
  );
  private settings: Pick<Project, "materials" | "defaultHeight"> | null = null;
  private boundedProjectId: string | null = null;

  /** `boundaries` stays empty until the project has a room or a molding, or `needsBoundaries`. */
  update(project: Project, needsBoundaries = false): ResolvedBuilding {
    if (needsBoundaries || project.rooms.length + project.moldings.length > 0) {
      this.boundedProjectId = project.id;
    }
    this.updateWalls(project.walls);
    const walls = cutWalls(this.walls.values, project.openings);
    const solids = cutSolids(project.solids, project.openings);
    const openingChanges = this.openings.update(
      concatOpenings(walls.openings, solids.openings),
      [],
      (opening) => opening,
    );
    const boundarySources =
      project.id === this.boundedProjectId
        ? getBoundarySources(this.joinedWalls.values, project.solids, project.strokes)
        : NO_SOURCES;
    const boundaryChanges = this.boundaries.update(boundarySources, [], createRoomBoundary);
    this.updateRooms(project, boundaryChanges.concat(openingChanges));
    return {
      walls: walls.hosts,
      solids: solids.hosts,
      openings: this.openings.values,
      failures: walls.failures.concat(solids.failures),
      rooms: this.rooms.values,
      moldings: this.moldings.values,
    };
  }

  updateWalls(walls: readonly Wall[]): void {
    const { drawnWalls, joinedWalls } = this;
    const drawnChanges = drawnWalls.update(walls, [], (wall) => wall);
    const joinChanges = joinedWalls.update(drawnWalls.values, drawnChanges, (wall) =>
      joinWall(wall, drawnWalls.search),
    );
    this.walls.update(joinedWalls.values, joinChanges, (wall) =>
      resolveWall(wall, joinedWalls.search(expandBounds(getBounds(wall.footprint), GAP_TOLERANCE))),
    );
  }

  private updateRooms(project: Project, changes: readonly Bounds[]): void {
    const { materials, defaultHeight } = project;
    const { boundaries, settings } = this;
    const searchOpenings = this.openings.search;
    const hasSameSettings =
      settings?.materials === materials && settings.defaultHeight === defaultHeight;
    const surroundingChanges = hasSameSettings ? changes : [WORLD_BOUNDS];
    this.settings = { materials, defaultHeight };
    const roomChanges = this.rooms.update(project.rooms, surroundingChanges, (room) =>
      resolveRoom(room, { boundaries, searchOpenings, materials, defaultHeight }),
    );
    this.moldings.update(project.moldings, roomChanges.concat(surroundingChanges), (molding) =>
      resolveMolding(molding, {
        room: molding.hostId === null ? undefined : this.rooms.getValue(molding.hostId),
        searchOpenings,
        getCeilingHeight: (bounds, level) =>
          measureWallHeight(boundaries, bounds, level) || defaultHeight,
      }),
    );
  }
}

/** A cache only: each result depends on the project that is passed in, and on no earlier one. */
const buildingIndex = new BuildingIndex();

export const resolveBuilding = memoizeByIdentity((project: Project) =>
  buildingIndex.update(project),
);

/** Returns the walls on `level` that lie in or close to `bounds`. */
export function findWalls(project: Project, bounds: Bounds, level: number): ResolvedWall[] {
  buildingIndex.updateWalls(project.walls);
  return buildingIndex.walls.search(bounds).filter((wall) => areLevelsEqual(wall.level, level));
}

/** Returns the region that a room at `point` would have. */
export function findRoomRegion(project: Project, point: Point2, level: number): Polygon | null {
  buildingIndex.update(project, true);
  return findBoundedRegion(buildingIndex.boundaries, point, level);
}

/** Returns the height of the walls around `point`, or the project's default in open space. */
export function findCeilingHeight(project: Project, point: Point2, level: number): number {
  const region = findRoomRegion(project, point, level);
  const height =
    region && measureWallHeight(buildingIndex.boundaries, getOutlineBounds(region.boundary), level);
  return height || project.defaultHeight;
}
