const getChannel = (color, index) => parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);

/** Mixes two `#RRGGBB` colours. `weight` is the share of `color`, from 0 to 1. */
export function mixColors(color, baseColor, weight) {
  const channels = [0, 1, 2].map((index) =>
    Math.round(getChannel(color, index) * weight + getChannel(baseColor, index) * (1 - weight)),
  );
  return `rgb(${channels.join(', ')})`;
}
