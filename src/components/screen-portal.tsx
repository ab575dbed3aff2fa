import { Portal } from "@gorhom/portal";
import { Fragment, type ReactNode, useId } from "react";

/** Renders its children on top of the enclosing `Screen`. */
export function ScreenPortal({ children }: { children: ReactNode }) {
  // The host renders its portals as a list. Without a key, one would inherit a closed one's state.
  return (
    <Portal>
      <Fragment key={useId()}>{children}</Fragment>
    </Portal>
  );
}
