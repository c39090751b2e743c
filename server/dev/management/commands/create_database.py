from typing import Any

import psycopg
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql

MAINTENANCE_DATABASE = "postgres"


class Command(BaseCommand):
    help = "Create the database of DATABASE_URL if it does not exist."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        try:
            created = create_database(name, recreate=options["recreate"])
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(f"Cannot create PostgreSQL database {name}: {cause}") from error
        if created:
            self.stdout.write(f"Created database {name}.")


def create_database(name: str, *, recreate: bool) -> bool:
    """Return whether the database was created."""
    parameters = {**connection.get_connection_params(), "dbname": MAINTENANCE_DATABASE}
    identifier = sql.Identifier(name)
    with psycopg.connect(**parameters, autocommit=True) as maintenance:
        if recreate:
            maintenance.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
            )
        if maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return False
        maintenance.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        return True
