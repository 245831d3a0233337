import type { PartOfSpeech } from '@lutrin/lexicon';
import { isFunctionWord } from '../lexicon/categories';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LexiconEntry } from '../lexicon/types';

const TOKEN_PATTERN = /aujourd’hui|quelqu’une?|\p{L}+(?:-\p{L}+)*’?/gu;
const NOUN_MARKER_PATTERN =
  /^(?:l[ea’]|les|une?|des?|d’|du|aux?|à|en|[mts](?:on|a|es)|leurs?|[nv]o(?:tre|s)|cet?|cette|ces|sans|sur|sous|par|dans|avec|pour)$/;
const VERB_MARKER_PATTERN = /^(?:[smtnj][e’]|ils?|on|elles?|tu|qui|y|ça|lui|c’)$/;
const PREPOSITION_PATTERN = /^(?:de|d’|à|sans|pour|en)$/;
/** Grammatical words that the lexicon lists as adverbs or content words. */
const MINOR_TOKEN_PATTERN =
  /^(?:\p{L}+’|ne|pas|plus|y|en|si|comme|tout|toute|tous|toutes|très|quelqu’une?|quelque|est|sont|a|ont|soit|son|ton|une?|là|ça|non)$/u;
/** These verbs are a main word only at the start of a verbal expression. */
const SUPPORT_VERBS = ['être', 'avoir', 'faire', 'falloir', 'pouvoir'];
/** Zipf scale: the context does not make an unlikely reading win. */
const MAXIMUM_FREQUENCY_GAP = 2.5;

function predictPartOfSpeech(
  expression: LexiconEntry,
  previousToken: string | undefined,
  previousWord: LexiconEntry | undefined,
): PartOfSpeech | undefined {
  if (previousToken === undefined) return expression.partOfSpeech;
  if (VERB_MARKER_PATTERN.test(previousToken)) return 'verb';
  if (NOUN_MARKER_PATTERN.test(previousToken)) return 'noun';
  if (previousWord?.partOfSpeech === 'noun') return 'adjective';
  return previousWord?.partOfSpeech === 'adjective' ? 'noun' : undefined;
}

function isListedUnder(expression: LexiconEntry, { links }: LexiconEntry): boolean {
  return [links?.expressions, links?.proverbs].some((list) =>
    list?.some(({ word }) => word === expression.lemma),
  );
}

function selectWord(
  token: string,
  candidates: LexiconEntry[],
  partOfSpeech: PartOfSpeech | undefined,
): LexiconEntry | undefined {
  const [first] = candidates;
  const predicted = candidates.find((entry) => entry.partOfSpeech === partOfSpeech);
  const gap = (first?.forms.get(token) ?? 0) - (predicted?.forms.get(token) ?? -Infinity);
  return gap <= MAXIMUM_FREQUENCY_GAP ? predicted : first;
}

/** Returns the entries under which `expression` is listed. */
export function findMainWords(expression: LexiconEntry, lexicon: Lexicon): LexiconEntry[] {
  const tokens = (expression.lemma.match(TOKEN_PATTERN) ?? []).flatMap((token) =>
    lexicon.findByForm(token).length > 0 ? token : token.split('-'),
  );
  const mainWords = new Set<LexiconEntry>();
  const minorWords = new Set<LexiconEntry>();
  let word: LexiconEntry | undefined;
  for (const [index, token] of tokens.entries()) {
    const previousToken = tokens[index - 1];
    const homographs = lexicon.findByForm(token);
    const listing =
      homographs.length > 1 ? homographs.filter((entry) => isListedUnder(expression, entry)) : [];
    const candidates = listing.length > 0 ? listing : homographs;
    const isInfinitive =
      candidates[0]?.partOfSpeech === 'verb' &&
      candidates[0].lemma === token &&
      PREPOSITION_PATTERN.test(previousToken ?? '');
    const partOfSpeech = isInfinitive
      ? 'verb'
      : predictPartOfSpeech(expression, previousToken, word);
    const isMinor =
      MINOR_TOKEN_PATTERN.test(token) || (homographs[0] && isFunctionWord(homographs[0]));
    // "faire les cent pas", "avoir le bon ton": after an article, the homograph is the noun.
    const isNoun = listing.length > 0 && index === tokens.length - 1 && partOfSpeech === 'noun';
    word = isMinor && !isNoun ? homographs[0] : selectWord(token, candidates, partOfSpeech);
    if (!word || word === expression) continue;
    const isSupportVerb =
      word.partOfSpeech === 'verb' && SUPPORT_VERBS.includes(word.lemma) && index > 1;
    ((isMinor && !isNoun) || isSupportVerb ? minorWords : mainWords).add(word);
  }
  // "en plus" or "tout à fait" has only grammatical words.
  return [...(mainWords.size > 0 ? mainWords : minorWords)];
}
