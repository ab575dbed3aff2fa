import { useDocumentState } from "@/features/editor/editor-context";
import { ELEMENT_TYPES, getCollection } from "@/model/elements";
import { memoizeByIdentity } from "@/model/identity-cache";
import type { Project } from "@/model/schemas/project";

const countElementsByLayer = memoizeByIdentity((project: Project) => {
  const counts = new Map<string, number>();
  for (const elementType of ELEMENT_TYPES) {
    for (const { layerId } of getCollection(project, elementType))
      counts.set(layerId, (counts.get(layerId) ?? 0) + 1);
  }
  return counts;
});

export function useElementCount(layerId: string): number {
  return useDocumentState((state) => countElementsByLayer(state.project).get(layerId) ?? 0);
}
