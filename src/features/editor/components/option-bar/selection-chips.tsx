import { useTranslation } from "react-i18next";

import { useIsInspectorVisible } from "@/features/inspector/components/inspector";
import { deleteSelection } from "@/tools/selection/selection-commands";

import { CommandChip } from "./command-chip";
import { useEditor } from "../../editor-context";

export function DeleteChip() {
  const { t } = useTranslation();
  const { context } = useEditor();
  return (
    <CommandChip
      label={t("tools.actions.deleteSelection")}
      icon="trash-can-outline"
      isLabelHidden
      onPress={() => deleteSelection(context)}
    />
  );
}

export function InspectorChip({ isLabelHidden }: { isLabelHidden?: boolean }) {
  const { t } = useTranslation();
  const { toolStore } = useEditor();
  if (useIsInspectorVisible()) return null;
  return (
    <CommandChip
      label={t("inspector.title")}
      icon="tune"
      isLabelHidden={isLabelHidden}
      onPress={() => toolStore.setState({ isInspectorOpen: true })}
    />
  );
}
