import type { LexiconEntry } from '../../lexicon/types';
import { multiplyVectors } from '../MeaningIndex';
import type { WordVector } from '../MeaningIndex';
import type { Vocabulary } from '../types';
import type { AnalogyCollector } from './AnalogyCollector';
import type { MainSense } from './mainSenses';
import { THEMES } from './themes';

const CONFIDENCE = { genus: 0.55, domain: 0.65, keyword: 0.3 };
const MINIMUM_KEYWORD_WEIGHT = 0.28;
/** From this weight, a specific noun needs no other agreement with the definition. */
const DOMINANT_KEYWORD_WEIGHT = 0.5;
const MAXIMUM_SPECIFIC_DEFINITION_COUNT = 120;
const MAXIMUM_SPECIFIC_SENSE_COUNT = 4;
const MINIMUM_AGREEMENT = 0.13;
const MINIMUM_GENUS_AGREEMENT = 0.03;

/** A definition that starts with one of these does not name a kind of it. */
const FALSE_GENERA = new Set(
  `membre unité groupe famille variété race suite série absence manque étude pièce élément objet
  point côté bout portion morceau moitié quantité nombre ordre classe système moyen façon mode
  femme homme individu corps lieu endroit cas acte effet produit base tête pied tour coup champ
  ligne sujet titre début fin reste usage emploi mise prise perte excès défaut degré niveau spécialité signe société formation technique activité période collection fonction méthode procédé processus phénomène
  opération pratique situation propriété dispositif structure principe notion concept coupon
  capacité faculté tendance condition aspect position mesure valeur zone espace matière`.split(
    /\s+/,
  ),
);

/** A keyword is prominent in the definition, and is either specific or itself defined alike. */
function isKeyword(word: LexiconEntry, { vector }: MainSense, vocabulary: Vocabulary): boolean {
  const { terms, meanings } = vocabulary;
  const weight = vector.get(word.lemma) ?? 0;
  if (weight < MINIMUM_KEYWORD_WEIGHT || word.partOfSpeech === 'adverb') return false;
  if (FALSE_GENERA.has(word.lemma) || (word.edited && word.partOfSpeech !== 'noun')) return false;
  const term = terms.getTerm(word);
  const isSpecific =
    word.partOfSpeech === 'noun' &&
    term.senses.length <= MAXIMUM_SPECIFIC_SENSE_COUNT &&
    meanings.countSenses(word.lemma) <= MAXIMUM_SPECIFIC_DEFINITION_COUNT;
  if (isSpecific && weight >= DOMINANT_KEYWORD_WEIGHT) return true;
  return measureAgreement(word, vector, vocabulary) >= MINIMUM_AGREEMENT;
}

/** Compares the rest of a definition with the main senses of one of its words. */
function measureAgreement(
  word: LexiconEntry,
  vector: WordVector,
  { terms, meanings }: Vocabulary,
): number {
  const wordVector = meanings.getMainVector(terms.getTerm(word));
  return (
    multiplyVectors(vector, wordVector) -
    (vector.get(word.lemma) ?? 0) * (wordVector.get(word.lemma) ?? 0)
  );
}

/** Gluten is defined as a "réseau", but not in the sense that a reader of "réseau" has in mind. */
function isMeantInMainSense(
  genus: LexiconEntry,
  { vector }: MainSense,
  vocabulary: Vocabulary,
): boolean {
  const senseCount =
    genus.edited?.senses.length ?? vocabulary.terms.getTerm(genus).senses.length / 2;
  return senseCount <= 1 || measureAgreement(genus, vector, vocabulary) >= MINIMUM_GENUS_AGREEMENT;
}

function findGenus({ term, sense }: MainSense, words: LexiconEntry[]): LexiconEntry | undefined {
  const [word] = words.filter(({ lemma }) => !/^(?:petit|grand|gros)$/.test(lemma));
  if (term.entry.partOfSpeech !== 'noun' || word?.partOfSpeech !== 'noun') return undefined;
  const text = sense.definition
    .toLowerCase()
    .replace(/^(?:petite?|grande?|gros(?:se)?|(?:sorte|espèce|variété|type) d(?:e|’))\s?/, '');
  return text.startsWith(`${word.lemma} `) && !FALSE_GENERA.has(word.lemma) ? word : undefined;
}

/** Links each word to the genus, the subject field and the keywords of its first definition. */
export function addDefinitionAnalogies(
  collector: AnalogyCollector,
  vocabulary: Vocabulary,
  mainSenses: MainSense[],
): void {
  const { terms, definitions } = vocabulary;
  for (const mainSense of mainSenses) {
    const { term, sense, vector, domain, source } = mainSense;
    const words = definitions.listWords(sense);
    const genus = findGenus(mainSense, words);
    if (genus && isMeantInMainSense(genus, mainSense, vocabulary)) {
      collector.addPair(term, terms.getTerm(genus), [THEMES.genera, THEMES.kinds], {
        confidence: CONFIDENCE.genus,
        source,
      });
    }
    if (domain) {
      collector.addPair(term, terms.getTerm(domain), [THEMES.domain, THEMES.vocabulary], {
        confidence: CONFIDENCE.domain,
        source,
      });
    }
    for (const word of words.filter((candidate) => isKeyword(candidate, mainSense, vocabulary))) {
      const confidence = CONFIDENCE.keyword + (vector.get(word.lemma) ?? 0) / 6;
      collector.addPair(term, terms.getTerm(word), [], { confidence, source });
    }
  }
}
