"""Prints the OpenAPI document of the production routes. Needs no database."""

import json

from dev.app import create_dev_settings
from dev.databases import DEFAULT_DATABASE_URL
from porchlight.main import create_app, create_production_services


def main() -> None:
    settings = create_dev_settings(DEFAULT_DATABASE_URL, port=8000)
    print(
        json.dumps(create_app(settings, create_production_services(settings)).openapi(), indent=2)
    )


if __name__ == "__main__":
    main()
