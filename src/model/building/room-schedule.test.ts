import { createRectangle } from "@/geometry/shapes";
import { buildRoom } from "@test/building-fixtures";

import { getRoomSchedule } from "./room-schedule";

test("the total is the sum of the rounded areas", () => {
  const rooms = [0, 5].map((x) => ({
    ...buildRoom({ position: [x + 0.5, 0.5] }),
    region: { boundary: createRectangle([x, 0], [x + 1, 2.004]), holes: [] },
  }));

  expect(getRoomSchedule(rooms).totalArea).toBe(4);
});
