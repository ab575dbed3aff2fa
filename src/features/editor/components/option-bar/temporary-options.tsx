import { Portal, PortalHost } from "@gorhom/portal";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { useBackButton } from "@/components/use-back-button";
import type { Tool } from "@/tools/tool";

import { useEditor } from "../../editor-context";

const HOST_NAME = "temporary-options";

interface TemporaryOptionsProps {
  /** Must keep its identity between renders. */
  tool: Tool;
  /** The user chose another tool or pressed Android's back button. The parent unmounts this. */
  onCancel: () => void;
  children: ReactNode;
}

/** While mounted, `tool` receives the canvas's touches and `children` fill the option bar. */
export function TemporaryOptions({ tool, onCancel, children }: TemporaryOptionsProps) {
  const { toolController, toolStore } = useEditor();
  const notifyCancelled = useEffectEvent(onCancel);
  useBackButton(onCancel);

  useEffect(() => {
    toolController.activateTemporaryTool(tool);
    const unsubscribe = toolStore.subscribe(({ temporaryTool }) => {
      if (temporaryTool !== tool) notifyCancelled();
    });
    return () => {
      unsubscribe();
      toolController.activateTemporaryTool(null);
    };
  }, [toolController, toolStore, tool]);

  return <Portal hostName={HOST_NAME}>{children}</Portal>;
}

export function TemporaryOptionsHost() {
  return <PortalHost name={HOST_NAME} />;
}
