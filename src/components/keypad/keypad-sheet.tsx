import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../action-button";
import { Row } from "../row";
import { Sheet } from "../sheet";
import { showToast } from "../toast";
import { EntryDisplay } from "./entry-display";
import { Keypad } from "./keypad";
import type { NumberEntry } from "./use-number-entry";

interface KeypadSheetProps {
  label: string;
  entry: NumberEntry;
  /** Throws an `ExpectedError` to refuse `value`. */
  onCommit: (value: number) => void;
  onClose: () => void;
  /** Further choices, shown between the entry and the keys. */
  children?: ReactNode;
}

/** Commits an edited entry whose keypad is closing. A refusal keeps the old value and says why. */
export function commitOrDiscardEntry(entry: NumberEntry, onCommit: (value: number) => void): void {
  const errorMessage = entry.isEdited ? entry.submitValue(onCommit) : null;
  if (errorMessage !== null) showToast(errorMessage, "error");
  entry.resetText();
}

/** The keypad for one number. */
export function KeypadSheet({ label, entry, onCommit, onClose, children }: KeypadSheetProps) {
  const { t } = useTranslation();

  function confirmEntry() {
    if (!entry.isEdited || entry.submitValue(onCommit) === null) onClose();
  }

  function dismissSheet() {
    commitOrDiscardEntry(entry, onCommit);
    onClose();
  }

  return (
    <Sheet backdrop="clear" onClose={dismissSheet}>
      <View testID="keypad" style={styles.content}>
        <Row style={styles.header}>
          <EntryDisplay
            label={label}
            entry={entry}
            onSubmit={confirmEntry}
            style={styles.display}
          />
          <ActionButton
            label={t("common.done")}
            isCompact
            onPress={confirmEntry}
            style={styles.doneButton}
          />
        </Row>
        {children}
        <Keypad hasUnitKeys={entry.format.isLength} onKeyPress={entry.pressKey} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 2, gap: 10 },
  header: { alignItems: "flex-start" },
  display: { flex: 1 },
  doneButton: { marginTop: 4 },
});
