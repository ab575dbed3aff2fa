import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { BusyOverlay } from "@/components/busy-overlay";
import { IconButton } from "@/components/icon-button";
import { TabHeader } from "@/features/app-shell/components/tab-header";
import { ImportSheet } from "@/features/import/components/import-sheet";
import type { ProjectSummary } from "@/persistence/project-store";

import { useFileImport } from "../hooks/use-file-import";
import { useProjectActions } from "../hooks/use-project-actions";
import { useProjectList } from "../hooks/use-project-list";
import { getDisplayName, matchesQuery } from "../project-names";
import { EmptyListView, LoadErrorView, NoMatchView } from "./list-status-views";
import { NewProjectSheet } from "./new-project-sheet";
import { ProjectGrid, ProjectGridPlaceholder } from "./project-grid";
import { ProjectMenu } from "./project-menu";
import { RecoverySheet } from "./recovery-sheet";
import { SearchHeader } from "./search-header";

export function ProjectsScreen() {
  const { t } = useTranslation();
  const { list, reloadList } = useProjectList();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const [menuSummary, setMenuSummary] = useState<ProjectSummary | null>(null);
  const actions = useProjectActions(reloadList);
  const { flow: importFlow, importRequest } = useFileImport(reloadList);
  const isEmpty = list.status === "loaded" && list.summaries.length === 0;

  function renderHeader() {
    if (query !== null) {
      return <SearchHeader query={query} onChange={setQuery} onClose={() => setQuery(null)} />;
    }
    if (isEmpty) return <TabHeader title={t("common.appName")} />;
    return (
      <TabHeader title={t("common.appName")}>
        <IconButton label={t("projects.search.open")} icon="magnify" onPress={() => setQuery("")} />
        <IconButton
          label={t("common.import")}
          icon="tray-arrow-down"
          onPress={importFlow.pickFiles}
        />
        <ActionButton
          label={t("projects.new")}
          icon="plus"
          isCompact
          onPress={() => setIsCreating(true)}
        />
      </TabHeader>
    );
  }

  function renderContent() {
    if (list.status === "failed") return <LoadErrorView onRetry={reloadList} />;
    if (list.status !== "loaded") return <ProjectGridPlaceholder />;
    if (isEmpty)
      return <EmptyListView onCreate={() => setIsCreating(true)} onImport={importFlow.pickFiles} />;
    const summaries = query
      ? list.summaries.filter((summary) => matchesQuery(getDisplayName(summary, t), query))
      : list.summaries;
    if (query && summaries.length === 0) {
      return <NoMatchView query={query} onClear={() => setQuery("")} />;
    }
    return <ProjectGrid summaries={summaries} onOpenMenu={setMenuSummary} />;
  }

  return (
    <>
      {renderHeader()}
      {renderContent()}
      {isCreating && <NewProjectSheet onClose={() => setIsCreating(false)} />}
      {menuSummary && (
        <ProjectMenu
          summary={menuSummary}
          onRenamed={reloadList}
          onDuplicate={actions.duplicateProject}
          onShare={actions.shareProject}
          onDelete={actions.deleteProject}
          onClose={() => setMenuSummary(null)}
        />
      )}
      <ImportSheet flow={importFlow} onImport={importRequest} />
      {actions.busyState ? <BusyOverlay {...actions.busyState} /> : <RecoverySheet />}
    </>
  );
}
