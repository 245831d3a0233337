"""Finds the pairs of a sentence. A dependency counts only if word order and morphology agree."""

from collections.abc import Callable, Iterator
from zlib import crc32

from extractor.arc import Arc, Match
from extractor.lexicon import Category
from extractor.modifier_rules import (
    match_adverb,
    match_coordination,
    match_nominal_complement,
    match_noun_adjective,
)
from extractor.occurrence import Occurrence, Pair, Relation, Word, Wording
from extractor.sentence import Sentence
from extractor.verb_rules import match_attribute, match_verb_infinitive, match_verb_noun

MAX_DISTANCE = 6
CONTEXT_WIDTH = 2


RULES: dict[tuple[Category, Category], Callable[[Arc], Match | None]] = {
    (Category.NOUN, Category.ADJECTIVE): match_noun_adjective,
    (Category.NOUN, Category.NOUN): match_nominal_complement,
    (Category.NOUN, Category.VERB): match_nominal_complement,
    (Category.ADJECTIVE, Category.NOUN): match_nominal_complement,
    (Category.ADJECTIVE, Category.VERB): match_nominal_complement,
    (Category.ADJECTIVE, Category.ADVERB): match_adverb,
    (Category.VERB, Category.NOUN): match_verb_noun,
    (Category.VERB, Category.VERB): match_verb_infinitive,
    (Category.VERB, Category.ADVERB): match_adverb,
    (Category.VERB, Category.ADJECTIVE): match_attribute,
}


def create_occurrence(arc: Arc, match: Match) -> Occurrence:
    head, dependent = arc.head_analysis, arc.dependent_analysis
    words = (Word(head.lemma, head.category), Word(dependent.lemma, dependent.category))
    genders = [item.gender if item.category is Category.NOUN else "" for item in (head, dependent)]
    if match.relation is Relation.COORDINATION and words[0] > words[1]:
        words, genders = (words[1], words[0]), genders[::-1]
    start, end = sorted((arc.head.index, arc.dependent.index))
    context = arc.sentence.tokens[max(0, start - CONTEXT_WIDTH) : end + CONTEXT_WIDTH + 1]
    return Occurrence(
        Pair(match.relation, *words, match.preposition),
        Wording(match.phrase, *genders) if match.phrase else None,
        crc32(" ".join(token.form for token in context).encode()),
    )


def find_occurrences(sentence: Sentence) -> Iterator[Occurrence]:
    for dependent in sentence.tokens:
        head = sentence.tokens[dependent.head_index]
        if not (head.analysis and dependent.analysis):
            continue
        start, end = sorted((head.index, dependent.index))
        if end - start > MAX_DISTANCE or head.analysis.lemma == dependent.analysis.lemma:
            continue
        between = sentence.tokens[start + 1 : end]
        arc = Arc(sentence, head, dependent, head.analysis, dependent.analysis, between)
        categories = (head.analysis.category, dependent.analysis.category)
        rule = match_coordination if dependent.dependency == "conj" else RULES.get(categories)
        if rule and (match := rule(arc)):
            yield create_occurrence(arc, match)
