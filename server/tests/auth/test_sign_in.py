import asyncio
import re
from datetime import timedelta

import time_machine

from siteattest.auth.models import EmailCode
from siteattest.auth.tokens import hash_token
from siteattest.clock import get_now
from tests.auth.helpers import (
    build_headers,
    create_email,
    get_outcome,
    load_latest_mail,
    load_mailed_code,
    post_code,
    post_login,
    post_signup,
    request_code,
    set_password,
    sign_in_by_code,
)


async def test_login_reply_is_the_same_for_an_unknown_email(factory, http, team):
    await set_password(factory, team.staff)

    known = await post_login(http, team.staff.user.email, "wrong password")
    unknown = await post_login(http, create_email(), "wrong password")

    assert (known.status_code, known.content) == (401, unknown.content)


async def test_login_tells_a_former_member_that_they_have_no_company(factory, http, team):
    await set_password(factory, team.staff)
    await team.owner.post(f"/members/{team.staff.id}/deactivate", {})

    assert get_outcome(await post_login(http, team.staff.user.email)) == "no_membership"


async def test_magic_link_reply_is_the_same_for_an_unknown_email(http, team):
    known = await http.post("/auth/magic", json={"email": team.staff.user.email})
    unknown = await http.post("/auth/magic", json={"email": create_email()})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_is_accepted_in_lower_case_with_spaces(factory, http, team):
    code = await request_code(factory, team.staff.user.email)

    response = await post_code(http, team.staff.user.email, f" {code.lower().replace('-', ' ')}")

    assert response.json()["session"]["member"]["id"] == str(team.staff.id)


async def test_concurrent_uses_of_a_code_succeed_once(factory, http, team):
    email = team.staff.user.email
    code = await request_code(factory, email)

    responses = await asyncio.gather(*(post_code(http, email, code) for _ in range(3)))

    assert sorted(map(get_outcome, responses)) == ["invalid_code", "invalid_code", "ok"]


async def test_code_expires_after_15_minutes(factory, http, team):
    code = await request_code(factory, team.staff.user.email)

    with time_machine.travel(get_now() + timedelta(minutes=15)):
        response = await post_code(http, team.staff.user.email, code)

    assert get_outcome(response) == "invalid_code"


async def test_code_survives_a_wrong_guess_and_a_later_request(factory, http, team):
    email = team.staff.user.email
    code = await request_code(factory, email)

    await post_code(http, email, "AAAA-AAAA")
    await request_code(factory, email)

    assert get_outcome(await post_code(http, email, code)) == "ok"


async def test_code_is_bound_to_its_email(factory, http, team):
    code = await request_code(factory, team.staff.user.email)

    assert get_outcome(await post_code(http, team.owner.user.email, code)) == "invalid_code"


async def test_verification_code_does_not_sign_in(factory, http):
    email = create_email()
    await post_signup(http, email)

    response = await post_code(http, email, await load_mailed_code(factory, email))

    assert get_outcome(response) == "invalid_code"


async def test_code_is_stored_as_a_keyed_hash(factory):
    email = create_email()
    code = (await request_code(factory, email)).replace("-", "")

    [row] = await factory.load_all(EmailCode, EmailCode.email == email)

    assert row.code_hash not in (code, hash_token(code))


async def test_mailed_link_hands_over_to_the_app_without_consuming_the_code(factory, http):
    email = f"ana+{create_email()}"
    code = (await request_code(factory, email)).replace("-", "")
    url = re.search(r"http\S+", (await load_latest_mail(factory, email)).text_body)[0]

    page = await http.get(url)

    assert f"siteattest://sign-in?code={code}&amp;email=ana%2B" in page.text
    assert get_outcome(await post_code(http, email, code)) == "ok"


async def test_handover_page_refuses_markup_as_a_code(http):
    response = await http.get("/open/invite", params={"code": "<b>x</b>"})

    assert response.status_code == 422


async def test_mail_uses_the_language_of_the_login(factory, team):
    await team.staff.request("PUT", "/account/language", {"language": "es"})

    await request_code(factory, team.staff.user.email)

    mail = await load_latest_mail(factory, team.staff.user.email)
    assert mail.subject == "Inicia sesión en SiteAttest"


async def test_code_takes_an_unverified_login_from_whoever_signed_up(factory, http):
    email = create_email()
    first_session = (await post_signup(http, email)).json()

    result = await sign_in_by_code(factory, email)

    assert result["passwordState"] == "cleared"
    assert get_outcome(await post_login(http, email)) == "invalid_credentials"
    assert (await http.get("/account", headers=build_headers(first_session))).status_code == 401


async def test_code_leaves_a_verified_login_its_password_and_sessions(factory, http, team):
    await set_password(factory, team.staff)

    await sign_in_by_code(factory, team.staff.user.email)

    assert get_outcome(await post_login(http, team.staff.user.email)) == "ok"
    assert get_outcome(await team.staff.get("/account")) == "ok"
