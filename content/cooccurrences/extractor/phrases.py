"""Writes the parts of a citation form, or returns None where the sentence gives no sound model."""

from typing import NamedTuple

from extractor.lexicon import Analysis, Category
from extractor.sentence import Sentence, Token
from extractor.word_lists import GRAMMAR

CONTRACTIONS = {"d'": "de", "du": "de", "des": "de", "au": "à", "aux": "à"}
CITATION_DETERMINERS = {
    **{form: form for form in ("le", "la", "l'", "les", "un", "une", "son", "sa", "ses")},
    **dict.fromkeys(("mon", "ton"), "son"),
    **dict.fromkeys(("ma", "ta"), "sa"),
    **dict.fromkeys(("mes", "tes", "nos", "vos", "leurs"), "ses"),
}
COMPLEMENT_OPENERS = frozenset({*CONTRACTIONS, "de", "que", "qu'", "qui", "dont", "où"})


class Link(NamedTuple):
    """What precedes a noun. `text` is None unless it can stand in a citation form."""

    preposition: str
    text: str | None


def join_words(*words: str | None) -> str | None:
    """Join the non-empty `words`, with no space after an elision. One None gives None."""
    if None in words:
        return None
    return " ".join(filter(None, words)).replace("' ", "'")


def parse_link(tokens: list[Token]) -> Link | None:
    """Match `preposition? determiner? adjective?`."""
    remaining = list(tokens)
    words: list[str | None] = []
    preposition = CONTRACTIONS.get(tokens[0].form, tokens[0].form) if tokens else ""
    if preposition in GRAMMAR["prepositions"]:
        words.append(remaining.pop(0).form)
    else:
        preposition = ""
    if remaining and remaining[0].tag in ("DET", "NUM"):
        words.append(CITATION_DETERMINERS.get(remaining.pop(0).form))
    if remaining and remaining[0].tag == "ADJ":
        remaining.pop(0)
        words.append(None)
    return None if remaining else Link(preposition, join_words(*words))


def write_final_noun(sentence: Sentence, noun: Token) -> str | None:
    """A modified noun cannot end a phrase: *parler d'une voix douce* is not *parler d'une voix*."""
    following = sentence.get_neighbor(noun, 1)
    is_modified = (
        following.form in COMPLEMENT_OPENERS
        or following.tag in ("ADJ", "PROPN", "NOUN", "NUM")
        or (following.tag != "PUNCT" and following.category is Category.ADJECTIVE)
        or any(
            child.dependency in ("amod", "acl") and 0 < child.index - noun.index <= 3
            for child in noun.children
        )
    )
    return None if is_modified else noun.form


def write_initial_noun(sentence: Sentence, noun: Token) -> str | None:
    """What follows *coup d'œil* or *à cause* does not belong to *œil* or *cause*."""
    preceding = sentence.get_neighbor(noun, -1)
    ends_compound = (
        preceding.form in ("de", "d'", "à", "en") and sentence.get_neighbor(noun, -2).tag == "NOUN"
    )
    return None if ends_compound or is_in_locution(sentence, noun) else noun.form


def is_in_locution(sentence: Sentence, noun: Token) -> bool:
    preceding_form = sentence.get_neighbor(noun, -1).form
    prepositions = ("à", "au", "de", "d'", "du", "en", "par")
    if (preceding_form, noun.form) == ("sans", "doute"):
        return True
    return noun.form in GRAMMAR["locution_nouns"] and preceding_form in prepositions


def write_verb(sentence: Sentence, verb: Token, analysis: Analysis, form: str) -> str | None:
    """Write `form` with the reflexive pronoun that `verb` has in the sentence."""
    preverbal_forms = sentence.list_preverbal_forms(verb)
    if analysis.is_always_pronominal or "se" in preverbal_forms or "s'" in preverbal_forms:
        if "en" in preverbal_forms and analysis.lemma in ("aller", "retourner"):
            return f"s'en {form}"
        return join_words("s'" if sentence.lexicon.requires_elision(form) else "se", form)
    governor = sentence.get_neighbor(verb, -1).analysis
    is_causative = governor is not None and governor.lemma in GRAMMAR["causative_verbs"]
    may_be_reflexive = sentence.get_neighbor(verb, 1).form.startswith("-") or any(
        clitic in GRAMMAR["personal_clitics"] for clitic in preverbal_forms
    )
    return None if is_causative or may_be_reflexive else form


def write_final_infinitive(sentence: Sentence, verb: Token, analysis: Analysis) -> str | None:
    ends_clause = sentence.get_neighbor(verb, 1).form in (".", ",", ";", "!", "?", "…", "...")
    if not ends_clause or analysis.lemma in GRAMMAR["light_verbs"]:
        return None
    return verb.form


def write_definite_article(sentence: Sentence, noun: Token, analysis: Analysis) -> str | None:
    if analysis.number == "p":
        return "les"
    if sentence.lexicon.requires_elision(noun.form):
        return "l'"
    return {"m": "le", "f": "la"}.get(analysis.gender)
