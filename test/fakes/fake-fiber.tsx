import { createContext, use, useEffect, useEffectEvent, useLayoutEffect } from "react";
import type { Scene } from "three";

// Stands in for @react-three/fiber/native, whose canvas gets no GL context under Jest. Like the real
// one, it draws one frame after `invalidate`, and none while `frameloop` is "never".

export const fakeRenderer = {
  capabilities: { maxTextureSize: 4096 },
  render: jest.fn(),
  setRenderTarget: jest.fn(),
};

export function getRenderedScene(): Scene {
  return fakeRenderer.render.mock.lastCall[0];
}

const frameCallbacks = new Set<() => void>();
let frameTimeout;

const rootState = {
  gl: fakeRenderer,
  frameloop: "demand",
  get: () => rootState,
  invalidate() {
    clearTimeout(frameTimeout);
    if (rootState.frameloop === "never") return;
    frameTimeout = setTimeout(() => frameCallbacks.forEach((callback) => callback()), 16);
  },
};

const FrameloopContext = createContext("demand");

export function Canvas({ frameloop, children }) {
  useLayoutEffect(() => {
    rootState.frameloop = frameloop;
  }, [frameloop]);
  return <FrameloopContext value={frameloop}>{children}</FrameloopContext>;
}

export function useThree(selectValue) {
  return selectValue({ ...rootState, frameloop: use(FrameloopContext) });
}

export function useFrame(onFrame) {
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => {
    const callback = () => handleFrame();
    frameCallbacks.add(callback);
    return () => void frameCallbacks.delete(callback);
  }, []);
}
