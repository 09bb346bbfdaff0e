"""Finds street names by exact text, by prefix, or despite typos."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from creneau.services.geocoding.text import (
    ARTICLES,
    Words,
    expand_abbreviations,
    remove_articles,
    split_words,
)

# The length of name, without street type or articles, from which typos are tolerated. Any shorter,
# one edit would reach too many names, and two would turn "Vichy" into "Clichy".
MIN_NAME_LETTERS_BY_TYPO_COUNT = {0: 1, 1: 3, 2: 10}

_MAX_CHARACTER = chr(0x10FFFF)


class NameMatch(NamedTuple):
    """Sorts best first: by how much of the name was typed, then by the order of the names."""

    skipped_word_count: int
    """Words of the name that the query omits: 1 for "rue Buffet" (Bernard Buffet)."""
    name_index: int


class StreetNameIndex:
    """An immutable index of street names, whose first word is taken as the street type.

    Every search returns its best match first.
    """

    def __init__(self, names: Iterable[str]) -> None:
        self._street_types: set[str] = set()
        self._matches_by_full_name: dict[Words, list[NameMatch]] = defaultdict(list)
        self._matches_by_short_name: dict[Words, list[NameMatch]] = defaultdict(list)
        self._matches_by_untyped_name: dict[Words, list[NameMatch]] = defaultdict(list)
        self._matches_by_spelling: dict[str, list[NameMatch]] = defaultdict(list)
        self._matches_by_letters: dict[str, list[NameMatch]] = defaultdict(list)
        for name_index, name in enumerate(names):
            self._add_name(name, name_index)

        self._sorted_spellings = sorted(self._matches_by_spelling)
        self._letters_by_length: dict[int, list[str]] = defaultdict(list)
        for letters in self._matches_by_letters:
            self._letters_by_length[len(letters)].append(letters)

    def find_exact(self, typed_words: Words) -> list[NameMatch]:
        """Match whole names: as written, else without articles, else without the street type."""
        words = expand_abbreviations(typed_words)
        if matches := self._matches_by_full_name.get(words):
            return matches
        # A bare "cité" is the start of "Cité Lemercier" rather than the whole of "Rue de la Cité".
        if len(words) == 1 and words[0] in self._street_types:
            return []
        short_words = remove_articles(words)
        matches = self._matches_by_short_name.get(short_words)
        return matches or self._matches_by_untyped_name.get(short_words, [])

    def find_by_prefix(self, typed_words: Words, *, is_last_word_complete: bool) -> list[NameMatch]:
        """Match the names that have a spelling starting with `typed_words`."""
        words = expand_abbreviations(typed_words)
        if is_last_word_complete and not self._get_name_words(words):
            return []
        # An unfinished "st" is the start of "Stéphane" as well as the abbreviation of "Saint".
        endings = [f"{words[-1]} "]
        if not is_last_word_complete:
            endings = [typed_words[-1], *endings]
        # "rue de la c" starts "Rue de la Crèche" as written, then "Rue la Condamine".
        matches = []
        for leading_words in dict.fromkeys((words[:-1], remove_articles(words)[:-1])):
            matches += sorted(
                match
                for ending in endings
                for spelling in self._get_spellings(" ".join((*leading_words, ending)))
                for match in self._matches_by_spelling[spelling]
            )
        return matches

    def find_similar(self, typed_words: Words, typo_count: int) -> list[NameMatch]:
        """Match the names within `typo_count` edits of `typed_words`, ignoring spaces."""
        words = expand_abbreviations(typed_words)
        if sum(map(len, self._get_name_words(words))) < MIN_NAME_LETTERS_BY_TYPO_COUNT[typo_count]:
            return []
        return sorted(
            match
            for letters in {"".join(words), "".join(remove_articles(words))}
            for similar_letters in self._get_similar_letters(letters, typo_count)
            for match in self._matches_by_letters[similar_letters]
        )

    def _add_name(self, name: str, name_index: int) -> None:
        words = expand_abbreviations(split_words(name))
        street_type, name_words = words[:1], remove_articles(words[1:])
        match = NameMatch(0, name_index)
        self._matches_by_full_name[words].append(match)
        self._matches_by_short_name[remove_articles(words)].append(match)
        spellings = {words: match}
        if name_words:
            self._street_types.update(street_type)
            self._matches_by_untyped_name[name_words].append(match)
            spellings[words[1:]] = match
        for kept_words in _shorten_name(name_words):
            skipped_word_count = len(name_words) - len(kept_words)
            for spelling in (kept_words, (*street_type, *kept_words)):
                spellings.setdefault(spelling, NameMatch(skipped_word_count, name_index))

        for spelling, spelling_match in spellings.items():
            # The trailing space lets a prefix require a word boundary.
            self._matches_by_spelling[" ".join(spelling) + " "].append(spelling_match)
            self._matches_by_letters["".join(spelling)].append(spelling_match)

    def _get_spellings(self, prefix: str) -> list[str]:
        start_index = bisect_left(self._sorted_spellings, prefix)
        end_index = bisect_left(self._sorted_spellings, prefix + _MAX_CHARACTER, lo=start_index)
        return self._sorted_spellings[start_index:end_index]

    def _get_similar_letters(self, letters: str, max_distance: int) -> Iterator[str]:
        if max_distance == 0:
            if letters in self._matches_by_letters:
                yield letters
            return
        for length in range(len(letters) - max_distance, len(letters) + max_distance + 1):
            for similar_letters, _distance, _index in process.extract(
                letters,
                self._letters_by_length.get(length, []),
                scorer=OSA.distance,
                score_cutoff=max_distance,
                limit=None,
            ):
                yield similar_letters

    def _get_name_words(self, words: Words) -> Words:
        untyped_words = words[1:] if words[0] in self._street_types else words
        return tuple(word for word in untyped_words if word not in ARTICLES)


def _shorten_name(name_words: Words) -> Iterator[Words]:
    """Yield each ending of the name, alone and after the first word: "Docteur Lobligeois"."""
    for start_index in range(len(name_words)):
        yield name_words[start_index:]
        if start_index > 1:
            yield (name_words[0], *name_words[start_index:])
