"""Fonts and paragraphs. ReportLab draws a missing glyph as a blank, so all text passes here."""

import re
import unicodedata
from functools import cache, partial
from itertools import groupby
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

FONT_DIRECTORY = Path(__file__).parent / "fonts"
# Noto Sans covers Latin, Vietnamese, Greek, Cyrillic and Devanagari.
REGULAR_FONT = "NotoSans-Regular.ttf"
BOLD_FONT = "NotoSans-Bold.ttf"
CJK_FONT = "WenQuanYiMicroHei.ttc"
DEVANAGARI_PATTERN = re.compile("[\u0900-\u097f]")


@cache
def load_font(font_name: str) -> TTFont:
    font = TTFont(font_name, FONT_DIRECTORY / font_name)
    registerFont(font)
    return font


def has_glyph(font_name: str, character: str) -> bool:
    return bool(load_font(font_name).face.charToGlyph.get(ord(character)))


def replace_missing_glyphs(text: str, font_name: str) -> str:
    return "".join(
        character
        if has_glyph(font_name, character) or has_glyph(CJK_FONT, character)
        else "\N{REPLACEMENT CHARACTER}"
        for character in text
    )


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """`text` is plain text: markup in it is drawn literally."""
    load_font(style.fontName)
    normalized_text = " ".join(unicodedata.normalize("NFC", text).split())
    drawable_text = replace_missing_glyphs(normalized_text, style.fontName)
    runs = []
    for is_covered, characters in groupby(drawable_text, partial(has_glyph, style.fontName)):
        run = escape("".join(characters))
        runs.append(run if is_covered else f'<font name="{CJK_FONT}">{run}</font>')
    if DEVANAGARI_PATTERN.search(drawable_text):
        # ReportLab shapes a whole word with its first font, so a word must not mix fonts.
        return Paragraph(" ".join(runs), ParagraphStyle(style.name, style, shaping=1))
    return Paragraph("".join(runs), style)
