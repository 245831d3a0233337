import { abbreviateRegister } from '../../lexicon/labels';
import type { Lexicon } from '../../lexicon/Lexicon';
import { isMarginal } from '../../lexicon/rankSenses';
import type { LexiconEntry, LexiconSense } from '../../lexicon/types';
import type { SourceName } from '../../sources/types';
import type { Term } from '../TermIndex';
import type { Vocabulary } from '../types';

const MAXIMUM_SENSE_COUNT = 2;
/** Nouns among the labels that name no subject field. */
const USAGE_LABEL_PATTERN =
  /^(?:figuré|pronominal|néologisme|intransitif|transitif|courant|collectif|didactique|technique|ironique|histoire|métier|faux anglicisme|impersonnel|absolu|transitude|sexualité)$/;
/** Such a definition describes the word, not the thing. */
const METALINGUISTIC_PATTERN =
  /^(?:Synonyme|Variante|Autre (?:nom|orthographe)|Ancienne orthographe|Abréviation|Sigle|Habitante?|Relatif à \p{Lu})|, (?:une )?commune /u;

export interface MainSense {
  term: Term;
  sense: LexiconSense;
  isFirst: boolean;
  /** The entry of the sense's subject field, such as "marine". */
  domain: LexiconEntry | undefined;
  source: SourceName;
}

function findDomain({ labels }: LexiconSense, lexicon: Lexicon): LexiconEntry | undefined {
  return labels
    .filter((label) => !USAGE_LABEL_PATTERN.test(label) && !abbreviateRegister([label]))
    .flatMap((label) => lexicon.findByLemma(label, 'noun'))[0];
}

/** Returns the first senses of each word: a link through a minor sense reads as an error. */
export function listMainSenses({ terms, lexicon }: Vocabulary): MainSense[] {
  return lexicon.entries.flatMap((entry) => {
    const term = terms.getTerm(entry);
    const source = entry.edited ? 'lutrin' : entry.sections[0]?.source;
    if (!source || entry.partOfSpeech === 'properNoun') return [];
    return term.senses
      .slice(0, Math.min(MAXIMUM_SENSE_COUNT, entry.edited?.senses.length ?? Infinity))
      .map((sense, index) => ({
        term,
        sense,
        isFirst: index === 0,
        domain: findDomain(sense, lexicon),
        source,
      }))
      .filter(
        ({ sense, isFirst }) =>
          !sense.isOffensive &&
          !METALINGUISTIC_PATTERN.test(sense.definition) &&
          (isFirst || !isMarginal(sense)),
      );
  });
}
