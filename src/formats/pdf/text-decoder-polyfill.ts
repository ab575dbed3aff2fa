import { TextDecoder } from "@exodus/bytes/encoding.js";

// fontkit decodes ASCII at import and UTF-16 in font names. A phone's decoder has only UTF-8.
Object.assign(globalThis, { TextDecoder });
