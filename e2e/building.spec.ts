import { EditorPage } from "./editor-page";
import { expect, test } from "./fixtures";

type TypedSegment = readonly [length: string, direction: string];

/** The walls have to lie above the keypad, so that the view does not move while they are typed. */
async function typeWalls(editor: EditorPage, segments: readonly TypedSegment[]) {
  await editor.tapControls("Length");
  for (const [length, direction] of segments) {
    await editor.pressKeys(length);
    await editor.tapControls(direction);
  }
  await editor.tapControls("Close shape");
  await expect(editor.page.getByTestId("keypad")).toBeHidden();
}

function typeRoom(editor: EditorPage, width: string, depth: string) {
  return typeWalls(editor, [
    [width, "Right"],
    [depth, "Up"],
    [width, "Left"],
  ]);
}

test("a flat built from typed inner lengths has their products as its areas", async ({ page }) => {
  const editor = await EditorPage.createProject(page);
  await editor.chooseTool("Build", "Wall");
  await editor.tapPlane([-0.2, 2.4]);
  await typeRoom(editor, "2.75", "2.6");
  await editor.tapPlane([2.75, 2.4]);
  await typeRoom(editor, "1.8", "2.6");

  await editor.chooseTool("Build", "Door");
  await editor.tapPlane([2.8, 3.2]);
  await editor.chooseTool("Build", "Window");
  await editor.tapPlane([1.2, 5], [3.6, 5]);
  await editor.chooseTool("Build", "Room");
  await editor.tapPlane([1, 3.5]);
  await editor.tapControls("Floor");
  await editor.tapPlane([4, 4]);
  await editor.chooseTool("Build", "Molding");
  await editor.tapPlane([1, 3.5]);
  await editor.tapControls("Profile", "Cove cornice");
  await editor.closeSheet();
  await editor.tapPlane([1, 3.5]);
  await editor.chooseTool("Build", "Furniture");
  await editor.tapControls("Bedroom", "Double bed");
  await editor.tapPlane([0.4, 3.7]);

  await editor.chooseTool("Build", "Room");
  await editor.tapControls("Room areas");
  await expect(page.getByTestId("room-list").getByText("m²")).toHaveText([
    "7.15 m²",
    "4.68 m²",
    "11.83 m²",
  ]);
  await editor.tapControls("Close");
  expect(await editor.shareProject()).toMatchObject({
    walls: Array(7).fill({ thickness: 0.2 }),
    openings: [{ kind: "door" }, { kind: "window" }, { kind: "window" }],
    rooms: [{ name: "Room 1", floorMaterialId: "oak-planks" }, { name: "Room 2" }],
    moldings: [{ profile: "skirting" }, { profile: "cove-cornice" }],
    furniture: [{ catalogId: "double-bed", position: [0.85, 3.7], rotation: 90 }],
  });
});

test("a room with a door, a window and a floor is in Perspective within 25 touches", async ({
  page,
}) => {
  const editor = await EditorPage.createProject(page);
  let touchCount = 0;
  await page.exposeFunction("countTouch", () => touchCount++);
  await page.evaluate("addEventListener('touchstart', () => countTouch(), true)");

  await editor.chooseTool("Build", "Wall");
  await editor.tapPlane([0, 2.2]);
  await typeRoom(editor, "4", "3");
  await editor.chooseTool("Build", "Door");
  await editor.tapPlane([4, 3.2]);
  await editor.chooseTool("Build", "Window");
  await editor.tapPlane([0, 3.7]);
  await editor.chooseTool("Build", "Room");
  await editor.tapPlane([2, 3.7]);
  await expect(page.getByText("12.00 m²")).toBeVisible();
  await editor.tapControls("Floor", "Perspective");

  await expect(editor.getControl("Perspective")).toHaveAttribute("aria-selected", "true");
  expect(touchCount).toBe(22);
  expect(await editor.shareProject()).toMatchObject({
    openings: [{ kind: "door" }, { kind: "window" }],
    rooms: [{ floorMaterialId: "oak-planks" }],
  });
});
