import type { EntryRow, SqlDatabase } from '../content';
import { normalizeText } from '../text';
import { ERROR_COSTS, getEditCost } from './editCost';
import { findFormMatches, toEntryRow } from './formMatches';
import type { FormMatch } from './formMatches';
import { removeSeparators } from './queryText';
import type { WordQuery } from './queryText';
import { deduplicateBy, sortByScore } from './ranking';
import { findSuggestionCandidates } from './suggestionCandidates';
import type { SuggestionCandidate } from './suggestionCandidates';

const MAX_SUGGESTION_COUNT = 8;
/** More than the suggestions, since several forms may lead to one lemma. */
const SHORTLIST_LENGTH = 16;
/** The cost of the two least likely edits. */
const MAX_COST = 2 * ERROR_COSTS.substitution + ERROR_COSTS.wrongInitial;
/** From this length, a word stays recognizable after three unlikely edits. */
const VERY_LONG_WORD_LENGTH = 10;
const VERY_LONG_WORD_MAX_COST = 3 * ERROR_COSTS.insertion;
/** Zipf scale. A form this much more frequent than the typed one may be what was meant. */
const MIN_FREQUENCY_GAIN = 1;
const REPEATED_SYLLABLE_PATTERN = /(.{2,4})\1/;
const ACCENTED_LETTER_PATTERN = /[àâäçéèêëîïôöùûüÿ]/g;

const SUGGESTION_WEIGHTS = {
  frequency: 0.7,
  homophoneBase: 1.5,
  homophoneEditShare: 0.3,
  extraAccent: 0.8,
  missingAccent: 0.3,
  missingCapital: 0.8,
  verbAfterPronoun: 2,
};

/** A spelling by ear is one error, however many letters it changes. */
function getCandidateCost(typed: string, candidate: SuggestionCandidate): number {
  const editCost = getEditCost(typed, candidate.normalized);
  const { homophoneBase, homophoneEditShare } = SUGGESTION_WEIGHTS;
  return candidate.isHomophone
    ? Math.min(editCost, homophoneBase + homophoneEditShare * editCost)
    : editCost;
}

function countAccentsMissingFrom(text: string, reference: string): number {
  return (reference.match(ACCENTED_LETTER_PATTERN) ?? []).filter((letter) => !text.includes(letter))
    .length;
}

/** Returns the cost of what normalization hides: accents, capitals and the category. */
function getFormCost({ form, partOfSpeech }: FormMatch, query: WordQuery): number {
  const typed = query.text.toLowerCase();
  const lowerCaseForm = form.toLowerCase();
  return (
    SUGGESTION_WEIGHTS.extraAccent * countAccentsMissingFrom(lowerCaseForm, typed) +
    SUGGESTION_WEIGHTS.missingAccent * countAccentsMissingFrom(typed, lowerCaseForm) +
    SUGGESTION_WEIGHTS.missingCapital * Number(form !== lowerCaseForm && query.text === typed) +
    SUGGESTION_WEIGHTS.verbAfterPronoun *
      Number(query.expected === 'verb' && partOfSpeech !== 'verb')
  );
}

/** Returns the cost of the best candidates, by normalized form. */
function shortlistCandidates(
  typed: string,
  candidates: SuggestionCandidate[],
): Map<string, number> {
  const maxCost = typed.length < VERY_LONG_WORD_LENGTH ? MAX_COST : VERY_LONG_WORD_MAX_COST;
  const plausible = candidates
    .map((candidate) => ({ candidate, cost: getCandidateCost(typed, candidate) }))
    .filter(({ cost }) => cost <= maxCost);
  const ranked = sortByScore(
    plausible,
    ({ candidate, cost }) => SUGGESTION_WEIGHTS.frequency * candidate.frequency - cost,
  );
  return new Map(
    deduplicateBy(ranked, ({ candidate }) => candidate.normalized)
      .slice(0, SHORTLIST_LENGTH)
      .map(({ candidate, cost }) => [candidate.normalized, cost]),
  );
}

/** Leaves out the lemmas that the query matches, unless it is a rare spelling of a usual form. */
function excludeExactMatches(matches: FormMatch[], typed: string): FormMatch[] {
  const compactTyped = removeSeparators(typed);
  const exactMatches = matches.filter(
    (match) => removeSeparators(match.normalized) === compactTyped,
  );
  return matches.filter((match) =>
    exactMatches.every(
      (exact) =>
        exact.entry.lemma !== match.entry.lemma ||
        (!exactMatches.includes(match) && match.frequency >= exact.frequency + MIN_FREQUENCY_GAIN),
    ),
  );
}

/** Returns the lemmas that `query` probably misspells, best first. */
export async function suggestEntries(database: SqlDatabase, query: WordQuery): Promise<EntryRow[]> {
  const typed = normalizeText(query.text);
  const costs = shortlistCandidates(typed, await findSuggestionCandidates(database, query.text));
  const withoutRepetition = typed.replace(REPEATED_SYLLABLE_PATTERN, '$1');
  if (withoutRepetition !== typed) costs.set(withoutRepetition, ERROR_COSTS.repeatedSyllable);
  if (costs.size === 0) return [];
  const matches = await findFormMatches(database, [typed, ...costs.keys()]);
  const ranked = sortByScore(
    excludeExactMatches(matches, typed).filter(({ isOffensive }) => !isOffensive),
    (match) =>
      SUGGESTION_WEIGHTS.frequency * match.frequency -
      (costs.get(match.normalized) ?? 0) -
      getFormCost(match, query),
  );
  return deduplicateBy(ranked, ({ entry }) => entry.lemma)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(toEntryRow);
}
