import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { useColors } from "@/components/color-scheme";
import { SheetFooter } from "@/components/sheet-footer";
import { StatusIcon, StatusView } from "@/components/status-view";
import { TILE_RADIUS } from "@/constants/layout";
import type { ParsedDrawing } from "@/model/parsed-drawing";

import { ValueRow } from "./value-row";

interface SkippedReportProps {
  skippedCounts: ParsedDrawing["skippedCounts"];
  onDone: () => void;
}

/** Lists the entities that a placed drawing lacks, under the names that CAD programs show. */
export function SkippedReport({ skippedCounts, onDone }: SkippedReportProps) {
  const { t } = useTranslation();
  const { fieldBackground: backgroundColor, separator: borderColor } = useColors();
  const entries = Object.entries(skippedCounts).sort((a, b) => b[1] - a[1]);
  const totalCount = entries.reduce((sum, [, count]) => sum + count, 0);
  return (
    <StatusView
      picture={<StatusIcon name="file-check-outline" />}
      title={t("importing.report.title")}
      description={t("importing.report.skipped", { count: totalCount })}
    >
      <View style={[styles.table, { backgroundColor, borderColor }]}>
        {entries.map(([entityType, count]) => (
          <ValueRow
            key={entityType}
            label={entityType}
            value={t("importing.report.count", { count })}
          />
        ))}
      </View>
      <SheetFooter>
        <ActionButton label={t("common.done")} onPress={onDone} />
      </SheetFooter>
    </StatusView>
  );
}

const styles = StyleSheet.create({
  table: { padding: 14, borderRadius: TILE_RADIUS, borderWidth: 1, gap: 10 },
});
