export const guide = {
  title: "Gesture guide",
  offer: "Learn the gestures",
  next: "Next",
  progress: "Step {{number}} of {{total}}",
  pages: {
    draw: {
      title: "Press, adjust, release",
      description:
        "One finger draws. The magnifier shows what your finger hides, and the point is set when you let go.",
    },
    type: {
      title: "Type the exact size",
      description:
        "After the first point, tap Length, type a size and press an arrow. A room is three sizes and Close shape.",
    },
    navigate: {
      title: "Two fingers move the view",
      description:
        "Drag to pan and pinch to zoom, with any tool and in the middle of a line. They never leave a mark.",
    },
    orbit: {
      title: "Walk round your model",
      description:
        "In Perspective, two fingers turn and tilt the view. Switch from Orbit to Pan to slide it instead.",
    },
    undo: {
      title: "Tap to undo",
      description:
        "Tap the canvas with two fingers to undo, and with three to redo. Hold any button to see its name.",
    },
  },
};
