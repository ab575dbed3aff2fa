import type { renderErrors as english } from "../en/render-errors";

export const renderErrors = {
  "material-image-unreadable":
    "Diese Datei konnte nicht als Bild gelesen werden. Wählen Sie ein PNG oder JPEG.",
  "render-empty":
    "Es gibt noch nichts zu rendern. Zeichnen Sie zuerst Wände oder extrudieren Sie eine Form.",
  "render-failed": "Das Bild konnte nicht erstellt werden. Bitte versuchen Sie es erneut.",
} satisfies typeof english;
