"""Values at and beyond the edges of what PostgreSQL, JSON and `datetime` can represent."""

import json
from math import inf, nan

TEXTS = [
    "",
    " ",
    "\x00",
    "a\x00b",
    "\ud800",
    "a\udfffb@example.com",
    "line\r\nBcc: x@example.com",
    "{0} {name} %s $1 '; -- \\",
    "<b>&amp;</i>",
    "=1+1",
    "\u202e\ufeff\uffff\U0001f9f9",
    "..",
    "x" * 20_000,
]
NUMBERS = [0, -1, 0.5, -0.0, 5e-324, 2**31, 2**63, -(2**63) - 1, 10**400, 1e308, nan, inf, -inf]
DEEP_ARRAY = json.loads("[" * 250 + "]" * 250)
ANY_TYPE_VALUES = [None, True, [], {}, [None], {"\ud800": "\x00"}, DEEP_ARRAY, *TEXTS, *NUMBERS]

DATES = ["0001-01-01", "1968-12-31", "1969-01-01", "2000-01-01", "2099-12-31", "9999-12-31"]
VALUES_BY_FORMAT = {
    "date": [*DATES, "2027-02-30", "0000-01-01"],
    "time": ["00:00", "02:30", "23:59:59.999999", "24:00", "23:59:60", "12:00+23:59"],
    "date-time": [
        f"{date}T{time}"
        for date in DATES
        for time in ("00:00:00Z", "00:00:00+23:59", "23:59:59.999999-23:59", "12:00:00")
    ],
    "email": [
        "ANA@Example.com ",
        "Ana <ana@example.com>",
        '"a b"@example.com',
        "ñandú@ejemplo.example.com",
        "a@xn--.example.com",
        "a\x00@example.com",
        f"{'a' * 250}@example.com",
    ],
}
VALUES_BY_TITLE = {
    "Timezone": [
        "Pacific/Kiritimati",
        "Etc/GMT+12",
        "Australia/Lord_Howe",
        "Africa/Monrovia",
        "America/Coyhaique",
        "Antarctica/Troll",
        "EST",
        "Factory",
        "localtime",
        "America",
        "../UTC",
    ],
    "Month": ["2000-01", "2099-12", "2027-13", "9999-12", "2027-01\n", "２０２７-01"],
}
