import { Chip, type ChipProps } from "@/components/chip";

import { useRunCommand } from "../../editor-context";
import { useIsBesidePanel } from "../../hooks/use-is-beside-panel";

/** A chip of the option bar. A refusal of its command shows on the canvas. */
export function CommandChip({ onPress, ...chipProps }: ChipProps) {
  const runCommand = useRunCommand();
  const isLabelHidden = useIsBesidePanel() && chipProps.icon !== undefined;
  return (
    <Chip
      isFloating
      isLabelHidden={isLabelHidden}
      onPress={() => runCommand(onPress)}
      {...chipProps}
    />
  );
}
