import json
from pathlib import Path
from types import SimpleNamespace

import pytest

from siteattest.geography import calculate_distance_meters

# The app's tests read the same table.
CASES = json.loads((Path(__file__).parent / "distance-cases.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_distance_matches_the_shared_table(case):
    start, end = SimpleNamespace(**case["start"]), SimpleNamespace(**case["end"])

    assert calculate_distance_meters(start, end) == pytest.approx(case["distanceM"], abs=0.5)
