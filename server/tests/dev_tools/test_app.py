import pytest

from dev.app import create_dev_app
from tests.test_settings import PRODUCTION_VALUES


def test_dev_app_refuses_to_start_in_production(monkeypatch):
    for name, value in PRODUCTION_VALUES.items():
        monkeypatch.setenv(name.upper(), value)

    with pytest.raises(RuntimeError, match="ENVIRONMENT must be development"):
        create_dev_app()


@pytest.mark.parametrize("path", ["/dev/sessions", "/dev/members", "/dev/subscription"])
async def test_product_app_has_no_dev_route(http, path):
    response = await http.post(path, json={})

    assert response.status_code == 404
