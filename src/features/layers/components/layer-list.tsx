import { use, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { ActionButton } from "@/components/action-button";
import { SheetFooter } from "@/components/sheet-footer";
import { SheetScrollContext } from "@/components/sheet-scroll-view";
import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import { addLayer, moveLayer } from "@/model/edits/layer-edits";
import { sortLayers } from "@/model/layers";

import { LayerMenuSheet } from "./layer-menu-sheet";
import { LayerRow } from "./layer-row";

export function LayerList() {
  const { t } = useTranslation();
  const { context, documentStore } = useEditor();
  const layers = useDocumentState((state) => sortLayers(state.project.layers));
  const [menuLayerId, setMenuLayerId] = useState<string | null>(null);
  const scrollRef = use(SheetScrollContext);
  const menuLayer = layers.find((layer) => layer.id === menuLayerId);

  function addActiveLayer() {
    const id = context.createId();
    let number = layers.length + 1;
    while (layers.some((layer) => layer.name === t("common.layerName", { number }))) number++;
    context.applyEdit("add-layer", (project) =>
      addLayer(project, { id, name: t("common.layerName", { number }) }),
    );
    documentStore.getState().setActiveLayer(id);
    scrollRef?.current?.scrollTo({ y: 0 });
  }

  return (
    <>
      <View style={styles.list}>
        <Sortable.Grid
          data={layers.slice()}
          renderItem={({ item }) => (
            <LayerRow layer={item} onOpenMenu={() => setMenuLayerId(item.id)} />
          )}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (fromIndex !== toIndex)
              context.applyEdit("move-layer", (project) => moveLayer(project, key, toIndex));
          }}
          scrollableRef={scrollRef}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          inactiveItemOpacity={0.7}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
        />
      </View>
      <SheetFooter>
        <ActionButton
          label={t("layers.add")}
          icon="plus"
          variant="secondary"
          onPress={addActiveLayer}
        />
      </SheetFooter>
      {menuLayer && <LayerMenuSheet layer={menuLayer} onClose={() => setMenuLayerId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -8 },
});
