"""The dev application on several workers, for `npm run simulate`. Arguments: PORT WORKER_COUNT."""

import logging
import os
import sys

import uvicorn

from dev.app import create_dev_app, create_dev_settings
from dev.databases import prepare_database


def create_worker_app():
    # A job that meets a database restart logs a traceback, and runs again at its next interval.
    logging.getLogger("apscheduler").setLevel(logging.CRITICAL)
    logging.getLogger("porchlight").setLevel(logging.ERROR)
    app = create_dev_app(create_dev_settings(os.environ["DATABASE_URL"], int(sys.argv[1]))).app

    @app.get("/dev/process-id")
    def get_process_id():
        return os.getpid()

    return app


if __name__ == "__main__":
    prepare_database(os.environ["DATABASE_URL"])
    uvicorn.run(
        "tests.resilience.simulation_server:create_worker_app",
        factory=True,
        host="127.0.0.1",
        port=int(sys.argv[1]),
        workers=int(sys.argv[2]),
        timeout_worker_healthcheck=60,
        log_level="warning",
    )
