"""Renders web pages and emails from the `templates` directory of each package."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from porchlight.core.email import Email

_environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent.parent),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class Link:
    label: str
    url: str


@dataclass(frozen=True)
class ListItem:
    title: str
    detail: str


def render_page(template_path: str, *, status_code: int = 200, **values: object) -> HTMLResponse:
    """Renders `template_path`, relative to the `porchlight` package, as an uncached page.

    Inline styles and scripts must carry the template variable `nonce`.
    """
    nonce = secrets.token_urlsafe(16)
    policy = (
        f"default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    )
    return HTMLResponse(
        _environment.get_template(template_path).render(nonce=nonce, **values),
        status_code=status_code,
        headers={
            "Cache-Control": "no-store",
            "Content-Security-Policy": policy,
            "Referrer-Policy": "no-referrer",
            "X-Robots-Tag": "noindex",
        },
    )


def compose_email(
    *,
    to: str,
    subject: str,
    heading: str,
    paragraphs: Sequence[str],
    label: str | None = None,
    items: Sequence[ListItem] = (),
    code: str | None = None,
    link: Link | None = None,
    footer: str,
) -> Email:
    """Builds the text and HTML parts of an email. Every argument is plain text."""
    link_text = f"{link.label}: {link.url}" if link else None
    html = _environment.get_template("core/templates/email.html").render(
        label=label,
        heading=heading,
        paragraphs=paragraphs,
        items=items,
        code=code,
        link=link,
        footer=footer,
    )
    item_texts = [f"{item.title}\n{item.detail}".strip() for item in items]
    blocks = [label, heading, *paragraphs, *item_texts, code, link_text, footer]
    text = "\n\n".join(filter(None, blocks))
    return Email(to=to, subject=subject, text=text, html=html)
