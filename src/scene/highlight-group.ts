import { DoubleSide, Group, MeshLambertMaterial } from "three";
import { LineMaterial } from "three/examples/jsm/lines/LineMaterial.js";

import { IDENTITY_MATRIX4 } from "@/geometry/matrix4";
import { getElementMesh, getElementWireframe } from "@/meshes/element-mesh";
import { areItemsIdentical } from "@/model/identity-cache";
import type { ResolvedElement } from "@/model/resolved-elements";

import { createTriangleObject } from "./batch-geometry";
import type { BatchObject } from "./batch-set";
import { createLineObject } from "./line-object";

/** Tints and outlines a few elements: the selection, or the preview of an edit. */
export class HighlightGroup {
  readonly group = new Group();
  private elements: readonly ResolvedElement[] = [];
  private objects: BatchObject[] = [];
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
    for (const object of this.objects) object.geometry.dispose();
    this.group.clear();
    this.objects = [];

    const surfaces = elements.flatMap((element) => getElementMesh(element).surfaces);
    if (surfaces.length > 0) {
      this.addObject(
        Object.assign(createTriangleObject(surfaces), { material: this.surfaceMaterial }),
      );
    }
    const wireframes = elements
      .map((element) => getElementWireframe(element))
      .filter(({ length }) => length > 0);
    if (wireframes.length > 0) {
      this.addObject(Object.assign(createLineObject(wireframes), { material: this.lineMaterial }));
    }
  }

  private addObject(object: BatchObject): void {
    object.renderOrder = 1;
    this.objects.push(object);
    this.group.add(object);
  }
}
