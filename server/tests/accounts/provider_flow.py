"""Plays the app's and the browser's part in a sign-in with the local OpenID provider."""

import hashlib
import html
import re
import secrets
from urllib.parse import parse_qsl, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge

from tests.support.account import Account

GMAIL_ADDRESS = "robin@gmail.com"


def follow_authorization(server, provider, nonce_secret, code_verifier, **consent):
    """Returns the query that the callback relays to the app."""
    configs = server.http.get("/auth/providers").json()
    [config] = [config for config in configs if config["name"] == provider]
    parameters = config["parameters"] | {
        "response_type": "code",
        "client_id": config["clientId"],
        "redirect_uri": config["redirectUri"],
        "scope": " ".join(config["scopes"]),
        "state": "app-state",
        "nonce": hashlib.sha256(nonce_secret.encode()).hexdigest(),
    }
    if config["usesPkce"]:
        parameters["code_challenge"] = create_s256_code_challenge(code_verifier)
    form = {
        "action": "continue",
        "email": GMAIL_ADDRESS,
        "name": "Robin",
        "is_email_verified": True,
    }
    response = server.http.post(config["authorizationUrl"], params=parameters, data=form | consent)
    if response.is_redirect:
        relay = server.http.get(response.headers["Location"])
    else:
        fields = re.findall(r'name="(\w+)" value="([^"]*)"', response.text)
        data = {name: html.unescape(value) for name, value in fields}
        relay = server.http.post(config["redirectUri"], data=data)
    assert relay.status_code == 303, relay.text
    return dict(parse_qsl(urlsplit(relay.headers["Location"]).query))


def authorize_request(server, provider, **consent):
    """Returns the body that the app sends to `POST /auth/oauth`."""
    nonce_secret, code_verifier = secrets.token_hex(32), secrets.token_hex(32)
    query = follow_authorization(server, provider, nonce_secret, code_verifier, **consent)
    return {
        "provider": provider,
        "code": query["code"],
        "name": query.get("name"),
        "nonceSecret": nonce_secret,
        "codeVerifier": code_verifier,
    }


def sign_in_with(server, provider, **consent):
    return server.http.post("/auth/oauth", json=authorize_request(server, provider, **consent))


def create_provider_account(server, provider, email=GMAIL_ADDRESS, **consent):
    reply = sign_in_with(server, provider, email=email, **consent).json()
    return Account(server, reply["userId"], email, reply["token"])


def read_code(server, address):
    return re.search(r"^\d{6}$", server.read_emails(address)[-1].text, re.MULTILINE)[0]
