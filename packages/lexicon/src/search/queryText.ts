export const MAX_QUERY_LENGTH = 200;

const SURROUNDING_PUNCTUATION_PATTERN = /^[\s«»“”"’()…,;:.!?]+|[\s«»“”"()…,;:.!?]+$/g;
const ARTICLE_PATTERN = /^(?:(?:le|la|les|un|une|des|du|de) |[ld]’ ?)+(?=\S)/i;
const PRONOUN_PATTERN =
  /^(?:(?:que|je|tu|ils?|elles?|on|nous|vous|ne|me|te|se|en|y) |(?:qu|[jnmtsc])’ ?)+(?=\S)/i;

export interface WordQuery {
  text: string;
  /** What a removed pronoun or article announces. */
  expected: 'verb' | 'noun' | null;
}

export function hasWildcard(text: string): boolean {
  return /[*?]/.test(text);
}

export function hasAlphanumeric(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function trimPunctuation(text: string): string {
  return text.replace(SURROUNDING_PUNCTUATION_PATTERN, '');
}

/** Splits at everything but letters and digits, so that no word holds FTS5 syntax. */
export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the key that "porte-monnaie", "porte monnaie" and "portemonnaie" share. */
export function removeSeparators(normalized: string): string {
  return normalized.replace(/[ ’.,!-]/g, '');
}

/** Removes the leading pronouns and articles of a cleaned text, and never its last word. */
export function stripLeadingFunctionWords(text: string): WordQuery {
  const withoutPronouns = text.replace(PRONOUN_PATTERN, '');
  const stripped = withoutPronouns.replace(ARTICLE_PATTERN, '');
  if (withoutPronouns !== text) return { text: stripped, expected: 'verb' };
  return { text: stripped, expected: stripped === text ? null : 'noun' };
}
