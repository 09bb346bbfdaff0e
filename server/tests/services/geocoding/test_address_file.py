import gzip
import io

import pytest

from creneau.services.geocoding.address_file import (
    AddressFile,
    AddressFileError,
    read_address_file,
)
from tests.support.addresses import CSV_HEADER, build_address, build_csv, build_csv_row

PUBLISHED_TEXT = build_csv(build_csv_row(), build_csv_row(numero=3, nom_voie="Rue de Lévis"))
PUBLISHED_ADDRESSES = [build_address(), build_address(number=3, street_name="Rue de Lévis")]


def read_bytes(content: bytes) -> AddressFile:
    return read_address_file(io.BytesIO(content))


def read_rows(*rows: str) -> AddressFile:
    return read_bytes(build_csv(*rows).encode())


def quote_fields(text: str) -> str:
    return "".join('"' + line.replace(";", '","') + '"\n' for line in text.splitlines())


def test_reads_a_published_file():
    assert read_bytes(PUBLISHED_TEXT.encode()) == AddressFile(PUBLISHED_ADDRESSES, [])


def test_reads_a_gzipped_file():
    assert read_bytes(gzip.compress(PUBLISHED_TEXT.encode())).addresses == PUBLISHED_ADDRESSES


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("\ufeff" + PUBLISHED_TEXT, id="byte order mark"),
        pytest.param(PUBLISHED_TEXT.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(PUBLISHED_TEXT.replace(";", ","), id="commas"),
        pytest.param(PUBLISHED_TEXT.replace(";", "\t"), id="tabs"),
        pytest.param(PUBLISHED_TEXT.replace(".", ","), id="decimal commas"),
        pytest.param(quote_fields(PUBLISHED_TEXT.replace(".", ",")), id="quoted decimal commas"),
        pytest.param(PUBLISHED_TEXT.replace(CSV_HEADER, CSV_HEADER.upper()), id="header case"),
        pytest.param("\n" + PUBLISHED_TEXT.replace("\n", "\n\n;;;;;;;;\n"), id="blank rows"),
        pytest.param(PUBLISHED_TEXT.replace(";", " ; "), id="padded fields"),
        pytest.param(PUBLISHED_TEXT.replace("é", "e\u0301"), id="decomposed accents"),
        pytest.param(PUBLISHED_TEXT.rstrip(), id="no final newline"),
    ],
)
def test_a_spreadsheet_export_gives_the_same_addresses(text):
    assert read_bytes(text.encode()) == AddressFile(PUBLISHED_ADDRESSES, [])


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"rep": "b"}, {"suffix": "bis"}),
        ({"rep": "BIS"}, {"suffix": "bis"}),
        ({"rep": "t"}, {"suffix": "ter"}),
        ({"rep": "p3", "nom_voie": "12P3 Rue Nollet"}, {"suffix": "p3"}),
        ({"rep": "p3", "nom_voie": "12P3\u00a0Rue\u00a0Nollet"}, {"suffix": "p3"}),
        ({"nom_voie": "12 Apôtres"}, {"street_name": "12 Apôtres"}),
        ({"nom_commune": "Paris 1er Arrondissement"}, {"city": "Paris"}),
        ({"code_postal": "1000"}, {"postcode": "01000"}),
        (
            {"code_postal": "97400", "lat": -20.9, "lon": 55.4},
            {"postcode": "97400", "lat": -20.9, "lng": 55.4},
        ),
    ],
)
def test_normalizes_a_field(fields, expected_fields):
    assert read_rows(build_csv_row(**fields)).addresses == [build_address(**expected_fields)]


@pytest.mark.parametrize(
    ("invalid_row", "expected_reason"),
    [
        (build_csv_row(numero=""), "numero '' is not a house number"),
        (build_csv_row(numero=99999), "numero '99999' is not a house number"),
        (build_csv_row(rep="b?"), "rep 'b?' is not"),
        (build_csv_row(nom_voie=" "), "nom_voie '' is not a name"),
        (build_csv_row(nom_voie="-"), "nom_voie '-' is not a name"),
        (build_csv_row(nom_voie="Rue\0Nollet"), "is not a name"),
        (build_csv_row(code_postal="Paris"), "code_postal 'Paris' is not a postcode"),
        (build_csv_row(lat=""), "lat '' is not a number"),
        (build_csv_row(lon="NaN"), "lon 'NaN' is outside"),
        (build_csv_row(lat=2.32, lon=48.885), "lat '2.32' is outside"),
        (build_csv_row(nom_voie="Rue;Nollet"), "expected 9 fields, found 10"),
    ],
)
def test_skips_an_invalid_row_and_reports_its_line(invalid_row, expected_reason):
    address_file = read_rows(invalid_row, build_csv_row())

    [skipped_row] = address_file.skipped_rows
    assert address_file.addresses == [build_address()]
    assert skipped_row.line_number == 2
    assert expected_reason in skipped_row.reason


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "is empty", id="empty"),
        pytest.param(build_csv().encode(), "no addresses", id="header only"),
        pytest.param(b"name,age\nAda,36\n", "missing columns: numero, rep", id="another table"),
        pytest.param(
            PUBLISHED_TEXT.replace(";lat;", ";y;").encode(), "missing columns: lat$", id="no lat"
        ),
        pytest.param(
            PUBLISHED_TEXT.replace("id;", "lat;").encode(), "repeats columns: lat", id="two lat"
        ),
        pytest.param(PUBLISHED_TEXT.encode("cp1252"), "not UTF-8", id="Windows-1252"),
        pytest.param(PUBLISHED_TEXT.encode()[:-12], "truncated.*line 3", id="truncated text"),
        pytest.param(gzip.compress(PUBLISHED_TEXT.encode())[:-9], "truncated", id="truncated gzip"),
        pytest.param(
            quote_fields(PUBLISHED_TEXT).encode()[:-4], "line 3 is not valid CSV", id="open quote"
        ),
        pytest.param(
            PUBLISHED_TEXT.replace(".", ",").replace(";", ",").encode(),
            "2 of 2 rows are invalid.*expected 9 fields, found 11",
            id="unquoted decimal commas",
        ),
    ],
)
def test_refuses_an_unusable_file_and_names_the_cause(content, expected_message):
    with pytest.raises(AddressFileError, match=expected_message):
        read_bytes(content)


def test_refuses_a_file_with_many_invalid_rows():
    rows = [build_csv_row()] * 89 + [build_csv_row(lat="")] * 11

    with pytest.raises(AddressFileError, match="11 of 100 rows are invalid, starting at line 91"):
        read_rows(*rows)
