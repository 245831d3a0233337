export const MAX_QUERY_LENGTH = 200;

const SURROUNDING_PUNCTUATION_PATTERN = /^[\s«»“”"’()…,;:.!?]+|[\s«»“”"()…,;:.!?]+$/g;
const ARTICLE_PATTERN = /^(?:(?:le|la|les|un|une|des|du|de) |[ld]’ ?)+(?=\S)/i;
const PRONOUN_PATTERN =
  /^(?:(?:que|je|tu|ils?|elles?|on|nous|vous|ne|me|te|se|en|y) |(?:qu|[jnmtsc])’ ?)+(?=\S)/i;

export interface StrippedQuery {
  text: string;
  /** True after a pronoun, which only a verb can follow. */
  prefersVerb: boolean;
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

/** Removes the leading pronouns and articles of a cleaned text, and never its last word. */
export function stripLeadingFunctionWords(text: string): StrippedQuery {
  const withoutPronouns = text.replace(PRONOUN_PATTERN, '');
  return {
    text: withoutPronouns.replace(ARTICLE_PATTERN, ''),
    prefersVerb: withoutPronouns !== text,
  };
}
