from uuid import uuid4

from siteattest.jobs import run_company_writes


async def test_failure_of_one_company_does_not_stop_the_next(resources, team, caplog):
    deleted_company_id = uuid4()
    written_ids = []

    async def record_company_id(write):
        written_ids.append(write.company_id)

    await run_company_writes(resources, [deleted_company_id, team.company.id], record_company_id)

    assert written_ids == [team.company.id]
    assert str(deleted_company_id) in caplog.text
