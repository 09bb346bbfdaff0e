import random
from datetime import UTC, datetime

from tests.support.builders import Json


def advance_snapshot(snapshot: Json, rng: random.Random, changed_fraction: float = 0.01) -> None:
    """Act as a live source: confirm every zone and segment now, and flip a share of the spots."""
    now = datetime.now(UTC).isoformat(timespec="milliseconds")
    for record in snapshot["zones"] + snapshot["segments"]:
        record["updatedAt"] = now
    for spot in rng.sample(snapshot["spots"], round(len(snapshot["spots"]) * changed_fraction)):
        spot["status"] = "taken" if spot["status"] == "free" else "free"
        spot["probability"] = round(rng.random(), 2)
        spot["updatedAt"] = now
