"""Conflict resolution and per-account limits, without I/O."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from lutrin_server.favorites.repository import RowCounts
from lutrin_server.favorites.schemas import Favorite, FavoriteKey, RejectionCode

MAX_CLOCK_SKEW = timedelta(minutes=5)


@dataclass
class MergeResult:
    winners: dict[FavoriteKey, Favorite] = field(default_factory=dict)
    rejections: dict[int, RejectionCode] = field(default_factory=dict)


def merge_batch(
    rows: Sequence[Favorite | RejectionCode],
    stored: Mapping[FavoriteKey, Favorite],
    capacity: RowCounts,
    now: datetime,
) -> MergeResult:
    """Merge `rows` into `stored`. `capacity` is how many rows the account may still gain."""
    result = MergeResult()
    candidates: list[tuple[int, Favorite]] = []
    for index, row in enumerate(rows):
        if isinstance(row, RejectionCode):
            result.rejections[index] = row
        elif row.updated_at > now + MAX_CLOCK_SKEW:
            result.rejections[index] = RejectionCode.CLOCK_AHEAD
        else:
            candidates.append((index, row))

    # Deletions go first, since they free capacity for the additions of the same batch.
    candidates.sort(key=lambda candidate: not candidate[1].deleted)
    active_capacity, total_capacity = capacity.active, capacity.total
    for index, favorite in candidates:
        current = result.winners.get(favorite.key) or stored.get(favorite.key)
        winner = choose_winner(current, favorite)
        active_delta = is_active(winner) - is_active(current)
        total_delta = int(current is None)
        # Capacity is negative after a limit was lowered; what adds no row must still pass.
        if active_delta > max(active_capacity, 0) or total_delta > max(total_capacity, 0):
            result.rejections[index] = RejectionCode.FAVORITE_LIMIT_REACHED
            continue
        active_capacity -= active_delta
        total_capacity -= total_delta
        result.winners[winner.key] = winner
    return result


def choose_winner(current: Favorite | None, incoming: Favorite) -> Favorite:
    if current is None:
        return incoming
    if incoming.precedence > current.precedence:
        return incoming.model_copy(update={"id": current.id})
    return current


def is_active(favorite: Favorite | None) -> bool:
    return favorite is not None and not favorite.deleted
