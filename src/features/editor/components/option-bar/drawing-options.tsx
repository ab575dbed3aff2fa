import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Chip } from "@/components/chip";
import { NumberChip } from "@/components/number-field";
import { getBounds3 } from "@/geometry/bounds3";
import { arePlanesCoincident, toWorldPoint } from "@/geometry/plane";
import type { Plane, Point2 } from "@/geometry/types";
import { getWorkingPlane } from "@/store/view-store";
import type { PathTool } from "@/tools/drawing/path-tool";
import type { ShapeTool } from "@/tools/drawing/shape-tool";
import { LENGTH_LABEL_REACH } from "@/tools/length-label";

import { CommandChip } from "./command-chip";
import { LengthsChip, StrokeActions, useHasStrokeActions } from "./stroke-actions";
import { StrokeStyleChip } from "./stroke-style-chip";
import { type PromptStep, ToolPrompt } from "./tool-prompt";
import { useEditor, useProjectUnit, useRunCommand, useViewState } from "../../editor-context";
import { DirectionKeypadSheet } from "../keypads/direction-keypad-sheet";
import { SizeKeypadSheet } from "../keypads/size-keypad-sheet";

/** The next action for the stroke just drawn, or else the tool's first step. */
function IdleOptions({ step }: { step: PromptStep }) {
  return useHasStrokeActions() ? <StrokeActions /> : <ToolPrompt step={step} />;
}

export function FreehandOptions() {
  return (
    <>
      <LengthsChip />
      <IdleOptions step="sketch" />
      <StrokeStyleChip />
    </>
  );
}

/** Keeps `points` in view beside the open keypad. */
function useRevealedPoints(plane: Plane, points: readonly Point2[]) {
  const { viewController } = useEditor();
  const sheetInsets = useViewState((state) => state.sheetInsets);
  useEffect(() => {
    const bounds = getBounds3(points.map((point) => toWorldPoint(plane, point)));
    viewController.revealBounds(bounds, { canZoomOut: true, bottomMargin: LENGTH_LABEL_REACH });
  }, [viewController, plane, points, sheetInsets]);
}

/** Stays open while drawing, and keeps the placed points in view above it. */
function PathKeypad({ tool, onClose }: { tool: PathTool; onClose: () => void }) {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const { plane, points } = useStore(tool.store);
  useRevealedPoints(plane, points);

  return (
    <DirectionKeypadSheet
      label={t("tools.actions.length")}
      onSubmit={(length, angle) => tool.addSegment(length, angle)}
      onDone={() => (tool.canFinish() ? runCommand(() => tool.finishPath()) : onClose())}
      onClose={onClose}
    >
      <Chip
        label={t("tools.actions.undoPoint")}
        onPress={() => runCommand(() => tool.undoStep())}
      />
      <Chip
        label={t("tools.actions.closeShape")}
        isDisabled={!tool.canClose()}
        onPress={() => runCommand(() => tool.closePath())}
      />
    </DirectionKeypadSheet>
  );
}

function PlacedPathOptions({ tool, children }: { tool: PathTool; children?: ReactNode }) {
  const { t } = useTranslation();
  const canFinish = useStore(tool.store, () => tool.canFinish());
  const pathPlane = useStore(tool.store, ({ plane }) => plane);
  const isOnWorkingPlane = arePlanesCoincident(pathPlane, useViewState(getWorkingPlane));
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  return (
    <>
      {!isOnWorkingPlane && <ToolPrompt step="otherPlane" />}
      <Chip
        label={t("tools.actions.length")}
        icon="dialpad"
        isFloating
        onPress={() => setIsKeypadOpen(true)}
      />
      {children}
      <CommandChip
        label={t("tools.actions.removeLastPoint")}
        icon="backspace-outline"
        isLabelHidden
        onPress={() => tool.undoStep()}
      />
      <CommandChip
        label={t("common.done")}
        icon="check"
        isSelected
        isDisabled={!canFinish}
        onPress={() => tool.finishPath()}
      />
      {isKeypadOpen && <PathKeypad tool={tool} onClose={() => setIsKeypadOpen(false)} />}
    </>
  );
}

/** `children` are the tool's own settings, shown before and while drawing. */
export function PathOptions({ tool, children }: { tool: PathTool; children?: ReactNode }) {
  const hasPoints = useStore(tool.store, () => tool.hasPendingInput());
  if (hasPoints) return <PlacedPathOptions tool={tool}>{children}</PlacedPathOptions>;
  return (
    <>
      <IdleOptions step="firstPoint" />
      {children}
    </>
  );
}

interface ShapeKeypadProps {
  tool: ShapeTool;
  plane: Plane;
  point: Point2;
}

function ShapeKeypad({ tool, plane, point, onClose }: ShapeKeypadProps & { onClose: () => void }) {
  useRevealedPoints(
    plane,
    useMemo(() => [point], [point]),
  );
  return (
    <SizeKeypadSheet
      onSubmit={(width, depth) => tool.completeWithSize(width, depth)}
      onClose={onClose}
    />
  );
}

function SizeChip(keypadProps: ShapeKeypadProps) {
  const { t } = useTranslation();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  return (
    <>
      <Chip
        label={t("tools.actions.size")}
        icon="dialpad"
        isFloating
        onPress={() => setIsKeypadOpen(true)}
      />
      {isKeypadOpen && <ShapeKeypad {...keypadProps} onClose={() => setIsKeypadOpen(false)} />}
    </>
  );
}

export function ShapeOptions({ tool }: { tool: ShapeTool }) {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const { origin } = useStore(tool.store);
  const isCircle = tool.kind === "circle";
  if (!origin) return <IdleOptions step={isCircle ? "center" : "firstCorner"} />;
  return (
    <>
      <ToolPrompt step={isCircle ? "radius" : "oppositeCorner"} />
      {isCircle ? (
        <NumberChip
          label={t("inspector.diameter")}
          icon="dialpad"
          isFloating
          value={null}
          unit={unit}
          onCommit={(diameter) => tool.completeWithSize(diameter, diameter)}
        />
      ) : (
        <SizeChip tool={tool} {...origin} />
      )}
    </>
  );
}
