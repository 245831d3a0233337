"""Every timestamp has millisecond precision, as in JavaScript, so that ties compare as equal."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, PlainSerializer, WithJsonSchema

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)

Clock = Callable[[], datetime]


def normalize_timestamp(value: datetime) -> datetime:
    if not EPOCH <= value < MAX_TIMESTAMP:
        raise ValueError(f"year must be between {EPOCH.year} and {MAX_TIMESTAMP.year - 1}")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_current_time() -> datetime:
    return normalize_timestamp(datetime.now(UTC))


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
