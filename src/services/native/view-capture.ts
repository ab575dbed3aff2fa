import { type ExpoWebGLRenderingContext, GLView } from "expo-gl";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { joinUri } from "../file-uri";
import type { Services, ViewCapture } from "../services";

/** What three records of a render target. expo-gl cannot be asked for the bound framebuffer. */
interface RenderTargetProperties {
  readonly __webglFramebuffer: WebGLFramebuffer;
}

function waitForAnimationFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function createViewCapture({
  fileSystem,
  createId,
}: Pick<Services, "fileSystem" | "createId">): ViewCapture {
  return {
    async capturePng(view, renderFrame, renderer) {
      renderFrame();
      // expo-gl queues its calls for another thread. `flushEXP` returns when they have run.
      const context = renderer.getContext() as ExpoWebGLRenderingContext;
      context.finish();
      context.flushEXP();
      // The view presents the result during the first frame, and shows it in the second.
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

    async captureRenderTarget(renderer, target) {
      const properties = renderer.properties.get(target) as RenderTargetProperties;
      const { localUri } = await GLView.takeSnapshotAsync(
        renderer.getContext() as ExpoWebGLRenderingContext,
        {
          framebuffer: properties.__webglFramebuffer,
          rect: { x: 0, y: 0, width: target.width, height: target.height },
          format: "png",
        },
      );
      // iOS ignores a failed write.
      if (!(await fileSystem.getInfo(localUri))?.size)
        throw new Error(`${localUri} is missing or empty`);
      return localUri;
    },
  };
}
