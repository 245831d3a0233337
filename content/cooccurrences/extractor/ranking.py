"""Aggregates occurrences into table rows, ranked by log-likelihood."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping, Sequence
from math import log
from typing import NamedTuple

from extractor.occurrence import Pair, Relation, Word, Wording

MIN_COUNT = 2
MIN_WORDING_SHARE = 0.15


class Threshold(NamedTuple):
    log_likelihood: float
    wording_count: int


# 3.84, 6.63 and 10.83 are the critical values of G² at p = 0.05, 0.01 and 0.001. The parser errs
# most on the complements of verbs and adjectives, so these need two self-contained attestations.
THRESHOLDS = {
    Relation.NOUN_ADJECTIVE: Threshold(3.84, 1),
    Relation.VERB_ADVERB: Threshold(3.84, 1),
    Relation.ADJECTIVE_ADVERB: Threshold(3.84, 1),
    Relation.VERB_ATTRIBUTE: Threshold(3.84, 1),
    Relation.NOUN_COMPLEMENT: Threshold(6.63, 1),
    Relation.VERB_SUBJECT: Threshold(6.63, 1),
    Relation.VERB_OBJECT: Threshold(6.63, 2),
    Relation.VERB_COMPLEMENT: Threshold(6.63, 2),
    Relation.ADJECTIVE_COMPLEMENT: Threshold(6.63, 2),
    Relation.COORDINATION: Threshold(10.83, 1),
}
# After a noun, a complement with another preposition often belongs to the verb.
NOMINAL_PREPOSITIONS = ("de", "en", "sans")
DOUBTFUL_COMPLEMENT_THRESHOLD = Threshold(20, 2)


class Example(NamedTuple):
    penalty: int
    passage_hash: str


class Evidence(NamedTuple):
    wording: Wording | None
    example: Example | None


class Row(NamedTuple):
    pair: Pair
    wording: Wording
    occurrence_count: int
    log_likelihood: float
    example_hash: str


def compute_log_likelihood(
    pair_count: int, head_count: int, dependent_count: int, total: int
) -> float:
    """Return Dunning's G², negated when the pair is rarer than chance predicts."""
    cells = (
        (pair_count, head_count, dependent_count),
        (head_count - pair_count, head_count, total - dependent_count),
        (dependent_count - pair_count, total - head_count, dependent_count),
        (
            total - head_count - dependent_count + pair_count,
            total - head_count,
            total - dependent_count,
        ),
    )
    statistic = 2 * sum(
        observed * log(observed * total / (row * column))
        for observed, row, column in cells
        if observed
    )
    return statistic if pair_count * total >= head_count * dependent_count else -statistic


def choose_wording(evidence: Sequence[Evidence], min_count: int = 1) -> Wording | None:
    """Return the most frequent wording, unless the pair seldom stands without a complement."""
    votes = Counter(item.wording for item in evidence if item.wording)
    if votes.total() < max(min_count, MIN_WORDING_SHARE * len(evidence)):
        return None
    return min(votes, key=lambda wording: (-votes[wording], len(wording.phrase), wording))


def choose_example(evidence: Sequence[Evidence], wording: Wording) -> str:
    """Prefer an example that shows `wording`, then the most readable."""
    candidates = [(item.wording != wording, item.example) for item in evidence if item.example]
    return min(candidates)[1].passage_hash if candidates else ""


def get_threshold(pair: Pair) -> Threshold:
    if pair.relation is Relation.NOUN_COMPLEMENT and pair.preposition not in NOMINAL_PREPOSITIONS:
        return DOUBTFUL_COMPLEMENT_THRESHOLD
    return THRESHOLDS[pair.relation]


def is_partitive_object(
    pair: Pair, evidence_by_pair: Mapping[Pair, Mapping[int, Evidence]]
) -> bool:
    """The parser sometimes takes the article of *commettre des erreurs* for a preposition."""
    if pair.relation is not Relation.VERB_COMPLEMENT or pair.preposition != "de":
        return False
    object_pair = Pair(Relation.VERB_OBJECT, pair.head, pair.dependent)
    return len(evidence_by_pair.get(object_pair, {})) > len(evidence_by_pair[pair])


def rank_pairs(evidence_by_pair: Mapping[Pair, Mapping[int, Evidence]]) -> Iterator[Row]:
    """Evidence is keyed by context hash, so that a repeated quotation counts once."""
    totals: Counter[Relation] = Counter()
    head_counts: dict[Relation, Counter[Word]] = defaultdict(Counter)
    dependent_counts: dict[Relation, Counter[tuple[str, Word]]] = defaultdict(Counter)
    for pair, contexts in evidence_by_pair.items():
        totals[pair.relation] += len(contexts)
        head_counts[pair.relation][pair.head] += len(contexts)
        dependent_counts[pair.relation][pair.preposition, pair.dependent] += len(contexts)
    for pair, contexts in evidence_by_pair.items():
        if len(contexts) < MIN_COUNT or is_partitive_object(pair, evidence_by_pair):
            continue
        log_likelihood = compute_log_likelihood(
            len(contexts),
            head_counts[pair.relation][pair.head],
            dependent_counts[pair.relation][pair.preposition, pair.dependent],
            totals[pair.relation],
        )
        evidence = list(contexts.values())
        threshold = get_threshold(pair)
        wording = choose_wording(evidence, threshold.wording_count)
        if wording and log_likelihood >= threshold.log_likelihood:
            yield Row(
                pair, wording, len(evidence), log_likelihood, choose_example(evidence, wording)
            )
