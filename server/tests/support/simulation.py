import random
from datetime import UTC, datetime, timedelta

from tests.support.builders import Json


def advance_snapshot(snapshot: Json, rng: random.Random, changed_fraction: float = 0.01) -> None:
    """Act as a live source: confirm every zone and segment, and flip a share of the spots.

    Each record gets its own timestamp within the last fetch interval, as from separate sensors.
    """
    now = datetime.now(UTC)

    def choose_timestamp(record: Json) -> str:
        timestamp = now - timedelta(seconds=rng.uniform(0, 5))
        last_timestamp = min(datetime.fromisoformat(record["updatedAt"]), now)
        return max(timestamp, last_timestamp).isoformat(timespec="milliseconds")

    for record in snapshot["zones"] + snapshot["segments"]:
        record["updatedAt"] = choose_timestamp(record)
    for spot in rng.sample(snapshot["spots"], round(len(snapshot["spots"]) * changed_fraction)):
        spot["status"] = "taken" if spot["status"] == "free" else "free"
        spot["probability"] = round(rng.random(), 2)
        spot["updatedAt"] = choose_timestamp(spot)
