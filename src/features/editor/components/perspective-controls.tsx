import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Flyout, FlyoutItem } from "@/components/flyout";
import type { IconName } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";
import { SegmentedControl } from "@/components/segmented-control";
import { STANDARD_VIEWS } from "@/tools/viewport/orbit-camera";

import { useEditor, useViewState } from "../editor-context";

const NAVIGATION_MODES = ["orbit", "pan"] as const;

const VIEW_ITEMS: readonly { name: keyof typeof STANDARD_VIEWS; icon: IconName }[] = [
  { name: "corner", icon: "cube-outline" },
  { name: "above", icon: "floor-plan" },
  { name: "front", icon: "arrow-collapse-up" },
  { name: "back", icon: "arrow-collapse-down" },
  { name: "left", icon: "arrow-collapse-right" },
  { name: "right", icon: "arrow-collapse-left" },
];

export function PerspectiveControls() {
  const { t } = useTranslation();
  const { viewStore, viewController } = useEditor();
  const navigationMode = useViewState((state) => state.navigationMode);
  const [isOpen, setIsOpen] = useState(false);
  const button = (
    <IconButton
      label={t("editor.standardViews.title")}
      icon="cube-scan"
      variant="floating"
      onPress={() => setIsOpen(true)}
    />
  );
  return (
    <Row>
      <Flyout anchor={button} side="below" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {VIEW_ITEMS.map(({ name, icon }) => (
          <FlyoutItem
            key={name}
            label={t(`editor.standardViews.${name}`)}
            icon={icon}
            onPress={() => {
              setIsOpen(false);
              viewController.showStandardView(STANDARD_VIEWS[name]);
            }}
          />
        ))}
      </Flyout>
      <SegmentedControl
        isCompact
        isContentSized
        options={NAVIGATION_MODES.map((value) => ({
          value,
          label: t(`editor.navigationModes.${value}`),
        }))}
        value={navigationMode}
        onChange={(value) => viewStore.setState({ navigationMode: value })}
      />
    </Row>
  );
}
