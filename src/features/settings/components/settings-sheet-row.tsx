import { type ReactNode, useState } from "react";

import { Sheet } from "@/components/sheet";

import { SettingsRow } from "./settings-section";

interface SettingsSheetRowProps {
  label: string;
  value?: string;
  children: ReactNode;
}

/** A row that opens its children, the setting's choices, in a sheet. */
export function SettingsSheetRow({ label, value, children }: SettingsSheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow label={label} value={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} closeButton="done" onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}
