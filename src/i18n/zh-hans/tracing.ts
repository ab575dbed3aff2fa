import type { tracing as english } from "../en/tracing";

export const tracing = {
  opacity: "底图不透明度",
  lock: "锁定底图",
  unlock: "解锁底图",
  setScale: "校准比例",
  steps: {
    first: "点按已知长度的一端",
    second: "点按另一端",
  },
  distance: "实际距离",
  scaled: "底图比例已校准",
} satisfies typeof english;
