import csv
from io import BytesIO

from PIL import Image

from siteattest.sync.schemas import PullResponse
from tests.compatibility.stored_data import TOKENS

ROW_COUNTS = {
    "companies": 1,
    "members": 8,
    "sites": 2,
    "tasks": 7,
    "submissions": 2,
    "taskSeries": 1,
    "shiftSeries": 1,
    "shifts": 2,
    "checkIns": 2,
    "announcements": 2,
}


async def test_stored_session_still_refreshes(http):
    response = await http.post("/auth/refresh", json={"refreshToken": TOKENS["refreshToken"]})

    assert response.status_code == 200


async def test_stored_proof_link_still_opens(http):
    response = await http.get(f"/proof/{TOKENS['proofToken']}")

    assert "Harbor Point" in response.text


async def test_pull_returns_the_stored_rows(owner_http):
    page = (await owner_http.get("/sync/pull")).json()

    PullResponse.model_validate(page)
    assert {name: len(page["changes"][name]) for name in ROW_COUNTS} == ROW_COUNTS


async def test_stored_photo_downloads(owner_http):
    [entry] = (await owner_http.get("/evidence?status=approved")).json()["entries"]

    response = await owner_http.get(f"/photos/{entry['photos'][0]['id']}")

    assert Image.open(BytesIO(response.content)).size == (60, 80)


async def test_timesheet_holds_the_corrected_hours(owner_http):
    response = await owner_http.get("/reports/export?kind=timesheet_csv&month=2027-01")

    *_, total_row = csv.DictReader(response.content.decode("utf-8-sig").splitlines())
    assert float(total_row["Hours"]) == 5
