import smtplib
import ssl
from email.message import EmailMessage

from lutrin_server.settings import Settings


def connect_to_smtp(settings: Settings) -> smtplib.SMTP:
    host, port, timeout = settings.smtp_host, settings.smtp_port, settings.smtp_timeout_seconds
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(host, port, timeout=timeout, context=ssl.create_default_context())
    return smtplib.SMTP(host, port, timeout=timeout)


def send_message(settings: Settings, message: EmailMessage) -> None:
    """Block until the relay accepts `message`. Every failure is an `OSError`."""
    with connect_to_smtp(settings) as smtp:
        if settings.smtp_security == "starttls":
            # smtplib's own default context does not verify certificates.
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(message)
