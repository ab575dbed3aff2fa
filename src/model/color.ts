/** Returns the red, green and blue of a `#RRGGBB` colour, from 0 to 255. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Interpolates two `#RRGGBB` colours in sRGB: a `fraction` of 0 gives `a`, and 1 gives `b`. */
export function mixColors(a: string, b: string, fraction: number): string {
  const endChannels = parseChannels(b);
  const digits = parseChannels(a).map((channel, index) => {
    const mixedChannel = Math.round(channel + (endChannels[index] - channel) * fraction);
    return mixedChannel.toString(16).padStart(2, "0");
  });
  return `#${digits.join("").toUpperCase()}`;
}

/** Returns WCAG's relative luminance of a `#RRGGBB` colour: 0 for black and 1 for white. */
export function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(a: string, b: string): number {
  const ratio = (getLuminance(a) + 0.05) / (getLuminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
