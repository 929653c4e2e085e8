import asyncio

import pytest
import time_machine

from siteattest.auth.models import User
from siteattest.subscriptions.models import Order
from tests.subscriptions.builders import (
    create_order,
    expire_trial,
    fill_seats,
    list_mail_subjects,
    put_order,
)


async def test_plans_list_seats_and_prices(team):
    plans = (await team.owner.get("/subscription/plans")).json()

    assert [(plan["name"], plan["seatLimit"], plan["monthlyPriceUsd"]) for plan in plans] == [
        ("Crew", 10, 39),
        ("Team", 30, 99),
        ("Business", 100, 249),
        ("Enterprise", 500, 599),
    ]


async def test_new_company_is_in_trial(team):
    response = await team.owner.get("/subscription")

    assert response.json() == {
        "subscriptionStatus": "trial",
        "planId": None,
        "seatLimit": 30,
        "usedSeatCount": 4,
        "pendingOrder": None,
    }


async def test_trial_expires_without_any_job(team):
    with time_machine.travel(team.company.trial_ends_at):
        response = await team.owner.get("/subscription")

    assert response.json()["subscriptionStatus"] == "expired"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/subscription"),
        ("GET", "/subscription/plans"),
        ("PUT", "/subscription/order"),
        ("DELETE", "/subscription/order"),
    ],
)
async def test_routes_return_403_for_manager(team, method, path):
    response = await team.manager.request(method, path, {"planId": "team"})

    assert response.status_code == 403


async def test_order_does_not_activate_plan(factory, team):
    await expire_trial(factory, team)

    subscription = (await put_order(team.owner, "business")).json()

    assert subscription["pendingOrder"]["planId"] == "business"
    assert (subscription["subscriptionStatus"], subscription["seatLimit"]) == ("expired", 30)


async def test_order_mails_owner_and_operator(factory, team, settings):
    number = await create_order(team)

    assert await list_mail_subjects(factory, team.owner.user.email) == [
        f"Your SiteAttest order {number}"
    ]
    assert await list_mail_subjects(factory, settings.operator_email, number) == [
        f"Order {number}: Team plan for Brightway Cleaning"
    ]


async def test_order_mail_uses_owner_language(factory, team, resources):
    async with resources.create_session.begin() as session:
        (await session.get_one(User, team.owner.user.id)).language = "es"

    number = await create_order(team)

    assert await list_mail_subjects(factory, team.owner.user.email) == [
        f"Tu pedido {number} de SiteAttest"
    ]


async def test_concurrent_retries_create_one_order_and_one_mail(factory, team):
    numbers = await asyncio.gather(*(create_order(team) for _ in range(3)))

    assert len(set(numbers)) == 1
    assert len(await list_mail_subjects(factory, team.owner.user.email)) == 1


async def test_order_for_other_plan_replaces_pending_order(factory, team):
    await create_order(team, "team")

    await create_order(team, "business")

    orders = await factory.load_all(Order, Order.company_id == team.company.id)
    assert {order.plan_id: order.status for order in orders} == {
        "team": "cancelled",
        "business": "pending",
    }


async def test_cancel_clears_pending_order(team):
    await create_order(team)

    response = await team.owner.request("DELETE", "/subscription/order")

    assert response.json()["pendingOrder"] is None


async def test_cancel_mails_operator(factory, team, settings):
    number = await create_order(team)

    await team.owner.request("DELETE", "/subscription/order")

    subjects = await list_mail_subjects(factory, settings.operator_email, number)
    assert f"Order {number} cancelled by Brightway Cleaning" in subjects


async def test_cancel_leaves_other_company_order(team, other_team):
    number = await create_order(team)

    (await other_team.owner.request("DELETE", "/subscription/order")).raise_for_status()

    assert (await team.owner.get("/subscription")).json()["pendingOrder"]["number"] == number


async def test_plan_equal_to_team_size_is_accepted(factory, team):
    await fill_seats(factory, team, 10)

    response = await put_order(team.owner, "crew")

    assert response.status_code == 200


async def test_plan_smaller_than_team_is_refused(factory, team):
    await fill_seats(factory, team, 11)

    response = await put_order(team.owner, "crew")

    assert (response.status_code, response.json()["code"]) == (409, "plan_too_small")


async def test_unknown_plan_is_refused(team):
    response = await put_order(team.owner, "trial")

    assert response.status_code == 422


async def test_product_app_has_no_route_that_sets_status(team):
    response = await team.owner.post("/dev/subscription", {"status": "active"})

    assert response.status_code == 404
