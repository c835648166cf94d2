"""Creates and migrates the dev database, or exits with one line that says what to do."""

from dev.databases import get_dev_database_url, prepare_database

if __name__ == "__main__":
    prepare_database(get_dev_database_url())
