from contextlib import contextmanager
from unittest.mock import patch

from sqlalchemy import event

from siteattest.compiled_query import CompiledQuery


@contextmanager
def record_statements(resources):
    """Yield a list that receives each SQL statement sent inside the block."""
    engine = resources.engine.sync_engine
    statements = []

    def record_statement(statement, **_context):
        statements.append(statement)

    fetch_rows = CompiledQuery.fetch_rows

    def record_compiled_query(query, *arguments):
        statements.append(str(query.statement))
        return fetch_rows(query, *arguments)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        with patch.object(CompiledQuery, "fetch_rows", record_compiled_query):
            yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)


async def count_push_queries(resources, phone, items):
    """Every item must be applied."""
    with record_statements(resources) as statements:
        outcomes = await phone.push_outcomes(*items)
    assert set(outcomes) == {"applied"}
    return len(statements)
