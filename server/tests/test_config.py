import pytest

from creneau.config import ConfigurationError, DatabaseSettings, ServerSettings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///creneau",
    "FEED_URL": "https://feed.example.org/snapshot",
    "GRAPH_DIRECTORY": "graphs",
}


@pytest.fixture
def load_with(monkeypatch):
    def load(variables, settings_class=ServerSettings):
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        return load_settings(settings_class)

    return load


def test_every_missing_setting_is_named(load_with):
    with pytest.raises(ConfigurationError) as raised:
        load_with({"FEED_URL": ""})

    assert set(str(raised.value).splitlines()) == {f"{n} is not set." for n in REQUIRED_VARIABLES}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:secret@localhost/creneau"),
        ("DATABASE_URL", "postgresql://user:secret@localhost:port/creneau"),
        ("DATABASE_URL", "secret"),
        ("FEED_URL", "feed.example.org/secret"),
        ("FEED_TOKEN", "secret\n"),
        ("FETCH_INTERVAL_SECONDS", "0"),
        ("FETCH_TIMEOUT_SECONDS", "nan"),
        ("MAX_BODY_BYTES", "1 MB"),
        ("MAX_REQUESTS_PER_MINUTE", "-1"),
        ("CORS_ORIGINS", "localhost:8081"),
        ("CORS_ORIGINS", "http://localhost:8081/"),
        ("FEED_BOUNDS", "41,-6,52"),
        ("FEED_BOUNDS", "52,-6,41,10"),
        ("LOG_LEVEL", "verbose"),
    ],
)
def test_an_invalid_setting_is_named_without_its_secret(load_with, name, value):
    with pytest.raises(ConfigurationError, match=f"^{name} is invalid") as raised:
        load_with(REQUIRED_VARIABLES | {name: value})

    assert "secret" not in str(raised.value)


def test_the_postgres_scheme_is_accepted(load_with):
    settings = load_with({"DATABASE_URL": "postgres://user:p%40ss@db/creneau"}, DatabaseSettings)

    assert settings.database_url == "postgresql://user:p%40ss@db/creneau"


def test_feed_bounds_are_comma_separated(load_with):
    settings = load_with(REQUIRED_VARIABLES | {"FEED_BOUNDS": "-21.5,55,-20.5,56"})

    assert settings.feed_bounds == (-21.5, 55, -20.5, 56)


def test_origins_are_comma_separated(load_with):
    settings = load_with(
        REQUIRED_VARIABLES | {"CORS_ORIGINS": "http://a.test, https://b.test:8081"}
    )

    assert settings.cors_origins == ("http://a.test", "https://b.test:8081")
