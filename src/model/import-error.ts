import { ExpectedError } from "./expected-error";

export type ImportErrorCode =
  | "import-file-empty"
  | "import-file-unreadable"
  | "import-too-large"
  | "import-type-unsupported"
  | "import-type-unknown"
  | "import-several-files"
  | "import-obj-missing"
  | "import-open-project-unsaved"
  | "import-conversion-too-large";

export class ImportError extends ExpectedError<ImportErrorCode> {}
