import { colors, exerciseColors } from '../colors';

const MIN_CONTRAST_RATIO = 4.5;
const TINT_OPACITY = 0.14;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, with the background tinted by the text color at `tintOpacity`. */
function calculateContrast(textColor, backgroundColor, tintOpacity = 0) {
  const text = parseChannels(textColor);
  const background = parseChannels(backgroundColor).map(
    (channel, index) => channel + (text[index] - channel) * tintOpacity,
  );
  const luminances = [calculateLuminance(text), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const ACCENTS = Object.entries({
  mint: colors.mint,
  amber: colors.amber,
  gold: colors.gold,
  ...exerciseColors,
});

it.each(['text', 'dataText', 'mutedText', 'mint', 'coral'])(
  '%s is legible on the lightest surface',
  name => {
    expect(calculateContrast(colors[name], colors.floating)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  },
);

it.each(ACCENTS)('dark text is legible on %s', (_name, color) => {
  expect(calculateContrast(colors.textOnAccent, color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it.each(ACCENTS)('%s is legible on its own tint', (_name, color) => {
  expect(calculateContrast(color, colors.page, TINT_OPACITY)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});

it('destructive text is legible on a sheet', () => {
  expect(calculateContrast(colors.redText, colors.raised)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
