"""Normalization of French address text, applied alike to street names and to queries."""

import re
import unicodedata

type Words = tuple[str, ...]

ARTICLES = frozenset({"au", "aux", "d", "de", "des", "du", "l", "la", "le", "les"})

# Expanded in the first word only: elsewhere "r" and "av" are initials or codes ("Voie Av/17").
STREET_TYPE_ABBREVIATIONS = {
    "all": "allee",
    "av": "avenue",
    "ave": "avenue",
    "bd": "boulevard",
    "bld": "boulevard",
    "blvd": "boulevard",
    "boul": "boulevard",
    "bvd": "boulevard",
    "ch": "chemin",
    "crs": "cours",
    "imp": "impasse",
    "pass": "passage",
    "pl": "place",
    "r": "rue",
    "rte": "route",
    "sq": "square",
}

NAME_ABBREVIATIONS = {
    "cdt": "commandant",
    "dr": "docteur",
    "fbg": "faubourg",
    "fg": "faubourg",
    "gal": "general",
    "mal": "marechal",
    "pte": "porte",
    "st": "saint",
    "ste": "sainte",
}

_COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")
# Spaces, the punctuation of written addresses, and the typographic dashes and quotes of phone
# keyboards. Any other symbol, such as % or _, stays in its word and matches only itself.
_SEPARATORS = re.compile(r"""[\s,.;/()'"`\-\u00ab\u00bb\u02bc\u200b\u2010-\u201f]+""")


def split_words(text: str) -> Words:
    """Split `text` into lower-case words without accents or punctuation."""
    folded_text = _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).casefold()
    folded_text = folded_text.replace("œ", "oe").replace("æ", "ae")
    return tuple(_SEPARATORS.sub(" ", folded_text).split())


def expand_abbreviations(words: Words) -> Words:
    expanded_words = [NAME_ABBREVIATIONS.get(word, word) for word in words]
    expanded_words[0] = STREET_TYPE_ABBREVIATIONS.get(words[0], expanded_words[0])
    return tuple(expanded_words)


def remove_articles(words: Words) -> Words:
    """Remove articles, except as the last word: there "d" may be the start of "Droux"."""
    return (*[word for word in words[:-1] if word not in ARTICLES], *words[-1:])
