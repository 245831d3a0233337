import { cleanText } from '@lutrin/lexicon';
import type { PartOfSpeech } from '@lutrin/lexicon';
import type { Lexicon } from '../lexicon/Lexicon';
import type { EditedLink } from '../lexicon/types';
import { getMainRegister } from './registers';
import type { Term, TermIndex } from './TermIndex';
import type { RelatedWord } from './types';

export function reportUnresolvedLinks(
  lexicon: Lexicon,
  reportDefect: (message: string) => void,
): void {
  for (const { edited } of lexicon.entries) {
    if (!edited) continue;
    const links = [
      ...edited.senses.flatMap(({ synonyms, antonyms }) => [...synonyms, ...antonyms]),
      ...edited.analogies.flatMap(({ words }) => words),
    ];
    for (const word of new Set(links.map((link) => link.word))) {
      if (lexicon.findLinkTarget(word)) continue;
      reportDefect(`${edited.fileName}: "${edited.lemma}" links to "${word}", which has no entry`);
    }
  }
}

/** Skips the links without an entry. Among homographs, takes the first that `isPreferred` accepts. */
export function resolveEditedLinks(
  links: EditedLink[],
  terms: TermIndex,
  partOfSpeech: PartOfSpeech | undefined,
  isPreferred: (term: Term) => boolean,
): RelatedWord[] {
  return links.flatMap(({ word, label }) => {
    const candidates = terms.findClosestTerms(word, partOfSpeech);
    const term = candidates.find(isPreferred) ?? candidates[0];
    if (!term) return [];
    const register = term.entry.isOffensive ? getMainRegister(term.entry) : label;
    return { term, text: cleanText(word), label: register, source: 'lutrin' as const };
  });
}
