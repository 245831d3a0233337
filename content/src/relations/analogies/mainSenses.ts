import { abbreviateRegister } from '../../lexicon/labels';
import type { Lexicon } from '../../lexicon/Lexicon';

import type { LexiconEntry, LexiconSense } from '../../lexicon/types';
import type { SourceName } from '../../sources/types';
import type { WordVector } from '../MeaningIndex';
import { isGroupName } from '../registers';
import type { Term } from '../TermIndex';
import type { Vocabulary } from '../types';

/** Nouns among the labels that name no subject field. */
const USAGE_LABEL_PATTERN =
  /^(?:figuré|pronominal|néologisme|intransitif|transitif|courant|collectif|didactique|technique|ironique|histoire|métier|faux anglicisme|impersonnel|absolu|transitude|sexualité|indénombrable|dénombrable|invariable|pluriel|singulier|poétique|mort|famille|illégalité|faux proverbe|géographie|cartographie|cynologie|anthropologie|contrat)$/;
/** Such a definition describes the word, not the thing. */
const METALINGUISTIC_PATTERN =
  /^(?:Synonyme|Variante|Autre (?:nom|orthographe)|Ancienne orthographe|Abréviation|Sigle|Habitante?|Relatif à \p{Lu})|, (?:une )?commune /u;

export interface MainSense {
  term: Term;
  sense: LexiconSense;
  vector: WordVector;
  /** The entry of the sense's subject field, such as "marine". */
  domain: LexiconEntry | undefined;
  source: SourceName;
}

function findDomain({ labels }: LexiconSense, lexicon: Lexicon): LexiconEntry | undefined {
  return labels
    .filter((label) => !USAGE_LABEL_PATTERN.test(label) && !abbreviateRegister([label]))
    .flatMap((label) => lexicon.findByLemma(label, 'noun'))[0];
}

/** The definition of an idiom or of a figurative use is a paraphrase, whose words are incidental. */
function isIdiomatic({ kind, partOfSpeech }: LexiconEntry, { labels }: LexiconSense): boolean {
  return (
    (kind === 'expression' && partOfSpeech !== 'noun') ||
    labels.some((label) => /^(?:figuré|argot)$/.test(label))
  );
}

/** Returns the first sense of each word: a link through a minor sense reads as an error. */
export function listMainSenses({ terms, lexicon, meanings }: Vocabulary): MainSense[] {
  return lexicon.entries.flatMap((entry) => {
    const term = terms.getTerm(entry);
    const [sense] = term.senses;
    const source = entry.edited ? 'lutrin' : entry.sections[0]?.source;
    if (!sense || !source || entry.partOfSpeech === 'properNoun') return [];
    if (
      sense.isOffensive ||
      isGroupName(entry) ||
      isIdiomatic(entry, sense) ||
      METALINGUISTIC_PATTERN.test(sense.definition)
    )
      return [];
    return {
      term,
      sense,
      vector: meanings.createSenseVector(sense),
      domain: findDomain(sense, lexicon),
      source,
    };
  });
}
