import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { ListItem } from "@/components/list-item";
import { SelectField } from "@/components/select-field";
import { Sheet } from "@/components/sheet";
import { CommittingTextField } from "@/components/text-field";
import { useDocumentState, useEditor, useRunCommand } from "@/features/editor/editor-context";
import { deleteLayer, moveLayer, updateLayer } from "@/model/edits/layer-edits";
import { sortLayers } from "@/model/layers";
import { MAX_NAME_LENGTH } from "@/model/limits";
import type { Layer } from "@/model/schemas/project";

import { useElementCount } from "../hooks/use-element-count";

interface DeletionChoicesProps {
  count: number;
  otherLayers: readonly Layer[];
  /** Null deletes the content. */
  onChoose: (targetLayerId: string | null) => void;
}

function DeletionChoices({ count, otherLayers, onChoose }: DeletionChoicesProps) {
  const { t } = useTranslation();
  const [targetLayerId, setTargetLayerId] = useState(otherLayers[0].id);
  return (
    <>
      <AppText isMuted style={styles.question}>
        {t("layers.contentQuestion", { count })}
      </AppText>
      <SelectField
        label={t("layers.moveTo")}
        options={otherLayers.map(({ id, name }) => ({ value: id, label: name }))}
        value={targetLayerId}
        onChange={setTargetLayerId}
      />
      <ActionButton label={t("layers.moveContent")} onPress={() => onChoose(targetLayerId)} />
      <ActionButton
        label={t("layers.deleteContent")}
        variant="destructive"
        onPress={() => onChoose(null)}
      />
    </>
  );
}

export function LayerMenuSheet({ layer, onClose }: { layer: Layer; onClose: () => void }) {
  const { t } = useTranslation();
  const { context } = useEditor();
  const runCommand = useRunCommand();
  const layers = useDocumentState((state) => sortLayers(state.project.layers));
  const count = useElementCount(layer.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const index = layers.indexOf(layer);
  const otherLayers = layers.filter((otherLayer) => otherLayer !== layer);

  const moveToIndex = (targetIndex: number) =>
    context.applyEdit("move-layer", (project) => moveLayer(project, layer.id, targetIndex));

  function removeLayer(targetLayerId: string | null) {
    runCommand(() =>
      context.applyEdit("delete-layer", (project) => deleteLayer(project, layer.id, targetLayerId)),
    );
    onClose();
  }

  if (isConfirmingDeletion) {
    return (
      <Sheet title={t("layers.deleteTitle", { name: layer.name })} onClose={onClose}>
        <DeletionChoices count={count} otherLayers={otherLayers} onChoose={removeLayer} />
      </Sheet>
    );
  }
  return (
    <Sheet title={layer.name} closeButton="done" onClose={onClose}>
      <CommittingTextField
        label={t("common.name")}
        value={layer.name}
        maxLength={MAX_NAME_LENGTH}
        onCommit={(name) =>
          context.applyEdit("layer", (project) => updateLayer(project, layer.id, { name }))
        }
      />
      <View>
        <ListItem
          label={t("layers.moveUp")}
          icon="arrow-up"
          isDisabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <ListItem
          label={t("layers.moveDown")}
          icon="arrow-down"
          isDisabled={index === layers.length - 1}
          onPress={() => moveToIndex(index + 1)}
        />
        <ListItem
          label={t("layers.delete")}
          icon="trash-can-outline"
          isDestructive
          onPress={() =>
            count > 0 && otherLayers.length > 0 ? setIsConfirmingDeletion(true) : removeLayer(null)
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { textAlign: "center" },
});
