export const tracing = {
  opacity: "Picture opacity",
  lock: "Lock picture",
  unlock: "Unlock picture",
  setScale: "Set scale",
  steps: {
    first: "Tap one end of a known length",
    second: "Tap its other end",
  },
  distance: "Real distance",
  scaled: "The picture is now to scale",
};
