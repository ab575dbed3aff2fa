import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { EntryDisplay } from "@/components/keypad/entry-display";
import { Keypad } from "@/components/keypad/keypad";
import { useNumberEntry } from "@/components/keypad/use-number-entry";
import { Row } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { FIELD_HEIGHT } from "@/constants/layout";
import { getWorkingPlane } from "@/store/view-store";

import { useProjectUnit, useViewState } from "../../editor-context";
import { useSheetCoverage } from "../../hooks/use-sheet-coverage";

interface SizeKeypadProps {
  /** It throws to refuse. */
  onSubmit: (width: number, depth: number) => void;
}

function SizeKeypad({ onSubmit }: SizeKeypadProps) {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const isVertical = useViewState((state) => getWorkingPlane(state).kind === "elevation");
  const [width, setWidth] = useState<number | null>(null);
  const [isDepthActive, setIsDepthActive] = useState(false);
  const widthEntry = useNumberEntry(width, unit);
  const depthEntry = useNumberEntry(null, unit);

  const confirmWidth = () => setIsDepthActive(widthEntry.submitValue(setWidth) === null);
  const confirmDepth = () =>
    width === null ? confirmWidth() : depthEntry.submitValue((depth) => onSubmit(width, depth));

  return (
    <View testID="keypad" style={styles.content}>
      <EntryDisplay
        label={t("inspector.width")}
        entry={widthEntry}
        isActive={!isDepthActive}
        onActivate={() => setIsDepthActive(false)}
        onSubmit={confirmWidth}
      />
      <Row style={styles.depthRow}>
        <EntryDisplay
          label={t(isVertical ? "inspector.height" : "inspector.depth")}
          entry={depthEntry}
          isActive={isDepthActive}
          onActivate={confirmWidth}
          onSubmit={confirmDepth}
          style={styles.depth}
        />
        <ActionButton
          label={t(isDepthActive ? "common.done" : "tools.actions.next")}
          isCompact
          onPress={isDepthActive ? confirmDepth : confirmWidth}
          style={styles.button}
        />
      </Row>
      <Keypad hasUnitKeys onKeyPress={(isDepthActive ? depthEntry : widthEntry).pressKey} />
    </View>
  );
}

/** A keypad for the two sides of a rectangle or an ellipse. */
export function SizeKeypadSheet({ onSubmit, onClose }: SizeKeypadProps & { onClose: () => void }) {
  return (
    <Sheet backdrop="clear" onClose={onClose} onCoverageChange={useSheetCoverage()}>
      <SizeKeypad onSubmit={onSubmit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 6, gap: 8 },
  depthRow: { alignItems: "flex-start" },
  depth: { flex: 1 },
  button: { height: FIELD_HEIGHT },
});
