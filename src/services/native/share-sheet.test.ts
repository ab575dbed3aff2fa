import Share from "react-native-share";

import { shareSheet } from "./share-sheet";

jest.mock("react-native-share", () => ({ open: jest.fn() }));

const URI = "file:///cache/Flat%20A.dxf";

test("shares one URL with its type", async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: "" });

  expect(await shareSheet.shareFile(URI, "image/vnd.dxf")).toBe("shared");
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: URI, type: "image/vnd.dxf" }),
  );
});

test("cancelling is not an error", async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error("User did not share");
    return { success: false, dismissedAction: true, message: "CANCELED" };
  });

  expect(await shareSheet.shareFile(URI, "image/vnd.dxf")).toBe("cancelled");
});
