import { ExpectedError } from "@/model/expected-error";

export type DxfErrorCode =
  | "dxf-too-large"
  | "dxf-is-dwg"
  | "dxf-unrecognized"
  | "dxf-malformed"
  | "dxf-incomplete"
  | "dxf-empty"
  | "dxf-entities-unsupported"
  | "dxf-block-self-reference"
  | "dxf-block-nesting-too-deep"
  | "dxf-expansion-too-large"
  | "dxf-coordinate-invalid";

export class DxfError extends ExpectedError<DxfErrorCode> {}
