"""A parsed passage whose words are checked against the lexicon."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace

from extractor.lexicon import FINITE_TAGS, Analysis, Category, Lexicon
from extractor.word_lists import GRAMMAR

type ParsedToken = tuple[str, str, str, int]

DETERMINER_FEATURES = {
    **dict.fromkeys(("le", "un", "du", "au", "ce", "cet"), ("m", "s")),
    **dict.fromkeys(("la", "une", "cette", "sa", "ma", "ta"), ("f", "s")),
    **dict.fromkeys(("l'", "son", "mon", "ton", "notre", "votre", "leur"), ("", "s")),
    **dict.fromkeys(("les", "des", "aux", "ces", "ses", "mes", "tes", "nos", "vos"), ("", "p")),
}
STOP_WORDS = {
    Category.NOUN: GRAMMAR["stop_nouns"],
    Category.ADJECTIVE: GRAMMAR["determiner_adjectives"],
    Category.ADVERB: GRAMMAR["sentence_adverbs"],
    Category.VERB: GRAMMAR["stop_verbs"],
}


@dataclass(slots=True)
class Token:
    index: int
    form: str
    tag: str
    dependency: str
    head_index: int
    analysis: Analysis | None = None
    children: list["Token"] = field(default_factory=list)

    @property
    def category(self) -> Category | None:
        return self.analysis.category if self.analysis else None

    def has_child(self, *dependencies: str) -> bool:
        return any(child.dependency in dependencies for child in self.children)


BOUNDARY = Token(-1, "", "PUNCT", "punct", -1)


class Sentence:
    def __init__(self, parsed_tokens: Sequence[ParsedToken], lexicon: Lexicon) -> None:
        self.lexicon = lexicon
        self.tokens = [
            Token(index, (text if index else text.lower()).replace("oeu", "œu"), tag, label, head)
            for index, (text, tag, label, head) in enumerate(parsed_tokens)
        ]
        for token in self.tokens:
            if token.head_index != token.index:
                self.tokens[token.head_index].children.append(token)
        for token in self.tokens:
            analysis = self._analyze_token(token)
            if analysis and analysis.lemma not in STOP_WORDS[analysis.category]:
                token.analysis = analysis

    def get_neighbor(self, token: Token, offset: int) -> Token:
        index = token.index + offset
        return self.tokens[index] if 0 <= index < len(self.tokens) else BOUNDARY

    def list_preverbal_forms(self, verb: Token) -> list[str]:
        """Return the clitics, auxiliaries and adverbs just before `verb`."""
        forms = []
        for token in reversed(self.tokens[: verb.index]):
            is_clitic = token.form in GRAMMAR["clitics"] and not token.dependency.startswith(
                "nsubj"
            )
            if not (is_clitic or token.tag in ("AUX", "ADV")):
                break
            forms.append(token.form)
        return forms

    def _analyze_token(self, token: Token) -> Analysis | None:
        if token.tag not in ("NOUN", "ADJ", "ADV", "VERB") or len(token.form) < 2:
            return None
        if "-" in (self.get_neighbor(token, -1).form, self.get_neighbor(token, 1).form):
            return None
        if token.tag == "NOUN":
            return self._analyze_noun(token)
        if token.tag == "VERB":
            return self._analyze_verb(token)
        category = Category.ADJECTIVE if token.tag == "ADJ" else Category.ADVERB
        return next(iter(self.lexicon.analyze_form(token.form, category)), None)

    def _analyze_noun(self, token: Token) -> Analysis | None:
        # The tagger takes the infinitive that opens a definition for a noun.
        verbs = self.lexicon.analyze_form(token.form, Category.VERB) if token.index == 0 else []
        if any(verb.lemma == token.form for verb in verbs):
            return None
        determiner = self.get_neighbor(token, -1)
        if determiner.tag == "ADJ":
            determiner = self.get_neighbor(token, -2)
        gender, number = DETERMINER_FEATURES.get(determiner.form, ("", ""))
        analyses = self.lexicon.analyze_form(token.form, Category.NOUN, gender, number)
        if not analyses:
            return None
        has_one_gender = len({analysis.gender for analysis in analyses}) == 1
        gender = gender or (analyses[0].gender if has_one_gender else "")
        return replace(analyses[0], gender=gender, number=number or analyses[0].number)

    def _analyze_verb(self, token: Token) -> Analysis | None:
        """A past participle is a verb in a compound tense, and an adjective otherwise."""
        analyses = self.lexicon.analyze_form(token.form, Category.VERB)
        participle = next((analysis for analysis in analyses if "Q" in analysis.tags), None)
        if not participle:
            return next(iter(analyses), None)
        auxiliaries = {
            analysis.lemma
            for child in token.children
            if child.tag == "AUX"
            for analysis in self.lexicon.analyze_form(child.form, Category.VERB)
        }
        is_reflexive = not {"se", "s'"}.isdisjoint(self.list_preverbal_forms(token))
        if auxiliaries == {"avoir"} or (auxiliaries and (is_reflexive or participle.takes_etre)):
            return participle
        finite = next((analysis for analysis in analyses if analysis.tags & FINITE_TAGS), None)
        if finite and not auxiliaries and token.has_child("nsubj"):
            return finite
        return next(iter(self.lexicon.analyze_form(token.form, Category.ADJECTIVE)), None)
