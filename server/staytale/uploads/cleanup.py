"""Removes uploads that nothing has referenced for RETENTION."""

from datetime import timedelta

from sqlalchemy import ColumnElement, exists, or_, update

from staytale.core.clock import get_now
from staytale.core.database import Base, db
from staytale.uploads.models import Upload
from staytale.uploads.service import delete_uploads

RETENTION = timedelta(days=7)


def build_referenced_condition() -> ColumnElement[bool]:
    """True if any foreign key in the schema points to the upload."""
    return or_(
        *(
            exists().where(foreign_key.parent == Upload.storage_key)
            for table in Base.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.references(Upload.__table__)  # type: ignore[arg-type]
        )
    )


def delete_unreferenced_uploads() -> int:
    """Record which uploads are unreferenced, delete the overdue ones and return their count."""
    now = get_now()
    is_referenced = build_referenced_condition()
    is_marked = Upload.unreferenced_since.is_not(None)
    db.session.execute(
        update(Upload).where(is_marked, is_referenced).values(unreferenced_since=None)
    )
    db.session.execute(
        update(Upload).where(~is_marked, ~is_referenced).values(unreferenced_since=now)
    )
    return delete_uploads((Upload.unreferenced_since < now - RETENTION) & ~is_referenced)
