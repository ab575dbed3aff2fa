import { z } from "zod";

import { listElements } from "@/model/elements";
import { fromProjectFile, toProjectFile } from "@/model/project";
import {
  COLLECTION_NAMES,
  type Element,
  FORMAT_VERSION,
  type Project,
  projectFileSchema,
} from "@/model/schemas/project";

import { StorageError } from "./storage-error";

const versionSchema = z.object({ formatVersion: z.number() });

// Elements are immutable, so a save validates and stringifies only those that are new.
const validElements = new WeakSet<Element>();
const elementJsonCache = new WeakMap<Element, string>();

function collectUniqueIds(entities: readonly { id: string }[]): Set<string> {
  const ids = new Set<string>();
  for (const entity of entities) {
    if (ids.has(entity.id)) throw new Error(`The id ${entity.id} occurs twice`);
    ids.add(entity.id);
  }
  return ids;
}

/** The last step of validation: checks what the schemas cannot, and records the result. */
function validateReferences(project: Project): void {
  const elements = listElements(project);
  [elements, project.materials, project.lights, project.cameraViews].forEach(collectUniqueIds);
  const layerIds = collectUniqueIds(project.layers);
  for (const element of elements) {
    if (!layerIds.has(element.layerId)) {
      throw new Error(`Element ${element.id} has the unknown layerId ${element.layerId}`);
    }
    validElements.add(element);
  }
}

/** Validates the text of a project.json, whether it comes from storage or from a package. */
export function parseProjectJson(text: string): Project {
  try {
    const json: unknown = JSON.parse(text.replace(/^\uFEFF/, ""));
    const { formatVersion } = versionSchema.parse(json);
    if (formatVersion > FORMAT_VERSION)
      throw new StorageError("package-too-new", { formatVersion });
    const project = fromProjectFile(projectFileSchema.parse(json));
    validateReferences(project);
    return project;
  } catch (cause) {
    if (cause instanceof StorageError) throw cause;
    throw new StorageError("package-unreadable", {}, { cause });
  }
}

function validateProject(project: Project): void {
  const uncheckedCollections = Object.values(COLLECTION_NAMES).map((name) => [
    name,
    project[name].filter((element) => !validElements.has(element)),
  ]);
  try {
    projectFileSchema.parse({
      ...toProjectFile(project),
      ...Object.fromEntries(uncheckedCollections),
    });
    validateReferences(project);
  } catch (cause) {
    throw new StorageError("project-invalid", { projectId: project.id }, { cause });
  }
}

function stringifyElement(element: Element): string {
  let json = elementJsonCache.get(element);
  if (json === undefined) {
    json = JSON.stringify(element);
    elementJsonCache.set(element, json);
  }
  return json;
}

/** Refuses a project that `parseProjectJson` would refuse, so it never replaces a valid file. */
export function encodeProjectJson(project: Project): Uint8Array {
  validateProject(project);
  const members = Object.entries(toProjectFile(project))
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => {
      const collectionName = Object.values(COLLECTION_NAMES).find((name) => name === key);
      const json = collectionName
        ? `[${project[collectionName].map(stringifyElement).join(",")}]`
        : JSON.stringify(value);
      return `"${key}":${json}`;
    });
  return new TextEncoder().encode(`{${members.join(",")}}`);
}
