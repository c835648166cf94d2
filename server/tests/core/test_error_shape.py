import pytest

from porchlight.core.middleware import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def assert_error(response, status_code, code):
    error = response.json()
    assert error.keys() == {"code", "detail", "message", "field"}
    assert (response.status_code, error["code"]) == (status_code, code)


def post_content(server, content):
    return server.http.post("/auth/email", content=content, headers=JSON_HEADERS)


def test_an_unknown_path_is_not_found(server):
    assert_error(server.http.get("/missing"), 404, "not_found")


def test_a_trailing_slash_is_not_redirected(server):
    assert_error(server.http.get("/health/"), 404, "not_found")


def test_a_wrong_method_is_not_allowed(server):
    assert_error(server.http.get("/auth/email"), 405, "method_not_allowed")


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b'{"email": 1}', b'{"email": "\\ud800"}'])
def test_a_malformed_body_is_invalid_input(server, content):
    assert_error(post_content(server, content), 422, "invalid_input")


@pytest.mark.parametrize("content", [b"\xff\xfe\xfd", b"[" * 100_000], ids=["binary", "nested"])
def test_an_undecodable_body_is_a_bad_request(server, content):
    assert_error(post_content(server, content), 400, "bad_request")


def test_a_body_over_the_limit_is_too_large(server):
    assert_error(post_content(server, b" " * (MAX_BODY_BYTES + 1)), 413, "body_too_large")


def test_a_chunked_body_over_the_limit_is_too_large(server):
    chunks = iter([b" " * MAX_BODY_BYTES, b" "])

    assert_error(post_content(server, chunks), 413, "body_too_large")


def test_an_unhandled_exception_is_an_internal_error_without_its_text(start_server):
    server = start_server()

    @server.app.get("/failure")
    def raise_error():
        raise RuntimeError("private text")

    response = server.http.get("/failure")

    assert_error(response, 500, "internal_error")
    assert "private text" not in response.text
