from typing import Literal
from zoneinfo import ZoneInfo

from sqlalchemy import select

from siteattest.auth.models import User
from siteattest.companies.models import Company
from siteattest.mail.service import MailCopy, queue_mail
from siteattest.members.models import Member
from siteattest.schemas import Language
from siteattest.subscriptions.models import Order
from siteattest.subscriptions.plans import PLANS_BY_ID
from siteattest.sync.write import CompanyWrite

OrderEvent = Literal["placed", "cancelled", "paid"]

OWNER_COPY: dict[OrderEvent, dict[Language, MailCopy]] = {
    "placed": {
        "en": MailCopy(
            subject="Your SiteAttest order {number}",
            heading="We have your order",
            paragraphs=(
                "{company} ordered the {plan} plan: up to {seats} people for US${price} a month.",
                "We will send the invoice to this address. The plan starts once it is paid.",
            ),
            footnote="You can change or cancel the order in the app. Questions? {operator_email}",
        ),
        "es": MailCopy(
            subject="Tu pedido {number} de SiteAttest",
            heading="Recibimos tu pedido",
            paragraphs=(
                "{company} pidió el plan {plan}: hasta {seats} personas por US${price} al mes.",
                "Enviaremos la factura a esta dirección. El plan empieza cuando esté pagada.",
            ),
            footnote="Puedes cambiar o cancelar el pedido en la app. ¿Dudas? {operator_email}",
        ),
    },
    "cancelled": {
        "en": MailCopy(
            subject="Your SiteAttest order {number} is cancelled",
            heading="Order {number} is cancelled",
            paragraphs=("There is nothing to pay for this order of the {plan} plan.",),
            footnote="Already paid it? Write to {operator_email}",
        ),
        "es": MailCopy(
            subject="Tu pedido {number} de SiteAttest está cancelado",
            heading="El pedido {number} está cancelado",
            paragraphs=("No hay nada que pagar por este pedido del plan {plan}.",),
            footnote="¿Ya lo pagaste? Escribe a {operator_email}",
        ),
    },
    "paid": {
        "en": MailCopy(
            subject="Your SiteAttest {plan} plan is active",
            heading="Thank you for your payment",
            paragraphs=(
                "Order {number} is paid. {company} has the {plan} plan, for up to {seats} people.",
                "It is paid until {paid_until}.",
            ),
        ),
        "es": MailCopy(
            subject="Tu plan {plan} de SiteAttest está activo",
            heading="Gracias por tu pago",
            paragraphs=(
                "El pedido {number} está pagado. {company} tiene el plan {plan}, "
                "para un máximo de {seats} personas.",
                "Está pagado hasta el {paid_until}.",
            ),
        ),
    },
}

OPERATOR_COPY: dict[OrderEvent, MailCopy] = {
    "placed": MailCopy(
        subject="Order {number}: {plan} plan for {company}",
        heading="Send an invoice for order {number}",
        paragraphs=(
            "{company} (company id {company_id}) ordered the {plan} plan at US${price} a month.",
            "Send the invoice to {owner_emails}.",
            "When it is paid, run: siteattest mark-paid {number}",
        ),
    ),
    "cancelled": MailCopy(
        subject="Order {number} cancelled by {company}",
        heading="Order {number} is cancelled",
        paragraphs=("{company} (company id {company_id}) cancelled it. Void its invoice.",),
    ),
}

DATE_FORMATS: dict[Language, str] = {"en": "{0:%B} {0.day}, {0.year}", "es": "{0:%d/%m/%Y}"}


def format_paid_until(company: Company, language: Language) -> str:
    if company.paid_until is None:
        return ""
    return DATE_FORMATS[language].format(company.paid_until.astimezone(ZoneInfo(company.time_zone)))


async def queue_order_mails(write: CompanyWrite, order: Order, event: OrderEvent) -> None:
    """Tell the Owner and, unless they caused `event`, the operator."""
    session, operator_email = write.session, write.settings.operator_email
    company = await session.get_one(Company, order.company_id)
    is_owner = (Member.company_id == company.id) & (Member.role == "owner") & Member.active
    owners = (await session.scalars(select(User).join(Member).where(is_owner))).all()
    plan = PLANS_BY_ID[order.plan_id]
    values = {
        "number": order.number,
        "company": company.name,
        "company_id": company.id,
        "plan": plan.name,
        "seats": plan.seat_limit,
        "price": order.monthly_price_usd,
        "owner_emails": ", ".join(owner.email for owner in owners),
        "operator_email": operator_email,
    }
    for owner in owners:
        owner_values = values | {"paid_until": format_paid_until(company, owner.language)}
        queue_mail(session, owner.email, OWNER_COPY[event][owner.language], owner_values)
    if event in OPERATOR_COPY:
        queue_mail(session, operator_email, OPERATOR_COPY[event], values)
