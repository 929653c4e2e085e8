from pathlib import Path

from siteattest.settings import Settings


class DevSettings(Settings):
    # The Maildir to which the mail catcher writes.
    mail_directory: Path = Path("var/mail")
