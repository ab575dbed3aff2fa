import { useDocumentState, useRenderState } from "@/features/editor/editor-context";
import { getPointLights } from "@/model/presentation";

/** `selectedIndex` falls back to the last light, and is -1 when there is none. */
export function usePointLights() {
  const lights = getPointLights(useDocumentState((state) => state.project.lights));
  const selectedLightId = useRenderState((state) => state.selectedLightId);
  const index = lights.findIndex((light) => light.id === selectedLightId);
  return { lights, selectedIndex: index === -1 ? lights.length - 1 : index };
}
