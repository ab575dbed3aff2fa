/**
 * A desktop browser resolves `env(safe-area-inset-*)` to 0, and a page cannot set those values.
 * These rules give an element that is padded by them the insets of a phone with a notch.
 */
const SAFE_AREA_RULES = `
  @media (orientation: portrait) and (max-width: 500px) {
    [style*="safe-area-inset"] { padding: 47px 0 34px !important; }
  }
  @media (orientation: landscape) and (max-height: 500px) {
    [style*="safe-area-inset"] { padding: 0 47px 21px !important; }
  }
`;

export function installSafeAreaInsets(): void {
  document.head.insertAdjacentHTML("beforeend", `<style>${SAFE_AREA_RULES}</style>`);
}
