import { expandBounds, isPointInBounds, mergeBounds } from "@/geometry/bounds";
import type { Point2 } from "@/geometry/types";

import { resolveBuilding } from "../building/building-index";
import { getJoinBounds } from "../building/wall";
import { diffByIdentity } from "../identity-cache";
import { type ElementChange, updateAttachedEnds } from "./attached-dimensions";
import { assertOpeningsFit, renumberOpeningFace } from "./hosted-elements";
import { findDisplacedRoomPosition, isWallChange } from "./joined-walls";
import { followMovedWall } from "./wall-furniture";
import { getLayer } from "../layers";
import type { Element, Project } from "../schemas/project";

type ChangesById = ReadonlyMap<string, ElementChange>;

/** Returns `items` itself when `update` changes none of them. */
function updateItems<Item>(items: readonly Item[], update: (item: Item) => Item): readonly Item[] {
  let updatedItems: Item[] | null = null;
  for (let index = 0; index < items.length; index++) {
    const item = update(items[index]);
    if (item !== items[index]) (updatedItems ??= items.concat())[index] = item;
  }
  return updatedItems ?? items;
}

/** Adds the walls and openings whose corners moved, though the edit may not have named them. */
function includeResolvedChanges(before: Project, after: Project, changes: ChangesById) {
  const allChanges = new Map(changes);
  for (const collectionName of ["walls", "openings"] as const) {
    const { removed, added } = diffByIdentity<Element>(
      resolveBuilding(before)[collectionName],
      resolveBuilding(after)[collectionName],
    );
    const removedById = new Map(removed.map((element) => [element.id, element]));
    for (const element of added) {
      const previous = removedById.get(element.id);
      if (previous) allChanges.set(element.id, { before: previous, after: element });
    }
  }
  return allChanges;
}

function updateRoomPositions(before: Project, after: Project, changes: ChangesById) {
  const wallChanges = Array.from(changes.values()).filter(isWallChange);
  if (wallChanges.length === 0) return after.rooms;
  const { removed } = diffByIdentity(resolveBuilding(before).rooms, resolveBuilding(after).rooms);
  const positionsById = new Map<string, Point2 | null>(
    removed
      .filter((room) => !changes.has(room.id))
      .map((room) => [room.id, findDisplacedRoomPosition(after, room, wallChanges)]),
  );
  return updateItems(after.rooms, (room) => {
    const position = positionsById.get(room.id);
    return position ? { ...room, position } : room;
  });
}

function updateFurniturePositions(project: Project, changes: ChangesById) {
  const wallChanges = Array.from(changes.values()).filter(isWallChange);
  if (wallChanges.length === 0) return project.furniture;
  const wallBounds = wallChanges.map(({ before }) => getJoinBounds(before)).reduce(mergeBounds);
  return updateItems(project.furniture, (piece) => {
    const canFollow =
      isPointInBounds(piece.position, expandBounds(wallBounds, piece.size.depth)) &&
      !changes.has(piece.id) &&
      !getLayer(project, piece.layerId).locked;
    return canFollow ? followMovedWall(piece, wallChanges) : piece;
  });
}

/**
 * Brings what depends on the elements in `changes` up to date in `edited`: openings keep their
 * faces, rooms stay inside their walls, furniture stays against them, and dimensions follow their
 * vertices.
 */
export function updateDependents(before: Project, edited: Project, changes: ChangesById): Project {
  const openings = updateItems(edited.openings, (opening) => renumberOpeningFace(opening, changes));
  const after = { ...edited, openings };
  assertOpeningsFit(before, after);
  const allChanges = includeResolvedChanges(before, after, changes);
  return {
    ...after,
    rooms: updateRoomPositions(before, after, changes),
    furniture: updateFurniturePositions(after, changes),
    dimensions: updateItems(after.dimensions, (item) => updateAttachedEnds(item, allChanges)),
  };
}
