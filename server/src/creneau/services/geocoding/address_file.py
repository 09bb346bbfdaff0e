"""Reads a Base Adresse Nationale CSV file, plain or gzipped."""

import csv
import gzip
import io
import re
import unicodedata
import zlib
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import lru_cache
from itertools import chain
from operator import itemgetter
from typing import BinaryIO, NamedTuple, TextIO

from creneau.address_records import AddressRecord, normalize_suffix
from creneau.services.geocoding.text import split_words

REQUIRED_COLUMNS = ("numero", "rep", "nom_voie", "code_postal", "nom_commune", "lon", "lat")
DELIMITERS = ";,\t"
GZIP_MAGIC_NUMBER = b"\x1f\x8b"

# More invalid rows than both limits allow indicate a damaged file rather than a few bad records.
MAX_SKIPPED_ROW_COUNT = 10
MAX_SKIPPED_ROW_RATIO = 0.1

# Degrees around metropolitan France, which reject swapped or projected coordinates.
METROPOLITAN_BOUNDS = {"lat": (41.0, 51.5), "lon": (-5.5, 10.0)}
OVERSEAS_BOUNDS = {"lat": (-90.0, 90.0), "lon": (-180.0, 180.0)}
OVERSEAS_POSTCODE_PREFIXES = ("97", "98")

_NUMBER = re.compile(r"[0-9]{1,4}")
_SUFFIX = re.compile(r"[a-z0-9]*")
# A spreadsheet drops the leading zero of "01000".
_POSTCODE = re.compile(r"[0-9]{4,5}")
_ARRONDISSEMENT = re.compile(r" [0-9]+(e|er) Arrondissement$", re.IGNORECASE)


class AddressFileError(Exception):
    """The file as a whole is unusable."""


class SkippedRow(NamedTuple):
    line_number: int
    reason: str

    def __str__(self) -> str:
        return f"line {self.line_number}: {self.reason}"


@dataclass
class AddressFile:
    addresses: list[AddressRecord] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)


def read_address_file(stream: BinaryIO) -> AddressFile:
    """Read all of the seekable `stream`, or raise `AddressFileError` with the cause."""
    try:
        address_file = _read_rows(_open_text(stream))
    except UnicodeDecodeError as error:
        raise AddressFileError(
            "the file is not UTF-8 text; use the published .csv.gz file, or save it as CSV UTF-8"
        ) from error
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise AddressFileError(f"the gzip data is truncated or corrupt ({error})") from error
    _check_row_counts(address_file)
    return address_file


def _open_text(stream: BinaryIO) -> TextIO:
    is_gzipped = stream.read(len(GZIP_MAGIC_NUMBER)) == GZIP_MAGIC_NUMBER
    stream.seek(0)
    if is_gzipped:
        return gzip.open(stream, "rt", encoding="utf-8-sig", newline="")
    return io.TextIOWrapper(stream, encoding="utf-8-sig", newline="")


def _read_rows(text: TextIO) -> AddressFile:
    rows = _split_rows(text)
    _, header = next(rows, (0, None))
    if header is None:
        raise AddressFileError("the file is empty")
    get_required_fields = itemgetter(*_get_column_indexes(header))

    address_file = AddressFile()
    line_number, fields = 1, header
    for line_number, fields in rows:
        try:
            if len(fields) != len(header):
                raise ValueError(f"expected {len(header)} fields, found {len(fields)}")
            address_file.addresses.append(_parse_address(*get_required_fields(fields)))
        except ValueError as error:
            address_file.skipped_rows.append(SkippedRow(line_number, str(error)))
    if len(fields) < len(header):
        raise AddressFileError(
            f"the file is truncated: its last row (line {line_number}) has {len(fields)} of "
            f"{len(header)} fields"
        )
    return address_file


