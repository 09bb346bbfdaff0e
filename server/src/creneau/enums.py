"""Closed vocabularies shared by the upstream feed, the database and the API."""

from enum import StrEnum


class VehicleSize(StrEnum):
    CITY_CAR = "cityCar"
    COMPACT = "compact"
    SEDAN = "sedan"
    SUV = "suv"
    VAN = "van"


class SpotType(StrEnum):
    STANDARD = "standard"
    DELIVERY = "delivery"
    DISABLED = "disabled"
    CARPOOL = "carpool"
    EV_CHARGING = "evCharging"
    SHORT_STOP = "shortStop"


class SpotStatus(StrEnum):
    FREE = "free"
    TAKEN = "taken"
    UNKNOWN = "unknown"


class NumberSide(StrEnum):
    """The side of a street, by the parity of its house numbers."""

    ODD = "odd"
    EVEN = "even"


class RelativeSide(StrEnum):
    """The side of a street, seen in the direction of its geometry."""

    LEFT = "left"
    RIGHT = "right"


class AnalyticsEventName(StrEnum):
    APP_OPENED = "appOpened"
    DESTINATION_SELECTED = "destinationSelected"
    DESTINATION_SAVED = "destinationSaved"
    GUIDANCE_STARTED = "guidanceStarted"
    ALTERNATIVE_REQUESTED = "alternativeRequested"
    TARGET_TAKEN = "targetTaken"
    GUIDANCE_PARKED = "guidanceParked"
    GUIDANCE_CANCELLED = "guidanceCancelled"
    ALERT_SHOWN = "alertShown"
