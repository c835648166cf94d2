import pytest


@pytest.fixture(autouse=True)
def restore_issuers(server):
    """Undoes the faults that a test set on the shared server's local OpenID provider."""
    yield
    for issuer in (server.openid_provider.apple, server.openid_provider.google):
        issuer.is_available = True
        issuer.claim_overrides = {}
        issuer.unpublished_key = None
        issuer.refresh_tokens.clear()
