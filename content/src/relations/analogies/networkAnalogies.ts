import type { PartOfSpeech } from '@lutrin/lexicon';
import { multiplyVectors } from '../MeaningIndex';
import type { NetworkLink, NetworkRelation, NetworkWord } from '../networks/types';

import type { Term } from '../TermIndex';
import type { Vocabulary } from '../types';
import type { AnalogyCollector } from './AnalogyCollector';
import { selectThemeByCategory, THEMES } from './themes';

interface RelationRule {
  /** Absent: any category. */
  origin?: PartOfSpeech;
  target?: PartOfSpeech;
  /** Absent: by the category of the word. */
  theme?: string;
  /** The theme of the origin under the target. Absent: by category. */
  backwardTheme?: string;
  /** A table is "rond", but so are too many things to be listed under "rond". */
  isOneWay?: boolean;
}

const NOUNS = { origin: 'noun', target: 'noun' } as const;
const RULES: Partial<Record<NetworkRelation, RelationRule>> = {
  hypernym: { ...NOUNS, theme: THEMES.genera, backwardTheme: THEMES.kinds },
  hyponym: { ...NOUNS, theme: THEMES.kinds, backwardTheme: THEMES.genera },
  part: { ...NOUNS, theme: THEMES.parts },
  whole: NOUNS,
  location: { origin: 'noun', target: 'noun', theme: THEMES.places, isOneWay: true },
  content: { ...NOUNS, theme: THEMES.contents, backwardTheme: THEMES.places },
  action: { origin: 'noun', target: 'verb', isOneWay: true },
  agent: { origin: 'verb', target: 'noun', theme: THEMES.subjects, isOneWay: true },
  patient: { origin: 'verb', target: 'noun', theme: THEMES.objects },
  instrument: { target: 'noun', theme: THEMES.instruments },
  quality: { origin: 'noun', target: 'adjective', isOneWay: true },
  cause: {},
  effect: {},
  domain: { target: 'noun' },
  association: {},
};

/** Players link these to anything, often through a stereotype. */
const GENERIC_WORDS = new Set(
  `homme femme fille garçon enfant personne individu humain gens quelqu’un chose objet lieu truc
  être corps père mère ami action vie monde organisme eucaryote vertébré`.split(/\s+/),
);
const MINIMUM_SIMILARITY = 0.17;
const MINIMUM_RELIABLE_SIMILARITY = 0.11;
const CONFIDENCE = { typed: 0.7, untyped: 0.5 };

function findTerm(
  word: NetworkWord,
  partOfSpeech: PartOfSpeech | undefined,
  { terms }: Vocabulary,
): Term | undefined {
  const [term] = terms.findTerms(word.text, word.partOfSpeech ?? partOfSpeech);
  if (!term || GENERIC_WORDS.has(term.text)) return undefined;
  return (partOfSpeech ?? term.entry.partOfSpeech) === term.entry.partOfSpeech ? term : undefined;
}

/** Keeps the links that the definitions corroborate. */
export function addNetworkAnalogies(
  collector: AnalogyCollector,
  vocabulary: Vocabulary,
  links: NetworkLink[],
): void {
  for (const link of links) {
    const rule = RULES[link.relation];
    const origin = rule && findTerm(link.origin, rule.origin, vocabulary);
    const target = origin && findTerm(link.target, rule.target, vocabulary);
    if (!target) continue;
    const { meanings } = vocabulary;
    const originVector = link.isReliable
      ? meanings.getTermVector(origin)
      : meanings.getMainVector(origin);
    const targetVector = link.isReliable
      ? meanings.getTermVector(target)
      : meanings.getMainVector(target);
    const mentionWeight =
      (originVector.get(target.entry.lemma) ?? 0) + (targetVector.get(origin.entry.lemma) ?? 0);
    const agreement = multiplyVectors(originVector, targetVector) + mentionWeight;
    if (agreement < (link.isReliable ? MINIMUM_RELIABLE_SIMILARITY : MINIMUM_SIMILARITY)) continue;
    // Players often mistake the type of a link between two related words.
    const isTyped =
      rule.theme !== undefined && link.isReliable && (mentionWeight > 0 || rule.isOneWay);
    const { source } = link;
    const confidence =
      (isTyped ? CONFIDENCE.typed : CONFIDENCE.untyped) + Math.min(agreement, 1) / 10;
    const themes = isTyped ? [rule.theme, rule.backwardTheme] : [];
    if (rule.isOneWay) {
      const theme = themes[0] ?? selectThemeByCategory(origin.entry, target.entry);
      collector.addAnalogy(origin.entry, { term: target, theme, confidence, source });
    } else collector.addPair(origin, target, themes, { confidence, source });
  }
}
