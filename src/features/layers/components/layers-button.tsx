import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";
import { Sheet } from "@/components/sheet";

import { LayerList } from "./layer-list";

export function LayersButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={t("layers.title")} icon="layers-outline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t("layers.title")}
          closeButton="done"
          isContentDraggable={false}
          onClose={() => setIsOpen(false)}
        >
          <LayerList />
        </Sheet>
      )}
    </>
  );
}
