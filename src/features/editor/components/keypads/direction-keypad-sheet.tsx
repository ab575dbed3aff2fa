import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { ActiveGradient } from "@/components/active-gradient";
import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { EntryDisplay } from "@/components/keypad/entry-display";
import { Keypad } from "@/components/keypad/keypad";
import { useNumberEntry } from "@/components/keypad/use-number-entry";
import { Row } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { Touchable } from "@/components/touchable";
import { FIELD_HEIGHT, TILE_RADIUS } from "@/constants/layout";

import { useProjectUnit } from "../../editor-context";
import { useSheetCoverage } from "../../hooks/use-sheet-coverage";

const DIRECTIONS = [
  { name: "left", angle: 180 },
  { name: "up", angle: 90 },
  { name: "down", angle: 270 },
  { name: "right", angle: 0 },
] as const;

interface DirectionKeypadProps {
  label: string;
  /** `angle` is the arrow's direction plus the typed angle. It throws to refuse. */
  onSubmit: (length: number, angle: number) => void;
  onDone: () => void;
  /** Shown beside Done. */
  children?: ReactNode;
}

function DirectionKeypad({ label, onSubmit, onDone, children }: DirectionKeypadProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const lengthEntry = useNumberEntry(null, useProjectUnit());
  const angleEntry = useNumberEntry(0, "degrees");
  const [isAngleActive, setIsAngleActive] = useState(false);

  /** Returns true when the entry was accepted. The typed angle stays for the next one. */
  function submitDirection(arrowAngle: number): boolean {
    setIsAngleActive(false);
    const submitLength = (length: number) =>
      onSubmit(length, arrowAngle + angleEntry.format.parseText(angleEntry.text || "0"));
    return lengthEntry.submitValue(submitLength) === null;
  }

  function finishEntry() {
    if (lengthEntry.text === "" || submitDirection(0)) onDone();
  }

  return (
    <View testID="keypad" style={styles.content}>
      <Row>
        <Row style={styles.actions}>{children}</Row>
        <ActionButton label={t("common.done")} isCompact onPress={finishEntry} />
      </Row>
      <EntryDisplay
        label={label}
        entry={lengthEntry}
        isActive={!isAngleActive}
        onActivate={() => setIsAngleActive(false)}
        onSubmit={() => submitDirection(0)}
      />
      <Row>
        {DIRECTIONS.map(({ name, angle }) => (
          <Touchable
            key={name}
            label={t(`tools.directions.${name}`)}
            onPress={() => submitDirection(angle)}
            style={styles.arrowKey}
          >
            <ActiveGradient borderRadius={TILE_RADIUS} />
            <Icon name={`arrow-${name}`} color={colors.activeForeground} />
          </Touchable>
        ))}
        <EntryDisplay
          label={t("tools.actions.angle")}
          prefix="∠"
          entry={angleEntry}
          isActive={isAngleActive}
          onActivate={() => setIsAngleActive(true)}
          onSubmit={() => submitDirection(0)}
          style={styles.angle}
        />
      </Row>
      <Keypad
        hasUnitKeys={!isAngleActive}
        onKeyPress={(isAngleActive ? angleEntry : lengthEntry).pressKey}
      />
    </View>
  );
}

/** A keypad whose arrow keys apply the typed length in their direction. The canvas stays usable. */
export function DirectionKeypadSheet({
  onClose,
  ...keypadProps
}: DirectionKeypadProps & { onClose: () => void }) {
  return (
    <Sheet backdrop="none" onClose={onClose} onCoverageChange={useSheetCoverage()}>
      <DirectionKeypad {...keypadProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 2, gap: 8 },
  actions: { flex: 1, flexWrap: "wrap" },
  arrowKey: { flex: 1, height: FIELD_HEIGHT, alignItems: "center", justifyContent: "center" },
  angle: { width: 98 },
});
