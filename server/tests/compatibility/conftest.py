"""Replaces the shared database with the stored one, migrated to the current schema."""

import shutil
from contextlib import aclosing

import asyncpg
import pytest
import time_machine

from siteattest.app import create_app
from tests.auth.helpers import build_headers, post_login
from tests.compatibility.stored_data import DATABASE_DIRECTORY, STORED_AT
from tests.support.database import migrate_database, open_temporary_database


@pytest.fixture(scope="module")
async def settings(tmp_path_factory):
    photo_directory = tmp_path_factory.mktemp("photos")
    shutil.copytree(DATABASE_DIRECTORY / "photos", photo_directory, dirs_exist_ok=True)
    async with open_temporary_database(photo_directory, revision="0001") as settings:
        connection = await asyncpg.connect(settings.database_url)
        await connection.execute((DATABASE_DIRECTORY / "database.sql").read_text("utf-8"))
        await connection.close()
        await migrate_database(settings)
        yield settings


@pytest.fixture(scope="module")
async def app(settings):
    app = create_app(settings)
    async with aclosing(app.state.resources):
        yield app


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(STORED_AT):
        yield


@pytest.fixture
async def owner_http(http):
    response = await post_login(http, "owner@example.com")
    http.headers.update(build_headers(response.raise_for_status().json()))
    return http
