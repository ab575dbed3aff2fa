import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/components/sheet";
import {
  useDocumentState,
  useEditor,
  useHasSelection,
  useLengthFormat,
  useToolState,
  useViewState,
} from "@/features/editor/editor-context";
import { useSheetCoverage } from "@/features/editor/hooks/use-sheet-coverage";
import { getWorldBounds } from "@/meshes/element-mesh";
import { getSelectedElements } from "@/store/document-store";

import { getSelectionTitle } from "../selection-title";
import { ElementFields } from "./element-fields";
import { PlacementFields } from "./placement-fields";
import { SelectionActions } from "./selection-actions";

/** Shows the title and the main value. It excludes the bottom safe-area inset. */
export const INSPECTOR_COLLAPSED_HEIGHT = 160;

export function useIsInspectorVisible(): boolean {
  const hasSelection = useHasSelection();
  return useToolState((state) => state.isInspectorOpen) && hasSelection;
}

function InspectorSheet() {
  const { t } = useTranslation();
  const { toolStore, viewStore, viewController, touchRouter } = useEditor();
  const elements = useDocumentState(getSelectedElements);
  const sheetInsets = useViewState((state) => state.sheetInsets);
  const lengthFormat = useLengthFormat();
  const reportCoverage = useSheetCoverage();

  const revealSelection = useEffectEvent(() => {
    if (touchRouter.hasActiveTouch()) return;
    const isExpanded = sheetInsets.bottom > viewStore.getState().controlInsets.bottom;
    viewController.revealBounds(getWorldBounds(elements), { canZoomOut: isExpanded });
  });
  useEffect(() => revealSelection(), [sheetInsets]);

  return (
    <Sheet
      title={getSelectionTitle(elements, lengthFormat, t)}
      closeButton="done"
      backdrop="none"
      collapsedHeight={INSPECTOR_COLLAPSED_HEIGHT}
      onCoverageChange={reportCoverage}
      onClose={() => toolStore.setState({ isInspectorOpen: false })}
    >
      <View key={elements[0].id} testID="inspector" style={styles.content}>
        <ElementFields elements={elements} />
        <PlacementFields elements={elements} />
        <SelectionActions elements={elements} />
      </View>
    </Sheet>
  );
}

export function Inspector() {
  return useIsInspectorVisible() && <InspectorSheet />;
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
