import { useEditor } from "@/features/editor/editor-context";
import { replaceElements } from "@/model/edits/element-edits";
import type { Element } from "@/model/schemas/project";

/** Returns a function that replaces each of `elements` with a changed copy, as one undo step. */
export function useElementUpdate<Item extends Element>(elements: readonly Item[]) {
  const { applyEdit } = useEditor().documentStore.getState();
  return (changeElement: (element: Item) => Element, gestureKey?: object) => {
    const changedElements = elements.map((element) => changeElement(element));
    applyEdit("properties", (project) => replaceElements(project, changedElements), gestureKey);
  };
}

/** Returns null when `values` differ, which a field shows as empty. */
export function getSharedValue<Value>(values: readonly Value[]): Value | null {
  return values.every((value) => value === values[0]) ? values[0] : null;
}
