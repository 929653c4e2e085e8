"""One site's proof of service as a PDF. It shows the same facts as the proof page."""

from itertools import zip_longest
from pathlib import Path

from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Image, KeepTogether, Spacer, Table

from siteattest.photos.storage import PhotoStorage
from siteattest.proof_links.proof import Proof, ProofPhoto, ProofStatus, ProofTask
from siteattest.reports.copy import ReportCopy
from siteattest.reports.pdf import layout
from siteattest.reports.pdf.text import build_paragraph

PHOTOS_PER_ROW = 4
COLUMN_WIDTH = layout.CONTENT_WIDTH / PHOTOS_PER_ROW
PHOTO_EDGE = COLUMN_WIDTH - 8
STATUS_COLORS = {
    "approved": layout.SUCCESS,
    "submitted": layout.WARNING,
    "rejected": layout.DANGER,
    "missed": layout.DANGER,
    "scheduled": layout.SECONDARY,
}


def build_status_label(status: ProofStatus, copy: ReportCopy) -> Flowable:
    style = ParagraphStyle(
        status, layout.STRONG, textColor=STATUS_COLORS[status], alignment=TA_RIGHT
    )
    return build_paragraph(copy.task_statuses[status], style)


def build_photo_cell(photo: ProofPhoto, directory: Path, copy: ReportCopy) -> list[Flowable]:
    path = str(directory / f"{photo.id}.jpg")
    return [
        Image(path, PHOTO_EDGE, PHOTO_EDGE, kind="proportional", hAlign="LEFT"),
        Spacer(0, 2),
        build_paragraph(copy.format_day_and_time(photo.taken_at), layout.CAPTION),
    ]


def build_task_table(task: ProofTask, directory: Path, copy: ReportCopy) -> Table:
    title = [
        build_paragraph(task.title, layout.STRONG),
        build_paragraph(copy.due_at.format(time=f"{task.due_at:%H:%M}"), layout.CAPTION),
    ]
    photo_cells = [build_photo_cell(photo, directory, copy) for photo in task.photos]
    photo_rows = zip_longest(*[iter(photo_cells)] * PHOTOS_PER_ROW, fillvalue="")
    return Table(
        [[title, "", "", build_status_label(task.status, copy)], *map(list, photo_rows)],
        colWidths=COLUMN_WIDTH,
        # A page break never separates the title from its first row of photos.
        rowSplitRange=(2, -1),
        style=[
            ("SPAN", (0, 0), (-2, 0)),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, 0), 6),
            ("TOPPADDING", (0, 1), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
            ("LINEABOVE", (0, 0), (-1, 0), 0.5, layout.DIVIDER),
        ],
    )


def write_evidence_pdf(
    output_path: Path, proof: Proof, storage: PhotoStorage, copy: ReportCopy
) -> None:
    """The directory of `output_path` must be temporary: it also receives the thumbnails."""
    # ReportLab copies a JPEG file as it is, but decodes a JPEG stream and keeps its pixels.
    directory = output_path.parent
    for task in proof.tasks:
        for photo in task.photos:
            (directory / f"{photo.id}.jpg").write_bytes(storage.read_thumbnail(photo.sha256))
    period = copy.format_period(proof.start_date, proof.end_date)
    counts = {
        copy.task_statuses[status]: copy.format_number(count)
        for status, count in proof.count_tasks_by_status().items()
    }
    story = [
        *layout.build_title_block(
            proof.company_name, proof.site_name, f"{copy.proof_title} · {period}"
        ),
        layout.build_figure_card(counts),
        build_paragraph(copy.proof_note.format(time_zone=proof.time_zone), layout.CAPTION),
    ]
    for day, tasks in proof.group_tasks_by_day().items():
        first_table, *other_tables = (build_task_table(task, directory, copy) for task in tasks)
        heading = build_paragraph(copy.format_weekday_and_date(day), layout.HEADING)
        story += [KeepTogether([heading, first_table]), *other_tables]
    if not proof.tasks:
        story.append(build_paragraph(copy.proof_empty, layout.HEADING))
    title = f"{proof.site_name} · {period}"
    layout.write_document(output_path, story, title=title, author=proof.company_name, copy=copy)
