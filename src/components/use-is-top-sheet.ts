import { useEffect, useId } from "react";
import { create } from "zustand";

/** In the order in which the sheets opened. */
const useOpenSheetIds = create<readonly string[]>(() => []);

/** Registers a mounted sheet, and returns false while a later one is open above it. */
export function useIsTopSheet(): boolean {
  const sheetId = useId();
  useEffect(() => {
    useOpenSheetIds.setState((ids) => [...ids, sheetId], true);
    return () => useOpenSheetIds.setState((ids) => ids.filter((id) => id !== sheetId), true);
  }, [sheetId]);
  return useOpenSheetIds((ids) => ids[ids.length - 1] === sheetId);
}
