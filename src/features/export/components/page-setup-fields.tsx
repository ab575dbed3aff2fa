import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/chip";
import { ChipScroller } from "@/components/chip-scroller";
import { FieldGroup } from "@/components/field";
import { Row } from "@/components/row";
import { SegmentedControl } from "@/components/segmented-control";
import { SelectField } from "@/components/select-field";
import { DRAWING_SCALES } from "@/formats/drawing-scales";
import type { ExportSource } from "@/formats/export-source";
import { getChosenViews, type PageLayout, type PageSetup } from "@/formats/pdf/page-layout";
import { listPageViews } from "@/formats/pdf/page-views";
import { ORIENTATIONS, PAPER_NAMES } from "@/formats/pdf/paper";

const BEST_SCALE_VALUE = "best";

interface PageSetupFieldsProps {
  source: ExportSource;
  setup: PageSetup;
  /** Supplies the values that `setup` leaves open. */
  layout?: PageLayout;
  onChange: (changes: Partial<PageSetup>) => void;
}

export function PageSetupFields({ source, setup, layout, onChange }: PageSetupFieldsProps) {
  const { t } = useTranslation();
  const chosenIds = getChosenViews(source, setup).map((view) => view.id);
  const scaleOptions = [
    {
      value: BEST_SCALE_VALUE,
      label: layout?.contents.length
        ? t("exporting.fitAtScale", { scale: layout.bestScale })
        : t("exporting.fit"),
    },
    ...DRAWING_SCALES.map((scale) => ({ value: String(scale), label: `1:${scale}` })),
  ];

  function toggleView(viewId: string) {
    const isChosen = chosenIds.includes(viewId);
    onChange({
      viewIds: isChosen ? chosenIds.filter((id) => id !== viewId) : [...chosenIds, viewId],
    });
  }

  return (
    <>
      <FieldGroup label={t("exporting.paper")}>
        <SegmentedControl
          isCompact
          options={PAPER_NAMES.map((name) => ({ value: name, label: name }))}
          value={setup.paperName}
          onChange={(paperName) => onChange({ paperName })}
        />
      </FieldGroup>
      <Row>
        <SelectField
          label={t("exporting.orientation")}
          options={ORIENTATIONS.map((value) => ({
            value,
            label: t(`exporting.orientations.${value}`),
          }))}
          value={setup.orientation ?? layout?.orientation ?? "landscape"}
          onChange={(orientation) => onChange({ orientation })}
          style={styles.field}
        />
        <SelectField
          label={t("exporting.scale")}
          options={scaleOptions}
          value={String(setup.scale ?? BEST_SCALE_VALUE)}
          onChange={(value) =>
            onChange({ scale: value === BEST_SCALE_VALUE ? null : Number(value) })
          }
          style={styles.field}
        />
      </Row>
      <FieldGroup label={t("exporting.pages")}>
        <View style={styles.views}>
          <ChipScroller>
            {listPageViews(source).map(({ id, title }) => (
              <Chip
                key={id}
                label={title}
                icon={chosenIds.includes(id) ? "check" : "plus"}
                isSelected={chosenIds.includes(id)}
                onPress={() => toggleView(id)}
              />
            ))}
          </ChipScroller>
        </View>
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  views: { paddingVertical: 4 },
});
