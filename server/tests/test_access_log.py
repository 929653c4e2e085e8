import logging

import httpx
import pytest


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("/open/sign-in?code=ACDE2345&email=ana%40example.com", "/open/sign-in"),
        ("/proof/secret-token", "/proof/[token]"),
        ("/proof/secret-token/photos/1?size=full", "/proof/[token]/photos/1"),
        ("/proof-links", "/proof-links"),
    ],
)
async def test_access_log_omits_codes_and_tokens(
    server_url, caplog, monkeypatch, url, expected_url
):
    monkeypatch.setattr(logging.getLogger("uvicorn.access"), "handlers", [caplog.handler])
    caplog.set_level(logging.INFO, "uvicorn.access")

    async with httpx.AsyncClient(base_url=server_url) as client:
        await client.get(url)

    assert f'"GET {expected_url} HTTP/1.1"' in caplog.text
