import type { QuotedWord } from './words';

const MIN_LENGTH = 20;
const MAX_LENGTH = 420;
const IDEAL_LENGTH = 100;
const RARE_WORD_FREQUENCY = 3;
const PENALTIES = {
  unknownWord: 25,
  rareWord: 10,
  digit: 20,
  omission: 45,
  fragment: 70,
  verse: 15,
  stereotype: 90,
};
const STEREOTYPE_PATTERN = /\b(?:[ld]es|aux) femmes\b|\b(?:le|du|beau) sexe\b/i;
const RESIDUE_PATTERN = /[{}<>|_*#=\\]|https?:/;

function rateWord({ profile }: QuotedWord): number {
  const frequency = profile.entries[0]?.frequency;
  if (frequency === undefined) return PENALTIES.unknownWord;
  return frequency < RARE_WORD_FREQUENCY ? PENALTIES.rareWord : 0;
}

/** Returns 0 for a whole sentence of medium length in common words, or null for an unusable text. */
export function computeReadingPenalty(text: string, words: QuotedWord[]): number | null {
  if (text.length < MIN_LENGTH || text.length > MAX_LENGTH || RESIDUE_PATTERN.test(text))
    return null;
  // A single letter or "qu" is an elided word, which the lexicon lists with its apostrophe.
  const fullWords = words.filter((word) => text[word.start + word.text.length] !== '’');
  return (
    Math.abs(text.length - IDEAL_LENGTH) / 3 +
    fullWords.reduce((sum, word) => sum + rateWord(word), 0) +
    (/\/ |\n/.test(text) ? PENALTIES.verse : 0) +
    (STEREOTYPE_PATTERN.test(text) ? PENALTIES.stereotype : 0) +
    (/\d/.test(text) ? PENALTIES.digit : 0) +
    (/[[…]/.test(text) ? PENALTIES.omission : 0) +
    (/^\p{Lu}.*[.!?]$/u.test(text) ? 0 : PENALTIES.fragment)
  );
}
