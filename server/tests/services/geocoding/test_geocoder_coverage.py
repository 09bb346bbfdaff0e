"""What the geocoder answers near and beyond the coverage boundary, and for missing numbers."""

import pytest

from tests.support.addresses import (
    OUTSIDE,
    build_address,
    build_geocoder,
    build_street,
    search_labels,
)


def test_a_number_beyond_the_boundary_gives_nothing():
    geocoder = build_geocoder(
        build_street("Rue Legendre", [148]), build_street("Rue Legendre", [150], **OUTSIDE)
    )

    assert search_labels(geocoder, "150 rue legendre") == []


@pytest.mark.parametrize("number", [4, 6], ids=["existing", "missing"])
def test_a_number_on_the_uncovered_side_gives_nothing(number):
    geocoder = build_geocoder(
        build_street("Avenue de Clichy", [1, 3, 5, 7]),
        build_street("Avenue de Clichy", [2, 4], **OUTSIDE),
    )

    assert search_labels(geocoder, f"{number} avenue de clichy") == []


def test_a_suffix_beyond_the_boundary_does_not_fall_back_to_the_plain_number():
    geocoder = build_geocoder([build_address(), build_address(suffix="bis", **OUTSIDE)])

    assert search_labels(geocoder, "12 bis rue nollet") == []


@pytest.mark.parametrize(
    ("outside_name", "inside_name"),
    [
        pytest.param("Rue Buot", "Rue Biot", id="one letter apart"),
        pytest.param("Rue Léon", "Rue Léon Droux", id="prefix"),
        pytest.param("Rue Martel", "Rue Charles Martel", id="last word"),
        pytest.param("Rue Jean Dumas", "Rue Jean-Baptiste Dumas", id="first and last words"),
        pytest.param("Rue de Clichy", "Avenue de Clichy", id="another type"),
        pytest.param("Rue Rome", "Rue de Rome", id="another article"),
        pytest.param("Rue Le Mercier", "Rue Lemercier", id="another spacing"),
    ],
)
def test_a_street_outside_never_becomes_a_similar_one_inside(outside_name, inside_name):
    geocoder = build_geocoder(
        build_street(outside_name, [5], **OUTSIDE), build_street(inside_name, [5])
    )

    assert search_labels(geocoder, f"5 {outside_name}") == []


@pytest.mark.parametrize("query", ["5 rue lalandr", "5 rue laland"], ids=["typo", "prefix"])
def test_an_approximate_name_stays_with_the_closest_street_even_outside(query):
    geocoder = build_geocoder(
        build_street("Rue Lalande", [5], **OUTSIDE), build_street("Rue Lamand", [5])
    )

    assert search_labels(geocoder, query) == []


def test_typing_past_an_outside_name_reaches_the_longer_one_inside():
    geocoder = build_geocoder(
        build_street("Rue Léon", [5], **OUTSIDE), build_street("Rue Léon Droux", [5])
    )

    assert search_labels(geocoder, "5 rue leon d") == ["5 Rue Léon Droux"]


@pytest.mark.parametrize(
    "query",
    [
        "12 rue de rivoli",
        "12 rue de clichy",
        "12 avenue de vichy",
        "12 avenue de paris",
        "12 avenue de clichy lyon",
        "12 avenue de clichy 69001",
    ],
)
def test_an_address_that_was_not_imported_gives_nothing(query):
    geocoder = build_geocoder(build_street("Avenue de Clichy", [12]))

    assert search_labels(geocoder, query) == []


@pytest.mark.parametrize(
    "query", ["rue de rome 75008", "75008 rue de rome", "rue de rome 8e", "rue de rome paris 8 eme"]
)
def test_the_part_of_a_street_in_an_uncovered_arrondissement_gives_nothing(query):
    geocoder = build_geocoder(
        build_street("Rue de Rome", [101]),
        build_street("Rue de Rome", [21], postcode="75008", **OUTSIDE),
    )

    assert search_labels(geocoder, query) == []


@pytest.mark.parametrize("locality", ["92300", "Levallois-Perret", "levallois"])
def test_a_homonym_in_an_uncovered_city_gives_nothing(locality):
    geocoder = build_geocoder(
        [build_address(), build_address(postcode="92300", city="Levallois-Perret", **OUTSIDE)]
    )

    assert search_labels(geocoder, f"12 rue nollet {locality}") == []


@pytest.mark.parametrize(
    ("number", "expected_labels"),
    [
        pytest.param(13, ["11 Rue Nollet"], id="nearest on the odd side"),
        pytest.param(18, ["20 Rue Nollet"], id="nearest on the even side"),
        pytest.param(9, [], id="below the range"),
        pytest.param(22, [], id="above the range"),
    ],
)
def test_a_missing_number_gives_the_nearest_within_the_covered_range(number, expected_labels):
    geocoder = build_geocoder(build_street("Rue Nollet", [11, 12, 19, 20]))

    assert search_labels(geocoder, f"{number} rue nollet") == expected_labels


def test_a_missing_number_on_a_side_without_numbers_gives_the_opposite_one():
    geocoder = build_geocoder(build_street("Allée Yvette Guilbert", [2, 8]))

    assert search_labels(geocoder, "7 allee guilbert") == ["8 Allée Yvette Guilbert"]


def test_a_side_without_numbers_gives_nothing_along_the_boundary():
    geocoder = build_geocoder(build_street("Boulevard des Batignolles", [2, 8], lat=48.8801))

    assert search_labels(geocoder, "7 bd des batignolles") == []


def test_a_missing_number_in_an_uncovered_stretch_gives_nothing():
    geocoder = build_geocoder(
        build_street("Rue Nollet", [1, 99]), build_street("Rue Nollet", [49], **OUTSIDE)
    )

    assert search_labels(geocoder, "51 rue nollet") == []


def test_an_ambiguous_number_that_exists_outside_is_not_approximated_inside():
    geocoder = build_geocoder(
        build_street("Rue de Clichy", [12], **OUTSIDE), build_street("Place de Clichy", [10, 14])
    )

    assert search_labels(geocoder, "12 clichy") == []


def test_a_number_that_exists_only_with_suffixes_gives_the_first():
    geocoder = build_geocoder([build_address(suffix=suffix) for suffix in ("a", "ter", "bis")])

    assert search_labels(geocoder, "12 rue nollet") == ["12 bis Rue Nollet"]


def test_a_missing_suffix_gives_the_plain_number():
    geocoder = build_geocoder([build_address()])

    assert search_labels(geocoder, "12 ter rue nollet") == ["12 Rue Nollet"]


def test_a_street_is_positioned_at_the_middle_of_its_covered_part():
    geocoder = build_geocoder(
        [build_address(number=n, lat=lat) for n, lat in ((1, 48.881), (3, 48.883), (5, 48.885))],
        build_street("Rue Nollet", range(7, 99), **OUTSIDE),
    )

    [suggestion] = geocoder.search_addresses("rue nollet")

    assert suggestion.lat == 48.883


def test_a_street_wholly_outside_gives_nothing():
    geocoder = build_geocoder([build_address(**OUTSIDE)])

    assert search_labels(geocoder, "rue nollet") == []
