import json
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from dev.app import create_dev_settings
from porchlight.checklists.generator_factory import create_checklist_generator
from tests.checklists.support import FIXED_ITEMS, TRIP, get_allowance, request_draft


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.json_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(self)
        with suppress(ConnectionError):
            self.server.respond(self)

    def send_body(self, body, status_code=200, content_length=None):
        self.send_response(status_code)
        self.send_header("Content-Length", str(content_length or len(body)))
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *_):
        pass


def encode_completion(content, finish_reason="stop", **message):
    choice = {"message": {"content": content, **message}, "finish_reason": finish_reason}
    return json.dumps({"choices": [choice]}).encode()


def encode_items(items=FIXED_ITEMS, **options):
    return encode_completion(json.dumps({"items": items}), **options)


def stall_response(handler):
    handler.server.stopped.wait()


def stream_response_slowly(handler):
    handler.send_body(b"", content_length=100_000)
    while not handler.server.stopped.wait(0.05):
        handler.wfile.write(b" ")


@pytest.fixture
def model_server():
    with ThreadingHTTPServer(("127.0.0.1", 0), CompletionHandler) as http_server:
        http_server.url = f"http://127.0.0.1:{http_server.server_port}"
        http_server.requests = []
        http_server.stopped = threading.Event()
        http_server.respond = lambda handler: handler.send_body(encode_items())
        threading.Thread(target=http_server.serve_forever, args=(0.01,), daemon=True).start()
        yield http_server
        http_server.stopped.set()
        http_server.shutdown()


@pytest.fixture
def draft_with_model(start_server, model_server, dana):
    def request_model_draft(body=TRIP, **settings):
        defaults = {"model_server_url": model_server.url, "model_name": "family-model"}
        return request_draft(dana.connect_to(start_server(settings=defaults | settings)), body)

    return request_model_draft


def test_a_models_draft_is_marked_as_ai(draft_with_model):
    reply = draft_with_model().json()

    assert (reply["source"], reply["items"]) == ("ai", FIXED_ITEMS)


def test_the_model_receives_only_the_title_dates_location_and_note(draft_with_model, model_server):
    body = TRIP | {"location": "Navy Pier", "note": 'Two kids, "no" naps'}

    draft_with_model(body)

    _, user_message = model_server.requests[0].json_body["messages"]
    assert json.loads(user_message["content"]) == body


def test_the_request_carries_the_configured_options(draft_with_model, model_server):
    draft_with_model(model_api_key="test-key", model_reasoning_effort="low")

    [request] = model_server.requests
    assert request.headers["Authorization"] == "Bearer test-key"
    assert request.json_body["model"] == "family-model"
    assert request.json_body["reasoning_effort"] == "low"


@pytest.mark.parametrize(
    ("base_path", "expected_path"),
    [
        ("", "/v1/chat/completions"),
        ("/v1/", "/v1/chat/completions"),
        ("/api/openai", "/api/openai/chat/completions"),
    ],
)
def test_the_address_may_include_a_path(draft_with_model, model_server, base_path, expected_path):
    draft_with_model(model_server_url=model_server.url + base_path)

    assert model_server.requests[0].path == expected_path


def test_invalid_and_repeated_items_are_dropped(draft_with_model, model_server):
    invalid_items = [
        {"text": " item  0\u0000", "daysBefore": 1},
        {"text": "", "daysBefore": 1},
        {"text": "x" * 121, "daysBefore": 1},
        {"text": "Afterwards", "daysBefore": -1},
        "A string",
    ]
    body = encode_items(FIXED_ITEMS + invalid_items)
    model_server.respond = lambda handler: handler.send_body(body)

    assert draft_with_model().json()["items"] == FIXED_ITEMS


def test_a_long_draft_is_cut_to_25_items(draft_with_model, model_server):
    items = [{"text": f"Item {index}", "daysBefore": 1} for index in range(40)]
    model_server.respond = lambda handler: handler.send_body(encode_items(items))

    assert draft_with_model().json()["items"] == items[:25]


FAILURES = {
    "max_tokens": lambda handler: handler.send_body(encode_items(finish_reason="length")),
    "truncated_body": lambda handler: handler.send_body(encode_items(), content_length=99_999),
    "truncated_json": lambda handler: handler.send_body(encode_completion('{"items": [{"te')),
    "closed_connection": lambda handler: None,
    "stall": stall_response,
    "slow stream": stream_response_slowly,
    "error_status": lambda handler: handler.send_body(encode_items(), status_code=500),
    "html": lambda handler: handler.send_body(b"<html>Bad gateway</html>"),
    "binary": lambda handler: handler.send_body(bytes(range(256))),
    "oversized": lambda handler: handler.send_body(encode_items() + b" " * 2_000_000),
    "no_choices": lambda handler: handler.send_body(b'{"choices": []}'),
    "null_content": lambda handler: handler.send_body(encode_completion(None)),
    "prose": lambda handler: handler.send_body(encode_completion("Sure, here is a list.")),
    "refusal": lambda handler: handler.send_body(encode_items(refusal="I cannot help")),
    "too_few_items": lambda handler: handler.send_body(encode_items(FIXED_ITEMS[:7])),
}


@pytest.mark.parametrize("failure", FAILURES)
def test_an_unusable_response_fails_and_uses_no_assist(
    draft_with_model, model_server, dana, failure
):
    model_server.respond = FAILURES[failure]

    response = draft_with_model(model_timeout_seconds=1)

    assert (response.status_code, response.json()["code"]) == (503, "draft_failed")
    assert get_allowance(dana)["used"] == 0


def test_an_address_without_a_model_name_is_refused_at_startup(model_server):
    settings = create_dev_settings("postgresql:///unused", 0, model_server_url=model_server.url)

    with pytest.raises(ValueError, match="MODEL_NAME"):
        create_checklist_generator(settings)
