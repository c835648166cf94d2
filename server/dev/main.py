"""The development entry point: `python -m dev.main`. It listens on loopback only."""

import argparse

import uvicorn
from tzlocal import get_localzone_name

from dev.app import create_dev_app, create_dev_settings
from dev.databases import derive_database_url, drop_database, get_dev_database_url, prepare_database
from dev.seed.seed_database import seed_database
from porchlight.main import configure_logging


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--app-url", default="http://localhost:8081/")
    parser.add_argument("--database", help="use this database on the server of DATABASE_URL")
    parser.add_argument("--drop", action="store_true", help="drop --database and exit")
    arguments = parser.parse_args()

    if arguments.drop and not arguments.database:
        parser.error("--drop requires --database")
    database_url = (
        derive_database_url(arguments.database) if arguments.database else get_dev_database_url()
    )
    if arguments.drop:
        drop_database(database_url)
        return

    prepare_database(database_url)
    dev_app = create_dev_app(
        create_dev_settings(database_url, arguments.port, app_url=arguments.app_url)
    )
    seed_database(dev_app.context, get_localzone_name() or "UTC")
    configure_logging()
    uvicorn.run(dev_app.app, host="127.0.0.1", port=arguments.port, access_log=False)


if __name__ == "__main__":
    main()
