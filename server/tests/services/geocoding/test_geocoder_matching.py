"""The ways to type an address that lies inside coverage."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from creneau.schemas.geocoding import AddressSuggestion
from creneau.services.geocoding.geocoder import MAX_SUGGESTION_COUNT
from tests.support.addresses import (
    INSIDE,
    OUTSIDE,
    build_address,
    build_geocoder,
    build_street,
    search_labels,
)

GEOCODER = build_geocoder(
    build_street("Rue Nollet", range(1, 21)),
    [build_address(suffix=suffix) for suffix in ("bis", "ter", "p3")],
    build_street("Rue des Batignolles", range(1, 21)),
    build_street("Boulevard des Batignolles", [12, 14]),
    *(
        build_street(street_name, [12])
        for street_name in (
            "Avenue de Clichy",
            "Cour Saint-Pierre",
            "Parvis du Tribunal de Paris",
            "Passage Geffroy-Didelot",
            "Place du 22 Novembre 1943",
            "Place du Docteur Félix Lobligeois",
            "Rue de la Félicité",
            "Rue des Sœurs",
            "Rue Jouffroy d'Abbans",
            "Rue la Condamine",
            "Rue Mstislav Rostropovitch",
            "Rue Stéphane Grappelli",
        )
    ),
)


def test_a_suggestion_has_a_label_a_postal_address_and_a_position():
    assert GEOCODER.search_addresses("12 bis rue nollet") == [
        AddressSuggestion(
            label="12 bis Rue Nollet", address="12 bis Rue Nollet, 75017 Paris", **INSIDE
        )
    ]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("12 RUE DE LA FÉLICITÉ", "12 Rue de la Félicité"),
        ("12 rue de la felicite", "12 Rue de la Félicité"),
        ("12 rue felicite", "12 Rue de la Félicité"),
        ("12 rue des soeurs", "12 Rue des Sœurs"),
        ("12 rue Jouffroy d\u2019Abbans", "12 Rue Jouffroy d'Abbans"),
        ("12 rue jouffroy-d-abbans", "12 Rue Jouffroy d'Abbans"),
        ("12 passage geffroy didelot", "12 Passage Geffroy-Didelot"),
        ("12 rue lacondamine", "12 Rue la Condamine"),
        ("  12,\u00a0rue   nollet ", "12 Rue Nollet"),
    ],
)
def test_ignores_case_accents_articles_and_punctuation(query, expected_label):
    assert search_labels(GEOCODER, query) == [expected_label]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("12 bd des batignolles", "12 Boulevard des Batignolles"),
        ("12 av. de clichy", "12 Avenue de Clichy"),
        ("12 pl du dr felix lobligeois", "12 Place du Docteur Félix Lobligeois"),
        ("12 r nollet", "12 Rue Nollet"),
        ("12 cour st pierre", "12 Cour Saint-Pierre"),
    ],
)
def test_expands_abbreviations(query, expected_label):
    assert search_labels(GEOCODER, query) == [expected_label]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("12 bis rue nollet", "12 bis Rue Nollet"),
        ("12bis rue nollet", "12 bis Rue Nollet"),
        ("12b rue nollet", "12 bis Rue Nollet"),
        ("12 B nollet", "12 bis Rue Nollet"),
        ("12 ter rue nollet", "12 ter Rue Nollet"),
        ("12p3 rue nollet", "12P3 Rue Nollet"),
        ("rue nollet 12", "12 Rue Nollet"),
        ("rue nollet, 12 bis", "12 bis Rue Nollet"),
        ("n°12 rue nollet", "12 Rue Nollet"),
        ("12-14 rue nollet", "12 Rue Nollet"),
    ],
)
def test_reads_the_house_number_before_or_after_the_street(query, expected_label):
    assert search_labels(GEOCODER, query) == [expected_label]


@pytest.mark.parametrize(
    "locality", ["75017 Paris", "75017", "Paris", "Paris 17e, France", "750", "75017 Par"]
)
def test_accepts_a_trailing_locality_whole_or_partly_typed(locality):
    assert search_labels(GEOCODER, f"12 rue nollet, {locality}") == ["12 Rue Nollet"]


@pytest.mark.parametrize("ordinal", ["17e", "17ème", "17 eme", "17ieme", "17 ième", "17 e", "17ie"])
def test_accepts_an_arrondissement_whole_or_partly_typed(ordinal):
    assert search_labels(GEOCODER, f"12 rue nollet {ordinal}") == ["12 Rue Nollet"]


@pytest.mark.parametrize(
    ("postcode", "ordinal"), [("75001", "1er"), ("75008", "8e"), ("75116", "16e")]
)
def test_an_arrondissement_selects_its_postcode(postcode, ordinal):
    geocoder = build_geocoder([build_address(), build_address(number=2, postcode=postcode)])

    [suggestion] = geocoder.search_addresses(f"rue nollet {ordinal}")

    assert suggestion.address == f"Rue Nollet, {postcode} Paris"


@pytest.mark.parametrize("street", ["rue nollet", "rue nol", "rue nollet paris"])
def test_accepts_a_leading_postcode(street):
    assert search_labels(GEOCODER, f"75017 12 {street}") == ["12 Rue Nollet"]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("12 parvis du tribunal de paris", "12 Parvis du Tribunal de Paris"),
        ("12 parvis du tribunal de paris 75017 paris", "12 Parvis du Tribunal de Paris"),
        ("12 place du 22 novembre 1943", "12 Place du 22 Novembre 1943"),
        ("place du 22 novembre 1943 12", "12 Place du 22 Novembre 1943"),
        ("place du 22 novembre 1943", "Place du 22 Novembre 1943"),
    ],
)
def test_digits_and_the_city_can_be_part_of_a_street_name(query, expected_label):
    assert search_labels(GEOCODER, query) == [expected_label]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("12 nollet", "12 Rue Nollet"),
        ("12 rue nol", "12 Rue Nollet"),
        ("12 nol", "12 Rue Nollet"),
        ("12 rue de la f", "12 Rue de la Félicité"),
        ("12 rue st", "12 Rue Stéphane Grappelli"),
        ("12 cour st", "12 Cour Saint-Pierre"),
        ("12 rue rostropovitch", "12 Rue Mstislav Rostropovitch"),
        ("12 rue jouffroy 75017", "12 Rue Jouffroy d'Abbans"),
        ("12 place du docteur lob", "12 Place du Docteur Félix Lobligeois"),
        ("place du docteur lobligeois", "Place du Docteur Félix Lobligeois"),
    ],
)
def test_completes_a_partial_street_name(query, expected_label):
    assert search_labels(GEOCODER, query) == [expected_label]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("12 rue nolet", "12 Rue Nollet"),
        ("12 rue nolllet", "12 Rue Nollet"),
        ("12 rue nollzt", "12 Rue Nollet"),
        ("12 rue onllet", "12 Rue Nollet"),
        ("12 reu nollet", "12 Rue Nollet"),
        ("nolet 12 75017 paris", "12 Rue Nollet"),
        ("12 rue rostopovich", "12 Rue Mstislav Rostropovitch"),
    ],
)
def test_tolerates_one_typo_or_two_in_a_long_name(query, expected_label):
    assert search_labels(GEOCODER, query) == [expected_label]


def test_an_ambiguous_query_lists_each_street_the_larger_first():
    assert search_labels(GEOCODER, "12 batignolles") == [
        "12 Rue des Batignolles",
        "12 Boulevard des Batignolles",
    ]


def test_a_name_that_starts_with_the_prefix_ranks_above_one_that_contains_it():
    geocoder = build_geocoder(
        build_street("Rue Albert Roussel", [1, 2]), build_street("Rue Rouvet", [1])
    )

    assert search_labels(geocoder, "1 rue rou") == ["1 Rue Rouvet", "1 Rue Albert Roussel"]


def test_a_bare_street_type_is_a_prefix_even_if_a_street_has_that_name():
    geocoder = build_geocoder(
        build_street("Cité Lemercier", [4]), build_street("Rue de la Cité", [4], **OUTSIDE)
    )

    assert search_labels(geocoder, "4 cité") == ["4 Cité Lemercier"]


@pytest.mark.parametrize("query", ["60 rue de la", "60 rue de la c"])
def test_a_prefix_with_other_articles_ranks_below_the_prefix_as_written(query):
    geocoder = build_geocoder(
        build_street("Rue la Condamine", [58, 60]), build_street("Rue de la Crèche", [60])
    )

    assert search_labels(geocoder, query) == ["60 Rue de la Crèche", "60 Rue la Condamine"]


@pytest.mark.parametrize("query", ["rue nollet", "nol", "rue nolet", "rue nollet 17e"])
def test_a_query_without_a_number_gives_the_street(query):
    [suggestion] = GEOCODER.search_addresses(query)

    assert (suggestion.label, suggestion.address) == ("Rue Nollet", "Rue Nollet, 75017 Paris")


def test_limits_the_number_of_suggestions():
    geocoder = build_geocoder(*(build_street(f"Rue {letter}", [1]) for letter in "ABCEFGHIJKMN"))

    assert len(geocoder.search_addresses("1 rue")) == MAX_SUGGESTION_COUNT


@pytest.mark.parametrize(
    "query", ["", " ", "12", "%", "12 rue %", "12 rue n%", "12 rue n____t", "'", "' OR '1'='1"]
)
def test_wildcards_and_quotes_are_plain_text(query):
    assert search_labels(GEOCODER, query) == []


ADDRESS_WORDS = st.sampled_from(["12", "b", "rue", "de", "nollet", "75017", "paris", "-", "n°"])


@given(st.lists(ADDRESS_WORDS | st.text(max_size=4), max_size=12).map(" ".join))
def test_any_text_gives_distinct_suggestions(query):
    labels = search_labels(GEOCODER, query)

    assert len(labels) == len(set(labels))
