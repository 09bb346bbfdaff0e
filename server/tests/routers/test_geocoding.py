import pytest
from fastapi.testclient import TestClient
from sqlalchemy.exc import OperationalError

from creneau.database import begin_transaction
from creneau.repositories import addresses as address_repository
from tests.support.addresses import INSIDE, OUTSIDE, build_address, store_addresses
from tests.support.builders import build_rectangle, build_snapshot, build_zone
from tests.support.process import run_server, wait_until

RIVOLI_ADDRESS = build_address(number=10, street_name="Rue de Rivoli", **OUTSIDE)
BIOT_ADDRESS = build_address(number=3, street_name="Rue Biot")


@pytest.fixture
def ready_client(client, database_url, ingest_snapshot) -> TestClient:
    """A worker that knows 12 Rue Nollet inside coverage and 10 Rue de Rivoli outside."""
    store_addresses(database_url, [build_address(), RIVOLI_ADDRESS])
    ingest_snapshot(build_snapshot())
    return client


def get_labels(client: TestClient, query: str) -> list[str]:
    response = client.get("/geocode", params={"q": query}).raise_for_status()
    return [suggestion["label"] for suggestion in response.json()]


def run_address_refresh(client: TestClient) -> None:
    client.portal.call(client.app.state.geocoder_store.refresh_addresses)


def test_returns_the_suggestions(ready_client):
    response = ready_client.get("/geocode", params={"q": "12 r nollet"})

    assert response.json() == [
        {"label": "12 Rue Nollet", "address": "12 Rue Nollet, 75017 Paris", **INSIDE}
    ]


def test_an_address_outside_coverage_gives_an_empty_list(ready_client):
    assert get_labels(ready_client, "10 rue de rivoli") == []


def test_the_response_is_not_cacheable(ready_client):
    response = ready_client.get("/geocode", params={"q": "12 rue nollet"})

    assert response.headers["cache-control"] == "no-store"


def test_accepts_a_query_of_the_maximum_length(ready_client):
    assert get_labels(ready_client, "12 rue nollet".ljust(200)) == ["12 Rue Nollet"]


@pytest.mark.parametrize(
    "params", [{}, {"q": "a" * 201}, {"q": "12\0nollet"}], ids=["missing", "too long", "NUL"]
)
def test_an_invalid_query_gets_a_422_that_names_the_parameter(ready_client, params):
    response = ready_client.get("/geocode", params=params)

    assert (response.status_code, response.json()["parameter"]) == (422, "q")


def test_is_unavailable_until_coverage_is_known(client, database_url):
    store_addresses(database_url, [build_address()])
    run_address_refresh(client)

    response = client.get("/geocode", params={"q": "12 rue nollet"})

    assert (response.status_code, response.json()["code"]) == (503, "feedUnavailable")


def test_is_unavailable_until_addresses_are_imported(client, ingest_snapshot):
    ingest_snapshot(build_snapshot())

    response = client.get("/geocode", params={"q": "12 rue nollet"})

    assert (response.status_code, response.json()["code"]) == (503, "addressesUnavailable")


def test_a_new_zone_is_searchable_without_an_import(ready_client, ingest_snapshot):
    new_zone = build_zone(id="zone-2", polygon=build_rectangle(48.85, 2.34, 48.87, 2.36))

    ingest_snapshot(build_snapshot(zones=[build_zone(), new_zone]))

    assert get_labels(ready_client, "10 rue de rivoli") == ["10 Rue de Rivoli"]


def test_a_new_import_replaces_the_previous_addresses(ready_client, database_url):
    store_addresses(database_url, [BIOT_ADDRESS])

    run_address_refresh(ready_client)

    assert get_labels(ready_client, "rue") == ["Rue Biot"]


def test_an_import_in_progress_neither_blocks_nor_changes_the_search(ready_client, database_url):
    with begin_transaction(database_url) as connection:
        address_repository.replace_addresses(connection, [BIOT_ADDRESS])

        run_address_refresh(ready_client)

        assert get_labels(ready_client, "rue") == ["Rue Nollet"]


def test_a_failed_load_keeps_the_previous_addresses_and_is_retried(
    ready_client, database_url, monkeypatch
):
    async def fail_fetch(_connection):
        raise OperationalError(None, None, ConnectionResetError())

    with monkeypatch.context() as patch:
        patch.setattr(address_repository, "fetch_addresses_by_street", fail_fetch)
        store_addresses(database_url, [BIOT_ADDRESS])
        with pytest.raises(OperationalError):
            run_address_refresh(ready_client)
        labels_after_failure = get_labels(ready_client, "rue")

    run_address_refresh(ready_client)

    assert labels_after_failure == ["Rue Nollet"]
    assert get_labels(ready_client, "rue") == ["Rue Biot"]


@pytest.fixture
def server(environment, database_url, upstream):
    store_addresses(database_url, [build_address()])
    upstream.set_snapshot(build_snapshot())
    with run_server(environment | {"LOG_LEVEL": "DEBUG"}) as server_process:
        yield server_process


def test_a_running_server_loads_a_new_import_without_an_error(server, database_url):
    store_addresses(database_url, [BIOT_ADDRESS])

    suggestions = wait_until(lambda: server.get("/geocode", q="biot").raise_for_status().json())

    assert [suggestion["label"] for suggestion in suggestions] == ["Rue Biot"]


def test_no_query_reaches_the_log(server):
    status_codes = [server.get("/geocode", q=query).status_code for query in ("nollet", "nollet\0")]

    log = server.read_log()
    assert status_codes == [200, 422]
    assert "addresses_loaded" in log
    assert "nollet" not in log.lower()
