from datetime import datetime, timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid

from pydantic import NameEmail


def build_code_message(
    sender: NameEmail, recipient: str, code: str, lifetime: timedelta, now: datetime
) -> EmailMessage:
    sender_address = Address(sender.name, addr_spec=sender.email)
    message = EmailMessage()
    message["From"] = sender_address
    message["To"] = recipient
    message["Subject"] = "Votre code de connexion Lutrin"
    message["Date"] = now
    message["Message-ID"] = make_msgid(domain=sender_address.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        "Bonjour,\n\n"
        "Voici votre code de connexion à Lutrin\N{NO-BREAK SPACE}:\n\n"
        f"{code}\n\n"
        f"Il est valable {lifetime // timedelta(minutes=1)} minutes et ne sert qu’une fois.\n"
        "Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.\n",
        cte="quoted-printable",
    )
    message["Content-Language"] = "fr"
    return message
