import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useColors } from "@/components/color-scheme";
import { Flyout, FlyoutItem } from "@/components/flyout";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { useFloatingStyle } from "@/components/use-floating-style";
import type { ToolId } from "@/tools/tool-set";

import { useEditor, useToolState } from "../editor-context";
import { TOOLBAR_GROUPS, type ToolbarGroup } from "../toolbar-groups";

const TILE_SIZE = 40;
const TILE_GAP = 4;

/** Returns the toolbar's width or height for `tileCount` tiles in that direction. */
export function getToolbarLength(tileCount: number): number {
  return tileCount * (TILE_SIZE + TILE_GAP) + TILE_GAP;
}

function ToolTile({ group }: { group: ToolbarGroup }) {
  const { t } = useTranslation();
  const { toolController } = useEditor();
  const activeTool = useToolState((state) =>
    group.tools.find(({ id }) => id === state.activeToolId),
  );
  const [isFlyoutOpen, setIsFlyoutOpen] = useState(false);
  const hasFlyout = group.tools.length > 1;

  function chooseTool(toolId: ToolId) {
    setIsFlyoutOpen(false);
    toolController.activateTool(toolId);
  }

  const tile = (
    <IconButton
      label={t(`tools.groups.${group.name}`)}
      icon={activeTool?.icon ?? group.icon}
      variant="plain"
      size={TILE_SIZE}
      isActive={activeTool !== undefined}
      hasFlyout={hasFlyout}
      onPress={() => (hasFlyout ? setIsFlyoutOpen(true) : chooseTool(group.tools[0].id))}
    />
  );
  return (
    <Flyout anchor={tile} side="right" isOpen={isFlyoutOpen} onClose={() => setIsFlyoutOpen(false)}>
      {group.tools.map((tool) => (
        <FlyoutItem
          key={tool.id}
          label={t(`tools.names.${tool.id}`)}
          icon={tool.icon}
          isActive={tool === activeTool}
          onPress={() => chooseTool(tool.id)}
        />
      ))}
    </Flyout>
  );
}

function ScrollHint() {
  const { surfaceBackground, mutedForeground } = useColors();
  return (
    <LinearGradient
      colors={[`${surfaceBackground}00`, surfaceBackground, surfaceBackground]}
      style={styles.scrollHint}
    >
      <Icon name="chevron-down" size={16} color={mutedForeground} />
    </LinearGradient>
  );
}

/** It scrolls where the screen is too short for its rows. */
export function Toolbar({ columnCount }: { columnCount: number }) {
  const floatingStyle = useFloatingStyle();
  const [height, setHeight] = useState(Infinity);
  const [scrollOffset, setScrollOffset] = useState(0);
  const contentHeight = getToolbarLength(Math.ceil(TOOLBAR_GROUPS.length / columnCount));
  return (
    <View
      role="toolbar"
      testID="toolbar"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.toolbar, floatingStyle, { width: getToolbarLength(columnCount) }]}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        alwaysBounceVertical={false}
        scrollEventThrottle={32}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {TOOLBAR_GROUPS.map((group) => (
          <ToolTile key={group.name} group={group} />
        ))}
      </ScrollView>
      {contentHeight - height - scrollOffset > TILE_SIZE / 4 && <ScrollHint />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { maxHeight: "100%", alignSelf: "flex-start", borderRadius: 16 },
  scrollView: { borderRadius: 16 },
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingVertical: TILE_GAP,
    paddingLeft: TILE_GAP,
    gap: TILE_GAP,
  },
  scrollHint: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 16,
    borderBottomLeftRadius: 16,
    borderBottomRightRadius: 16,
    alignItems: "center",
    pointerEvents: "none",
  },
});
