import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/chip";
import { useColors } from "@/components/color-scheme";
import { IconButton } from "@/components/icon-button";
import { NumberChip } from "@/components/number-field";
import { Row, Spacer } from "@/components/row";
import { SelectField } from "@/components/select-field";
import {
  useDocumentState,
  useEditor,
  useProjectUnit,
  useRunCommand,
} from "@/features/editor/editor-context";
import { sortLayers } from "@/model/layers";
import type { ResolvedElement } from "@/model/resolved-elements";
import {
  deleteSelection,
  duplicateSelection,
  mirrorSelection,
  offsetSelection,
} from "@/tools/selection/selection-commands";

import { ArrayChip } from "./array-chip";
import { getSharedValue, useElementUpdate } from "../hooks/use-element-update";

const MIXED_LAYERS_VALUE = "";

function LayerField({ elements }: { elements: readonly ResolvedElement[] }) {
  const { t } = useTranslation();
  const layers = useDocumentState((state) => sortLayers(state.project.layers));
  const updateElements = useElementUpdate(elements);
  const sharedLayerId = getSharedValue(elements.map((element) => element.layerId));
  const options = layers.map((layer) => ({ value: layer.id, label: layer.name }));
  if (sharedLayerId === null)
    options.unshift({ value: MIXED_LAYERS_VALUE, label: t("inspector.mixed") });

  function changeLayer(layerId: string) {
    if (layerId !== MIXED_LAYERS_VALUE) updateElements((element) => ({ ...element, layerId }));
  }

  return (
    <SelectField
      label={t("inspector.layer")}
      isLabelInline
      options={options}
      value={sharedLayerId ?? MIXED_LAYERS_VALUE}
      onChange={changeLayer}
      style={styles.layer}
    />
  );
}

export function SelectionActions({ elements }: { elements: readonly ResolvedElement[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { context } = useEditor();
  const runCommand = useRunCommand();
  const unit = useProjectUnit();
  return (
    <>
      <Row>
        <Chip
          label={t("common.duplicate")}
          icon="content-copy"
          onPress={() => runCommand(() => duplicateSelection(context))}
        />
        <ArrayChip />
        {elements.some((element) => element.elementType === "stroke") && (
          <NumberChip
            label={t("inspector.offset")}
            value={null}
            unit={unit}
            onCommit={(distance) => offsetSelection(context, distance)}
          />
        )}
        <Spacer />
      </Row>
      <Row>
        <LayerField elements={elements} />
        <IconButton
          label={t("inspector.mirrorHorizontally")}
          icon="flip-horizontal"
          size={46}
          onPress={() => runCommand(() => mirrorSelection(context, "u"))}
        />
        <IconButton
          label={t("inspector.mirrorVertically")}
          icon="flip-vertical"
          size={46}
          onPress={() => runCommand(() => mirrorSelection(context, "v"))}
        />
        <IconButton
          label={t("common.delete")}
          icon="trash-can-outline"
          size={46}
          color={colors.statusNegative}
          onPress={() => runCommand(() => deleteSelection(context))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
