"""Saves scenarios, and detects any change to their company's rows."""

from sqlalchemy import delete, text

from siteattest.auth.passwords import hash_password
from siteattest.companies.models import Company
from siteattest.database import Base
from tests.auth.helpers import PASSWORD
from tests.support.scenario import Scenario

MEMBERS = "members WHERE company_id = :company_id"
USER_IDS = f"SELECT user_id FROM {MEMBERS}"
EMAILS = f"SELECT email FROM users WHERE id IN ({USER_IDS})"
CONDITIONS_BY_TABLE = {
    **{
        name: "company_id = :company_id"
        for name, table in Base.metadata.tables.items()
        if "company_id" in table.columns
    },
    "companies": "id = :company_id",
    "users": f"id IN ({USER_IDS})",
    "auth_sessions": f"member_id IN (SELECT id FROM {MEMBERS})",
    "email_codes": f"email IN ({EMAILS})",
    "outbox_mails": f"recipient IN ({EMAILS})",
}
# Any push takes a revision and any pull records its time, so those two columns are omitted.
ROWS_QUERY = text(
    " UNION ALL ".join(
        f"SELECT (to_jsonb({name}) - 'head_revision' - 'synced_at')::text"
        f" FROM {name} WHERE {condition}"
        for name, condition in CONDITIONS_BY_TABLE.items()
    )
)


class ScenarioStore:
    password_hash = None

    def __init__(self, factory):
        self.factory = factory
        self.scenario = None
        self.saved_rows = set()
        self.company_ids = []

    async def create_scenario(self, worker_name="staff"):
        ScenarioStore.password_hash = self.password_hash or await hash_password(PASSWORD)
        self.scenario = Scenario(self.factory, self.password_hash, worker_name)
        await self.scenario.save()
        self.company_ids += [self.scenario.company.id, self.scenario.other_company.id]
        self.saved_rows = await self.load_rows()
        return self.scenario

    async def get_unchanged_scenario(self):
        """Reuse the last scenario if nothing has changed it."""
        if self.scenario is None or await self.load_changed_rows():
            await self.create_scenario()
        return self.scenario

    async def load_rows(self):
        async with self.factory.resources.autocommit_engine.connect() as connection:
            parameters = {"company_id": self.scenario.company.id}
            return set(await connection.scalars(ROWS_QUERY, parameters))

    async def load_changed_rows(self):
        """Return both versions, as JSON, of each row that changed since the scenario was saved."""
        return self.saved_rows ^ await self.load_rows()

    async def delete_companies(self):
        """Otherwise each later test of a periodic job would work through them."""
        async with self.factory.resources.create_session.begin() as session:
            await session.execute(delete(Company).where(Company.id.in_(self.company_ids)))
