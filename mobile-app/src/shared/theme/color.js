/** Returns the 0-255 red, green and blue channels of a `#RRGGBB` colour. */
export function parseHexColor(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

const formatChannel = (value) => Math.round(value).toString(16).padStart(2, '0');

export function withOpacity(hexColor, opacity) {
  return `${hexColor}${formatChannel(opacity * 255)}`;
}

/** Returns the opaque colour of `foreground` drawn at `opacity` over `background`. */
export function blendColors(foreground, background, opacity) {
  const backgroundChannels = parseHexColor(background);
  const channels = parseHexColor(foreground).map(
    (value, index) => value * opacity + backgroundChannels[index] * (1 - opacity),
  );
  return `#${channels.map(formatChannel).join('')}`;
}
