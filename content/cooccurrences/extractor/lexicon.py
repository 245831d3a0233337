"""Morphology from Grammalecte's lexicon, restricted to the dictionary's headwords."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace
from enum import StrEnum

VOWELS = "aàâeéèêëiîïoôuùûyœæh"
IRREGULAR_SINGULARS = {"yeux": "œil", "cieux": "ciel", "aïeux": "aïeul"}
FINITE_TAGS = frozenset({"Ip", "Iq", "Is", "If", "K", "Sp", "Sq", "E"})


class Category(StrEnum):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"


@dataclass(frozen=True, slots=True)
class Analysis:
    """One reading of a form. An empty `gender` or `number` agrees with any value."""

    lemma: str
    category: Category
    gender: str = ""
    number: str = ""
    tags: frozenset[str] = frozenset()
    verb_flags: str = ""

    def agrees_with(self, gender: str, number: str) -> bool:
        genders_conflict = self.gender and gender and self.gender != gender
        numbers_conflict = self.number and number and self.number != number
        return not (genders_conflict or numbers_conflict)

    @property
    def is_transitive(self) -> bool:
        return self.verb_flags[4] == "t"

    @property
    def is_intransitive(self) -> bool:
        return self.verb_flags[3] == "i"

    @property
    def is_always_pronominal(self) -> bool:
        return self.verb_flags[6] == "p"

    @property
    def takes_etre(self) -> bool:
        return self.verb_flags[8] == "e"


def parse_line(line: str) -> tuple[str, list[Analysis]]:
    form, lemma, description = line.split("\t")
    tag_list = description.split("/")[0].split(";")[0].split("#")[0].split(":")[1:]
    tags = frozenset(tag_list)
    gender = next((tag for tag in ("m", "f") if tag in tags), "")
    number = next((tag for tag in ("s", "p") if tag in tags), "")
    verb_flags = tag_list[0] if tag_list and tag_list[0].startswith("V") else ""
    categories = {
        Category.VERB: bool(verb_flags),
        Category.NOUN: "N" in tags,
        Category.ADJECTIVE: "A" in tags,
        Category.ADVERB: "W" in tags,
    }
    return form, [
        Analysis(lemma, category, gender, number, tags, verb_flags)
        for category, applies in categories.items()
        if applies
    ]


class Lexicon:
    def __init__(self, lines: Iterable[str], bands: Mapping[tuple[str, Category], int]) -> None:
        """`bands` gives each headword's frequency band, 0 being the most common."""
        self._bands = bands
        self._analyses: dict[tuple[str, Category], list[Analysis]] = defaultdict(list)
        self._present_forms: dict[tuple[str, str], str] = {}
        self._unelided_forms: set[str] = set()
        self.forms: set[str] = set()
        readings: list[tuple[str, Analysis]] = []
        for line in lines:
            if line.count("\t") == 2:
                form, analyses = parse_line(line)
                self.forms.add(form)
                readings.extend((form, analysis) for analysis in analyses)
                if ";é" in line:
                    self._unelided_forms.add(form)
        self._index_readings(readings)

    def _index_readings(self, readings: list[tuple[str, Analysis]]) -> None:
        singulars: dict[tuple[str, Category, str], str] = {}
        for form, analysis in readings:
            if analysis.number != "p":
                singulars.setdefault((analysis.lemma, analysis.category, analysis.gender), form)
        for form, analysis in readings:
            headword = find_headword(form, analysis, singulars)
            if (headword, analysis.category) not in self._bands:
                continue
            self._analyses[form, analysis.category].append(replace(analysis, lemma=headword))
            for number in ("s", "p"):
                if {"Ip", f"3{number}"} <= analysis.tags:
                    self._present_forms.setdefault((headword, number), form)

    def analyze_form(
        self, form: str, category: Category, gender: str = "", number: str = ""
    ) -> list[Analysis]:
        """Return the agreeing readings of the most common lemma, or none when lemmas tie."""
        analyses = self._analyses.get((form, category), [])
        analyses = [analysis for analysis in analyses if analysis.agrees_with(gender, number)]
        if len(analyses) > 1:
            best_band = min(self._bands[analysis.lemma, category] for analysis in analyses)
            analyses = [item for item in analyses if self._bands[item.lemma, category] == best_band]
        return analyses if len({analysis.lemma for analysis in analyses}) == 1 else []

    def get_present_form(self, infinitive: str, number: str) -> str | None:
        return self._present_forms.get((infinitive, number))

    def requires_elision(self, form: str) -> bool:
        return form[0] in VOWELS and form not in self._unelided_forms


def find_headword(
    form: str, analysis: Analysis, singulars: Mapping[tuple[str, Category, str], str]
) -> str:
    """Grammalecte files *chienne* under *chien* and *fermée* under *fermer*; we do not."""
    if analysis.category is Category.NOUN and analysis.number == "p":
        singular = singulars.get((analysis.lemma, Category.NOUN, analysis.gender), form)
        return IRREGULAR_SINGULARS.get(form, singular)
    if analysis.category is Category.NOUN:
        return form
    if analysis.category is Category.ADJECTIVE and analysis.verb_flags:
        return singulars.get((analysis.lemma, Category.ADJECTIVE, "m"), form)
    return analysis.lemma
