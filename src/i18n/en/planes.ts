export const planes = {
  title: "Working plane",
  plane: "Plane",
  ground: "Ground",
  level: "Level",
  offset: "Offset",
  sides: { front: "Front", back: "Back", left: "Left", right: "Right", angled: "Angled" },
  withContent: "Planes with content",
  alongLine: "Elevation along a line or wall",
  onFace: "On a face that I tap",
  facingCamera: "Upright, facing the camera",
};
