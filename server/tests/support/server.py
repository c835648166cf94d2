"""Runs the application under uvicorn, on a free loopback port."""

import socket
import threading
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx2
import uvicorn

from dev.app import create_dev_app, create_dev_settings
from dev.panel_router import run_all_jobs
from porchlight.accounts.sessions import start_session
from porchlight.accounts.users import create_user
from porchlight.core.email_outbox import deliver_queued_emails
from porchlight.sync.transaction import run_transaction
from tests.support.account import Account
from tests.support.concurrency import wait_until

TIME_ZONE = "America/New_York"
START_TIME = datetime(2027, 3, 9, 14, 41, tzinfo=UTC)
"""A Tuesday, 09:41 in `TIME_ZONE`, five days before its clocks go forward."""


class RunningServer:
    def __init__(self, dev_app, url, http):
        self.app = dev_app.app
        self.context = dev_app.context
        self.clock = dev_app.clock
        self.mailbox = dev_app.mailbox
        self.openid_provider = dev_app.openid_provider
        self.url = url
        self.http = http

    def create_account(self, name, **user_fields):
        email = f"{name.lower()}@example.com"
        fields = {"display_name": name, "time_zone": TIME_ZONE, "is_onboarded": True, **user_fields}

        def sign_up(transaction):
            user = create_user(transaction, uuid4(), email).sqlmodel_update(fields)
            return start_session(transaction, user.id)

        session = run_transaction(self.context, sign_up)
        return Account(self, str(session.user_id), email, session.token)

    def advance_clock(self, **duration):
        """Moves the clock by the `timedelta` arguments, then runs every periodic job once."""
        self.clock.advance_by(timedelta(**duration))
        run_all_jobs(self.context)

    def read_emails(self, address):
        deliver_queued_emails(self.context)
        return [email for email in self.mailbox.emails if email.to == address]


@contextmanager
def run_server(database_url, settings=None, jobs=(), **services):
    """`settings` overrides fields of `Settings`, and `services` those of `Services`."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # Accepted sockets inherit this option; without it each reply waits for a delayed ACK.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        port = listener.getsockname()[1]
        dev_settings = create_dev_settings(database_url, port, **(settings or {}))
        dev_app = create_dev_app(dev_settings, jobs, **services)
        dev_app.clock.set_now(START_TIME)
        uvicorn_server = uvicorn.Server(
            uvicorn.Config(dev_app.app, log_config=None, access_log=False, timeout_keep_alive=600)
        )
        thread = threading.Thread(target=uvicorn_server.run, args=([listener],), daemon=True)
        thread.start()
        wait_until(lambda: uvicorn_server.started)
        url = dev_settings.public_url
        try:
            with httpx2.Client(base_url=url, timeout=60, trust_env=False) as http:
                yield RunningServer(dev_app, url, http)
        finally:
            uvicorn_server.should_exit = True
            thread.join()
