import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Flyout, FlyoutItem } from "@/components/flyout";
import { IconButton } from "@/components/icon-button";
import { useFloatingStyle } from "@/components/use-floating-style";
import type { ToolId } from "@/tools/tool-set";

import { useEditor, useToolState } from "../editor-context";
import { TOOLBAR_GROUPS, type ToolbarGroup } from "../toolbar-groups";

export const TOOLBAR_WIDTH = 48;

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

/** It scrolls where the screen is short. */
export function Toolbar() {
  return (
    <View role="toolbar" testID="toolbar" style={[styles.toolbar, useFloatingStyle()]}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {TOOLBAR_GROUPS.map((group) => (
          <ToolTile key={group.name} group={group} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { width: TOOLBAR_WIDTH, maxHeight: "100%", alignSelf: "flex-start", borderRadius: 16 },
  scrollView: { borderRadius: 16 },
  content: { padding: 4, gap: 4 },
});
