"""Helpers for tests of races and of background work."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor


def wait_until(get_result, timeout_seconds=30):
    """Polls `get_result` and returns its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No truthy result within {timeout_seconds} s"
        time.sleep(0.01)
    return result


def run_concurrently(functions):
    """Starts `functions` at the same moment, and returns their results in order."""
    barrier = threading.Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))
