import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

export const SHEET_TITLE_BAR_HEIGHT = 52;

interface SheetTitleBarProps {
  title: string;
  onClose?: () => void;
  onConfirm?: () => void;
  /** For a sheet that opens collapsed. Its button takes the position of the close button. */
  expansion?: { isExpanded: boolean; onToggle: () => void };
}

export function SheetTitleBar({ title, onClose, onConfirm, expansion }: SheetTitleBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={[styles.buttonSlot, styles.closeSlot]}>
        {onClose && (
          <IconButton label={t("common.close")} icon="close" variant="plain" onPress={onClose} />
        )}
        {expansion && !onClose && (
          <IconButton
            label={t(expansion.isExpanded ? "common.collapse" : "common.expand")}
            icon={expansion.isExpanded ? "chevron-down" : "chevron-up"}
            variant="plain"
            onPress={expansion.onToggle}
          />
        )}
      </View>
      <AppText role="heading" variant="sheetTitle" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.buttonSlot}>
        {onConfirm && (
          <IconButton
            label={t("common.done")}
            icon="check"
            variant="floating"
            onPress={onConfirm}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: SHEET_TITLE_BAR_HEIGHT,
    paddingHorizontal: 20,
    paddingBottom: 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  buttonSlot: { width: 40 },
  closeSlot: { left: -8 },
  title: { flex: 1, textAlign: "center" },
});
