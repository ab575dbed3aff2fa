import { Galada_400Regular } from "@expo-google-fonts/galada";
import { MonaSans_400Regular } from "@expo-google-fonts/mona-sans/400Regular";
import { MonaSans_500Medium } from "@expo-google-fonts/mona-sans/500Medium";
import { MonaSans_600SemiBold } from "@expo-google-fonts/mona-sans/600SemiBold";
import { MonaSans_700Bold } from "@expo-google-fonts/mona-sans/700Bold";
import { useFonts } from "expo-font";

import { ICON_FONT } from "@/components/icon";
import { FONT_FAMILIES } from "@/constants/typography";

/** Returns true once loading has finished. After a failure, text falls back to the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: MonaSans_400Regular,
    [FONT_FAMILIES.medium]: MonaSans_500Medium,
    [FONT_FAMILIES.semibold]: MonaSans_600SemiBold,
    [FONT_FAMILIES.bold]: MonaSans_700Bold,
    [FONT_FAMILIES.script]: Galada_400Regular,
    ...ICON_FONT,
  });
  return isLoaded || error !== null;
}
