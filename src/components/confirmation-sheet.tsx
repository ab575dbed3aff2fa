import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActionButton } from "./action-button";
import { AppText } from "./app-text";
import { Sheet } from "./sheet";

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that destroys work. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText isMuted style={styles.message}>
        {message}
      </AppText>
      <ActionButton label={confirmLabel} variant="destructive" onPress={onConfirm} />
      <ActionButton label={t("common.cancel")} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: "center", marginBottom: 8 },
});
