"""Runs migrations on the application's database."""

from alembic import context
from sqlalchemy import text

from staytale.core.database import Base, db

with db.engine.begin() as connection:
    # Building an index can take longer than the timeout that applies to requests.
    connection.execute(text("SET LOCAL statement_timeout = 0"))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
