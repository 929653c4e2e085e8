from io import BytesIO

import pytest
from PIL import ExifTags, Image
from pypdf import PdfReader

from siteattest.reports import exports
from siteattest.reports.pdf import layout
from siteattest.reports.pdf.text import build_paragraph, has_glyph
from siteattest.reports.translations import ENGLISH
from tests.reports.builders import (
    DUE_AT,
    build_range,
    create_check_in,
    create_photo,
    create_submitted_task,
    export_pdf,
    extract_text,
    set_language,
)
from tests.support.phone import build_jpeg

R3_NAMES = ["Nguyễn Thị Hồng", "Łukasz", "Олена", "प्रिया शर्मा", "王芳", "<b"]


def draw_text(tmp_path, text):
    path = tmp_path / "text.pdf"
    story = [build_paragraph(text, layout.BODY)]
    layout.write_document(path, story, title="Title", author="Author", copy=ENGLISH)
    return extract_text(PdfReader(BytesIO(path.read_bytes())))


def export_evidence(team, **overrides):
    return export_pdf(team.manager, "evidence_pdf", **build_range(team.site, **overrides))


@pytest.mark.parametrize("style", [layout.BODY, layout.STRONG])
@pytest.mark.parametrize("name", R3_NAMES)
def test_r3_each_character_is_drawn_in_a_font_that_has_its_glyph(name, style):
    fragments = build_paragraph(name, style).frags

    assert "".join(fragment.text for fragment in fragments) == name
    assert all(has_glyph(part.fontName, letter) for part in fragments for letter in part.text)


def test_r3_devanagari_vowel_sign_is_drawn_before_its_consonant(tmp_path):
    # In logical order the sign follows the first consonant. Shaping moves it to the front.
    assert "करण" in draw_text(tmp_path, "किरण")


async def test_r3_names_reach_the_summary_pdf(factory, team):
    for name in R3_NAMES:
        member = await factory.create_member(team.company, "staff", [team.site], name)
        await create_check_in(factory, team, member_id=member.id)

    text = extract_text(await export_pdf(team.manager))

    # Shaped Devanagari is drawn as ligatures, which do not extract as the original characters.
    assert [name for name in R3_NAMES if name not in text] == ["प्रिया शर्मा"]
    assert "\N{REPLACEMENT CHARACTER}" not in text


def test_character_without_a_glyph_is_drawn_as_a_replacement(tmp_path):
    assert "Ali \ufffd\ufffd\ufffd \ufffd" in draw_text(tmp_path, "Ali علي 🧹")


def test_chinese_survives_in_a_word_with_devanagari(tmp_path):
    assert "王芳" in draw_text(tmp_path, "प्रिया/王芳")


async def test_summary_names_the_company_period_and_rate(factory, team):
    for status in ("approved", "approved", "rejected"):
        await create_submitted_task(factory, team, status)

    text = extract_text(await export_pdf(team.manager))

    assert all(part in text for part in ("Brightway Cleaning", "January 2025", "66.7%"))


async def test_summary_follows_the_requesters_language(factory, team):
    await set_language(factory, team.manager, "es")

    assert "Informe mensual, enero de 2025" in extract_text(await export_pdf(team.manager))


async def test_table_that_continues_repeats_its_header_on_a_numbered_page(factory, team):
    for index in range(30):
        await factory.create_site(team.company, name=f"Tower {index:02}")

    second_page = (await export_pdf(team.owner)).pages[1].extract_text()

    assert "Page 2" in second_page
    assert second_page.index("Rejected") < second_page.index("Tower 29")


async def test_evidence_lists_missed_work_beside_approved_photos(factory, team):
    await create_photo(factory, await create_submitted_task(factory, team, title="Lobby"))
    await create_photo(factory, await create_submitted_task(factory, team, "pending"))
    await factory.create_task(team, title="Kitchen", due_at=DUE_AT)

    pdf = await export_evidence(team)

    assert "Kitchen\nDue 22:00\nMissed" in extract_text(pdf)
    assert len(pdf.pages[0].images) == 1


async def test_r5_photo_rotated_only_by_exif_is_upright(factory, team):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = build_jpeg(size=(80, 60), exif=exif)
    await create_photo(factory, await create_submitted_task(factory, team), content)

    pdf = await export_evidence(team)

    assert pdf.pages[0].images[0].image.size == (60, 80)


async def test_evidence_with_too_many_photos_is_refused(factory, team, monkeypatch):
    monkeypatch.setattr(exports, "MAX_EVIDENCE_PHOTO_COUNT", 1)
    submission = await create_submitted_task(factory, team)
    await create_photo(factory, submission)
    await create_photo(factory, submission)

    params = build_range(team.site)
    response = await team.manager.get("/reports/export", kind="evidence_pdf", **params)

    assert (response.status_code, response.json()["code"]) == (422, "too_many_photos")


@pytest.mark.parametrize("end_date", ["2025-02-01", "2024-12-31", "9999-12-31"])
async def test_evidence_range_outside_the_limits_returns_422(team, end_date):
    params = build_range(team.site, endDate=end_date)

    response = await team.manager.get("/reports/export", kind="evidence_pdf", **params)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
