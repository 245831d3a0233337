import pytest

from extractor.lexicon import Category
from extractor.occurrence import Word
from extractor.sensitivity import is_acceptable_pair


@pytest.mark.parametrize(
    ("noun", "adjective", "expected"),
    [
        ("langue", "arabe", True),
        ("usurier", "juif", False),
        ("chien", "juif", False),
        ("femme", "hystérique", False),
        ("rire", "hystérique", True),
        ("sauvage", "féroce", False),
        ("fleur", "sauvage", True),
        ("insulte", "gros", False),
    ],
)
def test_filters_offensive_words_and_stereotypes(noun, adjective, expected):
    words = Word(noun, Category.NOUN), Word(adjective, Category.ADJECTIVE)
    assert is_acceptable_pair(*words, 10, offensive_lemmas=frozenset({"insulte"})) is expected
