import { type ReactNode, useState } from "react";

import { Chip, type ChipProps } from "@/components/chip";
import { Sheet } from "@/components/sheet";

type SettingsChipProps = Omit<ChipProps, "onPress"> & { title: string; children: ReactNode };

/** A chip of the option bar that opens the tool's settings, which apply at once. */
export function SettingsChip({ title, children, ...chipProps }: SettingsChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip isFloating onPress={() => setIsOpen(true)} {...chipProps} />
      {isOpen && (
        <Sheet title={title} closeButton="done" backdrop="clear" onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}
