"""The test client re-raises any exception that would be a 500."""

from hashlib import sha256

import pytest
from hypothesis import example, given, note
from hypothesis import strategies as st
from PIL import Image

from tests.bad_input.inputs import INPUT_ROUTE_NAMES, build_input_schema, get_permitted_caller
from tests.bad_input.strategies import Mutator, limit_examples
from tests.permissions.matrix import ROUTE_MATRIX
from tests.support.api_schema import ROUTES
from tests.support.phone import build_jpeg
from tests.support.valid_requests import build_valid_requests, send_request

MALFORMED_BODIES = [
    b"",
    b"{",
    b"null",
    b"\xff\xfe\x00",
    b'{"\\ud800": "\\ud800"}',
    b"[" * 100_000,
    b'{"a":' * 900 + b"1" + b"}" * 900,
    b"9" * 5000,
]
PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="id"'
MALFORMED_FORMS = {
    "no_boundary": ("", b"--x--"),
    "wrong_boundary": ("; boundary=y", PART_HEADER + b"\r\n\r\n1\r\n--x--"),
    "truncated": ("; boundary=x", PART_HEADER + b'; filename="a"\r\n\r\n\xff\xd8'),
    "no_name": ("; boundary=x", b"--x\r\nContent-Disposition: form-data\r\n\r\n1\r\n--x--"),
    "file_as_field": ("; boundary=x", PART_HEADER + b'; filename="a"\r\n\r\n1\r\n--x--'),
    "unknown_charset": ("; boundary=x; charset=x", PART_HEADER + b"\r\n\r\n\xff\r\n--x--"),
    "too_many_parts": ("; boundary=x", (PART_HEADER + b"\r\n\r\n1\r\n") * 2000 + b"--x--"),
}


def build_camera_jpeg():
    exif = Image.Exif()
    exif.update({0x0112: 6, 0x010F: "Camera", 0x011A: 72.0})
    exif.get_ifd(0x8825).update({1: "N", 2: (40.0, 42.0, 12.0)})
    return build_jpeg(exif=exif)


JSON_ROUTE_NAMES = [
    name
    for name, route in ROUTES.items()
    if "application/json" in route.get("requestBody", {}).get("content", {})
]


@pytest.mark.parametrize("name", INPUT_ROUTE_NAMES)
@limit_examples(12)
@given(data=st.data())
async def test_route_accepts_a_request_or_refuses_it_without_a_change(
    http, scenario_store, foreign_store, name, data
):
    scenario = await scenario_store.get_unchanged_scenario()
    caller = get_permitted_caller(scenario, ROUTE_MATRIX[name])
    request = build_valid_requests(scenario)[name]
    mutator = Mutator(data, scenario, foreign_store.scenario)
    vars(request).update(mutator.mutate_repeatedly(build_input_schema(ROUTES[name]), vars(request)))
    note(ascii(request)[:2000])

    response = await send_request(http, caller, name, request)

    assert not response.is_server_error
    assert response.is_success or not await scenario_store.load_changed_rows()
    assert not await foreign_store.load_changed_rows()


@pytest.mark.parametrize("name", JSON_ROUTE_NAMES)
async def test_route_refuses_malformed_json(http, scenario_store, name):
    scenario = await scenario_store.create_scenario()
    request = build_valid_requests(scenario)[name]

    for request.body in MALFORMED_BODIES:
        response = await send_request(http, scenario.other_owner, name, request)

        assert response.is_client_error, request.body[:20]


@pytest.mark.parametrize(("options", "content"), MALFORMED_FORMS.values(), ids=MALFORMED_FORMS)
async def test_upload_refuses_a_malformed_form(http, team, options, content):
    headers = {
        "Authorization": f"Bearer {team.staff.access_token}",
        "Content-Type": f"multipart/form-data{options}",
    }

    response = await http.post("/photos", headers=headers, content=content)

    assert response.status_code in (400, 422)


@pytest.mark.parametrize("token", [b"", b"a.b.c", b"\xff\xfe", b"e30.e30.", b"." * 5000])
async def test_malformed_token_returns_401(http, token):
    response = await http.get("/account", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@limit_examples(40)
# Gives the resolution tag a wrong type, which Pillow reads but cannot write back.
@example(changes={65: 3})
@given(changes=st.dictionaries(st.integers(2, 400), st.integers(0, 255), min_size=1, max_size=3))
async def test_damaged_jpeg_is_refused_or_can_be_downloaded(http, scenario_store, changes):
    scenario = await scenario_store.get_unchanged_scenario()
    request = build_valid_requests(scenario)["upload_photo"]
    request.file = bytes(changes.get(index, byte) for index, byte in enumerate(build_camera_jpeg()))
    request.body["sha256"] = sha256(request.file).hexdigest()

    upload = await send_request(http, scenario.staff, "upload_photo", request)

    download = await scenario.owner.get(f"/photos/{request.body['id']}", size="thumbnail")
    assert (upload.status_code, download.status_code) in [(200, 200), (422, 404)]
