import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { NumberChip } from "@/components/number-field";
import { DirectionKeypadSheet } from "@/features/editor/components/keypads/direction-keypad-sheet";
import { useEditor } from "@/features/editor/editor-context";
import { assertValidArrayCount, createLinearArray } from "@/tools/selection/selection-commands";

const DEFAULT_ARRAY_COUNT = 3;

export function ArrayChip() {
  const { t } = useTranslation();
  const { context } = useEditor();
  const [count, setCount] = useState(DEFAULT_ARRAY_COUNT);
  const [isOpen, setIsOpen] = useState(false);
  const closeKeypad = () => setIsOpen(false);

  function changeCount(newCount: number) {
    assertValidArrayCount(context, newCount);
    setCount(newCount);
  }

  function createArray(spacing: number, angle: number) {
    createLinearArray(context, count, spacing, angle);
    closeKeypad();
  }

  return (
    <>
      <Chip
        label={t("inspector.array")}
        icon="view-column-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DirectionKeypadSheet
          label={t("inspector.spacing")}
          onSubmit={createArray}
          onDone={closeKeypad}
          onClose={closeKeypad}
        >
          <AppText variant="sheetTitle">{t("inspector.array")}</AppText>
          <NumberChip
            label={t("inspector.count")}
            value={count}
            unit="count"
            onCommit={changeCount}
          />
        </DirectionKeypadSheet>
      )}
    </>
  );
}
