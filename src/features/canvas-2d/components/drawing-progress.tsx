import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { ProgressBar } from "@/components/progress-bar";
import { useFloatingStyle } from "@/components/use-floating-style";
import { CARD_RADIUS } from "@/constants/layout";
import { usePausableTask } from "@/features/editor/hooks/use-pausable-task";
import type { PausableTask } from "@/formats/time-slices";

interface ProgressCardProps {
  fraction?: number;
  /** Shows only the bar. */
  isCompact?: boolean;
}

/** Floats in the middle of a picture that is being prepared. */
export function ProgressCard({ fraction = 0, isCompact = false }: ProgressCardProps) {
  const { t } = useTranslation();
  const floatingStyle = useFloatingStyle();
  const label = t("editor.preparingView");
  return (
    <View style={styles.container}>
      <View style={isCompact ? styles.compactBar : [styles.card, floatingStyle]}>
        {!isCompact && (
          <AppText variant="chip" style={styles.label}>
            {label}
          </AppText>
        )}
        <ProgressBar label={label} fraction={fraction} />
      </View>
    </View>
  );
}

interface DrawingProgressProps extends Pick<ProgressCardProps, "isCompact"> {
  createTask: () => PausableTask<void>;
}

/** Runs a task while it is mounted, and shows its progress. */
export function DrawingProgress({ createTask, isCompact }: DrawingProgressProps) {
  const { error, fraction } = usePausableTask(createTask);
  if (error) throw error;
  return <ProgressCard fraction={fraction} isCompact={isCompact} />;
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  card: { width: 200, padding: 16, gap: 10, borderRadius: CARD_RADIUS },
  compactBar: { width: "50%" },
  label: { textAlign: "center" },
});
