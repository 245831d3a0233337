"""A dependency between two known words, and what a rule makes of it."""

from dataclasses import dataclass

from extractor import phrases
from extractor.lexicon import Analysis, Category
from extractor.occurrence import Relation
from extractor.phrases import join_words
from extractor.sentence import Sentence, Token
from extractor.word_lists import GRAMMAR


@dataclass(slots=True)
class Arc:
    sentence: Sentence
    head: Token
    dependent: Token
    head_analysis: Analysis
    dependent_analysis: Analysis
    between: list[Token]

    @property
    def is_head_first(self) -> bool:
        return self.head.index < self.dependent.index

    @property
    def between_forms(self) -> list[str]:
        return [token.form for token in self.between]

    def write_head_infinitive(self) -> str | None:
        analysis = self.head_analysis
        return phrases.write_verb(self.sentence, self.head, analysis, analysis.lemma)


@dataclass(slots=True)
class Match:
    relation: Relation
    phrase: str | None
    preposition: str = ""


def write_complement(arc: Arc, link_tokens: list[Token]) -> phrases.Link | None:
    """Write the dependent noun or infinitive, with `link_tokens` before it."""
    link = phrases.parse_link(link_tokens)
    if not link or not arc.is_head_first:
        return None
    if arc.dependent.category is Category.NOUN:
        if phrases.is_in_locution(arc.sentence, arc.dependent):
            return None
        # A material stands without its adjective: *table en bois blanc* attests *table en bois*.
        is_material = link.text == "en" and arc.head.category is Category.NOUN
        has_adjective = arc.sentence.get_neighbor(arc.dependent, 1).tag == "ADJ"
        text = phrases.write_final_noun(arc.sentence, arc.dependent)
        if is_material and has_adjective and arc.dependent.form in GRAMMAR["material_nouns"]:
            text = arc.dependent.form
    elif "Y" in arc.dependent_analysis.tags and arc.between_forms in ([], ["à"], ["de"], ["d'"]):
        text = phrases.write_final_infinitive(arc.sentence, arc.dependent, arc.dependent_analysis)
    else:
        return None
    return phrases.Link(link.preposition, join_words(link.text, text))
