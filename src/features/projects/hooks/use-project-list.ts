import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useApp } from "@/features/app-shell/app-context";
import type { ProjectSummary } from "@/persistence/project-store";

type ProjectList =
  | { readonly status: "loading" | "failed" }
  | { readonly status: "loaded"; readonly summaries: readonly ProjectSummary[] };

/** The stored projects, newest first. It reloads whenever its screen gains focus. */
export function useProjectList() {
  const { projectStore } = useApp();
  const [list, setList] = useState<ProjectList>({ status: "loading" });

  const reloadList = useCallback(async () => {
    try {
      setList({ status: "loaded", summaries: await projectStore.list() });
    } catch {
      setList({ status: "failed" });
    }
  }, [projectStore]);

  useFocusEffect(
    useCallback(() => {
      void reloadList();
    }, [reloadList]),
  );

  return { list, reloadList };
}
