import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from tests.support.api import EMAIL, get_error, request_code
from tests.support.smtp import start_smtp_server

MAIL_UNAVAILABLE = (503, "mailUnavailable")
CONTEXT_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture
def authority(tmp_path, monkeypatch):
    """A certificate authority that the server trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


def start_tls_smtp_server(security, certificate, **options):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    return start_smtp_server(**{CONTEXT_OPTION_BY_SECURITY[security]: context}, **options)


async def test_message_is_in_french(client, mailbox):
    await request_code(client)

    [message] = mailbox.messages
    assert (message["From"], message["To"]) == ("Lutrin <lutrin@example.com>", EMAIL)
    assert message["Subject"] == "Votre code de connexion Lutrin"
    assert "valable 10 minutes et ne sert qu’une fois" in message.get_content()


@pytest.mark.parametrize("security", CONTEXT_OPTION_BY_SECURITY)
async def test_mail_is_delivered_over_tls(create_client, authority, security):
    with start_tls_smtp_server(security, authority.issue_cert("127.0.0.1")) as mailbox:
        await request_code(create_client(smtp_port=mailbox.port, smtp_security=security))

    assert mailbox.recipients == [EMAIL]


@pytest.mark.parametrize("security", CONTEXT_OPTION_BY_SECURITY)
async def test_untrusted_certificate_is_refused(create_client, security):
    with start_tls_smtp_server(security, trustme.CA().issue_cert("127.0.0.1")) as mailbox:
        response = await request_code(create_client(smtp_port=mailbox.port, smtp_security=security))

    assert get_error(response) == MAIL_UNAVAILABLE


async def test_certificate_of_another_host_is_refused(create_client, authority):
    with start_tls_smtp_server("starttls", authority.issue_cert("mail.example.com")) as mailbox:
        client = create_client(smtp_port=mailbox.port, smtp_security="starttls")
        response = await request_code(client)

    assert get_error(response) == MAIL_UNAVAILABLE


async def test_relay_without_starttls_receives_nothing(create_client, mailbox):
    response = await request_code(create_client(smtp_security="starttls"))

    assert get_error(response) == MAIL_UNAVAILABLE
    assert mailbox.messages == []


async def test_credentials_are_sent_to_the_relay(create_client, authority):
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    certificate = authority.issue_cert("127.0.0.1")
    with start_tls_smtp_server("starttls", certificate, authenticator=record_login) as mailbox:
        await request_code(
            create_client(
                smtp_port=mailbox.port,
                smtp_security="starttls",
                smtp_username="lutrin",
                smtp_password="password",
            )
        )

    assert logins == [(b"lutrin", b"password")]


async def test_unresponsive_relay_times_out(create_client):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        client = create_client(smtp_port=listener.getsockname()[1], smtp_timeout_seconds=0.1)

        assert get_error(await request_code(client)) == MAIL_UNAVAILABLE
