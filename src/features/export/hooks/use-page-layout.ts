import { useEffect, useState } from "react";

import type { ExportSource } from "@/formats/export-source";
import { layOutPages, type PageLayout, type PageSetup } from "@/formats/pdf/page-layout";
import { runInTimeSlices, TaskCancelledError } from "@/formats/time-slices";

/** Has neither field until the first layout is ready. */
export interface PageLayoutState {
  readonly layout?: PageLayout;
  readonly error?: unknown;
}

/** Lays the pages out in time slices, and keeps the previous layout until the next is ready. */
export function usePageLayout(source: ExportSource, setup: PageSetup): PageLayoutState {
  const [state, setState] = useState<PageLayoutState>({});
  useEffect(() => {
    const abortController = new AbortController();
    runInTimeSlices(layOutPages(source, setup), { signal: abortController.signal }).then(
      (layout) => setState({ layout }),
      (error) => {
        if (!(error instanceof TaskCancelledError)) setState({ error });
      },
    );
    return () => abortController.abort();
  }, [source, setup]);
  return state;
}
