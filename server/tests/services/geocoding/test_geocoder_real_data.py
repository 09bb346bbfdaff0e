"""The geocoder with all of Paris imported and the Batignolles coverage."""

import pytest

from tests.support.addresses import build_geocoder, search_labels
from tests.support.geocoding_queries import QUERY_CLASSES, build_queries, format_label, get_accuracy
from tests.support.paris_addresses import load_paris_addresses


@pytest.fixture(scope="module")
def paris(data_directory):
    return load_paris_addresses(data_directory)


@pytest.fixture(scope="module")
def geocoder(paris):
    return build_geocoder(paris.inside, paris.outside, coverage=paris.coverage)


def test_every_published_row_is_read(paris):
    assert len(paris.inside) + len(paris.outside) == 158_048


def test_no_street_name_starts_with_a_house_number(paris):
    names = {address.street_name for address in (*paris.inside, *paris.outside)}

    assert [name for name in names if name[0].isdigit()] == []


def test_every_covered_address_is_found_from_its_label(paris, geocoder):
    labels = [format_label(address) for address in paris.inside]

    assert len(labels) > 3000
    assert [label for label in labels if search_labels(geocoder, label) != [label]] == []


@pytest.mark.parametrize(
    "template",
    [
        "{0.number}{0.suffix} {0.street_name}",
        "{0.number} {0.suffix} {0.street_name}, {0.postcode} {0.city}",
        "{0.street_name} {0.number} {0.suffix}",
        "{0.postcode} {0.number} {0.suffix} {0.street_name}",
    ],
    ids=["number first", "with locality", "number last", "postcode first"],
)
def test_no_address_from_the_rest_of_paris_gives_anything(paris, geocoder, template):
    queries = [template.format(address) for address in paris.outside]

    assert len(queries) > 150_000
    assert [query for query in queries if geocoder.search_addresses(query)] == []


@pytest.mark.parametrize(
    "query",
    ["10 rue de Rivoli", "20 rue de Rome", "150 rue Legendre", "4 rue Abel", "rue de Rome 8e"],
)
def test_a_well_known_address_outside_gives_nothing(geocoder, query):
    assert search_labels(geocoder, query) == []


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("3 square", "3 Square Claude Debussy"),
        ("4 cité", "4 Cité Lemercier"),
        ("60 rue de la", "60 Rue la Condamine"),
        ("60 rue de la c", "60 Rue la Condamine"),
    ],
)
def test_a_covered_address_is_listed_while_it_is_typed(geocoder, query, expected_label):
    assert expected_label in search_labels(geocoder, query)


def test_only_the_odd_side_of_avenue_de_clichy_is_found(geocoder):
    numbers = [n for n in range(1, 200) if search_labels(geocoder, f"{n} av de clichy")]

    assert {number % 2 for number in numbers} == {1}


def test_an_ambiguous_query_lists_each_street(geocoder):
    assert set(search_labels(geocoder, "12 batignolles")) == {
        "12 Boulevard des Batignolles",
        "12 Rue des Batignolles",
    }


@pytest.mark.parametrize("query_class", QUERY_CLASSES, ids=lambda query_class: query_class.name)
def test_reaches_the_required_accuracy(paris, geocoder, query_class):
    queries = build_queries(query_class, paris.inside, seed=1)

    labels_by_query = [search_labels(geocoder, query.text) for query in queries]

    assert get_accuracy(query_class, queries, labels_by_query) >= query_class.min_accuracy
