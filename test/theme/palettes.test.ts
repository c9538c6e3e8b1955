import { PALETTES } from "@/theme/palettes";

const TEXT_PAIRS = [
  ["text", "background"],
  ["textMuted", "background"],
  ["textMuted", "card"],
  ["primary", "card"],
  ["primary", "primaryContainer"],
  ["onAccent", "primary"],
  ["success", "successContainer"],
  ["warning", "warningContainer"],
  ["danger", "dangerContainer"],
  ["onHeroMuted", "heroBottom"],
];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))("%s", (_, palette) => {
  test.each(TEXT_PAIRS)("%s on %s has a contrast of 4.5", (foreground, background) => {
    const levels = [foreground, background].map((name) => computeLuminance(palette[name]) + 0.05);

    expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
  });
});
