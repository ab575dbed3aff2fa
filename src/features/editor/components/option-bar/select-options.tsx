import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { NumberChip } from "@/components/number-field";
import { RaiseWallsChip } from "@/features/building/components/raise-walls-chip";
import { useSizeControls } from "@/features/inspector/hooks/use-size-controls";
import type { Polyline } from "@/geometry/types";
import { getSelectedElements, getVisibleElements } from "@/store/document-store";
import { getWorkingPlane } from "@/store/view-store";
import type { SelectMode, SelectTool } from "@/tools/selection/select-tool";

import { CommandChip } from "./command-chip";
import { DeleteChip, InspectorChip } from "./selection-chips";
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

function EmptySelectionOptions() {
  const hasContent = useDocumentState((state) => getVisibleElements(state).length > 0);
  const hasBodies = useDocumentState(
    ({ project }) => project.walls.length + project.solids.length > 0,
  );
  return (
    <>
      <ToolPrompt step={hasContent ? "select" : "start"} />
      {!hasBodies && <RaiseWallsChip />}
    </>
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
  if (elements.length === 0 && mode !== "multiple") return <EmptySelectionOptions />;
  const hasPoints = hasShape && !["dimension", "wall"].includes(elements[0].elementType);
  const isDrawing =
    elements.length === 1 &&
    elements[0].elementType === "importedAsset" &&
    elements[0].type === "dxf";
  const isVertexActive = hasPoints && part?.kind === "vertex";
  return (
    <>
      {isVertexActive ? (
        <CommandChip
          label={t("tools.actions.removePoint")}
          icon="vector-polyline-minus"
          onPress={() => tool.removeActiveVertex()}
        />
      ) : (
        <StrokeActions />
      )}
      {isDrawing && <RaiseWallsChip />}
      {elements.length > 0 && !isVertexActive && <DeleteChip />}
      {hasPoints && (
        <CommandChip
          label={t("tools.actions.addPoints")}
          isSelected={mode === "add-points"}
          onPress={() => toggleMode("add-points")}
        />
      )}
      <CommandChip
        label={t("tools.actions.selectSeveral")}
        isSelected={mode === "multiple"}
        onPress={() => toggleMode("multiple")}
      />
      {elements.length > 0 && <InspectorChip />}
      {part?.kind === "segment" && <SegmentLengthSheet contour={part.contour} index={part.index} />}
    </>
  );
}
