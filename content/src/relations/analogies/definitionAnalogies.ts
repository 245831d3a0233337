import type { LexiconEntry } from '../../lexicon/types';
import type { Vocabulary } from '../types';
import type { AnalogyCollector } from './AnalogyCollector';
import type { MainSense } from './mainSenses';
import { selectThemeByCategory, THEMES } from './themes';

const CONFIDENCE = { genus: 0.7, domain: 0.65, keyword: 0.3 };
const MINIMUM_KEYWORD_WEIGHT = 0.33;
/** A word with more senses may be used in any of them. */
const MAXIMUM_KEYWORD_SENSE_COUNT = { noun: 6, other: 2 };

/** A definition that starts with one of these does not name a kind of it. */
const FALSE_GENERA = new Set(
  `membre unité groupe famille variété race suite série absence manque étude pièce élément objet
  point côté bout portion morceau moitié quantité nombre ordre classe système moyen façon mode
  femme homme individu corps lieu endroit cas acte effet produit base tête pied tour coup champ
  ligne sujet titre début fin reste usage emploi mise prise perte excès défaut degré niveau`.split(
    /\s+/,
  ),
);

function isUnambiguous(word: LexiconEntry, { terms }: Vocabulary): boolean {
  const senseCount = word.edited?.senses.length ?? terms.getTerm(word).senses.length;
  const { noun, other } = MAXIMUM_KEYWORD_SENSE_COUNT;
  if (word.partOfSpeech === 'adverb' || (word.edited && word.partOfSpeech !== 'noun')) return false;
  return senseCount <= (word.partOfSpeech === 'noun' ? noun : other) / (word.edited ? 2 : 1);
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
  const { terms, definitions, meanings } = vocabulary;
  for (const mainSense of mainSenses.filter(({ isFirst }) => isFirst)) {
    const { term, sense, domain, source } = mainSense;
    const addPair = (
      word: LexiconEntry,
      theme: string,
      backwardTheme: string,
      confidence: number,
    ): void => {
      collector.addAnalogy(term.entry, { term: terms.getTerm(word), theme, confidence, source });
      collector.addAnalogy(word, { term, theme: backwardTheme, confidence, source });
    };
    const words = definitions.listWords(sense);
    const genus = findGenus(mainSense, words);
    if (genus) addPair(genus, THEMES.genera, THEMES.kinds, CONFIDENCE.genus);
    if (domain) addPair(domain, THEMES.domain, THEMES.vocabulary, CONFIDENCE.domain);
    const vector = meanings.createSenseVector(sense);
    for (const word of words) {
      const weight = vector.get(word.lemma) ?? 0;
      if (
        weight < MINIMUM_KEYWORD_WEIGHT ||
        FALSE_GENERA.has(word.lemma) ||
        !isUnambiguous(word, vocabulary)
      )
        continue;
      addPair(
        word,
        selectThemeByCategory(term.entry, word),
        selectThemeByCategory(word, term.entry),
        CONFIDENCE.keyword + weight / 5,
      );
    }
  }
}
