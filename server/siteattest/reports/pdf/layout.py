"""The page frame, colours, text styles and tables that both PDFs share."""

from collections.abc import Sequence
from pathlib import Path

from reportlab import rl_config
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate, Table

from siteattest.reports.copy import ReportCopy
from siteattest.reports.pdf.text import BOLD_FONT, REGULAR_FONT, build_paragraph

# ASCII85 would encode every photo in pure Python and enlarge it by a quarter.
rl_config.useA85 = 0

PAGE_WIDTH, PAGE_HEIGHT = LETTER
MARGIN = 48
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

ACCENT = HexColor("#62C268")
SUCCESS = HexColor("#26702B")
WARNING = HexColor("#8A5300")
DANGER = HexColor("#B71C1C")
SECONDARY = HexColor("#626262")
SURFACE = HexColor("#F6F6F6")
DIVIDER = HexColor("#E0E0E0")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=13)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8, leading=11, textColor=SECONDARY)
COMPANY = ParagraphStyle("company", STRONG, fontSize=11, leading=16, textColor=SUCCESS)
TITLE = ParagraphStyle("title", STRONG, fontSize=22, leading=30)
SUBTITLE = ParagraphStyle("subtitle", CAPTION, fontSize=11, leading=16, spaceAfter=16)
HEADING = ParagraphStyle("heading", STRONG, fontSize=12, leading=16, spaceBefore=20, spaceAfter=8)
FIGURE = ParagraphStyle("figure", STRONG, fontSize=17, leading=23, alignment=TA_CENTER)
FIGURE_LABEL = ParagraphStyle("figure_label", CAPTION, alignment=TA_CENTER)
RIGHT_CAPTION = ParagraphStyle("right_caption", CAPTION, alignment=TA_RIGHT)


def build_title_block(company_name: str, title: str, subtitle: str) -> list[Flowable]:
    return [
        build_paragraph(company_name, COMPANY),
        build_paragraph(title, TITLE),
        build_paragraph(subtitle, SUBTITLE),
    ]


def build_figure_card(values_by_label: dict[str, str]) -> Table:
    cells = [
        [build_paragraph(value, FIGURE), build_paragraph(label, FIGURE_LABEL)]
        for label, value in values_by_label.items()
    ]
    return Table(
        [cells],
        colWidths=CONTENT_WIDTH / len(cells),
        cornerRadii=(6, 6, 6, 6),
        spaceAfter=6,
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), SURFACE),
            ("LINEBEFORE", (1, 0), (-1, -1), 0.5, DIVIDER),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 9),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 11),
        ],
    )


def write_document(
    output_path: Path, story: Sequence[Flowable], *, title: str, author: str, copy: ReportCopy
) -> None:
    def draw_page_frame(canvas: Canvas, _document: BaseDocTemplate) -> None:
        canvas.saveState()
        canvas.setFillColor(ACCENT)
        canvas.rect(0, PAGE_HEIGHT - 6, PAGE_WIDTH, 6, stroke=0, fill=1)
        page_number = copy.page_number.format(number=canvas.getPageNumber())
        for paragraph, width in (
            (build_paragraph(f"{author} · {title}", CAPTION), CONTENT_WIDTH - 60),
            (build_paragraph(page_number, RIGHT_CAPTION), CONTENT_WIDTH),
        ):
            _, height = paragraph.wrap(width, MARGIN)
            paragraph.drawOn(canvas, MARGIN, MARGIN - 10 - height)
        canvas.restoreState()

    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, PAGE_HEIGHT - 2 * MARGIN, 0, 0, 0, 0)
    document = BaseDocTemplate(
        str(output_path),
        pagesize=LETTER,
        pageTemplates=[PageTemplate(frames=[frame], onPage=draw_page_frame)],
        title=title,
        author=author,
        creator="SiteAttest",
        lang=copy.language,
    )
    document.build(list(story))
