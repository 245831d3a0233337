const NO_BREAK_SPACE = '\u00a0';
/** Matches every text that a spacing rule changes. */
const SPACED_SIGN_PATTERN = /[«»:;!?%]|\d \d/;

/** Applies French apostrophes, ellipses and no-break spaces to plain text. */
export function applyFrenchTypography(text: string): string {
  const typesetText = text.replace(/['ʼ]/g, '’').replace(/\.\.\./g, '…');
  if (!SPACED_SIGN_PATTERN.test(typesetText)) return typesetText;
  return typesetText
    .replace(/«[ \u00a0\u202f]*/g, `«${NO_BREAK_SPACE}`)
    .replace(/[ \u00a0\u202f]*»/g, `${NO_BREAK_SPACE}»`)
    .replace(/[ \u202f]+([:;!?%])/g, `${NO_BREAK_SPACE}$1`)
    .replace(/[:;!?](?<=\p{L}.)(?= |$)/gu, `${NO_BREAK_SPACE}$&`)
    .replace(/(\d) (?=\d{3}(?!\d))/g, `$1${NO_BREAK_SPACE}`);
}
