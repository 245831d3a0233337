"""The records that the extraction rules produce."""

from enum import StrEnum
from typing import NamedTuple

from extractor.lexicon import Category


class Relation(StrEnum):
    """Named after the head, then the dependent."""

    NOUN_ADJECTIVE = "noun-adjective"
    NOUN_COMPLEMENT = "noun-complement"
    VERB_OBJECT = "verb-object"
    VERB_SUBJECT = "verb-subject"
    VERB_COMPLEMENT = "verb-complement"
    VERB_ADVERB = "verb-adverb"
    VERB_ATTRIBUTE = "verb-attribute"
    ADJECTIVE_ADVERB = "adjective-adverb"
    ADJECTIVE_COMPLEMENT = "adjective-complement"
    COORDINATION = "coordination"


class Word(NamedTuple):
    lemma: str
    category: Category


class Pair(NamedTuple):
    relation: Relation
    head: Word
    dependent: Word
    preposition: str = ""


class Wording(NamedTuple):
    """A pair's citation form. The genders tell homographs apart (*le tour*, *la tour*)."""

    phrase: str
    head_gender: str
    dependent_gender: str


class Occurrence(NamedTuple):
    """`wording` is None when the sentence shows the pair but no self-contained phrase."""

    pair: Pair
    wording: Wording | None
    context_hash: int
