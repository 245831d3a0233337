const NO_BREAK_SPACE = '\u00a0';

/** Applies French apostrophes, ellipses and no-break spaces to plain text. */
export function applyFrenchTypography(text: string): string {
  return text
    .replace(/['ʼ]/g, '’')
    .replace(/\.\.\./g, '…')
    .replace(/«[ \u00a0\u202f]*/g, `«${NO_BREAK_SPACE}`)
    .replace(/[ \u00a0\u202f]*»/g, `${NO_BREAK_SPACE}»`)
    .replace(/[ \u202f]+([:;!?%])/g, `${NO_BREAK_SPACE}$1`)
    .replace(/(\p{L})([:;!?])(?= |$)/gu, `$1${NO_BREAK_SPACE}$2`)
    .replace(/(\d) (?=\d{3}(?!\d))/g, `$1${NO_BREAK_SPACE}`);
}
