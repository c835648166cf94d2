"""Runs the nudge jobs under APScheduler until it is killed. Takes a database URL and the time."""

import sys
import threading
from dataclasses import replace
from datetime import datetime, timedelta

from dev.app import create_dev_app, create_dev_settings
from porchlight.core.jobs import start_scheduler
from porchlight.nudges.jobs import JOBS

if __name__ == "__main__":
    database_url, now = sys.argv[1:]
    dev_app = create_dev_app(create_dev_settings(database_url, 0), ())
    dev_app.clock.set_now(datetime.fromisoformat(now))
    start_scheduler(dev_app.context, [replace(job, interval=timedelta(seconds=1)) for job in JOBS])
    threading.Event().wait()
