import { ExpectedError } from "@/model/expected-error";

export type ExportErrorCode = "dxf-nothing-to-export" | "pdf-nothing-to-export";

export class ExportError extends ExpectedError<ExportErrorCode> {}
