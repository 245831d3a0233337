import upperFirst from 'lodash/upperFirst';
import type { PartOfSpeech } from '@lutrin/lexicon';
import { abbreviateRegister } from './labels';
import { isMarginal } from './rankSenses';
import { listSenses } from './sections';
import { OFFENSIVE_WORD_PATTERN } from './sensitiveWords';
import type { LexiconEntry, LexiconSense, RatedEntry } from './types';

const COMMON_FREQUENCY = 3.7;
const RARE_FREQUENCY = 2.5;
const SHORT_DEFINITION_LENGTH = 160;
const ASIDE_PATTERN = /^\([^()]*\) (?=\p{Lu})|(?<=\.) (?:— )?(?:Note d’usage|Note\s:|Voir ).*/gu;
const CONTENT_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective', 'verb', 'adverb'];

function isOffensiveEntry(entry: RatedEntry, senses: LexiconSense[]): boolean {
  if (entry.partOfSpeech === 'properNoun') return false;
  if (entry.edited) return entry.edited.senses[0]?.isOffensive ?? false;
  const offensiveCount = senses.filter((sense) => sense.isOffensive).length;
  // "crisser" is neutral, although most of its senses are Québec swear words.
  const isMostlyOffensive =
    offensiveCount * 2 > senses.length && abbreviateRegister(senses[0]?.labels ?? []) !== null;
  return (
    Boolean(senses[0]?.isOffensive) || isMostlyOffensive || OFFENSIVE_WORD_PATTERN.test(entry.lemma)
  );
}

/** Keeps the first sentence, or failing that the first clause, of a long definition. */
function shortenDefinition(definition: string): string {
  if (definition.length <= SHORT_DEFINITION_LENGTH) return definition;
  const sentence = /^.{15,}?(?:\p{L}{4}|[»)])\.(?= \p{Lu})/u.exec(definition)?.[0] ?? definition;
  const clause =
    sentence.length > SHORT_DEFINITION_LENGTH
      ? /^[^(«]{40,}?(?=\u00a0[;:])/.exec(sentence)?.[0]
      : undefined;
  return clause ? `${clause}.` : sentence;
}

function selectShortDefinition(senses: LexiconSense[], isOffensive: boolean): string {
  // A definition that ends with a colon only introduces its sub-senses.
  const candidates = senses.filter(
    (sense) => !sense.definition.endsWith(':') && (isOffensive || !sense.isOffensive),
  );
  const sense =
    candidates.find((candidate) => !isMarginal(candidate)) ?? candidates[0] ?? senses[0];
  return shortenDefinition(
    (sense?.definition ?? '').replace(ASIDE_PATTERN, '').replace(/\s:$/, '.'),
  );
}

/** Adds what is derived from an entry's senses and frequency. */
export function describeEntry(entry: RatedEntry, key: number): LexiconEntry {
  const senses = listSenses(entry);
  const isOffensive = isOffensiveEntry(entry, senses);
  // A letter or an acronym owes its frequency to other uses.
  const isContentWord =
    entry.kind === 'word' &&
    /^\p{Ll}{2}/u.test(entry.lemma) &&
    CONTENT_PARTS_OF_SPEECH.includes(entry.partOfSpeech);
  const nounTitle =
    entry.partOfSpeech === 'noun' ? upperFirst(entry.lemma).replaceAll('’', "'") : null;
  return {
    ...entry,
    key,
    isOffensive,
    shortDefinition: selectShortDefinition(entry.edited?.senses.slice(0, 1) ?? senses, isOffensive),
    isCommon:
      entry.isCommon ??
      (isContentWord &&
        (entry.edited !== null ||
          (entry.frequency >= COMMON_FREQUENCY && !senses.every(isMarginal)))),
    isRare: isContentWord && entry.edited === null && entry.frequency < RARE_FREQUENCY,
    encyclopediaTitle: entry.encyclopediaTitle ?? nounTitle,
  };
}
