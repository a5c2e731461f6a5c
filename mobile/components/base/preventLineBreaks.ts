const NO_BREAK_SPACE = '\u00a0';

/** Returns `text` with spaces at which a line cannot break, so that it wraps as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}
