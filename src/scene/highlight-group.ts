import { DoubleSide, Group, MeshLambertMaterial } from "three";
import { LineMaterial } from "three/examples/jsm/lines/LineMaterial.js";

import { IDENTITY_MATRIX4 } from "@/geometry/matrix4";
import { getElementMesh, getElementWireframe, getWorldBounds } from "@/meshes/element-mesh";
import { fromWorldPositions } from "@/meshes/mesh-translation";
import { areItemsIdentical } from "@/model/identity-cache";
import type { ResolvedElement } from "@/model/resolved-elements";

import { LineBatch } from "./batches/line-batch";
import { TriangleBatch } from "./batches/triangle-batch";

/** Tints and outlines a few elements: the selection, or the preview of an edit. */
export class HighlightGroup {
  readonly group = new Group();
  private elements: readonly ResolvedElement[] = [];
  private readonly surfaces = new TriangleBatch();
  private readonly lines = new LineBatch();
  private readonly lineMaterial = new LineMaterial({ linewidth: 2 });
  private readonly surfaceMaterial: MeshLambertMaterial;

  constructor(opacity: number) {
    this.group.matrixAutoUpdate = false;
    this.surfaceMaterial = new MeshLambertMaterial({
      opacity,
      transparent: true,
      depthWrite: false,
      side: DoubleSide,
      forceSinglePass: true,
    });
    this.surfaces.object.material = this.surfaceMaterial;
    this.lines.object.material = this.lineMaterial;
    // A wireframe can reach beyond the bounds of its element.
    this.lines.object.frustumCulled = false;
    for (const { object } of [this.surfaces, this.lines]) {
      this.group.add(Object.assign(object, { renderOrder: 1, visible: false }));
    }
  }

  update(elements: readonly ResolvedElement[], color: string, transform = IDENTITY_MATRIX4): void {
    this.lineMaterial.color.set(color);
    this.surfaceMaterial.color.set(color);
    this.group.matrix.fromArray(transform);
    this.group.matrixWorldNeedsUpdate = true;
    if (!areItemsIdentical(elements, this.elements)) this.setElements(elements);
  }

  dispose(): void {
    this.setElements([]);
    this.lineMaterial.dispose();
    this.surfaceMaterial.dispose();
  }

  private setElements(elements: readonly ResolvedElement[]): void {
    this.elements = elements;
    const bounds = getWorldBounds(elements);
    const surfaces = elements.flatMap((element) => getElementMesh(element).surfaces);
    const wireframes = elements
      .map((element) => fromWorldPositions(getElementWireframe(element)))
      .filter(({ positions }) => positions.length > 0);
    this.surfaces.setParts(surfaces, bounds);
    this.surfaces.object.visible = surfaces.length > 0;
    this.lines.setParts(wireframes, bounds);
    this.lines.object.visible = wireframes.length > 0;
  }
}
