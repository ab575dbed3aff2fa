import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { BusyOverlay } from "@/components/busy-overlay";
import { IconButton } from "@/components/icon-button";
import { Sheet } from "@/components/sheet";
import { StatusIcon, StatusView } from "@/components/status-view";
import { useBackButton } from "@/components/use-back-button";

import { UnfinishedPathSheet } from "./unfinished-path-sheet";
import { useEditorExit } from "../../hooks/use-editor-exit";

export function ExitButton() {
  const { t } = useTranslation();
  const { exitState, pathPrompt, saveAndExit, exitEditor, cancelExit } = useEditorExit();
  useBackButton(saveAndExit);
  return (
    <>
      <IconButton
        label={t("common.back")}
        icon="chevron-left"
        variant="plain"
        onPress={saveAndExit}
      />
      {exitState === "saving" && <BusyOverlay label={t("editor.save.saving")} />}
      {pathPrompt && <UnfinishedPathSheet {...pathPrompt} />}
      {exitState === "unsaved" && (
        <Sheet title="" onClose={cancelExit}>
          <StatusView
            picture={<StatusIcon name="content-save-alert-outline" isNegative />}
            title={t("editor.save.leaveTitle")}
            description={t("editor.save.leaveDescription")}
          >
            <ActionButton label={t("editor.save.keepEditing")} onPress={cancelExit} />
            <ActionButton
              label={t("editor.save.discard")}
              variant="destructive"
              onPress={exitEditor}
            />
          </StatusView>
        </Sheet>
      )}
    </>
  );
}
