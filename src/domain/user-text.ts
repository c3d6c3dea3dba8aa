const LINE_BREAKS_AND_TABS = /[\t-\r\u2028\u2029]+/g;
const ZERO_WIDTH_SPACES = /\u200B/g;

/** Returns `text` as one line, without zero-width spaces or surrounding whitespace. */
export function trimName(text: string): string {
  return text.replace(ZERO_WIDTH_SPACES, '').replace(LINE_BREAKS_AND_TABS, ' ').trim();
}
