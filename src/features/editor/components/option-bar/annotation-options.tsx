import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ActionButton } from "@/components/action-button";
import { Sheet } from "@/components/sheet";
import { TextField } from "@/components/text-field";
import { MAX_TEXT_LENGTH } from "@/model/limits";
import type { DimensionTool } from "@/tools/drawing/dimension-tool";
import type { LabelTool } from "@/tools/drawing/label-tool";

import { CommandChip } from "./command-chip";
import { ToolPrompt } from "./tool-prompt";
import { useEditor, useRunCommand } from "../../editor-context";

export function DimensionOptions({ tool }: { tool: DimensionTool }) {
  const { t } = useTranslation();
  const { origin, isChained } = useStore(tool.store);
  return (
    <>
      <ToolPrompt step={origin ? "nextPoint" : "firstPoint"} />
      {origin?.linePoint ? (
        <CommandChip
          label={t("common.done")}
          icon="check"
          isSelected
          onPress={() => tool.deactivate()}
        />
      ) : (
        <CommandChip
          label={t("tools.actions.chain")}
          icon="link-variant"
          isSelected={isChained}
          onPress={() => tool.setChained(!isChained)}
        />
      )}
    </>
  );
}

function LabelForm({ tool }: { tool: LabelTool }) {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const [text, setText] = useState("");
  const addLabel = () => runCommand(() => tool.addLabel(text));
  return (
    <>
      <TextField
        label={t("inspector.text")}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={addLabel}
      />
      <ActionButton label={t("tools.actions.addLabel")} onPress={addLabel} />
    </>
  );
}

export function LabelOptions() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.label;
  const hasTarget = useStore(tool.store, (state) => state.target !== null);
  return (
    <>
      <ToolPrompt step="labelPosition" />
      {hasTarget && (
        <Sheet
          title={t("tools.names.label")}
          isDismissible={false}
          onClose={() => tool.deactivate()}
        >
          <LabelForm tool={tool} />
        </Sheet>
      )}
    </>
  );
}
