/** The Metro module of each file that the bundled assets service supplies, by its name. */
export const BUNDLED_ASSET_MODULES: Readonly<Record<string, number>> = {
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
