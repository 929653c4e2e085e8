from siteattest.mail.service import MailCopy
from siteattest.schemas import Language

INVITE_COPY: dict[Language, MailCopy] = {
    "en": MailCopy(
        subject="{inviter} invited you to {company} on SiteAttest",
        heading="Join {company}",
        paragraphs=(
            "{inviter} invited you to SiteAttest, where your team checks in on site and "
            "sends photos of finished work.",
            "Install the app, then tap the button on your phone or type this invite code.",
        ),
        action_label="Accept the invite",
        footnote="The code works once, for {days} days. If you don't know the sender, "
        "ignore this email.",
    ),
    "es": MailCopy(
        subject="{inviter} te invitó a {company} en SiteAttest",
        heading="Únete a {company}",
        paragraphs=(
            "{inviter} te invitó a SiteAttest, donde tu equipo registra su entrada y "
            "envía fotos del trabajo terminado.",
            "Instala la app y toca el botón en tu teléfono o escribe este código de invitación.",
        ),
        action_label="Aceptar la invitación",
        footnote="El código sirve una vez, durante {days} días. Si no conoces al remitente, "
        "ignora este correo.",
    ),
}
