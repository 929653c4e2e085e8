"""Walks every write route and sync operation, so that a new one is covered without an edit."""

import re
from datetime import timedelta
from uuid import uuid4

import pytest

from siteattest.auth.access import SubscriptionExpiredError
from siteattest.auth.actor import load_actor
from siteattest.clock import get_now
from siteattest.sync.batch import Batch
from siteattest.sync.write import open_member_write
from tests.subscriptions.builders import expire_trial
from tests.support.api_schema import OPERATION_TYPES, ROUTES

EXEMPT_ROUTES = {
    # Purchasing.
    "submit_order",
    "cancel_order",
    # Deleting an account, which for an Owner means deleting the company.
    "delete_account",
    "delete_company",
    # These change the login, not the company's data.
    "change_language",
    "change_password",
    "send_verification_code",
    "verify_email",
    # Withdraws an outsider's access.
    "revoke_proof_link",
    # These check each item or photo instead; see the operations below and test_grace_period.py.
    "push_items",
    "upload_photo",
}
EXEMPT_OPERATIONS = {
    # Ending an open check-in.
    "checkIn.update",
    "checkOutEstimate.update",
    # Abandons the member's own incomplete upload.
    "submission.delete",
}


class CurrentTimePayload:
    """Stands in for any payload: an access check reads only its capture time."""

    def __getattr__(self, name):
        return get_now()


WRITE_ROUTES = {
    name: (route["method"], route["path"])
    for name, route in ROUTES.items()
    if route["method"] != "GET" and "security" in route
}


@pytest.fixture
async def expired_team(factory, team):
    await expire_trial(factory, team, get_now() - timedelta(hours=1))
    return team


@pytest.fixture
async def owner_batch(resources, expired_team):
    async with resources.create_session() as session:
        actor = await load_actor(session, expired_team.owner.session_id)
    async with open_member_write(resources, actor) as write:
        yield Batch(write, clock_offset=timedelta(0))


async def request_route(phone, name):
    method, path = WRITE_ROUTES[name]
    # A transfer validates its body and the password before it checks the subscription.
    body = {"memberId": uuid4()} if name == "transfer_company" else {}
    return await phone.request(method, re.sub(r"{\w+}", str(uuid4()), path), json=body)


def build_operation(tag):
    return OPERATION_TYPES[tag].model_construct(updated_at=get_now(), payload=CurrentTimePayload())


@pytest.mark.parametrize("name", sorted(WRITE_ROUTES.keys() - EXEMPT_ROUTES))
async def test_write_route_returns_402(expired_team, name):
    response = await request_route(expired_team.owner, name)

    assert (response.status_code, response.json()["code"]) == (402, "subscription_expired")


@pytest.mark.parametrize("name", sorted(EXEMPT_ROUTES))
async def test_exempt_route_does_not_return_402(expired_team, name):
    response = await request_route(expired_team.owner, name)

    assert response.status_code != 402


@pytest.mark.parametrize("tag", sorted(OPERATION_TYPES.keys() - EXEMPT_OPERATIONS))
async def test_operation_is_refused(owner_batch, tag):
    with pytest.raises(SubscriptionExpiredError):
        build_operation(tag).require_access(owner_batch)


@pytest.mark.parametrize("tag", sorted(EXEMPT_OPERATIONS))
async def test_exempt_operation_passes_access_check(owner_batch, tag):
    build_operation(tag).require_access(owner_batch)
