from siteattest.mail.service import MailCopy
from siteattest.schemas import Language

SIGN_IN_COPY: dict[Language, MailCopy] = {
    "en": MailCopy(
        subject="Sign in to SiteAttest",
        heading="Your sign-in code",
        paragraphs=("Tap the button on your phone, or type this code in the app.",),
        action_label="Open SiteAttest",
        footnote="The code works once, for {minutes} minutes. If you didn't ask for it, "
        "ignore this email. Never give it to anyone.",
    ),
    "es": MailCopy(
        subject="Inicia sesión en SiteAttest",
        heading="Tu código de acceso",
        paragraphs=("Toca el botón en tu teléfono o escribe este código en la app.",),
        action_label="Abrir SiteAttest",
        footnote="El código sirve una vez, durante {minutes} minutos. Si no lo pediste, "
        "ignora este correo. No se lo des a nadie.",
    ),
}

VERIFY_EMAIL_COPY: dict[Language, MailCopy] = {
    "en": MailCopy(
        subject="Confirm your email for SiteAttest",
        heading="Confirm your email",
        paragraphs=("In the app, open Settings, tap Confirm your email and type this code.",),
        footnote="The code works once, for {minutes} minutes. If you didn't create an account, "
        "ignore this email. Never give it to anyone.",
    ),
    "es": MailCopy(
        subject="Confirma tu correo en SiteAttest",
        heading="Confirma tu correo",
        paragraphs=("En la app, abre Ajustes, toca Confirma tu correo y escribe este código.",),
        footnote="El código sirve una vez, durante {minutes} minutos. Si no creaste una cuenta, "
        "ignora este correo. No se lo des a nadie.",
    ),
}
