import type { ComponentType, ReactNode } from "react";

interface FakeBottomSheetProps {
  handleComponent: ComponentType;
  children: ReactNode;
}

/** Unlike the library's mock, it renders the handle, which holds the title bar. */
export function FakeBottomSheet({ handleComponent: Handle, children }: FakeBottomSheetProps) {
  return (
    <>
      <Handle />
      {children}
    </>
  );
}