def _split_rows(text: TextIO) -> Iterator[tuple[int, list[str]]]:
    """Yield the line number and the fields of each row that is not blank."""
    leading_lines = []
    for line in text:
        leading_lines.append(line)
        if line.strip():
            break
    delimiter = max(DELIMITERS, key="".join(leading_lines).count)
    reader = csv.reader(chain(leading_lines, text), delimiter=delimiter, strict=True)
    try:
        for fields in reader:
            if any(map(str.strip, fields)):
                yield reader.line_num, fields
    except csv.Error as error:
        raise AddressFileError(f"line {reader.line_num} is not valid CSV ({error})") from error


def _get_column_indexes(header: list[str]) -> list[int]:
    columns = [column.strip().lower() for column in header]
    if missing_columns := [column for column in REQUIRED_COLUMNS if column not in columns]:
        raise AddressFileError(
            "the first row is not a Base Adresse Nationale header; "
            f"missing columns: {', '.join(missing_columns)}"
        )
    if repeated_columns := [column for column in REQUIRED_COLUMNS if columns.count(column) > 1]:
        raise AddressFileError(f"the header repeats columns: {', '.join(repeated_columns)}")
    return [columns.index(column) for column in REQUIRED_COLUMNS]


def _parse_address(*fields: str) -> AddressRecord:
    number, suffix, street_name, postcode, city, lon, lat = map(str.strip, fields)
    if not _NUMBER.fullmatch(number):
        raise ValueError(f"numero {number!r} is not a house number from 0 to 9999")
    if not _SUFFIX.fullmatch(suffix.lower()):
        raise ValueError(f"rep {suffix!r} is not made of letters and digits")
    if not _POSTCODE.fullmatch(postcode):
        raise ValueError(f"code_postal {postcode!r} is not a postcode")
    postcode = postcode.zfill(5)
    is_overseas = postcode.startswith(OVERSEAS_POSTCODE_PREFIXES)
    bounds = OVERSEAS_BOUNDS if is_overseas else METROPOLITAN_BOUNDS

    street_name = _parse_name("nom_voie", street_name)
    if suffix:
        # Paris repeats the house number in some names: "12P3 Passage Petit Cerf".
        first_word, _, other_words = street_name.partition(" ")
        if first_word.lower() == number + suffix.lower():
            street_name = _parse_name("nom_voie", other_words)

    return AddressRecord(
        number=int(number),
        suffix=normalize_suffix(suffix),
        street_name=street_name,
        postcode=postcode,
        city=_ARRONDISSEMENT.sub("", _parse_name("nom_commune", city)),
        lat=_parse_degrees("lat", lat, *bounds["lat"]),
        lng=_parse_degrees("lon", lon, *bounds["lon"]),
    )


# Rows come street by street, so a name is nearly always a recent one.
@lru_cache
def _parse_name(column: str, value: str) -> str:
    name = unicodedata.normalize("NFC", " ".join(value.split()))
    if not name.isprintable() or not split_words(name):
        raise ValueError(f"{column} {value!r} is not a name")
    return name


def _parse_degrees(column: str, value: str, minimum: float, maximum: float) -> float:
    try:
        degrees = float(value.replace(",", "."))
    except ValueError:
        raise ValueError(f"{column} {value!r} is not a number") from None
    if not minimum <= degrees <= maximum:
        raise ValueError(f"{column} {value!r} is outside the range {minimum} to {maximum} degrees")
    return degrees


def _check_row_counts(address_file: AddressFile) -> None:
    skipped_count = len(address_file.skipped_rows)
    row_count = len(address_file.addresses) + skipped_count
    if row_count == 0:
        raise AddressFileError("the file has a header but no addresses")
    max_skipped_count = max(MAX_SKIPPED_ROW_COUNT, MAX_SKIPPED_ROW_RATIO * row_count)
    if skipped_count == row_count or skipped_count > max_skipped_count:
        raise AddressFileError(
            f"{skipped_count:,} of {row_count:,} rows are invalid, "
            f"starting at {address_file.skipped_rows[0]}"
        )
