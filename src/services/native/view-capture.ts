import { captureRef, releaseCapture } from "react-native-view-shot";

import { joinUri } from "../file-uri";
import type { Services, ViewCapture } from "../services";

function waitForAnimationFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function createViewCapture({
  fileSystem,
  createId,
}: Pick<Services, "fileSystem" | "createId">): ViewCapture {
  return {
    async capturePng(view, renderFrame) {
      renderFrame();
      // The GL thread draws during the first frame, and the view shows the result in the second.
      await waitForAnimationFrame();
      await waitForAnimationFrame();

      // The capture can lie outside the cache directory, and iOS returns it as a plain path.
      const capture = await captureRef({ current: view }, { format: "png", result: "tmpfile" });
      const uri = joinUri(fileSystem.cacheDirectory, `${createId()}.png`);
      try {
        await fileSystem.copyFile(
          capture.startsWith("/") ? `file://${encodeURI(capture)}` : capture,
          uri,
        );
      } finally {
        releaseCapture(capture);
      }
      return uri;
    },
  };
}
