"""The monthly report as a PDF."""

from pathlib import Path

from reportlab.graphics.charts.barcharts import VerticalBarChart
from reportlab.graphics.charts.legends import Legend
from reportlab.graphics.shapes import Drawing
from reportlab.lib.colors import HexColor
from reportlab.platypus import CondPageBreak, Flowable, Spacer, Table

from siteattest.reports.copy import ReportCopy
from siteattest.reports.pdf import layout
from siteattest.reports.pdf.text import REGULAR_FONT, build_paragraph
from siteattest.reports.schemas import DayCounts, Figures, ReportRow, ReportSummary

CHART_HEIGHT = 140
FIGURE_COLUMN_WIDTH = 54
MIN_SECTION_HEIGHT = 110


def build_daily_chart(days: list[DayCounts], copy: ReportCopy) -> Drawing:
    series = [
        (copy.approved, layout.ACCENT, [day.approved_count for day in days]),
        (copy.pending, HexColor("#FFA500"), [day.pending_count for day in days]),
        (copy.rejected, HexColor("#E5534B"), [day.rejected_count for day in days]),
    ]
    chart = VerticalBarChart()
    chart.x, chart.y = 26, 36
    chart.width, chart.height = int(layout.CONTENT_WIDTH) - chart.x, CHART_HEIGHT - chart.y - 6
    chart.data = [counts for _, _, counts in series]
    chart.bars.strokeColor = None
    for index, (_, color, _) in enumerate(series):
        chart.bars[index].fillColor = color
    chart.categoryAxis.style = "stacked"
    chart.categoryAxis.categoryNames = [str(day.date.day) for day in days]
    chart.valueAxis.valueMin = 0
    # A maximum below 5 would put fractions on the axis.
    chart.valueAxis.valueMax = max(5, *map(sum, zip(*chart.data, strict=True)))
    chart.valueAxis.maximumTicks = 6
    chart.valueAxis.visibleAxis = False
    chart.valueAxis.visibleGrid = True
    for axis in (chart.categoryAxis, chart.valueAxis):
        axis.visibleTicks = False
        axis.strokeColor = axis.gridStrokeColor = layout.DIVIDER
        axis.labels.fontName, axis.labels.fontSize = REGULAR_FONT, 7
        axis.labels.fillColor = layout.SECONDARY

    legend = Legend()
    legend.x, legend.y = chart.x, 10
    legend.dx = legend.dy = 7
    legend.alignment, legend.columnMaximum, legend.strokeColor = "right", 1, None
    legend.fontName, legend.fontSize, legend.dxTextSpace = REGULAR_FONT, 8, 5
    legend.colorNamePairs = [(color, label) for label, color, _ in series]
    return Drawing(layout.CONTENT_WIDTH, CHART_HEIGHT, chart, legend)


def format_table_figures(figures: Figures, copy: ReportCopy) -> dict[str, str]:
    return {
        copy.approved: copy.format_number(figures.approved_count),
        copy.rejected: copy.format_number(figures.rejected_count),
        copy.approval_rate: copy.format_percent(figures.approval_percent),
        copy.missed: copy.format_number(figures.missed_count),
        copy.late: copy.format_number(figures.late_count),
        copy.completion_rate: copy.format_percent(figures.completion_percent),
        copy.hours: copy.format_number(figures.hours, 2),
    }


def build_figure_table(
    name_label: str, rows: list[ReportRow], totals: Figures, copy: ReportCopy
) -> Table:
    total_cells = format_table_figures(totals, copy)
    header = [build_paragraph(label, layout.RIGHT_CAPTION) for label in total_cells]
    cells: list[list[Flowable | str]] = [[build_paragraph(name_label, layout.CAPTION), *header]]
    for row in rows:
        name = build_paragraph(row.name, layout.BODY)
        cells.append([name, *format_table_figures(row.figures, copy).values()])
    cells.append([build_paragraph(copy.total, layout.STRONG), *total_cells.values()])
    figure_widths = [FIGURE_COLUMN_WIDTH] * len(header)
    return Table(
        cells,
        colWidths=[layout.CONTENT_WIDTH - sum(figure_widths), *figure_widths],
        repeatRows=1,
        style=[
            ("FONT", (0, 0), (-1, -1), REGULAR_FONT, 9, 13),
            ("FONT", (0, -1), (-1, -1), layout.STRONG.fontName, 9, 13),
            ("ALIGN", (1, 0), (-1, -1), "RIGHT"),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("LEFTPADDING", (1, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 4),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
            ("BACKGROUND", (0, 0), (-1, 0), layout.SURFACE),
            ("LINEBELOW", (0, 1), (-1, -2), 0.5, layout.DIVIDER),
        ],
    )


def build_overview(totals: Figures, copy: ReportCopy) -> list[Flowable]:
    rates = {
        copy.approval_rate: copy.format_percent(totals.approval_percent),
        copy.completion_rate: copy.format_percent(totals.completion_percent),
        copy.hours: copy.format_number(totals.hours, 2),
    }
    counts = {
        copy.due_tasks: totals.due_count,
        copy.approved: totals.approved_count,
        copy.rejected: totals.rejected_count,
        copy.pending: totals.pending_count,
        copy.missed: totals.missed_count,
        copy.late: totals.late_count,
    }
    note = copy.formula_note
    if totals.unconfirmed_hours:
        hours = copy.format_number(totals.unconfirmed_hours, 2)
        note += " " + copy.unconfirmed_note.format(hours=hours)
    formatted_counts = {label: copy.format_number(count) for label, count in counts.items()}
    return [
        layout.build_figure_card(rates),
        layout.build_figure_card(formatted_counts),
        build_paragraph(note, layout.CAPTION),
    ]


def write_summary_pdf(output_path: Path, summary: ReportSummary, copy: ReportCopy) -> None:
    title = f"{copy.summary_title}, {copy.format_month(summary.days[0].date)}"
    story = [
        *layout.build_title_block(summary.company_name, title, summary.site_name or copy.all_sites),
        *build_overview(summary.totals, copy),
        build_paragraph(copy.daily_heading, layout.HEADING),
        build_daily_chart(summary.days, copy),
    ]
    for heading, name_label, rows in (
        (copy.by_site, copy.site, summary.sites),
        (copy.by_person, copy.person, summary.members),
    ):
        story += [
            CondPageBreak(MIN_SECTION_HEIGHT),
            build_paragraph(heading, layout.HEADING),
            build_figure_table(name_label, rows, summary.totals, copy),
        ]
    generated_note = copy.generated_on.format(date=copy.format_date(summary.generated_on))
    story += [Spacer(0, 10), build_paragraph(generated_note, layout.CAPTION)]
    layout.write_document(output_path, story, title=title, author=summary.company_name, copy=copy)
