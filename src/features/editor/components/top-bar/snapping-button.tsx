import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Flyout, FlyoutItem } from "@/components/flyout";
import type { IconName } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import type { SnapSettings } from "@/tools/snapping/types";

import { useEditor, useToolState } from "../../editor-context";

const SNAP_TOGGLES: readonly { name: keyof SnapSettings; icon: IconName }[] = [
  { name: "grid", icon: "grid" },
  { name: "endpoint", icon: "ray-start-end" },
  { name: "midpoint", icon: "ray-vertex" },
  { name: "wireframe", icon: "vector-rectangle" },
  { name: "guides", icon: "set-center" },
];

export function SnappingButton() {
  const { t } = useTranslation();
  const { toolStore } = useEditor();
  const snapSettings = useToolState((state) => state.snapSettings);
  const [isOpen, setIsOpen] = useState(false);
  const button = (
    <IconButton
      label={t("editor.snapping")}
      icon="magnet"
      hasFlyout
      isActive={Object.values(snapSettings).includes(true)}
      onPress={() => setIsOpen(true)}
    />
  );
  return (
    <Flyout anchor={button} side="below" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      {SNAP_TOGGLES.map(({ name, icon }) => (
        <FlyoutItem
          key={name}
          label={t(`editor.snapToggles.${name}`)}
          icon={icon}
          isChecked={snapSettings[name]}
          onPress={() =>
            toolStore.setState({ snapSettings: { ...snapSettings, [name]: !snapSettings[name] } })
          }
        />
      ))}
    </Flyout>
  );
}
