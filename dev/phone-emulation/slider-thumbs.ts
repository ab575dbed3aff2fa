/** Only the slider's web version paints this default colour behind a thumb image. */
const SLIDER_THUMB_RULE = `
  [style*="background-color: rgb(0, 150, 136)"] { background-color: white !important; }
`;

export function installSliderThumbs(): void {
  document.head.insertAdjacentHTML("beforeend", `<style>${SLIDER_THUMB_RULE}</style>`);
}
