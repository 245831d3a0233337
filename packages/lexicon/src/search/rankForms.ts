import type { EntryRow } from '../content';
import { normalizeText } from '../text';
import { toEntryRow } from './formMatches';
import type { FormMatch } from './formMatches';
import type { WordQuery } from './queryText';
import { deduplicateEntries, sortByScore } from './ranking';

/** Larger than any Zipf frequency, so that frequency only orders a tier. */
const TIER_SCORE = 10;
/** Only a verb can follow a pronoun, so it passes every tier. An article is a mere hint. */
const EXPECTED_CATEGORY_SCORES = { verb: 8 * TIER_SCORE, noun: 1 };
const CASE_MISMATCH_PENALTY = 2;
/** An unaccented query counts as a deliberate spelling only for a word at least this frequent. */
const MIN_UNACCENTED_FREQUENCY = 3;
const MIN_FAMOUS_NAME_FREQUENCY = 3;

/** Lowers the case and expands the ligatures, and keeps the accents. */
export function foldCase(text: string): string {
  return text.toLowerCase().replace(/œ/g, 'oe').replace(/æ/g, 'ae');
}

/** Returns the form's Zipf frequency, adjusted for the case and the context of `query`. */
export function getFormScore(match: FormMatch, query: WordQuery): number {
  const { form, frequency, partOfSpeech } = match;
  const lacksCapital = form !== form.toLowerCase() && query.text === query.text.toLowerCase();
  return (
    frequency +
    (partOfSpeech === query.expected ? EXPECTED_CATEGORY_SCORES[partOfSpeech] : 0) -
    (lacksCapital ? CASE_MISMATCH_PENALTY : 0)
  );
}

/** A famous person's surname ranks as a lemma: "Hugo" is the writer before the banknote. */
function isHeadword({ form, entry, partOfSpeech, frequency }: FormMatch): boolean {
  return (
    form === entry.lemma ||
    (partOfSpeech === 'properNoun' && frequency >= MIN_FAMOUS_NAME_FREQUENCY)
  );
}

/** Orders exact matches: the spelling typed, then lemmas before inflections, then by frequency. */
export function rankExactMatches(matches: FormMatch[], query: WordQuery): EntryRow[] {
  const typed = foldCase(query.text);
  const normalized = normalizeText(typed);
  const isTyped = ({ form }: FormMatch): boolean => foldCase(form) === typed;
  const typedEntryIds = new Set(matches.filter(isTyped).map(({ entry }) => entry.id));
  const closestForms = matches.filter(
    (match) => isTyped(match) || !typedEntryIds.has(match.entry.id),
  );
  const ranked = sortByScore(closestForms, (match) => {
    const isDeliberate = typed !== normalized || match.frequency >= MIN_UNACCENTED_FREQUENCY;
    const tier =
      4 * Number(isTyped(match) && isDeliberate) +
      2 * Number(match.normalized === normalized) +
      Number(isHeadword(match));
    return tier * TIER_SCORE + getFormScore(match, query);
  });
  return deduplicateEntries(ranked.map(toEntryRow));
}
