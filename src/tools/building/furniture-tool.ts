import { transformPoints2 } from "@/geometry/matrix2";
import { createGroundPlane, getProjectionMatrix, GROUND_PLANE } from "@/geometry/plane";
import type { Point2 } from "@/geometry/types";
import { addElements } from "@/model/edits/element-edits";
import { filterByType } from "@/model/elements";
import type { CatalogId } from "@/model/furniture/catalog";
import {
  alignFurniture,
  createFurniture,
  getFurnitureMatrix,
  hangFurniture,
} from "@/model/furniture/placement";
import { getFurnitureSymbol } from "@/model/furniture/symbol";
import type { Furniture } from "@/model/schemas/building";

import { createAreaShape, createPathShape, type DraftShape } from "../draft";
import { findElementsAt } from "../hit-testing";
import { snapLength } from "../point-input";
import { type PointerInput, Tool, type ToolContext, type TouchHandler } from "../tool";
import { getFurnitureMove, trackElementDrag } from "./element-drags";
import { createRefusalStep, toWorldPlanPoint } from "./plan-input";
import { previewTransform } from "../transform/transform-commands";

interface FurnitureState {
  readonly catalogId: CatalogId;
  readonly isPickerOpen: boolean;
}

function getSymbolShapes(furniture: Furniture): DraftShape[] {
  const plane = createGroundPlane(furniture.level);
  const matrix = getProjectionMatrix(getFurnitureMatrix(furniture), GROUND_PLANE);
  const { outline, details } = getFurnitureSymbol(furniture);
  return [
    createAreaShape(plane, { boundary: transformPoints2(matrix, outline.boundary), holes: [] }),
    ...details.map(({ points, closed }) =>
      createPathShape(plane, { points: transformPoints2(matrix, points), closed }),
    ),
  ];
}

/** Places the chosen piece where the finger lifts. A drag from the piece just placed moves it. */
export class FurnitureTool extends Tool<FurnitureState> {
  constructor(context: ToolContext) {
    super(context, { catalogId: "sofa", isPickerOpen: false });
  }

  beginTouch(start: PointerInput): TouchHandler {
    const { context } = this;
    if (context.getViewport().plane.kind !== "ground") {
      return () => createRefusalStep("needs-level-plane");
    }
    const selectedPieces = filterByType(context.getSelectedElements(), "furniture");
    const touchedPiece = findElementsAt(context, start).find(
      ({ id }) => id === selectedPieces[0]?.id,
    );
    if (!touchedPiece) return this.trackNewPiece();
    const trackDrag = trackElementDrag(context, [touchedPiece], start);
    return (input) =>
      input.hasMoved
        ? previewTransform(context, [touchedPiece], trackDrag(input))
        : { draft: this.getDraft() };
  }

  override activate(): void {
    this.context.selectElements([]);
    this.setPickerOpen(true);
  }

  /** The piece is already chosen, so the picker stays closed. */
  override resume(): void {}

  setPickerOpen(isPickerOpen: boolean): void {
    this.store.setState({ isPickerOpen });
  }

  choosePiece(catalogId: CatalogId): void {
    this.context.selectElements([]);
    this.store.setState({ catalogId });
  }

  private trackNewPiece(): TouchHandler {
    const { context } = this;
    const { plane, isPerspective } = context.getViewport();
    const { catalogId } = this.state;
    const template = createFurniture(context.createIdentity(), catalogId, plane.origin[2], [0, 0]);
    const previewElements = [template];
    return (input) => {
      const [x, y] = toWorldPlanPoint(plane, input.point);
      const position: Point2 = [snapLength(context, x), snapLength(context, y)];
      const piece = alignFurniture(context.getProject(), { ...template, position });
      return {
        draft: isPerspective
          ? { shapes: [], previewElements, previewTransform: getFurnitureMove(template, piece) }
          : { shapes: getSymbolShapes(piece) },
        commit: () => {
          context.applyEdit("furniture", (project) =>
            addElements(project, [hangFurniture(project, piece)]),
          );
          context.selectElements([piece.id]);
        },
      };
    };
  }
}
