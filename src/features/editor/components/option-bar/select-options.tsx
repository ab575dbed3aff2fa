import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { NumberChip } from "@/components/number-field";
import { useIsInspectorVisible } from "@/features/inspector/components/inspector";
import { useSizeControls } from "@/features/inspector/hooks/use-size-controls";
import { getSegments } from "@/geometry/segment";
import type { Polyline } from "@/geometry/types";
import { getSelectedElements } from "@/store/document-store";
import { getWorkingPlane } from "@/store/view-store";
import type { SelectMode, SelectTool } from "@/tools/selection/select-tool";

import { CommandChip } from "./command-chip";
import { StrokeActions } from "./stroke-actions";
import { ToolPrompt } from "./tool-prompt";
import { useDocumentState, useEditor, useViewState } from "../../editor-context";
import { SegmentLengthSheet } from "../keypads/segment-length-sheet";

function HoleOptions({ tool, contour }: { tool: SelectTool; contour: Polyline }) {
  const { t } = useTranslation();
  const planeKind = useViewState(getWorkingPlane).kind;
  const controls = useSizeControls(contour, planeKind, (points) =>
    tool.setActiveContour(() => points),
  );
  return (
    <>
      {controls.map((control) => (
        <NumberChip key={control.label} isFloating {...control} />
      ))}
      <CommandChip
        label={t("tools.actions.deleteHole")}
        icon="trash-can-outline"
        isLabelHidden={controls.length > 1}
        onPress={() => tool.removeActiveHole()}
      />
    </>
  );
}

export function InspectorChip() {
  const { t } = useTranslation();
  const { toolStore } = useEditor();
  if (useIsInspectorVisible()) return null;
  return (
    <CommandChip
      label={t("inspector.title")}
      icon="tune"
      isLabelHidden
      onPress={() => toolStore.setState({ isInspectorOpen: true })}
    />
  );
}

export function SelectOptions() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.select;
  const { mode } = useStore(tool.store);
  const elements = useDocumentState(getSelectedElements);
  const hasShape = useViewState(() => tool.getShape() !== null);
  const part = tool.getActivePart();
  const toggleMode = (newMode: SelectMode) => tool.setMode(mode === newMode ? "default" : newMode);

  if (part?.kind === "hole") return <HoleOptions tool={tool} contour={part.contour} />;
  if (mode === "pattern-origin" && elements[0]?.elementType === "fill") {
    return (
      <>
        <ToolPrompt step="patternOrigin" />
        <CommandChip label={t("common.done")} isSelected onPress={() => tool.setMode("default")} />
      </>
    );
  }
  const hasPoints = hasShape && !["dimension", "wall"].includes(elements[0].elementType);
  const isVertexActive = hasPoints && part?.kind === "vertex";
  return (
    <>
      {elements.length === 0 && <ToolPrompt step="select" />}
      {isVertexActive ? (
        <CommandChip
          label={t("tools.actions.removePoint")}
          icon="vector-polyline-minus"
          onPress={() => tool.removeActiveVertex()}
        />
      ) : (
        <StrokeActions />
      )}
      {hasPoints && (
        <CommandChip
          label={t("tools.actions.addPoints")}
          icon="vector-polyline-plus"
          isLabelHidden
          isSelected={mode === "add-points"}
          onPress={() => toggleMode("add-points")}
        />
      )}
      <CommandChip
        label={t("tools.actions.selectSeveral")}
        icon="checkbox-multiple-marked-outline"
        isLabelHidden
        isSelected={mode === "multiple"}
        onPress={() => toggleMode("multiple")}
      />
      {elements.length > 0 && <InspectorChip />}
      {part?.kind === "segment" && (
        <SegmentLengthSheet segment={getSegments({ ...part.contour, closed: true })[part.index]} />
      )}
    </>
  );
}
