"""The public HTML pages of a proof link."""

from base64 import b64encode
from hashlib import sha256
from pathlib import Path

from fastapi.responses import HTMLResponse

from siteattest.templating import render_template

STYLESHEET = (Path(__file__).parent / "templates" / "proof.css").read_text()
STYLESHEET_HASH = b64encode(sha256(STYLESHEET.encode()).digest()).decode()

# The URL holds the token, so it must reach no referrer, search index or cache.
PRIVACY_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; img-src 'self'; style-src 'sha256-{STYLESHEET_HASH}';"
        " base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}


def render_page(template_name: str, status_code: int = 200, **context: object) -> HTMLResponse:
    content = render_template(
        f"proof_links/templates/{template_name}", stylesheet=STYLESHEET, **context
    )
    return HTMLResponse(content, status_code, PRIVACY_HEADERS)
