import { createContext, type Dispatch, type SetStateAction, use, useEffect } from "react";

/** Updates the number of modal views that cover the enclosing `Screen`. */
export const ModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** While `isModal`, hides the screen's content from TalkBack, which has no modal views. */
export function useModalEffect(isModal: boolean): void {
  const setModalCount = use(ModalCountContext);
  useEffect(() => {
    if (!isModal) return;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isModal, setModalCount]);
}
