import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { useGutterStyle } from "@/components/use-gutter-style";
import { useTabBarLayout } from "@/features/app-shell/hooks/use-tab-bar-layout";
import { clampNumber } from "@/geometry/scalar";
import type { ProjectSummary } from "@/persistence/project-store";

import { ProjectCard, ProjectCardPlaceholder } from "./project-card";

const CARD_GAP = 12;
const TARGET_CARD_WIDTH = 190;
const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_COUNT = 2;
const PLACEHOLDER_ROW_COUNT = 2;

function useGridLayout() {
  const { paddingHorizontal } = useGutterStyle();
  const { contentPadding } = useTabBarLayout();
  const rowWidth = useWindowDimensions().width - 2 * paddingHorizontal + CARD_GAP;
  const columnCount = clampNumber(
    Math.round(rowWidth / (TARGET_CARD_WIDTH + CARD_GAP)),
    MIN_COLUMN_COUNT,
    MAX_COLUMN_COUNT,
  );
  return {
    columnCount,
    cardWidth: Math.floor(rowWidth / columnCount - CARD_GAP),
    paddingStyle: { paddingHorizontal, paddingTop: 8, paddingBottom: contentPadding },
  };
}

interface ProjectGridProps {
  summaries: readonly ProjectSummary[];
  onOpenMenu: (summary: ProjectSummary) => void;
}

export function ProjectGrid({ summaries, onOpenMenu }: ProjectGridProps) {
  const { columnCount, cardWidth, paddingStyle } = useGridLayout();
  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      data={summaries}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <ProjectCard summary={item} width={cardWidth} onOpenMenu={onOpenMenu} />
      )}
      initialNumToRender={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={styles.gap}
      contentContainerStyle={[styles.gap, paddingStyle]}
    />
  );
}

export function ProjectGridPlaceholder() {
  const { t } = useTranslation();
  const { columnCount, cardWidth, paddingStyle } = useGridLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("projects.loading")}
      style={[styles.placeholderGrid, styles.gap, paddingStyle]}
    >
      {Array.from({ length: columnCount * PLACEHOLDER_ROW_COUNT }, (_, index) => (
        <ProjectCardPlaceholder key={index} width={cardWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { gap: CARD_GAP },
  placeholderGrid: { flexDirection: "row", flexWrap: "wrap" },
});
