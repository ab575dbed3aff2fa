import type { tracing as english } from "../en/tracing";

export const tracing = {
  opacity: "Bilddeckkraft",
  lock: "Bild sperren",
  unlock: "Bild entsperren",
  setScale: "Kalibrieren",
  steps: {
    first: "Start einer bekannten Länge setzen",
    second: "Anderes Ende setzen",
  },
  distance: "Wahre Länge",
  scaled: "Das Bild ist jetzt maßstäblich",
} satisfies typeof english;
