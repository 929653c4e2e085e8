import socket

import pytest
from click.testing import CliRunner

from dev.database import prepare_database


@pytest.fixture
def closed_port():
    """Bound but not listening, so a connection to it is refused."""
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        yield unused_socket.getsockname()[1]


@pytest.mark.parametrize(
    ("service", "setting", "url"),
    [
        ("PostgreSQL", "DATABASE_URL", "postgresql://user:hunter2@127.0.0.1:{port}/siteattest"),
        ("Redis", "REDIS_URL", "redis://:hunter2@127.0.0.1:{port}/0"),
    ],
)
def test_missing_service_gives_one_line_with_its_setting(closed_port, service, setting, url):
    environment = {"ENVIRONMENT": "development", setting: url.format(port=closed_port)}

    result = CliRunner().invoke(prepare_database, env=environment)

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert service in line
    assert setting in line
    assert "hunter2" not in line
