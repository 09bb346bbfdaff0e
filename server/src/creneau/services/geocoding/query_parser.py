"""Splits a query into house number, street and locality, in each way that it can be read."""

import re
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from creneau.address_records import SPELLED_SUFFIXES, HouseNumber, normalize_suffix
from creneau.services.geocoding.text import Words, split_words

# Fits "92200 Neuilly-sur-Seine, France" with room to spare, and bounds the readings of a query.
MAX_LOCALITY_WORD_COUNT = 8

_HOUSE_NUMBER = re.compile(r"([0-9]{1,4})([a-z][a-z0-9]*)?")
_POSTCODE = re.compile(r"[0-9]{5}")
_ORDINAL = re.compile(r"[0-9]{1,2}(e|er|eme)")
# An arrondissement, a postcode still being typed or the country: none narrows the search.
_IGNORED_LOCALITY_WORD = re.compile(rf"[0-9]{{1,4}}|{_ORDINAL.pattern}|arrondissement|france")
# "n° 12" and "12-14" both mean number 12.
_NUMBER_SIGN = re.compile(r"\bn ?[°ºo] ?(?=[0-9])", re.IGNORECASE)
_NUMBER_RANGE = re.compile(r"^\s*([0-9]+)[-/][0-9]+\b")


class Locality(NamedTuple):
    postcode: str | None = None
    cities: frozenset[str] | None = None


class Reading(NamedTuple):
    house_number: HouseNumber | None
    street_words: Words
    is_street_complete: bool
    """Whether other text follows the street, so that its last word cannot be a prefix."""
    locality: Locality


class QueryParser:
    """Parses queries against the cities and house number suffixes of the imported addresses."""

    def __init__(self, cities: Iterable[str], suffixes: Iterable[str]) -> None:
        self._suffixes = {*suffixes, *SPELLED_SUFFIXES.values()}
        self._cities_by_prefix: dict[str, frozenset[str]] = {}
        for city in cities:
            name = " ".join(split_words(city))
            for length in range(1, len(name) + 1):
                other_cities = self._cities_by_prefix.get(name[:length], frozenset())
                self._cities_by_prefix[name[:length]] = other_cities | {city}

    def parse_query(self, query: str) -> Iterator[Reading]:
        """Yield the readings of `query`, those that leave the most words to the street first.

        Only the street names can tell "Parvis du Tribunal de Paris" from a street followed by its
        city, or "Place du 22 Novembre 1943" from a street followed by its number.
        """
        words = split_words(_NUMBER_RANGE.sub(r"\1", _NUMBER_SIGN.sub("", query)))
        for locality_word_count in range(min(len(words), MAX_LOCALITY_WORD_COUNT + 1)):
            locality_index = len(words) - locality_word_count
            locality = self._parse_locality(words[locality_index:])
            if locality is not None:
                yield from self._parse_address(
                    words[:locality_index], locality, has_locality=locality_word_count > 0
                )

    def _parse_address(
        self, words: Words, locality: Locality, *, has_locality: bool
    ) -> Iterator[Reading]:
        # A house number takes one word ("12b") or two ("12 bis"), and leaves one to the street.
        word_counts = range(1, min(len(words), 3))
        if words[0][0].isdigit():
            for count in word_counts:
                if house_number := self._parse_house_number(words[:count]):
                    yield Reading(house_number, words[count:], has_locality, locality)
            return

        yield Reading(None, words, has_locality, locality)
        if not _ORDINAL.fullmatch(words[-1]):
            for count in word_counts:
                if house_number := self._parse_house_number(words[-count:]):
                    yield Reading(house_number, words[:-count], True, locality)

    def _parse_house_number(self, words: Words) -> HouseNumber | None:
        match = _HOUSE_NUMBER.fullmatch(words[0])
        if match is None:
            return None
        suffix = normalize_suffix("".join((match[2] or "", *words[1:])))
        if suffix and suffix not in self._suffixes:
            return None
        return HouseNumber(int(match[1]), suffix)

    def _parse_locality(self, words: Words) -> Locality | None:
        postcode = None
        city_words = []
        for word in words:
            if _POSTCODE.fullmatch(word):
                postcode = word
            elif not _IGNORED_LOCALITY_WORD.fullmatch(word):
                city_words.append(word)
        if not city_words:
            return Locality(postcode)
        cities = self._cities_by_prefix.get(" ".join(city_words))
        return Locality(postcode, cities) if cities else None
