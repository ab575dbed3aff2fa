import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { AppText } from "@/components/app-text";
import { ColorField } from "@/components/color-field";
import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { Touchable } from "@/components/touchable";
import { getLegibleColor } from "@/display-list/picture/palette";
import { useCanvasPalette } from "@/features/canvas-2d/palettes";
import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import { type LayerChanges, updateLayer } from "@/model/edits/layer-edits";
import type { Layer } from "@/model/schemas/project";
import { getActiveLayer } from "@/store/document-store";

import { useElementCount } from "../hooks/use-element-count";

export function LayerRow({ layer, onOpenMenu }: { layer: Layer; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const palette = useCanvasPalette();
  const { applyEdit, setActiveLayer } = useEditor().documentStore.getState();
  const isActive = useDocumentState((state) => getActiveLayer(state).id === layer.id);
  const count = useElementCount(layer.id);
  const { name, visible, locked } = layer;
  const changeLayer = (changes: LayerChanges, gestureKey?: object) =>
    applyEdit("layer", (project) => updateLayer(project, layer.id, changes), gestureKey);

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: isActive ? colors.selectionBackground : colors.surfaceBackground },
      ]}
    >
      <Sortable.Handle>
        <View testID={`layer-handle-${name}`} style={styles.handle}>
          <Icon name="drag-horizontal-variant" size={20} color={colors.mutedForeground} />
        </View>
      </Sortable.Handle>
      <ColorField
        label={t("layers.colorOf", { name })}
        value={layer.color}
        displayColor={getLegibleColor(layer.color, palette)}
        size={26}
        onChange={(color, gestureKey) => changeLayer({ color }, gestureKey)}
      />
      <Touchable
        role="radio"
        label={name}
        aria-checked={isActive}
        onPress={() => setActiveLayer(layer.id)}
        style={styles.name}
      >
        <AppText variant="bodyStrong" isMuted={!visible} numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" isMuted numberOfLines={1}>
          {(isActive ? `${t("layers.active")} · ` : "") + t("layers.itemCount", { count })}
        </AppText>
      </Touchable>
      <IconButton
        label={t(visible ? "layers.hideLayer" : "layers.showLayer", { name })}
        icon={visible ? "eye-outline" : "eye-off-outline"}
        variant="plain"
        onPress={() => changeLayer({ visible: !visible })}
      />
      <IconButton
        label={t(locked ? "layers.unlockLayer" : "layers.lockLayer", { name })}
        icon={locked ? "lock" : "lock-open-variant-outline"}
        variant="plain"
        isActive={locked}
        onPress={() => changeLayer({ locked: !locked })}
      />
      <IconButton
        label={t("layers.moreFor", { name })}
        icon="dots-horizontal"
        variant="plain"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 64,
    paddingRight: 6,
    borderRadius: 16,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
  handle: { width: 40, height: 64, alignItems: "center", justifyContent: "center" },
  name: { flex: 1, alignSelf: "stretch", paddingLeft: 8, justifyContent: "center" },
});
