function getLuminance(hexColor: string): number {
  if (!/^#[\da-f]{6}$/i.test(hexColor)) {
    throw new TypeError(`hexColor ${hexColor} is not of the form #rrggbb`);
  }
  const getChannel = (offset: number): number => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

/** The contrast ratio of WCAG 2.2, independent of the color library that the theme uses. */
export function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
