import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useEditor } from "@/features/editor/editor-context";

/** Gives the tools that create rooms their default names in the user's language. */
export function useRoomNaming(): void {
  const { t } = useTranslation();
  const { store } = useEditor().toolController.tools.room;
  useEffect(() => {
    store.setState({ formatName: (number) => t("building.room.defaultName", { number }) });
  }, [store, t]);
}
