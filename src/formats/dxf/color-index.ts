/** Colour 7, which CAD programs draw black on a light background and white on a dark one. */
export const FOREGROUND_COLOR = 0x000000;

/** Indices 1 to 9. */
const STANDARD_COLORS = [
  0xff0000, 0xffff00, 0x00ff00, 0x00ffff, 0x0000ff, 0xff00ff, 0x000000, 0x808080, 0xc0c0c0,
];
/** Indices 250 to 255. */
const GRAYS = [0x333333, 0x5b5b5b, 0x848484, 0xadadad, 0xd6d6d6, 0xffffff];
const BRIGHTNESS_LEVELS = [255, 204, 153, 127, 76];

/** Indices 10 to 249 are 24 hues, each at five brightness levels in full and half saturation. */
function getHueColor(colorIndex: number): number {
  const hueSector = (Math.floor(colorIndex / 10) - 1) / 4;
  const brightness = BRIGHTNESS_LEVELS[(colorIndex % 10) >> 1];
  const saturation = colorIndex % 2 === 0 ? 1 : 0.5;
  const getChannel = (sectorOffset: number) => {
    const sector = (sectorOffset + hueSector) % 6;
    return Math.floor(brightness * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1))));
  };
  return (getChannel(5) << 16) | (getChannel(3) << 8) | getChannel(1);
}

/** The `0xRRGGBB` value of each AutoCAD Color Index from 0 to 255. */
export const INDEXED_COLORS: readonly number[] = [
  FOREGROUND_COLOR,
  ...STANDARD_COLORS,
  ...Array.from({ length: 240 }, (_, index) => getHueColor(index + 10)),
  ...GRAYS,
];

/** Returns the index of the first entry of `palette` that is nearest to `color` in RGB space. */
export function findNearestColorIndex(palette: readonly number[], color: number): number {
  let nearestIndex = 0;
  let minDistance = Infinity;
  for (let index = 0; index < palette.length; index++) {
    const red = (palette[index] >> 16) - (color >> 16);
    const green = ((palette[index] >> 8) & 0xff) - ((color >> 8) & 0xff);
    const blue = (palette[index] & 0xff) - (color & 0xff);
    const distance = red * red + green * green + blue * blue;
    if (distance < minDistance) {
      minDistance = distance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}
