import { buildRoom } from "@test/building-fixtures";

import { getUnusedRoomName } from "./room";

test.each([
  [["Hall"], "Bedroom"],
  [["Bedroom"], "Bedroom 2"],
  [["Bedroom", "Bedroom 2"], "Bedroom 3"],
])("beside the rooms %j, a bedroom is named %s", (names, expectedName) => {
  const otherRooms = names.map((name) => buildRoom({ name }));

  expect(getUnusedRoomName("Bedroom", otherRooms)).toBe(expectedName);
});
