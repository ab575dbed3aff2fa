import Flatbush from "flatbush";

import type { PausableTask } from "@/formats/time-slices";
import { expandBounds, getBounds } from "@/geometry/bounds";
import { tryUnitePolygons } from "@/geometry/polygon-boolean";
import { PLANE_TOLERANCE } from "@/geometry/tolerances";
import type { Polygon } from "@/geometry/types";

/** Returns the connected components of `polygons`, in which two join when their bounds touch. */
function groupTouchingPolygons(polygons: readonly Polygon[]): Polygon[][] {
  const allBounds = polygons.map(({ boundary }) =>
    expandBounds(getBounds(boundary), PLANE_TOLERANCE),
  );
  const tree = new Flatbush(polygons.length);
  for (const { minX, minY, maxX, maxY } of allBounds) tree.add(minX, minY, maxX, maxY);
  tree.finish();

  const remainingIndices = new Set(polygons.keys());
  const groups: Polygon[][] = [];
  for (const firstIndex of remainingIndices) {
    remainingIndices.delete(firstIndex);
    const queue = [firstIndex];
    for (let position = 0; position < queue.length; position++) {
      const { minX, minY, maxX, maxY } = allBounds[queue[position]];
      for (const index of tree.search(minX, minY, maxX, maxY)) {
        if (remainingIndices.delete(index)) queue.push(index);
      }
    }
    groups.push(queue.map((index) => polygons[index]));
  }
  return groups;
}

/** Unites one or more cut faces where they touch, so that no line crosses a junction of walls. */
export function* uniteCuts(polygons: readonly Polygon[]): PausableTask<Polygon[]> {
  const groups = groupTouchingPolygons(polygons);
  const unitedGroups: (readonly Polygon[])[] = [];
  for (const group of groups) {
    unitedGroups.push(group.length === 1 ? group : tryUnitePolygons(group));
    yield unitedGroups.length / groups.length;
  }
  return unitedGroups.flat();
}
