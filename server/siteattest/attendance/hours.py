"""SQL expressions for attendance hours, shared with reports."""

from datetime import timedelta

from sqlalchemy import Float, Text, cast, extract, literal
from sqlalchemy.dialects.postgresql import ARRAY

from siteattest.attendance.models import CheckIn

# A longer check-in is flagged `missedCheckOut`.
MAX_CHECK_IN_DURATION = timedelta(hours=16)

FLAGS_NEEDING_CONFIRMATION = ["autoClosed", "missedCheckOut", "selfCorrected"]

# NULL for an open check-in, so that SUM counts closed ones only. Never negative.
WORKED_SECONDS = cast(extract("epoch", CheckIn.out_at - CheckIn.in_at), Float)

IS_UNCONFIRMED = CheckIn.confirmed_by_id.is_(None) & CheckIn.flags.bool_op("&&")(
    literal(FLAGS_NEEDING_CONFIRMATION, ARRAY(Text))
)
