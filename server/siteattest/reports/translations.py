from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.models import User
from siteattest.members.models import Member
from siteattest.reports.copy import ReportCopy
from siteattest.schemas import Language

ENGLISH = ReportCopy(
    language="en",
    month_names=(
        "January February March April May June July August September October November December"
    ),
    weekday_names="Monday Tuesday Wednesday Thursday Friday Saturday Sunday",
    month_format="{month} {year}",
    date_format="{day} {month} {year}",
    thousands_separator=",",
    decimal_separator=".",
    page_number="Page {number}",
    generated_on="Figures as of {date}.",
    summary_title="Monthly report",
    all_sites="All sites",
    daily_heading="Submissions a day",
    by_site="By site",
    by_person="By person",
    formula_note=(
        "Approval rate is the share of reviewed submissions that were approved. Completion rate"
        " is the share of the tasks due so far that were submitted or approved."
    ),
    unconfirmed_note="{hours} of the hours are not confirmed yet.",
    month="Month",
    group="Group",
    name="Name",
    total="Total",
    site="Site",
    person="Person",
    submissions="Submissions",
    approved="Approved",
    rejected="Rejected",
    pending="Pending",
    approval_rate="Approval rate",
    due_tasks="Tasks due",
    completed_tasks="Tasks completed",
    missed="Missed",
    late="Late",
    completion_rate="Completion rate",
    hours="Hours",
    unconfirmed_hours="Unconfirmed hours",
    open_check_ins="Open check-ins",
    checked_in="Checked in",
    checked_out="Checked out",
    time_zone="Time zone",
    seconds="Seconds",
    flags="Flags",
    note="Note",
    check_in_flags={
        "noLocation": "No location",
        "outsideFence": "Outside the site",
        "lowAccuracy": "Imprecise location",
        "mockLocation": "Simulated location",
        "wrongClock": "Phone clock was wrong",
        "autoClosed": "Closed by the next check-in",
        "missedCheckOut": "Missed check-out",
        "manualEntry": "Entered manually",
        "corrected": "Corrected",
        "selfCorrected": "Corrected by the member",
        "memberMoved": "No longer assigned to the site",
        "memberDeactivated": "Member deactivated",
        "siteArchived": "Site archived",
    },
    proof_title="Proof of service",
    proof_note=(
        "Every scheduled task is listed. Photos were taken with the app's camera and approved by"
        " a reviewer. Times are local to the site ({time_zone})."
    ),
    proof_empty="Nothing was scheduled in this period.",
    due_at="Due {time}",
    photo_description="{title}, photo {number}",
    link_expiry="This link works until {date}.",
    task_statuses={
        "approved": "Approved",
        "submitted": "Awaiting review",
        "rejected": "Not approved",
        "missed": "Missed",
        "scheduled": "Not due yet",
    },
    unavailable_title="This link is no longer available",
    unavailable_message="It has expired or was withdrawn. Ask the sender for a new one.",
)

SPANISH = ReportCopy(
    language="es",
    month_names=(
        "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre"
    ),
    weekday_names="Lunes Martes Miércoles Jueves Viernes Sábado Domingo",
    month_format="{month} de {year}",
    date_format="{day} de {month} de {year}",
    thousands_separator=".",
    decimal_separator=",",
    page_number="Página {number}",
    generated_on="Cifras al {date}.",
    summary_title="Informe mensual",
    all_sites="Todos los sitios",
    daily_heading="Envíos por día",
    by_site="Por sitio",
    by_person="Por persona",
    formula_note=(
        "La tasa de aprobación es la proporción de envíos revisados que se aprobaron. La tasa de"
        " ejecución es la proporción de las tareas previstas hasta ahora que se enviaron o"
        " aprobaron."
    ),
    unconfirmed_note="Horas aún sin confirmar: {hours}.",
    month="Mes",
    group="Grupo",
    name="Nombre",
    total="Total",
    site="Sitio",
    person="Persona",
    submissions="Envíos",
    approved="Aprobados",
    rejected="Rechazados",
    pending="Pendientes",
    approval_rate="Tasa de aprobación",
    due_tasks="Tareas previstas",
    completed_tasks="Tareas completadas",
    missed="Sin hacer",
    late="Con retraso",
    completion_rate="Tasa de ejecución",
    hours="Horas",
    unconfirmed_hours="Horas sin confirmar",
    open_check_ins="Entradas abiertas",
    checked_in="Entrada",
    checked_out="Salida",
    time_zone="Zona horaria",
    seconds="Segundos",
    flags="Avisos",
    note="Nota",
    check_in_flags={
        "noLocation": "Sin ubicación",
        "outsideFence": "Fuera del sitio",
        "lowAccuracy": "Ubicación imprecisa",
        "mockLocation": "Ubicación simulada",
        "wrongClock": "Hora del teléfono incorrecta",
        "autoClosed": "Cerrada por la siguiente entrada",
        "missedCheckOut": "Salida olvidada",
        "manualEntry": "Registro manual",
        "corrected": "Corregida",
        "selfCorrected": "Corregida por la propia persona",
        "memberMoved": "Ya no tiene asignado el sitio",
        "memberDeactivated": "Miembro desactivado",
        "siteArchived": "Sitio archivado",
    },
    proof_title="Comprobante de servicio",
    proof_note=(
        "Se muestran todas las tareas programadas. Las fotos se tomaron con la cámara de la"
        " aplicación y las aprobó un revisor. Las horas son las del sitio ({time_zone})."
    ),
    proof_empty="No había nada programado en este periodo.",
    due_at="Prevista a las {time}",
    photo_description="{title}, foto {number}",
    link_expiry="Este enlace funciona hasta el {date}.",
    task_statuses={
        "approved": "Aprobada",
        "submitted": "En revisión",
        "rejected": "No aprobada",
        "missed": "Sin hacer",
        "scheduled": "Programada",
    },
    unavailable_title="Este enlace ya no está disponible",
    unavailable_message="Caducó o fue retirado. Pide uno nuevo a quien te lo envió.",
)

REPORT_COPY: dict[Language, ReportCopy] = {"en": ENGLISH, "es": SPANISH}


async def load_member_copy(session: AsyncSession, member_id: UUID) -> ReportCopy:
    query = select(User.language).join(Member).where(Member.id == member_id)
    return REPORT_COPY[(await session.scalars(query)).one()]
