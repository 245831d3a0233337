"""Reads each corpus as a stream of passages: sentences, dictionary examples or definitions."""

import gzip
import hashlib
import json
import re
import zipfile
from collections.abc import Iterator
from pathlib import Path
from typing import Any
from xml.etree import ElementTree

# The content build repeats this pattern and `hash_passage` to find each example again.
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?…])(?<!\bM\.)(?<!\bMM\.) (?=[A-ZÀ-Ý—«])")
TEI_PARAGRAPHS = ".//{*}body//{*}p"
HASH_LENGTH = 12


def normalize_passage(text: str) -> str:
    return " ".join(text.replace("’", "'").split())


def hash_passage(passage: str) -> str:
    """Hash the letters and digits only, so that typography does not matter."""
    return hashlib.sha256(re.sub(r"[\W_]", "", passage).encode()).hexdigest()[:HASH_LENGTH]


def split_sentences(paragraph: str) -> list[str]:
    sentences = SENTENCE_BOUNDARY.split(normalize_passage(paragraph))
    return [sentence.removeprefix("— ") for sentence in sentences if sentence]


def read_wiktionary_entries(sources_directory: Path) -> Iterator[dict[str, Any]]:
    for name in ("mot-juste", "langue-verte"):
        for shard in sorted((sources_directory / name / "data/dico").glob("*.json")):
            yield from json.loads(shard.read_bytes())["e"]


def read_wiktionary_senses(sources_directory: Path) -> Iterator[dict[str, Any]]:
    for entry in read_wiktionary_entries(sources_directory):
        if not entry.get("o"):
            for reading in entry["l"]:
                yield from reading["s"]


def read_synonyma_senses(sources_directory: Path) -> Iterator[dict[str, Any]]:
    for shard in sorted((sources_directory / "synonyma/data/entries").glob("*.json.gz")):
        for record in json.loads(gzip.decompress(shard.read_bytes())).values():
            for reading in record.get("entries", []):
                yield from reading.get("senses", [])


def read_examples(sources_directory: Path) -> Iterator[str]:
    for sense in read_wiktionary_senses(sources_directory):
        for example in sense.get("x", []):
            yield normalize_passage(example[0])
    for sense in read_synonyma_senses(sources_directory):
        if "e" in sense:
            yield normalize_passage(sense["e"])


def read_definitions(sources_directory: Path) -> Iterator[str]:
    for sense in read_wiktionary_senses(sources_directory):
        yield normalize_passage(sense["d"])


def read_synonyma_definitions(sources_directory: Path) -> Iterator[str]:
    for sense in read_synonyma_senses(sources_directory):
        yield normalize_passage(sense["g"])


def read_tatoeba(sources_directory: Path) -> Iterator[str]:
    with zipfile.ZipFile(sources_directory / "tatoeba/fra-eng.zip") as archive:
        for line in archive.read("fra-eng/fra.txt").decode().splitlines():
            yield normalize_passage(line.split("\t")[1])


def read_novels(sources_directory: Path) -> Iterator[str]:
    for novel in sorted((sources_directory / "eltec-fra/plain1").glob("*.txt")):
        for paragraph in novel.read_text(encoding="utf-8").splitlines():
            yield from split_sentences(paragraph)


def read_extension_novels(extension_directory: Path) -> Iterator[str]:
    for novel in sorted((extension_directory / "level1").glob("*.xml")):
        for paragraph in ElementTree.parse(novel).iterfind(TEI_PARAGRAPHS):  # noqa: S314 (pinned source)
            yield from split_sentences("".join(paragraph.itertext()))
