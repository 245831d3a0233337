import pytest

from extractor.lexicon import Category, Lexicon
from extractor.relations import find_occurrences
from extractor.sentence import Sentence

LEXICON_LINES = [
    "erreur\terreur\t:N:f:s/*",
    "jugement\tjugement\t:N:m:s/*",
    "lumière\tlumière\t:N:f:s/*",
    "voix\tvoix\t:N:f:i/*",
    "héros\théros\t:N:m:i;é/*",
    "cru\tcru\t:A:m:s/*",
    "crue\tcru\t:A:f:s/*",
    "douce\tdoux\t:A:f:s/*",
    "commis\tcommettre\t:V3__t_q__a:Q:A:m:i/*",
    "parle\tparler\t:V1_itnq__a:Ip:3s/*",
    "endort\tendormir\t:V3__t_q__a:Ip:3s/*",
    "endormit\tendormir\t:V3__t_q__a:Is:3s/*",
    "a\tavoir\t:V0ait____a:Ip:3s/*",
    "va\taller\t:V1_i__e_e_:Ip:3s/*",
    "mieux\tmieux\t:G:W/*",
]
BANDS = {(line.split("\t")[1], category): 0 for line in LEXICON_LINES for category in Category}
LEXICON = Lexicon(LEXICON_LINES, BANDS)


def list_phrases(parse):
    """`parse` holds tokens written as form/tag/dependency/head_index."""
    fields = [token.split("/") for token in parse.split()]
    tokens = [(form, tag, dependency, int(head)) for form, tag, dependency, head in fields]
    occurrences = find_occurrences(Sentence(tokens, LEXICON))
    return [occurrence.wording.phrase for occurrence in occurrences if occurrence.wording]


@pytest.mark.parametrize(
    ("parse", "expected_phrase"),
    [
        (
            "Il/PRON/nsubj/2 a/AUX/aux:tense/2 commis/VERB/ROOT/2 une/DET/det/4 erreur/NOUN/obj/2",
            "commettre une erreur",
        ),
        ("Une/DET/det/1 lumière/NOUN/ROOT/1 crue/ADJ/amod/1", "lumière crue"),
        ("Erreur/NOUN/ROOT/0 de/ADP/case/2 jugement/NOUN/nmod/0", "erreur de jugement"),
        ("Elle/PRON/nsubj/1 va/VERB/ROOT/1 mieux/ADV/advmod/1", "aller mieux"),
        (
            "Ce/DET/det/1 héros/NOUN/nsubj/3 s'/PRON/expl/3 endormit/VERB/ROOT/3 ./PUNCT/punct/3",
            "le héros s'endort",
        ),
    ],
)
def test_writes_the_citation_form(parse, expected_phrase):
    assert list_phrases(parse) == [expected_phrase]


def test_rejects_an_adjective_that_does_not_agree():
    assert list_phrases("Une/DET/det/1 lumière/NOUN/ROOT/1 cru/ADJ/amod/1") == []


def test_does_not_end_a_phrase_on_a_modified_noun():
    parse = "parle/VERB/ROOT/0 d'/ADP/case/3 une/DET/det/3 voix/NOUN/obl:arg/0 douce/ADJ/amod/3"
    assert list_phrases(parse) == ["voix douce"]
