import re

import pytest

from dev.app import create_dev_settings
from porchlight.core.email import EmailDeliveryError, SmtpEmailSender
from porchlight.core.email_outbox import deliver_queued_emails
from porchlight.core.templates import compose_email
from tests.core.smtp_server import LoopbackSmtpServer

ADDRESS = "new@example.com"


def create_sender(smtp_server, security="none"):
    settings = create_dev_settings(
        "postgresql:///unused",
        port=0,
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        smtp_security=security,
        smtp_username=None,
        smtp_password=None,
        email_from="Porchlight <hello@porchlight.test>",
    )
    return SmtpEmailSender(settings)


def compose_text_email(text):
    return compose_email(to=ADDRESS, subject=text, heading="Hi", paragraphs=[text], footer="Bye")


def request_email(server, address=ADDRESS):
    response = server.http.post("/auth/email", json={"email": address})
    deliver_queued_emails(server.context)
    return response


@pytest.fixture
def smtp_server():
    loopback_server = LoopbackSmtpServer()
    loopback_server.start()
    yield loopback_server
    loopback_server.stop()


@pytest.fixture
def mailing_server(start_server, smtp_server):
    return start_server(email_sender=create_sender(smtp_server))


@pytest.mark.parametrize("address", [ADDRESS, "zoë@example.com", "dana@bücher.example.com"])
def test_the_code_received_over_smtp_signs_in(mailing_server, smtp_server, address):
    request_email(mailing_server, address)

    [message] = smtp_server.list_messages()
    code = re.search(r"\b\d{6}\b", message.get_body("plain").get_content())[0]
    response = mailing_server.http.post("/auth/verify", json={"email": address, "secret": code})
    assert response.status_code == 200


def test_non_ascii_text_arrives_unchanged(smtp_server):
    text = "Zoë’s 足球 practice ⚽ مرحبا"

    create_sender(smtp_server).send_email(compose_text_email(text))

    [message] = smtp_server.list_messages()
    assert message["Subject"] == text
    assert text in message.get_body("plain").get_content()
    assert text in message.get_body("html").get_content()


@pytest.mark.parametrize("separator", ["\r\n", "\n", "\u2028", "\x85"])
def test_a_line_break_in_the_subject_adds_no_header(smtp_server, separator):
    email = compose_text_email(f"Soccer{separator}Bcc: other@example.com")

    create_sender(smtp_server).send_email(email)

    assert smtp_server.envelopes[0].rcpt_tos == [ADDRESS]
    assert smtp_server.list_messages()[0]["Subject"] == "Soccer Bcc: other@example.com"


def test_a_line_break_in_the_address_is_refused(mailing_server, smtp_server):
    response = request_email(mailing_server, f"{ADDRESS}\r\nBcc: other@example.com")

    assert (response.status_code, smtp_server.envelopes) == (422, [])


def test_markup_stays_text_in_the_html_part(smtp_server):
    create_sender(smtp_server).send_email(compose_text_email("<b>Soccer</b>"))

    html = smtp_server.list_messages()[0].get_body("html").get_content()
    assert "&lt;b&gt;Soccer&lt;/b&gt;" in html


def test_nothing_is_sent_unencrypted_when_starttls_is_unavailable(smtp_server):
    with pytest.raises(EmailDeliveryError):
        create_sender(smtp_server, "starttls").send_email(compose_text_email("Soccer"))

    assert smtp_server.envelopes == []


def test_requests_succeed_while_smtp_is_down(mailing_server, smtp_server, dana):
    smtp_server.stop()

    assert request_email(mailing_server).status_code == 204
    assert dana.connect_to(mailing_server).send_request("GET", "/sync").status_code == 200


def test_an_email_is_delivered_once_after_smtp_returns(mailing_server, smtp_server):
    smtp_server.stop()
    request_email(mailing_server)
    smtp_server.start()

    mailing_server.advance_clock(minutes=1)
    mailing_server.advance_clock(minutes=1)

    assert [envelope.rcpt_tos for envelope in smtp_server.envelopes] == [[ADDRESS]]


def test_a_code_that_expired_while_smtp_was_down_is_not_sent(mailing_server, smtp_server):
    smtp_server.stop()
    request_email(mailing_server)
    smtp_server.start()

    mailing_server.advance_clock(minutes=15)

    assert smtp_server.envelopes == []


def test_a_refused_recipient_does_not_delay_other_emails(mailing_server, smtp_server):
    smtp_server.refused_addresses.add("gone@example.com")
    mailing_server.http.post("/auth/email", json={"email": "gone@example.com"})

    request_email(mailing_server)

    assert [envelope.rcpt_tos for envelope in smtp_server.envelopes] == [[ADDRESS]]


@pytest.mark.parametrize("prefix", ["Soccer", "足球" * 60], ids=["short", "folded"])
def test_an_encoded_word_in_the_subject_adds_no_header(smtp_server, prefix):
    email = compose_text_email(f"{prefix} =?utf-8?q?=0D=0AX-Added:_yes?=")

    create_sender(smtp_server).send_email(email)

    [message] = smtp_server.list_messages()
    assert (message["X-Added"], message["Subject"]) == (None, email.subject)


def test_an_encoded_word_in_the_address_is_refused(mailing_server, smtp_server):
    response = request_email(mailing_server, "=?utf-8?q?other?=@example.com")

    assert [envelope.rcpt_tos for envelope in smtp_server.envelopes] == []
    assert response.status_code == 422


def test_an_unexpected_error_in_one_email_does_not_block_the_others(server, monkeypatch):
    send_email = server.mailbox.send_email

    def send_unless_broken(email):
        if email.to == "broken@example.com":
            raise ValueError("This email cannot be encoded")
        send_email(email)

    monkeypatch.setattr(server.mailbox, "send_email", send_unless_broken)
    server.http.post("/auth/email", json={"email": "broken@example.com"})

    request_email(server)

    assert [email.to for email in server.mailbox.emails] == [ADDRESS]
