import { ExpectedError } from "@/model/expected-error";

export type ModelErrorCode =
  | "model-unreadable"
  | "model-empty"
  | "model-file-too-large"
  | "model-unpacked-too-large"
  | "model-too-many-triangles"
  | "model-too-many-objects"
  | "model-face-too-detailed"
  | "model-layer-missing"
  | "model-point-instancer"
  | "model-invalid-coordinates"
  | "model-nothing-to-export";

export class ModelError extends ExpectedError<ModelErrorCode> {}
