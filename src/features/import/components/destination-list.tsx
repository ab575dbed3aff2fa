import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldGroup } from "@/components/field";
import { ListItem } from "@/components/list-item";
import { Notice } from "@/components/notice";
import { useApp } from "@/features/app-shell/app-context";
import { useDateLocale } from "@/features/app-shell/hooks/use-date-locale";
import { formatModifiedDate } from "@/features/projects/format-modified-date";
import type { ProjectSummary } from "@/persistence/project-store";

interface DestinationListProps {
  openProjectId?: string;
  /** A null `projectId` stands for a new project. */
  onSelect: (projectId: string | null) => void;
}

/** Lists the open project, a new project, and then the others, newest first. */
export function DestinationList({ openProjectId, onSelect }: DestinationListProps) {
  const { t } = useTranslation();
  const { projectStore } = useApp();
  const locale = useDateLocale();
  /** Null when the projects could not be listed. */
  const [summaries, setSummaries] = useState<readonly ProjectSummary[] | null>([]);
  useEffect(() => {
    projectStore.list().then(setSummaries, () => setSummaries(null));
  }, [projectStore]);

  const openSummary = summaries?.find(({ id }) => id === openProjectId);
  const otherSummaries = summaries?.filter(
    ({ id, isDamaged }) => id !== openProjectId && !isDamaged,
  );
  return (
    <FieldGroup label={t("importing.destination.question")}>
      <View>
        {openSummary && (
          <ListItem
            label={openSummary.name}
            description={t("importing.destination.openProjectDescription")}
            icon="pencil-ruler"
            onPress={() => onSelect(openSummary.id)}
          />
        )}
        <ListItem
          label={t("projects.newProject")}
          description={t("importing.destination.newProjectDescription")}
          icon="plus"
          onPress={() => onSelect(null)}
        />
        {otherSummaries?.map(({ id, name, modifiedAt }) => (
          <ListItem
            key={id}
            label={name}
            description={formatModifiedDate(new Date(modifiedAt), new Date(), locale, t)}
            icon="floor-plan"
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
      {summaries === null && <Notice tone="error" message={t("projects.loadError.description")} />}
    </FieldGroup>
  );
}
