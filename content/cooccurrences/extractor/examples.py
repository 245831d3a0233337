"""Rates a passage as an example."""

import re

from extractor.lexicon import Category
from extractor.sentence import Sentence
from extractor.word_lists import SENSITIVE

# Definitions are not sentences, and the content build does not have the extension corpus.
CORPUS_PENALTIES = {"examples": 0, "tatoeba": 0, "novels": 25}
PLAIN_SENTENCE = re.compile(r"[A-ZÀ-Ý][a-zA-ZÀ-ÿœŒ0-9 ,;:'-]{23,168} ?[.!?]")
IDEAL_LENGTH = 60
PROPER_NOUN_PENALTY = 20
SENSITIVE_LEMMAS = SENSITIVE["blocked"] | SENSITIVE["groups"]


def compute_example_penalty(
    corpus: str, passage: str, sentence: Sentence, offensive_lemmas: frozenset[str]
) -> int | None:
    """Return a penalty, lowest for the most readable passage, or None for an unusable one."""
    if corpus not in CORPUS_PENALTIES or not PLAIN_SENTENCE.fullmatch(passage):
        return None
    penalty = CORPUS_PENALTIES[corpus] + abs(len(passage) - IDEAL_LENGTH)
    for token in sentence.tokens:
        form = token.form.lower()
        lemmas = {form, form.removesuffix("s"), token.analysis.lemma if token.analysis else form}
        is_group_noun = token.category is Category.NOUN or token.form != form
        if (
            lemmas & SENSITIVE_LEMMAS
            or lemmas & offensive_lemmas
            or (is_group_noun and lemmas & SENSITIVE["group_nouns"])
        ):
            return None
        if token.form != form:
            penalty += PROPER_NOUN_PENALTY
        elif form.isalpha() and form not in sentence.lexicon.forms:
            return None
    return penalty
