import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { Sheet } from "@/components/sheet";
import { StatusIcon, StatusView } from "@/components/status-view";
import { describeError } from "@/i18n/describe-error";
import type { EditError } from "@/model/edit-error";

interface UnfinishedPathSheetProps {
  refusal: EditError;
  onContinue: () => void;
  onKeep: () => void;
  onDiscard: () => void;
}

/** Asks what becomes of a path that Back could not finish. */
export function UnfinishedPathSheet({
  refusal,
  onContinue,
  onKeep,
  onDiscard,
}: UnfinishedPathSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title="" onClose={onContinue}>
      <StatusView
        picture={<StatusIcon name="vector-polyline" />}
        title={t("tools.unfinished.title")}
        description={describeError(refusal, t)}
      >
        <ActionButton label={t("tools.unfinished.continue")} onPress={onContinue} />
        <ActionButton label={t("tools.unfinished.keep")} variant="secondary" onPress={onKeep} />
        <ActionButton
          label={t("tools.unfinished.discard")}
          variant="destructive"
          onPress={onDiscard}
        />
      </StatusView>
    </Sheet>
  );
}
