import re
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tools.local_server import find_free_port


class Mailbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipients = []
        self.refuses_recipients = False

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.refuses_recipients:
            return f"550 no such user {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content())[0]

    def build_wrong_code(self):
        return f"{(int(self.get_last_code()) + 1) % 10**6:06d}"


@contextmanager
def start_smtp_server(**options):
    mailbox = Mailbox()
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, ready_timeout=30, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
