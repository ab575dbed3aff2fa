// Runs the app's importers on each file argument and prints one JSON line per file.
import { createI18n } from "@/i18n/create-i18n";
import { describeError } from "@/i18n/describe-error";
import { ExpectedError } from "@/model/expected-error";

import { inspectDrawing } from "./inspect-drawing";
import { inspectModel } from "./inspect-model";

const MODEL_FILE_EXTENSION = /\.(obj|usdz)$/i;

const { t } = createI18n("en");
const filePaths = process.argv.slice(2);

if (filePaths.length === 0) {
  console.error("Usage: npm run inspect:file -- FILE...");
  process.exitCode = 1;
}

for (const filePath of filePaths) {
  try {
    const inspectFile = MODEL_FILE_EXTENSION.test(filePath) ? inspectModel : inspectDrawing;
    console.log(JSON.stringify({ filePath, ...inspectFile(filePath) }));
  } catch (error) {
    if (!(error instanceof ExpectedError)) console.error(error);
    console.log(JSON.stringify({ filePath, error: describeError(error, t) }));
    process.exitCode = 1;
  }
}
