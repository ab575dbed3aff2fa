import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { KeypadSheet } from "@/components/keypad/keypad-sheet";
import { useNumberEntry } from "@/components/keypad/use-number-entry";
import { showToast } from "@/components/toast";
import { useBackButton } from "@/components/use-back-button";
import { CommandChip } from "@/features/editor/components/option-bar/command-chip";
import { PromptPill } from "@/features/editor/components/option-bar/tool-prompt";
import { useDocumentState, useEditor, useProjectUnit } from "@/features/editor/editor-context";
import type { ImageScaleTool } from "@/tools/transform/image-scale-tool";

function DistanceKeypad({ tool, onScaled }: { tool: ImageScaleTool; onScaled: () => void }) {
  const { t } = useTranslation();
  const { toolController, viewController } = useEditor();
  const entry = useNumberEntry(null, useProjectUnit());

  function applyDistance(distance: number) {
    tool.applyDistance(distance);
    onScaled();
    viewController.fitAllViews();
    showToast(t("tracing.scaled"), "success");
  }

  return (
    <KeypadSheet
      label={t("tracing.distance")}
      entry={entry}
      onCommit={applyDistance}
      onClose={() => toolController.runCommand(() => tool.undoStep())}
    />
  );
}

/** The prompt and keypad of "Set scale". An undo that removes the image ends the task. */
export function ImageScaleOptions({ tool }: { tool: ImageScaleTool }) {
  const { t } = useTranslation();
  const { toolController } = useEditor();
  const pointCount = useStore(tool.store, (state) => state.points.length);
  const hasImage = useDocumentState(({ project }) =>
    project.referenceImages.some(({ id }) => id === tool.imageId),
  );
  const stopScaling = () => toolController.activateTemporaryTool(null);
  useBackButton(stopScaling);
  useEffect(() => {
    if (!hasImage) toolController.activateTemporaryTool(null);
  }, [hasImage, toolController]);

  return (
    <>
      <PromptPill
        name={t("tracing.setScale")}
        instruction={t(`tracing.steps.${pointCount === 0 ? "first" : "second"}`)}
      />
      <CommandChip label={t("common.cancel")} icon="close" isLabelHidden onPress={stopScaling} />
      {pointCount === 2 && <DistanceKeypad tool={tool} onScaled={stopScaling} />}
    </>
  );
}
