"""Keeps slurs, vulgar words and stereotypes out of pairs and examples."""

import re
from collections.abc import Iterable, Iterator
from typing import Any

from extractor.lexicon import Category
from extractor.occurrence import Word
from extractor.word_lists import SENSITIVE

OFFENSIVE_LABEL = re.compile(r"injurieux|vulgaire|raciste|xénophobe", re.IGNORECASE)
# No list names every demeaning word, and most occur with a given noun only a few times.
MIN_PROTECTED_COUNT = 5


def list_offensive_lemmas(entries: Iterable[dict[str, Any]]) -> Iterator[str]:
    """Yield the lemmas whose main sense has an offensive label."""
    for entry in entries:
        labels = [label for sense in entry["l"][0]["s"][:1] for label in sense.get("r", [])]
        if any(OFFENSIVE_LABEL.search(label) for label in labels):
            yield entry["m"]


def is_acceptable_pair(
    first: Word, second: Word, occurrence_count: int, offensive_lemmas: frozenset[str]
) -> bool:
    for word, partner in ((first, second), (second, first)):
        if word.lemma in offensive_lemmas or word.lemma in SENSITIVE["blocked"]:
            return False
        if word.lemma in SENSITIVE["groups"] and partner.lemma not in SENSITIVE["neutral_partners"]:
            return False
        if word.lemma in SENSITIVE["group_nouns"] and word.category is Category.NOUN:
            return False
        if word.lemma in SENSITIVE["protected_nouns"] and (
            partner.lemma in SENSITIVE["demeaning"] or occurrence_count < MIN_PROTECTED_COUNT
        ):
            return False
    return True
