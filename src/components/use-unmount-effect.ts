import { useEffectEvent, useLayoutEffect } from "react";

/** Calls the latest `onUnmount` when the component unmounts, before any `useEffect` cleanup runs. */
export function useUnmountEffect(onUnmount: () => void): void {
  const handleUnmount = useEffectEvent(onUnmount);
  useLayoutEffect(() => () => handleUnmount(), []);
}
