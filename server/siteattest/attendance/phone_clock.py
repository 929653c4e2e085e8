"""Detects and compensates for a phone whose clock is wrong. A late sync is not a wrong clock."""

from datetime import datetime, timedelta

from siteattest.sync.batch import Batch

CLOCK_TOLERANCE = timedelta(minutes=5)


def is_clock_wrong(batch: Batch, claimed_at: datetime) -> bool:
    # A claim in the future reveals a clock that was set right again before the batch was sent.
    is_in_future = claimed_at > batch.write.now + CLOCK_TOLERANCE
    return is_in_future or abs(batch.clock_offset) > CLOCK_TOLERANCE


def convert_to_server_time(batch: Batch, claimed_at: datetime) -> datetime:
    """Return the best estimate of `claimed_at` on the server's clock, never in the future."""
    if abs(batch.clock_offset) > CLOCK_TOLERANCE:
        claimed_at -= batch.clock_offset
    return min(claimed_at, batch.write.now)


def get_earliest_estimate(batch: Batch, claimed_at: datetime) -> datetime:
    """For grace periods: the clock may have been wrong at the capture, or only at the sync."""
    return min(claimed_at, convert_to_server_time(batch, claimed_at))
