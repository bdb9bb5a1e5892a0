export const MIN_CONTRAST_RATIO = 4.5;

const getLuminance = channels => {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The WCAG 2 ratio of two colours, each `[red, green, blue]` from 0 to 255. */
export const getContrastRatio = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};
