import { Chip, type ChipProps } from "@/components/chip";

import { useRunCommand } from "../../editor-context";

/** A chip of the option bar. A refusal of its command shows on the canvas. */
export function CommandChip({ onPress, ...chipProps }: ChipProps) {
  const runCommand = useRunCommand();
  return <Chip isFloating onPress={() => runCommand(onPress)} {...chipProps} />;
}
