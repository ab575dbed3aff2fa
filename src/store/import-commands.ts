import { getBounds3Size, transformBounds3 } from "@/geometry/bounds3";
import { createTranslation, multiplyMatrices4 } from "@/geometry/matrix4";
import { getPlaneMatrix, toPlanePoint, toWorldPoint } from "@/geometry/plane";
import type { Point3 } from "@/geometry/types";
import { getWorldBounds } from "@/meshes/element-mesh";
import { addElements } from "@/model/edits/element-edits";
import type { ElementIdentity } from "@/model/elements";
import { setModelBase, UP_AXIS_MATRICES, type UpAxis } from "@/model/model-placement";
import { getAssetMatrix } from "@/model/resolved-elements";
import type { ImportedAsset, ReferenceImage } from "@/model/schemas/elements";
import {
  type AssetStorage,
  type StoredSource,
  storeImportSource,
} from "@/persistence/asset-storage";
import type { DrawingSource, ImageSource, ModelSource } from "@/persistence/import-source";
import { getClearArea } from "@/tools/viewport/viewport";

import type { Editor } from "./editor";
import { closeRenderPreview } from "./render-store";
import { getCanvasInsets, getViewport, getWorkingPlane, type ViewState } from "./view-store";

/** In metres: the longer side of an image whose scale has not been set. */
const INITIAL_IMAGE_SIDE = 10;
const INITIAL_IMAGE_OPACITY = 0.6;

type DrawingRequest = DrawingSource & { readonly unitScale: number };
type ModelRequest = ModelSource & { readonly unitScale: number; readonly upAxis: UpAxis };

/** A file together with the choices that the user made in its preview. */
export type ImportRequest = DrawingRequest | ModelRequest | ImageSource;

type StoredElement = ElementIdentity & StoredSource;

function getViewCenter(view: ViewState): Point3 {
  if (view.viewMode === "perspective") return view.cameras.perspective.target;
  const viewport = getViewport(view);
  const { center } = getClearArea(view.canvasSize, getCanvasInsets(view));
  return toWorldPoint(viewport.plane, viewport.toPlanePoint(center));
}

/** A drawing keeps its own coordinates, so that an export overlays the original file. */
function createDrawingAsset(
  { type, fileName, unitScale, drawing }: DrawingRequest,
  stored: StoredElement,
  view: ViewState,
): ImportedAsset {
  return {
    elementType: "importedAsset",
    ...stored,
    type,
    fileName,
    unitScale,
    transform: getPlaneMatrix(getWorkingPlane(view)),
    hiddenLayerNames: drawing.layers.filter((layer) => !layer.visible).map((layer) => layer.name),
    materialId: null,
  };
}

/** A model stands on the floor at the centre of the view. In Elevation it is behind the cut. */
function createModelAsset(
  { type, fileName, unitScale, upAxis, model }: ModelRequest,
  stored: StoredElement,
  view: ViewState,
): ImportedAsset {
  const asset: ImportedAsset = {
    elementType: "importedAsset",
    ...stored,
    type,
    fileName,
    unitScale,
    transform: UP_AXIS_MATRICES[upAxis],
    hiddenLayerNames: [],
    materialId: null,
  };
  const [width, depth] = getBounds3Size(transformBounds3(getAssetMatrix(asset), model.bounds));
  const setback = view.viewMode === "elevation" ? Math.hypot(width, depth) / 2 : 0;
  const [x, y] = getViewCenter(view);
  const { normal } = view.planes.elevation;
  const floorLevel = view.planes.ground.origin[2];
  return setModelBase(asset, model, [x - normal[0] * setback, y - normal[1] * setback, floorLevel]);
}

function createReferenceImage(
  { fileName, size }: ImageSource,
  { id, layerId, storedPath }: StoredElement,
  view: ViewState,
): ReferenceImage {
  const metersPerPixel = INITIAL_IMAGE_SIDE / Math.max(size.width, size.height);
  const width = size.width * metersPerPixel;
  const height = size.height * metersPerPixel;
  const plane = getWorkingPlane(view);
  const [x, y] = toPlanePoint(plane, getViewCenter(view));
  const offset = createTranslation([x - width / 2, y - height / 2, 0]);
  return {
    elementType: "referenceImage",
    id,
    layerId,
    fileName,
    storedPath,
    width,
    height,
    transform: multiplyMatrices4(getPlaneMatrix(plane), offset),
    opacity: INITIAL_IMAGE_OPACITY,
    locked: false,
  };
}

function createElement(request: ImportRequest, stored: StoredElement, view: ViewState) {
  switch (request.kind) {
    case "drawing":
      return createDrawingAsset(request, stored, view);
    case "model":
      return createModelAsset(request, stored, view);
    case "image":
      return createReferenceImage(request, stored, view);
  }
}

/** A model among other content keeps the user's view. Anything else is fitted. */
function showElement({ context, viewController }: Editor, request: ImportRequest, id: string) {
  context.selectElements(request.kind === "model" ? [id] : [], { openInspector: true });
  if (request.kind === "model" && context.getVisibleElements().length > 1) {
    const bounds = getWorldBounds(context.getSelectedElements());
    viewController.revealBounds(bounds, { canZoomOut: true });
  } else {
    viewController.fitAllViews();
  }
}

/**
 * Stores the file and adds it to the active layer as one undo step, and resolves to the new
 * element's id. A failure leaves the project unchanged.
 */
export async function placeImport(
  editor: Editor,
  storage: AssetStorage,
  request: ImportRequest,
): Promise<string> {
  const { context, documentStore, viewStore, renderStore, toolController } = editor;
  context.assertActiveLayerEditable();
  const stored = await storeImportSource(storage, context.getProject(), request);
  const identity = context.createIdentity();
  const element = createElement(request, { ...identity, ...stored }, viewStore.getState());

  const { setAssetContent } = documentStore.getState();
  if (request.kind === "drawing") {
    setAssetContent(stored.storedPath, { kind: "drawing", drawing: request.drawing });
  } else if (request.kind === "model") {
    setAssetContent(stored.storedPath, { kind: "model", model: request.model });
  }
  closeRenderPreview(renderStore);
  toolController.activateTool("select");
  context.applyEdit("import", (project) => addElements(project, [element]));
  showElement(editor, request, element.id);
  return element.id;
}
