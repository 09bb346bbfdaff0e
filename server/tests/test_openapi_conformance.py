"""Schemathesis generates valid and invalid requests from the committed OpenAPI document."""

from pathlib import Path

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.addresses import build_address, store_addresses
from tests.support.builders import build_snapshot
from tests.support.database import create_migrated_database
from tests.support.process import run_server
from tests.support.upstream import run_upstream

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[1] / "openapi.json", config=schemathesis.Config(seed=17)
)


@pytest.fixture(scope="module")
def server_url(graph_directory):
    with create_migrated_database() as database_url, run_upstream() as upstream:
        upstream.set_snapshot(build_snapshot())
        store_addresses(database_url, [build_address()])
        environment = {
            "DATABASE_URL": database_url,
            "FEED_URL": upstream.url,
            "GRAPH_DIRECTORY": str(graph_directory),
        }
        with run_server(environment) as server:
            yield server.url


@schema.parametrize()
@hypothesis.settings(
    max_examples=50,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_every_response_is_declared_and_none_is_a_server_error(case, server_url):
    case.call_and_validate(base_url=server_url, checks=CHECKS, timeout=60)
