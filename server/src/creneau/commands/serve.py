from typing import Annotated

import typer
import uvicorn

from creneau.commands.errors import exit_on_error
from creneau.config import ServerSettings, load_settings
from creneau.database import begin_transaction, check_schema
from creneau.logs import configure_logging
from creneau.services.routing.graph_store import load_graphs

# Longer than the app's poll interval and its backoff, so that a phone keeps one connection.
_KEEP_ALIVE_SECONDS = 35
# Longer than the app's request timeout.
_SHUTDOWN_TIMEOUT_SECONDS = 15
# A worker that is importing its modules on a busy host misses uvicorn's default of 5 s.
_WORKER_HEALTH_TIMEOUT_SECONDS = 30


def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
) -> None:
    """Serve the API and fetch the upstream feed."""
    # Checked before the workers start, so that a wrong setting is reported once and by name.
    with exit_on_error():
        settings = load_settings(ServerSettings)
        with begin_transaction(settings.database_url) as connection:
            check_schema(connection)
        load_graphs(settings.graph_directory)

    configure_logging(settings.log_level)
    uvicorn.run(
        "creneau.main:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        # uvicorn logs the client address and the query string of a WebSocket handshake.
        ws="none",
        timeout_keep_alive=_KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=_SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=_WORKER_HEALTH_TIMEOUT_SECONDS,
    )
