import { fireEvent, screen } from "expo-router/testing-library";

import { renderApp } from "../../../../test/render-app";
import {
  canvas,
  chooseTool,
  enterNumber,
  layOutEditor,
  pressControl,
  renderEditor,
} from "../../../../test/render-editor";

async function renderRoomWalls() {
  const app = await renderEditor();
  chooseTool("Lasso", "Rectangle");
  canvas.dragPlane([0, 0], [4, 3]);
  pressControl("Walls");
  return app;
}

test("the empty Projects screen opens the sample flat, whose rooms are listed", async () => {
  renderApp();
  fireEvent.press(await screen.findByLabelText("Open the sample flat"));
  await layOutEditor();

  chooseTool("Build", "Room");
  pressControl("Room areas");

  expect(await screen.findByTestId("room-list")).toHaveTextContent(/Total62\.66 m²/);
});

test("a door takes a typed distance from its corner", async () => {
  const app = await renderRoomWalls();
  chooseTool("Build", "Door");
  canvas.tapPlane([1, 0]);
  pressControl("Inspector");

  enterNumber("From right corner", "35 cm");

  expect((await app.loadSavedProject()).openings[0].offset).toBe(2.75);
});

test("the option bar changes the style of the door just placed", async () => {
  const app = await renderRoomWalls();
  chooseTool("Build", "Door");
  canvas.tapPlane([1, 0]);

  pressControl("Door style");
  pressControl("Sliding");

  expect((await app.loadSavedProject()).openings[0].doorStyle).toBe("sliding");
});

test("a wall height below the head of a door is refused with the reason", async () => {
  await renderRoomWalls();
  chooseTool("Build", "Door");
  canvas.tapPlane([1, 0]);
  chooseTool("Select");
  canvas.tapPlane([3, -0.1]);

  enterNumber("Height", "1.5");

  expect(screen.getByText("The opening would not fit within its wall")).toBeOnTheScreen();
});
