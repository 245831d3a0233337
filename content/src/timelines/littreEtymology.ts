import type { Lexicon } from '../lexicon/Lexicon';
import { modernizeText } from '../littre/modernizeText';

const ABBREVIATIONS: Record<string, string> = {
  lat: 'latin',
  ital: 'italien',
  espagn: 'espagnol',
  esp: 'espagnol',
  portug: 'portugais',
  provenç: 'provençal',
  prov: 'provençal',
  catal: 'catalan',
  allem: 'allemand',
  all: 'allemand',
  angl: 'anglais',
  holl: 'hollandais',
  anc: 'ancien',
  franç: 'français',
  génev: 'genevois',
  bourguig: 'bourguignon',
  norm: 'normand',
  pic: 'picard',
  dimin: 'diminutif',
  voy: 'voir',
};
const MIN_LENGTH = 12;
const MAX_LENGTH = 300;
/** The digital edition drops Greek words, and leaves "du grec, écrire" or a stray comma. */
const UNREADABLE_PATTERN =
  /grec|^Voir |\p{L}\. \p{Ll}|\p{Lu}{2}|\p{Lu}\.|[\d…<>]| ,|,,|ce mot|le précédent|le suivant/u;

function expandAbbreviation(match: string, word: string): string {
  const expansion = ABBREVIATIONS[word.toLowerCase()];
  if (!expansion) return match;
  return word.charAt(0) + expansion.slice(1);
}

/** Returns null when `source` is only a cross-reference, or too technical or damaged to show. */
export function formatLittreEtymology(source: string, lexicon: Lexicon): string | null {
  const text = modernizeText(source)
    .replace(/ \(voy\. [^)]*\)/g, '')
    .replace(/(\p{L}+)\./gu, expandAbbreviation)
    .replace(/suffixe (?=\p{Ll}+\b)/u, 'suffixe -')
    .replace(/\.?$/, '.');
  // Littré gives the base of a derivative without any introduction.
  const [, base = '', remainder = ''] =
    /^(\p{L}+)(\.|, et le suffixe -\p{L}+\.)$/u.exec(text) ?? [];
  if (base) {
    const word = base.toLowerCase();
    return lexicon.findByForm(word).length > 0
      ? `Dérivé du mot ${word}${remainder.replace(', et', ', avec')}`
      : null;
  }
  const namesLanguage =
    /^(?:Latin|Bas-latin|Italien|Espagnol|Portugais|Allemand|Anglais|Arabe|Ancien|Du|De|Dérivé|Diminutif|Mot|Nom|Ainsi)\b/.test(
      text,
    );
  const hasReadableLength = text.length >= MIN_LENGTH && text.length <= MAX_LENGTH;
  return namesLanguage && hasReadableLength && !UNREADABLE_PATTERN.test(text) ? text : null;
}
