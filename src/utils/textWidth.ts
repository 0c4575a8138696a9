import {
  AVERAGE_GLYPH_WIDTH_EM,
  TEXT_STYLES,
  type TextVariant,
} from '../config/theme';

/** Estimates the width below which `text` would break inside a word, at the default text size. */
export function estimateLongestWordWidth(
  text: string,
  variant: TextVariant,
): number {
  const maxWordLength = Math.max(...text.split(' ').map(word => word.length));
  return maxWordLength * TEXT_STYLES[variant].fontSize * AVERAGE_GLYPH_WIDTH_EM;
}
