import { useEffect, useEffectEvent } from "react";

/** Calls the latest `onUnmount` when the component unmounts. */
export function useUnmountEffect(onUnmount: () => void): void {
  const handleUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => handleUnmount(), []);
}
