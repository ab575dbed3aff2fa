import { useCallback } from "react";

import { usePausableTask } from "@/features/editor/hooks/use-pausable-task";
import type { ExportSource } from "@/formats/export-source";
import { layOutPages, type PageSetup } from "@/formats/pdf/page-layout";

/** Lays the pages out in time slices, and keeps the previous layout until the next is ready. */
export function usePageLayout(source: ExportSource, setup: PageSetup) {
  const createTask = useCallback(() => layOutPages(source, setup), [source, setup]);
  const { result: layout, ...state } = usePausableTask(createTask);
  return { layout, ...state };
}

export type PageLayoutState = ReturnType<typeof usePageLayout>;
