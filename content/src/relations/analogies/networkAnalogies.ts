import type { PartOfSpeech } from '@lutrin/lexicon';
import { multiplyVectors } from '../MeaningIndex';
import type { NetworkLink, NetworkRelation, NetworkWord } from '../networks/types';
import { isGroupName } from '../registers';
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
  /** The theme of the origin under the target. */
  backwardTheme?: string;
}

const NOUNS = { origin: 'noun', target: 'noun' } as const;
const RULES: Partial<Record<NetworkRelation, RelationRule>> = {
  hypernym: { ...NOUNS, theme: THEMES.genera, backwardTheme: THEMES.kinds },
  hyponym: { ...NOUNS, theme: THEMES.kinds, backwardTheme: THEMES.genera },
  part: { ...NOUNS, theme: THEMES.parts },
  whole: NOUNS,
  location: { target: 'noun', theme: THEMES.places },
  content: { ...NOUNS, theme: THEMES.contents, backwardTheme: THEMES.places },
  action: { origin: 'noun', target: 'verb' },
  agent: { origin: 'verb', target: 'noun', theme: THEMES.subjects },
  patient: { origin: 'verb', target: 'noun', theme: THEMES.objects },
  instrument: { target: 'noun', theme: THEMES.instruments },
  quality: { origin: 'noun', target: 'adjective' },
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
const MINIMUM_SIMILARITY = 0.12;
const MINIMUM_RELIABLE_SIMILARITY = 0.02;
const CONFIDENCE = { typed: 0.75, untyped: 0.55, backwardPenalty: 0.15 };

function findTerm(
  word: NetworkWord,
  partOfSpeech: PartOfSpeech | undefined,
  { terms }: Vocabulary,
): Term | undefined {
  const [term] = terms.findTerms(word.text, word.partOfSpeech ?? partOfSpeech);
  if (!term || GENERIC_WORDS.has(term.text) || isGroupName(term.entry)) return undefined;
  return (partOfSpeech ?? term.entry.partOfSpeech) === term.entry.partOfSpeech ? term : undefined;
}

/** Returns how much the definitions of two terms agree, or name one another. */
function measureAgreement(first: Term, second: Term, { meanings }: Vocabulary): number {
  const firstVector = meanings.getTermVector(first);
  const secondVector = meanings.getTermVector(second);
  return (
    multiplyVectors(firstVector, secondVector) +
    (firstVector.get(second.entry.lemma) ?? 0) +
    (secondVector.get(first.entry.lemma) ?? 0)
  );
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
    const agreement = measureAgreement(origin, target, vocabulary);
    if (agreement < (link.isReliable ? MINIMUM_RELIABLE_SIMILARITY : MINIMUM_SIMILARITY)) continue;
    const { source } = link;
    const confidence =
      (rule.theme && link.isReliable ? CONFIDENCE.typed : CONFIDENCE.untyped) +
      Math.min(agreement, 1) / 10;
    collector.addAnalogy(origin.entry, {
      term: target,
      theme: rule.theme ?? selectThemeByCategory(origin.entry, target.entry),
      confidence,
      source,
    });
    collector.addAnalogy(target.entry, {
      term: origin,
      theme: rule.backwardTheme ?? selectThemeByCategory(target.entry, origin.entry),
      confidence: confidence - CONFIDENCE.backwardPenalty,
      source,
    });
  }
}
