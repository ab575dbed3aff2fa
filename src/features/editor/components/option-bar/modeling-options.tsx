import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { NumberChip } from "@/components/number-field";
import { useBackButton } from "@/components/use-back-button";
import { RaiseWallsChip } from "@/features/building/components/raise-walls-chip";

import { CommandChip } from "./command-chip";
import { type PromptStep, ToolPrompt } from "./tool-prompt";
import { useEditor, useProjectUnit } from "../../editor-context";

export function ExtrudeOptions() {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const tool = useEditor().toolController.tools.extrude;
  const { profiles, height } = useStore(tool.store);
  if (profiles.length === 0) {
    return (
      <>
        <ToolPrompt step="profile" />
        <RaiseWallsChip />
      </>
    );
  }
  return (
    <>
      <NumberChip
        label={t(profiles[0].plane.kind === "ground" ? "inspector.height" : "inspector.depth")}
        isFloating
        value={height}
        unit={unit}
        onCommit={(value) => tool.setHeight(value)}
      />
      <CommandChip
        label={t("tools.actions.flip")}
        icon="swap-vertical"
        onPress={() => tool.flipDirection()}
      />
      <CommandChip
        label={t("tools.groups.extrude")}
        icon="check"
        isSelected
        onPress={() => tool.extrudeProfiles()}
      />
    </>
  );
}

export function PlanePickerOptions({ step }: { step: PromptStep }) {
  const { t } = useTranslation();
  const { toolController } = useEditor();
  const cancelPicking = () => toolController.restorePreviousTool();
  useBackButton(cancelPicking);
  return (
    <>
      <ToolPrompt step={step} />
      <CommandChip label={t("common.cancel")} icon="close" isLabelHidden onPress={cancelPicking} />
    </>
  );
}
