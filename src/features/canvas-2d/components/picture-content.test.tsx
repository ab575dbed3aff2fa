import { render, screen } from "@testing-library/react-native";

import { PathNode } from "./picture-content";

test("a path that loses its dashes gets a new native view", () => {
  render(<PathNode pathData="M0 0H9" style={{ stroke: "#000000", dashArray: [4, 4] }} />);
  const dashedPath = screen.root;

  screen.rerender(<PathNode pathData="M0 0H9" style={{ stroke: "#000000" }} />);

  expect(dashedPath).not.toBeOnTheScreen();
});
