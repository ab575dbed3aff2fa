import { createContext, use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { getDecimalSeparator } from "@/i18n/languages";
import type { LengthFormat, ProjectUnit } from "@/model/units";
import { type DocumentState, getSelectedElements } from "@/store/document-store";
import type { EditorSession } from "@/store/editor-session";
import type { RenderState } from "@/store/render-store";
import type { FeedbackState, ToolState } from "@/store/tool-store";
import type { ViewState } from "@/store/view-store";

export const EditorContext = createContext<EditorSession | null>(null);

export function useEditor(): EditorSession {
  const editor = use(EditorContext);
  if (!editor) throw new Error("useEditor was called outside an EditorContext provider");
  return editor;
}

export function useDocumentState<Value>(selectValue: (state: DocumentState) => Value): Value {
  return useStore(useEditor().documentStore, selectValue);
}

export function useViewState<Value>(selectValue: (state: ViewState) => Value): Value {
  return useStore(useEditor().viewStore, selectValue);
}

export function useToolState<Value>(selectValue: (state: ToolState) => Value): Value {
  return useStore(useEditor().toolStore, selectValue);
}

export function useFeedbackState<Value>(selectValue: (state: FeedbackState) => Value): Value {
  return useStore(useEditor().feedbackStore, selectValue);
}

export function useRenderState<Value>(selectValue: (state: RenderState) => Value): Value {
  return useStore(useEditor().renderStore, selectValue);
}

export function useHasSelection(): boolean {
  return useDocumentState((state) => getSelectedElements(state).length > 0);
}

export function useProjectUnit(): ProjectUnit {
  return useDocumentState((state) => state.project.unit);
}

export function useLengthFormat(): LengthFormat {
  const unit = useProjectUnit();
  const decimalSeparator = getDecimalSeparator(useTranslation().i18n.language);
  return useMemo(() => ({ unit, decimalSeparator }), [unit, decimalSeparator]);
}

/** Returns a function that runs a button's command, and shows its refusal on the canvas. */
export function useRunCommand(): (command: () => void) => boolean {
  const { toolController } = useEditor();
  return (command) => toolController.runCommand(command);
}
