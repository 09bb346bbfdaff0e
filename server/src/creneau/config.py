"""Settings, read from environment variables of the same name in upper case."""

import re
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

Seconds = Annotated[float, Field(gt=0, le=3600)]
# As a browser sends it: with a scheme, and without a path or a trailing slash.
Origin = Annotated[str, Field(pattern=r"^(\*|https?://[^/]+)$")]


class ConfigurationError(Exception):
    """A setting is missing or unusable. The message names the environment variable."""


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        try:
            # Many hosts still hand out the postgres:// scheme, which SQLAlchemy does not know.
            url = make_url(value.replace("postgres://", "postgresql://", 1))
        except (ArgumentError, ValueError):
            url = None
        if url is None or url.drivername not in ("postgresql", "postgresql+psycopg"):
            raise ValueError("expected postgresql://user:password@host:port/database")
        return url.render_as_string(hide_password=False)


class GraphSettings(EnvironmentSettings):
    graph_directory: Path


class ServerSettings(DatabaseSettings, GraphSettings):
    feed_url: HttpUrl = Field(repr=False)
    feed_token: SecretStr | None = None
    fetch_interval_seconds: Seconds = 5
    # Below the interval, so that a hanging request does not delay the next one.
    fetch_timeout_seconds: Seconds = 4
    # About 250,000 spots with their segments.
    max_snapshot_bytes: PositiveInt = 64 * 1024 * 1024
    # South, west, north, east. A zone outside has swapped or zeroed coordinates. The default is
    # metropolitan France.
    feed_bounds: Annotated[tuple[float, float, float, float], NoDecode] = (41, -6, 52, 10)

    cors_origins: Annotated[tuple[Origin, ...], NoDecode] = ()
    # Holds a /distances request with the maximum number of ids, each of the maximum length.
    max_body_bytes: PositiveInt = 256 * 1024
    # Holds the longest /geocode query when every character is percent-encoded.
    max_query_bytes: PositiveInt = 4096
    # Per client address and worker: about 2,000 drivers behind one carrier's NAT address.
    max_requests_per_minute: PositiveInt = 12_000
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("feed_token")
    @classmethod
    def validate_feed_token(cls, token: SecretStr | None) -> SecretStr | None:
        if token and not re.fullmatch(r"[!-~]+", token.get_secret_value()):
            raise ValueError("expected printable ASCII without whitespace")
        return token

    @field_validator("feed_bounds")
    @classmethod
    def validate_feed_bounds(cls, bounds: tuple[float, ...]) -> tuple[float, ...]:
        south, west, north, east = bounds
        if not (-90 <= south < north <= 90 and -180 <= west < east <= 180):
            raise ValueError("expected south,west,north,east in degrees")
        return bounds

    @field_validator("cors_origins", "feed_bounds", mode="before")
    @classmethod
    def split_list(cls, value: object) -> object:
        if isinstance(value, str):
            return [item.strip() for item in value.split(",") if item.strip()]
        return value


def load_settings[SettingsT: EnvironmentSettings](settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment. An error names each variable but not its value, which may be secret."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = map(_describe_problem, error.errors())
        raise ConfigurationError("\n".join(problems)) from None


def _describe_problem(detail: ErrorDetails) -> str:
    field_name, *item_path = detail["loc"]
    variable_name = str(field_name).upper()
    if detail["type"] == "missing" and not item_path:
        return f"{variable_name} is not set."
    return f"{variable_name} is invalid: {detail['msg']}."
