import { removeCircumflex } from '@lutrin/lexicon';

/** Splits `text` on whitespace. A verb with î or û is also listed in its 1990 spelling. */
export function parseVerbList(text: string): ReadonlySet<string> {
  const infinitives = text.trim().split(/\s+/);
  return new Set([...infinitives, ...infinitives.map(removeCircumflex)]);
}
