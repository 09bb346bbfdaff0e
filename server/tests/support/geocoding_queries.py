"""Seeded queries, in the forms that drivers type, for addresses inside coverage.

It shares no text handling with the geocoder, so that a mistake there cannot cancel itself out.
"""

import random
import re
import statistics
import string
import unicodedata
from collections.abc import Callable, Iterable, Sequence
from typing import NamedTuple

from creneau.address_records import AddressRecord

# Technical suffixes such as "p3" are on no door, so nobody types them.
TYPED_SUFFIXES = ("", "bis", "ter")
ABBREVIATIONS = {
    "Allée": "all",
    "Avenue": "av",
    "Boulevard": "bd",
    "Impasse": "imp",
    "Place": "pl",
    "Rue": "r",
    "Square": "sq",
}
MIN_PREFIX_LETTER_COUNT = 3

_LEADING_ARTICLES = re.compile(r"^((de|des|du|la|le|les) |[dl]')*")


class Query(NamedTuple):
    text: str
    expected_label: str


class QueryClass(NamedTuple):
    name: str
    build_text: Callable[[AddressRecord, random.Random], str]
    min_accuracy: float
    max_rank: int = 1
    """An answer is right if the expected address is among its first `max_rank` results."""


def format_label(address: AddressRecord) -> str:
    return f"{address.house_number.label} {address.street_name}"


def _remove_accents(text: str) -> str:
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()


def _get_bare_name(address: AddressRecord) -> str:
    """Return the street's name without its type and leading articles: "Dames"."""
    return _LEADING_ARTICLES.sub("", address.street_name.partition(" ")[2])


def _build_clean_text(address: AddressRecord, generator: random.Random) -> str:
    locality = generator.choice(("", f", {address.postcode} {address.city}", f" {address.city}"))
    return f"{address.house_number.label} {address.street_name}{locality}"


def _build_informal_text(address: AddressRecord, generator: random.Random) -> str:
    street = generator.choice(
        (
            _remove_accents(address.street_name),
            address.street_name.replace("'", "\u2019"),
            re.sub("['-]", " ", address.street_name),
            address.street_name.replace(" ", "-"),
        )
    )
    change_case = generator.choice((str.lower, str.upper))
    return change_case(f"{address.house_number.label} {street}")


def _build_abbreviated_text(address: AddressRecord, generator: random.Random) -> str:
    street_type, _, name = address.street_name.partition(" ")
    street = f"{ABBREVIATIONS.get(street_type, street_type)} {name.replace('Saint', 'St')}"
    number = generator.choice((address.house_number.label, f"{address.number}{address.suffix[:1]}"))
    return _remove_accents(f"{number} {street}").lower()


def _build_number_last_text(address: AddressRecord, _generator: random.Random) -> str:
    return f"{address.street_name} {address.house_number.label}".lower()


def _build_untyped_text(address: AddressRecord, _generator: random.Random) -> str:
    return _remove_accents(f"{address.house_number.label} {_get_bare_name(address)}").lower()


def _build_typo_text(address: AddressRecord, generator: random.Random) -> str:
    """Delete, insert, replace or transpose one letter anywhere in the street, type included."""
    street = _remove_accents(address.street_name).lower()
    index = generator.choice([index for index, letter in enumerate(street) if letter.isalpha()])
    head, letter, tail = street[:index], street[index], street[index + 1 :]
    other_letter = generator.choice(string.ascii_lowercase.replace(letter, ""))
    edits = (
        head + tail,
        head + other_letter + letter + tail,
        head + other_letter + tail,
        head + tail[:1] + letter + tail[1:],
    )
    mistyped_street = generator.choice([edit for edit in edits if edit != street])
    return f"{address.house_number.label} {mistyped_street}"


def _build_prefix_text(address: AddressRecord, generator: random.Random) -> str:
    """Stop typing anywhere from the bare name's third letter to its last but one."""
    street = address.street_name
    min_length = len(street) - len(_get_bare_name(address)) + MIN_PREFIX_LETTER_COUNT
    length = generator.randint(min_length, max(min_length, len(street) - 1))
    return _remove_accents(f"{address.house_number.label} {street[:length]}").lower()


TYPO_CLASS = QueryClass("One typo", _build_typo_text, min_accuracy=0.98)
QUERY_CLASSES = (
    QueryClass("Clean", _build_clean_text, min_accuracy=1),
    QueryClass("Any case, accents and punctuation", _build_informal_text, min_accuracy=1),
    QueryClass("Abbreviated", _build_abbreviated_text, min_accuracy=1),
    QueryClass("Number last", _build_number_last_text, min_accuracy=1),
    QueryClass("No street type", _build_untyped_text, min_accuracy=0.97),
    TYPO_CLASS,
    QueryClass("Prefix (first five)", _build_prefix_text, min_accuracy=0.97, max_rank=5),
)


def build_queries(
    query_class: QueryClass, covered_addresses: Sequence[AddressRecord], seed: int
) -> list[Query]:
    """Build one query for each address that a driver would type, in random order."""
    generator = random.Random(f"{seed} {query_class.name}")
    queries = [
        Query(query_class.build_text(address, generator), format_label(address))
        for address in covered_addresses
        if address.suffix in TYPED_SUFFIXES
    ]
    generator.shuffle(queries)
    return queries


def get_accuracy(
    query_class: QueryClass, queries: Sequence[Query], labels_by_query: Iterable[Sequence[str]]
) -> float:
    return statistics.fmean(
        query.expected_label in labels[: query_class.max_rank]
        for query, labels in zip(queries, labels_by_query, strict=True)
    )
