import { useEffect, useEffectEvent } from "react";

import { useImportQueue } from "../import-queue";

/** While `isReady`, takes the next file that another app has opened from the queue. */
export function useIncomingFiles(isReady: boolean, onIncomingFile: (url: string) => void): void {
  const hasIncomingFile = useImportQueue((queue) => queue.incomingUrls.length > 0);
  const notifyIncomingFile = useEffectEvent(onIncomingFile);

  useEffect(() => {
    const [url, ...incomingUrls] = useImportQueue.getState().incomingUrls;
    if (!isReady || !url) return;
    useImportQueue.setState({ incomingUrls });
    notifyIncomingFile(url);
  }, [isReady, hasIncomingFile]);
}
