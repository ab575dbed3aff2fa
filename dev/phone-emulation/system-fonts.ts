import { NotoSansSC_500Medium } from "@expo-google-fonts/noto-sans-sc/500Medium";
import { Asset } from "expo-asset";

import { FONT_FAMILIES } from "@/constants/typography";

/** CJK punctuation, ideographs and full-width forms. */
const CHINESE_UNICODE_RANGE = "U+3000-303F, U+4E00-9FFF, U+FF00-FFEF";

/** A phone has a system font for Chinese, which a desktop may lack. It loads on first use. */
export function installSystemFonts(): void {
  const source = `url("${Asset.fromModule(NotoSansSC_500Medium).uri}")`;
  for (const family of Object.values(FONT_FAMILIES)) {
    document.fonts.add(new FontFace(family, source, { unicodeRange: CHINESE_UNICODE_RANGE }));
  }
}
