"""Turns the cached parses into the cooccurrence table."""

import gc
import gzip
import json
from collections import defaultdict
from collections.abc import Iterable, Iterator
from pathlib import Path

import click

from extractor import corpora
from extractor.examples import compute_example_penalty
from extractor.lexicon import Category, Lexicon
from extractor.occurrence import Occurrence, Pair
from extractor.ranking import Evidence, Example, Row, rank_pairs
from extractor.relations import find_occurrences
from extractor.sensitivity import is_acceptable_pair, list_offensive_lemmas
from extractor.sentence import Sentence

TABLE_PATH = Path(__file__).parent.parent / "cooccurrences.tsv.gz"
COLUMNS = (
    "relation head headCategory headGender dependent dependentCategory dependentGender "
    "phrase count logLikelihood exampleHash"
)
WIKTIONARY_CATEGORIES = {
    "noun": Category.NOUN,
    "verb": Category.VERB,
    "adj": Category.ADJECTIVE,
    "adv": Category.ADVERB,
}
RAREST_BAND = 4


def load_lexicon(sources_directory: Path) -> Lexicon:
    path = sources_directory / "grammalecte-lexicon/lexicons/French.lex"
    bands: dict[tuple[str, Category], int] = {}
    for entry in corpora.read_wiktionary_entries(sources_directory):
        for reading in entry["l"]:
            if category := WIKTIONARY_CATEGORIES.get(reading["n"]):
                bands.setdefault((entry["m"], category), entry.get("b", RAREST_BAND))
    return Lexicon(path.read_text(encoding="utf-8").splitlines(), bands)


def read_occurrences(
    chunk_path: Path, lexicon: Lexicon, offensive_lemmas: frozenset[str]
) -> Iterator[tuple[Occurrence, Example | None]]:
    corpus = chunk_path.name.split("-")[0]
    for passage, tokens in json.loads(gzip.decompress(chunk_path.read_bytes())):
        sentence = Sentence(tokens, lexicon)
        penalty = compute_example_penalty(corpus, passage, sentence, offensive_lemmas)
        example = None if penalty is None else Example(penalty, corpora.hash_passage(passage))
        for occurrence in find_occurrences(sentence):
            yield occurrence, example


def format_row(row: Row) -> str:
    pair, wording = row.pair, row.wording
    fields = (
        pair.relation,
        *(pair.head.lemma, pair.head.category, wording.head_gender),
        *(pair.dependent.lemma, pair.dependent.category, wording.dependent_gender),
        wording.phrase.replace("'", "’"),
        str(row.occurrence_count),
        f"{row.log_likelihood:.1f}",
        row.example_hash,
    )
    return "\t".join(fields)


def write_table(rows: Iterable[Row], path: Path) -> None:
    lines = ["\t".join(COLUMNS.split()), *sorted(map(format_row, rows))]
    path.write_bytes(gzip.compress("\n".join(lines).encode(), mtime=0))


@click.command()
@click.argument("sources_directory", type=click.Path(exists=True, path_type=Path))
@click.argument("cache_directory", type=click.Path(exists=True, path_type=Path))
@click.option("--output", type=click.Path(path_type=Path), default=TABLE_PATH)
def extract_table(sources_directory: Path, cache_directory: Path, output: Path) -> None:
    """Write the table from the parses in CACHE_DIRECTORY."""
    # The records hold no reference cycle, and scanning millions of them dominates the run time.
    gc.disable()
    lexicon = load_lexicon(sources_directory)
    entries = corpora.read_wiktionary_entries(sources_directory)
    offensive_lemmas = frozenset(list_offensive_lemmas(entries))
    evidence_by_pair: dict[Pair, dict[int, Evidence]] = defaultdict(dict)
    for chunk_path in sorted(cache_directory.glob("*.json.gz")):
        for occurrence, example in read_occurrences(chunk_path, lexicon, offensive_lemmas):
            contexts = evidence_by_pair[occurrence.pair]
            if example or occurrence.context_hash not in contexts:
                contexts[occurrence.context_hash] = Evidence(occurrence.wording, example)
    rows = [
        row
        for row in rank_pairs(evidence_by_pair)
        if is_acceptable_pair(
            row.pair.head, row.pair.dependent, row.occurrence_count, offensive_lemmas
        )
    ]
    write_table(rows, output)
    click.echo(f"{len(rows)} pairs written to {output}")


if __name__ == "__main__":
    extract_table()
