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
# An arrondissement: "1er", "17e", "17 eme" or "17ieme", whole or partly typed.
_ORDINAL = re.compile(r"\b([0-9]{1,2}) ?(?:er|e|em|eme|i|ie|iem|ieme)\b")
# These do not narrow the search. The digits are a postcode or an ordinal still being typed.
_IGNORED_LOCALITY_WORD = re.compile(r"[0-9]{1,4}|arrondissement|france")
# "n° 12" and "12-14" both mean number 12.
_NUMBER_SIGN = re.compile(r"\bn ?[°ºo] ?(?=[0-9])", re.IGNORECASE)
_NUMBER_RANGE = re.compile(r"^\s*([0-9]+)[-/][0-9]+\b")


class Locality(NamedTuple):
    postcode_suffix: str
    """A whole postcode, an arrondissement's last two digits (75016 and 75116), or empty."""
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
        leading_postcode = words[:1] if words and _POSTCODE.fullmatch(words[0]) else ()
        words = words[len(leading_postcode) :]
        for locality_word_count in range(min(len(words), MAX_LOCALITY_WORD_COUNT + 1)):
            locality_index = len(words) - locality_word_count
            locality = self._parse_locality(leading_postcode + words[locality_index:])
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
        text = " ".join(words)
        ordinal = _ORDINAL.search(text)
        postcode_suffix = ordinal[1].zfill(2) if ordinal else ""
        city_words = []
        for word in _ORDINAL.sub("", text).split():
            if _POSTCODE.fullmatch(word):
                postcode_suffix = word
            elif not _IGNORED_LOCALITY_WORD.fullmatch(word):
                city_words.append(word)
        if not city_words:
            return Locality(postcode_suffix)
        cities = self._cities_by_prefix.get(" ".join(city_words))
        return Locality(postcode_suffix, cities) if cities else None
