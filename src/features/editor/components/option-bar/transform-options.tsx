import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { NumberChip } from "@/components/number-field";
import { getWorkingPlane } from "@/store/view-store";
import type { TransformTool } from "@/tools/transform/transform-tool";

import { CommandChip } from "./command-chip";
import { InspectorChip } from "./selection-chips";
import { PromptPill, ToolPrompt } from "./tool-prompt";
import { useEditor, useHasSelection, useProjectUnit, useViewState } from "../../editor-context";
import { DirectionKeypadSheet } from "../keypads/direction-keypad-sheet";

/** The window width at which the prompt, on one line, and the chips fill a row. */
const FULL_ROW_WIDTH = 390;

/** `children` is the control for the typed value. A second row would cover the Scale tile. */
function TransformOptions({ tool, children }: { tool: TransformTool; children: ReactNode }) {
  const { t } = useTranslation();
  const isCopy = useStore(tool.store, (state) => state.isCopy);
  const hasSelection = useHasSelection();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < FULL_ROW_WIDTH && fontScale <= 1;
  if (!hasSelection) return <ToolPrompt step="subject" />;
  return (
    <>
      <PromptPill instruction={t("tools.steps.basePoint")} isNarrow={isNarrow} />
      {children}
      <CommandChip
        label={t("tools.actions.copy")}
        isSelected={isCopy}
        onPress={() => tool.setCopy(!isCopy)}
      />
      <InspectorChip isLabelHidden />
    </>
  );
}

export function MoveOptions() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.move;
  const unit = useProjectUnit();
  const planeKind = useViewState(getWorkingPlane).kind;
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const closeKeypad = () => setIsKeypadOpen(false);
  return (
    <TransformOptions tool={tool}>
      <Chip
        label={t("tools.actions.distance")}
        icon="dialpad"
        isFloating
        onPress={() => setIsKeypadOpen(true)}
      />
      {isKeypadOpen && (
        <DirectionKeypadSheet
          label={t("tools.actions.distance")}
          onSubmit={(distance, angle) => tool.moveSelection(distance, angle)}
          onDone={closeKeypad}
          onClose={closeKeypad}
        >
          <AppText variant="sheetTitle">{t("tools.names.move")}</AppText>
          <NumberChip
            label={t(planeKind === "ground" ? "tools.actions.raise" : "tools.actions.forward")}
            value={null}
            unit={unit}
            onCommit={(distance) => tool.moveAlongNormal(distance)}
          />
        </DirectionKeypadSheet>
      )}
    </TransformOptions>
  );
}

export function RotateOptions() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.rotate;
  return (
    <TransformOptions tool={tool}>
      <NumberChip
        label={t("tools.actions.angle")}
        icon="dialpad"
        isFloating
        value={null}
        unit="degrees"
        onCommit={(angle) => tool.rotateSelection(angle)}
      />
    </TransformOptions>
  );
}

export function ScaleOptions() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.scale;
  return (
    <TransformOptions tool={tool}>
      <NumberChip
        label={t("tools.actions.factor")}
        icon="dialpad"
        isFloating
        value={null}
        unit="factor"
        onCommit={(factor) => tool.scaleSelection(factor)}
      />
    </TransformOptions>
  );
}
