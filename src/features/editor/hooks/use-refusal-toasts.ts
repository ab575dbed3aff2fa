import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { showToast, type ToastAction } from "@/components/toast";
import { describeError } from "@/i18n/describe-error";
import type { EditError } from "@/model/edit-error";
import { updateLayer } from "@/model/edits/layer-edits";

import { useEditor } from "../editor-context";

/** Says why an edit was refused, with a one-tap remedy for a locked or hidden layer. */
export function useRefusalToasts(): void {
  const { t } = useTranslation();
  const { feedbackStore, context } = useEditor();

  useEffect(() => {
    function getRemedy({ code, parameters }: EditError): ToastAction | undefined {
      if (code !== "layer-locked" && code !== "layer-hidden") return undefined;
      const changes = { locked: false, visible: true };
      return {
        label: t(code === "layer-locked" ? "layers.unlock" : "layers.show"),
        onPress: () =>
          context.applyEdit("layer", (project) =>
            updateLayer(project, String(parameters.layerId), changes),
          ),
      };
    }

    return feedbackStore.subscribe(({ refusal }, previousState) => {
      if (refusal && refusal !== previousState.refusal)
        showToast(describeError(refusal, t), "error", getRemedy(refusal));
    });
  }, [feedbackStore, context, t]);
}
