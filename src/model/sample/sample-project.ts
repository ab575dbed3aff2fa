import { getBounds } from "@/geometry/bounds";
import { GROUND_PLANE, toPlanePoint, toWorldPoint } from "@/geometry/plane";
import { getDistanceToSegment } from "@/geometry/segment";
import type { Plane, Point2 } from "@/geometry/types";
import { arePointsEqual } from "@/geometry/vector2";

import {
  CAMERA_VIEWS,
  CEILING_HEIGHT,
  DIMENSIONS,
  FURNITURE,
  OPENINGS,
  ROOMS,
  type SampleRoomName,
  type SampleViewName,
  WALL_RUNS,
} from "./flat-layout";
import { findRoomRegion, findWalls } from "../building/building-index";
import { createRoomMolding, getBuiltInMoldingStyle } from "../building/molding";
import { createOpening, DEFAULT_OPENING_STYLES } from "../building/opening";
import { createRoom, DEFAULT_CEILING_MATERIAL_ID } from "../building/room";
import { addElements } from "../edits/element-edits";
import { addLayer, updateLayer } from "../edits/layer-edits";
import { addWalls } from "../edits/wall-edits";
import { applyMaterialToRegion } from "../edits/wall-splitting";
import type { ElementIdentity } from "../elements";
import { alignFurniture, createFurniture, hangFurniture } from "../furniture/placement";
import { createProject, DEFAULT_GRID_SPACING, type IdFactory, LAYER_LINE_COLOR } from "../project";
import type { Dimension } from "../schemas/elements";
import type { Project, ProjectSettings } from "../schemas/project";

/** From the bottom up. The top layer is the active one when the project opens. */
const LAYERS = [
  { name: "finishes", color: "#8A8072" },
  { name: "furniture", color: "#B76B48" },
  { name: "dimensions", color: LAYER_LINE_COLOR },
  { name: "walls", color: LAYER_LINE_COLOR },
] as const;

/** The words that the user sees in the sample. */
export interface SampleNames {
  readonly project: string;
  readonly layers: Readonly<Record<(typeof LAYERS)[number]["name"], string>>;
  readonly rooms: Readonly<Record<SampleRoomName, string>>;
  readonly views: Readonly<Record<SampleViewName, string>>;
}

interface SampleOptions extends Partial<Pick<ProjectSettings, "unit" | "background">> {
  readonly createId: IdFactory;
  readonly createdAt: Date;
}

type IdentityFactory = () => ElementIdentity;

function createLayeredProject(names: SampleNames, options: SampleOptions): Project {
  const { createId, createdAt, unit = "m", background = "light" } = options;
  const sizes = { gridSpacing: DEFAULT_GRID_SPACING, defaultHeight: CEILING_HEIGHT };
  let project = createProject(
    { name: names.project, unit, background, ...sizes },
    { layerName: names.layers[LAYERS[0].name], createId, createdAt },
  );
  LAYERS.forEach(({ name, color }, index) => {
    if (index > 0) project = addLayer(project, { id: createId(), name: names.layers[name] });
    project = updateLayer(project, project.layers[index].id, { color });
  });
  return project;
}

function addShell(emptyProject: Project, createIdentity: IdentityFactory): Project {
  let project = emptyProject;
  for (const { thickness, ...path } of WALL_RUNS) {
    const style = { thickness, height: CEILING_HEIGHT, alignment: "inner" } as const;
    project = addWalls(project, [{ ...path, level: 0 }], style, createIdentity);
  }
  const openings = OPENINGS.map(({ position, ...overrides }) => {
    const [wall] = findWalls(project, getBounds([position]), 0).sort(
      (a, b) => getDistanceToSegment(position, a) - getDistanceToSegment(position, b),
    );
    const style = { ...DEFAULT_OPENING_STYLES[overrides.kind], ...overrides };
    return createOpening(createIdentity(), wall, [...position, 0], style);
  });
  return addElements(project, openings);
}

function addRooms(shell: Project, names: SampleNames, createIdentity: IdentityFactory): Project {
  let project = shell;
  for (const { name, position, floorMaterialId, wallMaterialId, moldingProfiles } of ROOMS) {
    const room = {
      ...createRoom(createIdentity(), { level: 0, name: names.rooms[name], position }),
      floorMaterialId,
      ceilingMaterialId: DEFAULT_CEILING_MATERIAL_ID,
      floorRotation: 90,
    };
    const moldings = moldingProfiles.map((profile) =>
      createRoomMolding(createIdentity(), room, getBuiltInMoldingStyle(profile)),
    );
    project = addElements(project, [room, ...moldings]);
    const region = findRoomRegion(project, position, 0);
    if (!region || !wallMaterialId) continue;
    const createId = () => createIdentity().id;
    project = applyMaterialToRegion(project, { region, level: 0 }, wallMaterialId, createId);
  }
  return project;
}

function addFurniture(project: Project, createIdentity: IdentityFactory): Project {
  const pieces = FURNITURE.map(({ catalogId, position, rotation = 0, materialId, ...size }) => {
    const piece = createFurniture(createIdentity(), catalogId, 0, position);
    const styledPiece = {
      ...piece,
      rotation,
      size: { ...piece.size, ...size },
      materialId: materialId ?? piece.materialId,
    };
    return hangFurniture(project, alignFurniture(project, styledPiece));
  });
  return addElements(project, pieces);
}

function addDimensions(project: Project, createIdentity: IdentityFactory): Project {
  function findCornerWallId(plane: Plane, planePoint: Point2): string | null {
    const point = toPlanePoint(GROUND_PLANE, toWorldPoint(plane, planePoint));
    const wall = findWalls(project, getBounds([point]), 0).find(({ footprint }) =>
      footprint.some((vertex) => arePointsEqual(vertex, point)),
    );
    return wall?.id ?? null;
  }
  const dimensions = DIMENSIONS.map((line): Dimension => ({
    elementType: "dimension",
    ...createIdentity(),
    ...line,
    orientation: "aligned",
    textOverride: null,
    startElementId: findCornerWallId(line.plane, line.start),
    endElementId: findCornerWallId(line.plane, line.end),
  }));
  return addElements(project, dimensions);
}

/** Builds a furnished, dimensioned and lit flat with the edits that the tools use. */
export function createSampleProject(names: SampleNames, options: SampleOptions): Project {
  const { createId } = options;
  let project = createLayeredProject(names, options);
  const [onFinishLayer, onFurnitureLayer, onDimensionLayer, onWallLayer] = project.layers.map(
    (layer) => () => ({ id: createId(), layerId: layer.id }),
  );
  project = addShell(project, onWallLayer);
  project = addRooms(project, names, onFinishLayer);
  project = addFurniture(project, onFurnitureLayer);
  project = addDimensions(project, onDimensionLayer);
  const cameraViews = CAMERA_VIEWS.map((view) => ({
    ...view,
    id: createId(),
    name: names.views[view.name],
  }));
  return { ...project, cameraViews };
}
