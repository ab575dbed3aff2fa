import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { KeypadSheet } from "@/components/keypad/keypad-sheet";
import { useNumberEntry } from "@/components/keypad/use-number-entry";
import { showToast } from "@/components/toast";
import { CommandChip } from "@/features/editor/components/option-bar/command-chip";
import { TemporaryOptions } from "@/features/editor/components/option-bar/temporary-options";
import { PromptPill } from "@/features/editor/components/option-bar/tool-prompt";
import {
  useDocumentState,
  useEditor,
  useProjectUnit,
  useToolState,
} from "@/features/editor/editor-context";
import { ImageScaleTool } from "@/tools/transform/image-scale-tool";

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

function ScaleSteps({ tool }: { tool: ImageScaleTool }) {
  const { t } = useTranslation();
  const { toolController } = useEditor();
  const pointCount = useStore(tool.store, (state) => state.points.length);

  function stopScaling() {
    if (toolController.getActiveTool() === tool) toolController.activateTemporaryTool(null);
  }

  return (
    <>
      <TemporaryOptions tool={tool} onCancel={stopScaling}>
        <PromptPill
          name={t("tracing.setScale")}
          instruction={t(`tracing.steps.${pointCount === 0 ? "first" : "second"}`)}
        />
        <CommandChip label={t("common.cancel")} icon="close" isLabelHidden onPress={stopScaling} />
      </TemporaryOptions>
      {pointCount === 2 && <DistanceKeypad tool={tool} onScaled={stopScaling} />}
    </>
  );
}

/** The prompt and keypad of "Set scale". An undo that removes the image ends the task. */
export function ImageScaleOptions() {
  const tool = useToolState((state) => state.temporaryTool);
  const images = useDocumentState((state) => state.project.referenceImages);
  if (!(tool instanceof ImageScaleTool)) return null;
  return images.some((image) => image.id === tool.imageId) && <ScaleSteps tool={tool} />;
}
