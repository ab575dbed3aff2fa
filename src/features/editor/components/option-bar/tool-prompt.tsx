import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useFloatingStyle } from "@/components/use-floating-style";
import type { en } from "@/i18n/en";

import { useToolState } from "../../editor-context";

export type PromptStep = keyof typeof en.tools.steps;

interface PromptPillProps {
  name?: string;
  instruction: string;
  /** Wraps the text, to leave the rest of the row to chips. */
  isNarrow?: boolean;
}

export function PromptPill({ name, instruction, isNarrow }: PromptPillProps) {
  return (
    <View style={[styles.pill, isNarrow && styles.narrowPill, useFloatingStyle()]}>
      <AppText variant="caption" isMuted aria-live="polite">
        {name && <AppText variant="label">{name}</AppText>}
        {name ? ` · ${instruction}` : instruction}
      </AppText>
    </View>
  );
}

/** Names the active tool and its next step. */
export function ToolPrompt({ step }: { step: PromptStep }) {
  const { t } = useTranslation();
  const toolId = useToolState((state) => state.activeToolId);
  return <PromptPill name={t(`tools.names.${toolId}`)} instruction={t(`tools.steps.${step}`)} />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 40,
    maxWidth: "100%",
    paddingHorizontal: 15,
    paddingVertical: 4,
    borderRadius: 20,
    justifyContent: "center",
    pointerEvents: "none",
  },
  narrowPill: { maxWidth: 96, paddingHorizontal: 13, paddingVertical: 3 },
});
