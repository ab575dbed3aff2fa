import { DxfError } from "./dxf-error";
import { createGroupReader } from "./reader/create-group-reader";

const DWG_SIGNATURE = /^AC(10\d\d|[12]\.\d)/;
const DWG_SIGNATURE_LENGTH = 6;

export function isDwgFile(bytes: Uint8Array): boolean {
  return DWG_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, DWG_SIGNATURE_LENGTH)));
}

/** True when the first group that is not a comment opens a section, in text or binary form. */
export function isDxfFile(bytes: Uint8Array): boolean {
  const groups = createGroupReader(bytes);
  try {
    return groups.readToNextString(null) === 0 && groups.readName() === "SECTION";
  } catch (error) {
    if (error instanceof DxfError) return false;
    throw error;
  }
}
