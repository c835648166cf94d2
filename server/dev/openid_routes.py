"""The HTTP endpoints of one local OpenID issuer."""

import json
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, HTTPException, Query, Response
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader
from pydantic import BaseModel

from dev.openid_issuer import Grant, LocalIssuer
from porchlight.accounts.models import ProviderName

KEY_MAX_AGE_SECONDS = 600

_templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=True
)


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    client_id: str
    redirect_uri: str
    scope: str
    state: str
    nonce: str
    response_mode: Literal["query", "form_post"] = "query"
    code_challenge: str | None = None


class ConsentForm(BaseModel):
    action: Literal["continue", "cancel"]
    email: str = ""
    name: str = ""
    is_email_verified: bool = False


class ClientForm(BaseModel):
    client_id: str
    client_secret: str


class TokenForm(ClientForm):
    grant_type: Literal["authorization_code"]
    code: str
    redirect_uri: str
    code_verifier: str | None = None


class RevocationForm(ClientForm):
    token: str


def create_issuer_router(issuer: LocalIssuer) -> APIRouter:
    is_apple = issuer.name == ProviderName.APPLE

    def require_availability() -> None:
        if not issuer.is_available:
            raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE)

    def check_request(request: Annotated[AuthorizationRequest, Query()]) -> AuthorizationRequest:
        if (request.client_id, request.redirect_uri) != (issuer.client_id, issuer.redirect_uri):
            raise HTTPException(HTTPStatus.BAD_REQUEST, "Unregistered client_id or redirect_uri")
        if is_apple and request.response_mode != "form_post":
            raise HTTPException(HTTPStatus.BAD_REQUEST, "scope requires response_mode=form_post")
        return request

    router = APIRouter(dependencies=[Depends(require_availability)])

    @router.get("/authorize", dependencies=[Depends(check_request)])
    def show_consent_page() -> HTMLResponse:
        return _render_page("openid_consent.html", label=issuer.name.capitalize())

    @router.post("/authorize")
    def answer_consent_page(
        request: Annotated[AuthorizationRequest, Depends(check_request)],
        form: Annotated[ConsentForm, Form()],
    ) -> Response:
        result = {"state": request.state}
        if form.action == "cancel":
            result["error"] = "user_cancelled_authorize" if is_apple else "access_denied"
        else:
            grant = Grant(
                form.email, form.name, form.is_email_verified, request.nonce, request.code_challenge
            )
            result["code"] = issuer.issue_code(grant)
            if is_apple:
                result["user"] = json.dumps({"name": {"firstName": form.name}, "email": form.email})
        if request.response_mode == "form_post":
            return _render_page("openid_form_post.html", url=issuer.redirect_uri, fields=result)
        return RedirectResponse(f"{issuer.redirect_uri}?{urlencode(result)}", HTTPStatus.SEE_OTHER)

    @router.post("/token")
    def exchange_code(form: Annotated[TokenForm, Form()]) -> JSONResponse:
        if not issuer.is_client_valid(form.client_id, form.client_secret):
            return _create_error_response("invalid_client")
        tokens = issuer.redeem_code(form.code, form.code_verifier)
        if tokens is None or form.redirect_uri != issuer.redirect_uri:
            return _create_error_response("invalid_grant")
        return JSONResponse(tokens)

    @router.post("/revoke")
    def revoke_token(form: Annotated[RevocationForm, Form()]) -> Response:
        if not issuer.is_client_valid(form.client_id, form.client_secret):
            return _create_error_response("invalid_client")
        issuer.refresh_tokens.discard(form.token)
        return Response()

    @router.get("/keys")
    def list_keys() -> JSONResponse:
        issuer.key_request_count += 1
        return JSONResponse(
            {"keys": [issuer.signing_key.as_dict(private=False)]},
            headers={"Cache-Control": f"public, max-age={KEY_MAX_AGE_SECONDS}"},
        )

    return router


def _render_page(template_name: str, **values: object) -> HTMLResponse:
    return HTMLResponse(_templates.get_template(template_name).render(values))


def _create_error_response(error: str) -> JSONResponse:
    return JSONResponse({"error": error}, HTTPStatus.BAD_REQUEST)
