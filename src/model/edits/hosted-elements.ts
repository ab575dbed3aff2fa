import { arePointsEqual } from "@/geometry/vector2";

import { resolveBuilding } from "../building/building-index";
import type { ResolvedOpening } from "../building/opening-fit";
import { EditError } from "../edit-error";
import { getElementIds } from "../elements";
import type { ElementChange } from "./attached-dimensions";
import type { Opening } from "../schemas/building";
import type { Solid } from "../schemas/elements";
import type { Element, Project } from "../schemas/project";

/** Returns the openings and moldings on `hosts` that are not among `hosts` themselves. */
export function findHostedElements(project: Project, hosts: readonly Element[]): Element[] {
  const ids = new Set<string | null>(getElementIds(hosts));
  return [project.openings, project.moldings]
    .flat()
    .filter(({ id, hostId }) => ids.has(hostId) && !ids.has(id));
}

/** Returns `elements` followed by what they host. Each opening is resolved, as transforms need. */
export function includeHostedElements(project: Project, elements: readonly Element[]): Element[] {
  const allElements = elements.concat(findHostedElements(project, elements));
  if (!allElements.some((element) => element.elementType === "opening")) return allElements;
  const openingsById = new Map<string, ResolvedOpening>();
  for (const opening of resolveBuilding(project).openings) openingsById.set(opening.id, opening);
  return allElements.map((element) => openingsById.get(element.id) ?? element);
}

/** Refuses an edit after which an opening does not fit, unless it did not fit before either. */
export function assertOpeningsFit(before: Project, after: Project): void {
  const isUnaffected =
    before.openings === after.openings &&
    before.walls === after.walls &&
    before.solids === after.solids;
  if (isUnaffected || after.openings.length === 0) return;
  const knownIds = new Set(resolveBuilding(before).failures.map(({ openingId }) => openingId));
  const failure = resolveBuilding(after).failures.find(({ openingId }) => !knownIds.has(openingId));
  if (failure) throw new EditError(failure.code, {}, { contour: failure.worldContour });
}

function getRing({ profile, holes }: Solid, ringIndex: number) {
  return [profile, ...holes][ringIndex] ?? [];
}

/** Keeps an opening on its face when vertices or holes of its solid are added or removed. */
export function renumberOpeningFace(
  opening: Opening,
  changes: ReadonlyMap<string, ElementChange>,
): Opening {
  const { before, after } = changes.get(opening.hostId) ?? {};
  const { ringIndex, segmentIndex } = opening.face;
  if (before?.elementType !== "solid" || after?.elementType !== "solid") return opening;
  const ring = getRing(before, ringIndex);
  const hasSameNumbers =
    before.holes.length === after.holes.length && ring.length === getRing(after, ringIndex).length;
  const start = segmentIndex === null ? undefined : ring[segmentIndex];
  if (hasSameNumbers || !start) return opening;

  for (let index = 0; index <= after.holes.length; index++) {
    const vertexIndex = getRing(after, index).findIndex((point) => arePointsEqual(point, start));
    if (vertexIndex < 0) continue;
    return { ...opening, face: { ...opening.face, ringIndex: index, segmentIndex: vertexIndex } };
  }
  throw new EditError("opening-outside-face");
}
