from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(resources):
    """Yield a list that receives each SQL statement sent inside the block."""
    engine = resources.engine.sync_engine
    statements = []

    def record_statement(statement, **_context):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)


async def count_push_queries(resources, phone, items):
    """Every item must be applied."""
    with record_statements(resources) as statements:
        outcomes = await phone.push_outcomes(*items)
    assert set(outcomes) == {"applied"}
    return len(statements)
