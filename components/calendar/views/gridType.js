// Seven days must fit side by side, so in narrow columns text grows less than the user asked.
// The day view and a day's list have it at full size.
const ALWAYS_FITS = 1.3;
const WIDTH_PER_SCALE = 72;

export const scaleIn = (width, fontScale) => Math.min(fontScale, Math.max(ALWAYS_FITS, width / WIDTH_PER_SCALE));

export const typeAt = (scale, fontSize, lineHeight) => ({
    fontSize: fontSize * scale,
    lineHeight: Math.round(lineHeight * scale),
});
