import { IDENTITY_MATRIX4 } from "@/geometry/matrix4";
import { GROUND_PLANE } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { DEFAULT_MATERIAL } from "@/model/materials";
import { createProject, LAYER_LINE_COLOR } from "@/model/project";
import type {
  Dimension,
  Fill,
  ImportedAsset,
  Label,
  Solid,
  Stroke,
} from "@/model/schemas/elements";
import type { Layer, Project } from "@/model/schemas/project";

export const PROJECT_ID = "project-1";
export const LAYER_ID = "layer-1";

/** Returns a factory of the ids `prefix-1`, `prefix-2` and so on. */
export function createSequentialIds(prefix = "id") {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}

const createElementId = createSequentialIds("element");
const ROOM_CONTOUR = createRectangle([0, 0], [4, 3]);

function buildPlanarFields() {
  return { id: createElementId(), layerId: LAYER_ID, plane: GROUND_PLANE };
}

export function buildLayer(overrides: Partial<Layer> = {}): Layer {
  return {
    id: LAYER_ID,
    projectId: PROJECT_ID,
    name: "Layer 1",
    order: 0,
    visible: true,
    locked: false,
    color: LAYER_LINE_COLOR,
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  const project = createProject(
    { name: "Flat A", unit: "m", gridSpacing: 0.1, defaultHeight: 2.8, background: "light" },
    {
      layerName: "Layer 1",
      createId: createSequentialIds("default"),
      createdAt: new Date("2027-01-08T09:00:00Z"),
    },
  );
  const id = overrides.id ?? PROJECT_ID;
  return { ...project, id, layers: [buildLayer({ projectId: id })], ...overrides };
}

/** A closed 4 × 3 m rectangle by default. */
export function buildStroke(overrides: Partial<Stroke> = {}): Stroke {
  return {
    elementType: "stroke",
    ...buildPlanarFields(),
    kind: "polyline",
    points: ROOM_CONTOUR,
    closed: true,
    width: 1.5,
    color: LAYER_LINE_COLOR,
    lineStyle: "solid",
    ...overrides,
  };
}

/** A 4 × 3 × 2.8 m box by default. */
export function buildSolid(overrides: Partial<Solid> = {}): Solid {
  return {
    elementType: "solid",
    ...buildPlanarFields(),
    profile: ROOM_CONTOUR,
    holes: [],
    height: 2.8,
    materialId: DEFAULT_MATERIAL.id,
    transform: IDENTITY_MATRIX4,
    ...overrides,
  };
}

export function buildFill(overrides: Partial<Fill> = {}): Fill {
  return {
    elementType: "fill",
    ...buildPlanarFields(),
    boundary: ROOM_CONTOUR,
    holes: [],
    mode: "solid",
    patternId: "diagonal",
    patternScale: 1,
    rotation: 0,
    colorA: "#5F8375",
    colorB: null,
    gradientAngle: 0,
    moduleSize: null,
    patternOrigin: [0, 0],
    materialId: null,
    ...overrides,
  };
}

export function buildDimension(overrides: Partial<Dimension> = {}): Dimension {
  return {
    elementType: "dimension",
    ...buildPlanarFields(),
    start: [0, 0],
    end: [4, 0],
    offset: -0.4,
    textOverride: null,
    orientation: "aligned",
    startElementId: null,
    endElementId: null,
    ...overrides,
  };
}

export function buildLabel(overrides: Partial<Label> = {}): Label {
  return {
    elementType: "label",
    ...buildPlanarFields(),
    position: [2, 1.5],
    text: "Kitchen",
    textHeight: 0.2,
    rotation: 0,
    ...overrides,
  };
}

export function buildImportedAsset(overrides: Partial<ImportedAsset> = {}): ImportedAsset {
  return {
    elementType: "importedAsset",
    id: createElementId(),
    layerId: LAYER_ID,
    type: "dxf",
    fileName: "survey.dxf",
    storedPath: "assets/survey.dxf",
    transform: IDENTITY_MATRIX4,
    unitScale: 1,
    companionFiles: [],
    hiddenLayerNames: [],
    materialId: null,
    ...overrides,
  };
}
