import { useTranslation } from "react-i18next";

import { filterByType } from "@/model/elements";
import { getSelectedElements } from "@/store/document-store";
import { combineSelection, straightenSelection } from "@/tools/selection/selection-commands";

import { CommandChip } from "./command-chip";
import { useDocumentState, useEditor } from "../../editor-context";

function useSelectedStrokes() {
  return filterByType(useDocumentState(getSelectedElements), "stroke");
}

export function useHasStrokeActions(): boolean {
  return useSelectedStrokes().some((stroke) => stroke.closed || stroke.kind === "freehand");
}

/** Shows the lengths of a straightened sketch, each of which can then be typed. */
export function LengthsChip() {
  const { t } = useTranslation();
  const { toolController, toolStore } = useEditor();
  if (useSelectedStrokes().every((stroke) => stroke.kind === "freehand")) return null;

  function showLengths() {
    toolController.activateTool("select");
    // A circle has no sides to tap, and its diameter is in the Inspector.
    toolStore.setState({
      isInspectorOpen: !toolController.tools.select.getShape()?.segments.length,
    });
  }

  return <CommandChip label={t("tools.actions.makeExact")} icon="dialpad" onPress={showLengths} />;
}

/** What the selected strokes can become next. */
export function StrokeActions() {
  const { t } = useTranslation();
  const { context, toolController, viewController } = useEditor();
  const strokes = useSelectedStrokes();
  const closedCount = strokes.filter((stroke) => stroke.closed).length;
  const isInPlan = strokes.length > 0 && strokes.every(({ plane }) => plane.kind === "ground");
  const isProfile = strokes.length === 1 && closedCount === 1 && !isInPlan;

  function sweepProfile() {
    toolController.tools.molding.setDrawnProfile(strokes[0]);
    toolController.activateTool("molding");
    viewController.setViewMode("top");
  }

  return (
    <>
      {strokes.some((stroke) => stroke.kind === "freehand") && (
        <CommandChip
          label={t("tools.actions.straighten")}
          icon="auto-fix"
          onPress={() => straightenSelection(context)}
        />
      )}
      {closedCount > 1 && (
        <>
          <CommandChip
            label={t("tools.actions.unite")}
            icon="vector-union"
            onPress={() => combineSelection(context, "unite")}
          />
          <CommandChip
            label={t("tools.actions.subtract")}
            icon="vector-difference-ba"
            onPress={() => combineSelection(context, "subtract")}
          />
        </>
      )}
      {isInPlan && (
        <CommandChip
          label={t("building.wall.convert")}
          icon="wall"
          onPress={() => toolController.tools.wall.convertSelectedStrokes()}
        />
      )}
      {isProfile && (
        <CommandChip label={t("tools.names.molding")} icon="pillar" onPress={sweepProfile} />
      )}
      {closedCount > 0 && (
        <>
          <CommandChip
            label={t("tools.groups.fill")}
            icon="format-color-fill"
            onPress={() => toolController.tools.fill.fillSelectedContours()}
          />
          <CommandChip
            label={t("tools.groups.extrude")}
            icon="arrow-expand-up"
            onPress={() => toolController.activateTool("extrude")}
          />
        </>
      )}
    </>
  );
}
