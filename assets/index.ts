/** The Metro module of each file that the bundled assets service supplies, by its name. */
export const BUNDLED_ASSET_MODULES: Readonly<Record<string, number>> = {
  "fonts/mona-sans/500Medium/MonaSans_500Medium.ttf": require("@expo-google-fonts/mona-sans/500Medium/MonaSans_500Medium.ttf"),
  "fonts/mona-sans/600SemiBold/MonaSans_600SemiBold.ttf": require("@expo-google-fonts/mona-sans/600SemiBold/MonaSans_600SemiBold.ttf"),
  "fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf": require("@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf"),
  "textures/brick.jpg": require("./textures/brick.jpg"),
  "textures/concrete.jpg": require("./textures/concrete.jpg"),
  "textures/fabric.jpg": require("./textures/fabric.jpg"),
  "textures/herringbone.jpg": require("./textures/herringbone.jpg"),
  "textures/leather.jpg": require("./textures/leather.jpg"),
  "textures/marble.jpg": require("./textures/marble.jpg"),
  "textures/planks.jpg": require("./textures/planks.jpg"),
  "textures/terrazzo.jpg": require("./textures/terrazzo.jpg"),
  "textures/tile.jpg": require("./textures/tile.jpg"),
  "textures/veneer.jpg": require("./textures/veneer.jpg"),
};
