"""Creates, migrates and fills the development database: `python -m dev.prepare [--recreate]`."""

import argparse
import os
import re
import sys
from pathlib import Path

import django
import psycopg
import redis
from django.conf import settings
from django.core.management import CommandError, call_command
from django.db import connection
from psycopg import sql

BUNDLED_DATA_COMMANDS = ["load_areas", "load_spots", "load_regulations"]


def exit_with_connection_error(variable_name: str, error: Exception) -> None:
    url = re.sub(r"(://[^:/@]*):.*@", r"\1:***@", os.environ[variable_name])
    cause = str(error).splitlines()[0]
    sys.exit(f"Cannot use {variable_name}={url}: {cause}\nStart that server, or set it in .env.")


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        exit_with_connection_error("REDIS_URL", error)


def create_database(*, recreate: bool) -> None:
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    try:
        with psycopg.connect(
            os.environ["DATABASE_URL"], dbname="postgres", autocommit=True, connect_timeout=3
        ) as server:
            if recreate:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
    except psycopg.Error as error:
        exit_with_connection_error("DATABASE_URL", error)


def import_dataset_directory(directory: Path) -> None:
    # The weather models can be imported only after `django.setup`.
    from leemark.weather.import_directory import import_changed_files

    try:
        call_command("import_datasets", directory)
    except CommandError as error:
        print(error, file=sys.stderr)
    import_changed_files(directory=directory.resolve() / "grib")
    if (directory / "identification").is_dir():
        call_command("import_reference_photos", directory / "identification")


def prepare_development(*, recreate: bool) -> None:
    django.setup()
    check_redis()
    create_database(recreate=recreate)
    settings.WEATHER_IMPORT_DIR.mkdir(parents=True, exist_ok=True)
    (settings.SERVER_DIR / "var").mkdir(exist_ok=True)
    call_command("migrate", verbosity=0)
    for command in BUNDLED_DATA_COMMANDS:
        call_command(command)
    if os.environ.get("DATASET_DIR"):
        import_dataset_directory(Path(os.environ["DATASET_DIR"]))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    prepare_development(recreate=parser.parse_args().recreate)
