import type { PartOfSpeech } from '@lutrin/lexicon';

/** The first matching ending applies. Adjectives with another ending get no feminine. */
const FEMININE_ENDINGS: [RegExp, string][] = [
  [/(ien|éen|on)$/, '$1ne'],
  [/(el|eil)$/, '$1le'],
  [/eux$/, 'euse'],
  [/if$/, 'ive'],
  [/ier$/, 'ière'],
  [/ateur$/, 'atrice'],
  [/(é|al|ant|ent|ain|in|ais|ois|ard|u)$/, '$1e'],
];

function pluralizeWord(word: string, partOfSpeech: PartOfSpeech): string {
  if (/[sxz]$/.test(word)) return word;
  if (/(?:au|eu)$/.test(word)) return `${word}x`;
  return partOfSpeech === 'adjective' && word.endsWith('al')
    ? word.replace(/al$/, 'aux')
    : `${word}s`;
}

/** Returns the regular inflections of a one-word noun or adjective that no lexicon lists. */
export function listRegularForms(lemma: string, partOfSpeech: PartOfSpeech): string[] {
  if (!/^\p{L}\p{Ll}{2,}$/u.test(lemma)) return [];
  if (partOfSpeech === 'noun') return [pluralizeWord(lemma, partOfSpeech)];
  if (partOfSpeech !== 'adjective') return [];
  const ending = FEMININE_ENDINGS.find(([pattern]) => pattern.test(lemma));
  const feminine = ending && lemma.replace(...ending);
  return [pluralizeWord(lemma, partOfSpeech), ...(feminine ? [feminine, `${feminine}s`] : [])];
}
