"""Loads the model-written word lists that the extraction rules consult."""

from pathlib import Path

import yaml

DATA_DIRECTORY = Path(__file__).parent.parent / "data"


def load_word_lists(file_name: str) -> dict[str, frozenset[str]]:
    lists = yaml.safe_load((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return {name: frozenset(words.split()) for name, words in lists.items()}


GRAMMAR = load_word_lists("grammar.yaml")
SENSITIVE = load_word_lists("sensitive.yaml")
