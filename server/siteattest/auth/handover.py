"""The page behind a mailed link. It reads and consumes nothing, as mail scanners open links."""

from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from siteattest.auth.codes import CODE_ALPHABET, CODE_LENGTH, format_code
from siteattest.schemas import Email, Language
from siteattest.settings import Settings
from siteattest.templating import render_template

Destination = Literal["sign-in", "invite"]

PAGE_COPY: dict[Language, dict[str, str]] = {
    "en": {
        "sign-in": "Sign in to SiteAttest",
        "invite": "Join your team on SiteAttest",
        "action": "Open the app",
        "hint": "Not on your phone, or no app yet? Install SiteAttest there and type this code.",
    },
    "es": {
        "sign-in": "Inicia sesión en SiteAttest",
        "invite": "Únete a tu equipo en SiteAttest",
        "action": "Abrir la app",
        "hint": "¿No estás en tu teléfono o aún no tienes la app? Instala SiteAttest en él y "
        "escribe este código.",
    },
}

# The address and the body hold a code.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

router = APIRouter()


def build_handover_url(
    settings: Settings, destination: Destination, language: Language, **parameters: str
) -> str:
    query = urlencode(parameters | {"language": language})
    return f"{settings.public_url}/open/{destination}?{query}"


@router.get("/open/{destination}", response_class=HTMLResponse)
async def render_handover_page(
    destination: Destination,
    code: Annotated[str, Query(pattern=f"^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$")],
    email: Email | None = None,
    language: Language = "en",
) -> HTMLResponse:
    query = urlencode({"code": code, "email": email} if email else {"code": code})
    page = render_template(
        "auth/templates/handover.html",
        language=language,
        heading=PAGE_COPY[language][destination],
        action_label=PAGE_COPY[language]["action"],
        hint=PAGE_COPY[language]["hint"],
        code=format_code(code),
        app_link=f"siteattest://{destination}?{query}",
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)
