"""The cities in which campaigns have been published.

Destination text is matched against this small table, and campaigns are then found by key.
"""

from sqlalchemy import Connection, Index, func
from sqlalchemy.dialects.postgresql import TSVECTOR, insert
from sqlalchemy.orm import Mapped, mapped_column

from staytale.core.database import Base
from staytale.core.place_names import (
    build_destination_key,
    build_name_key,
    list_country_names,
    list_search_terms,
)


class Destination(Base):
    __tablename__ = "destinations"
    __table_args__ = (
        Index(None, "search_terms", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(
            None, "city_key", postgresql_using="gist", postgresql_ops={"city_key": "gist_trgm_ops"}
        ),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    city: Mapped[str]
    city_key: Mapped[str]
    country: Mapped[str] = mapped_column(index=True)
    search_terms: Mapped[str] = mapped_column(TSVECTOR)
    # Ranks suggestions. It never decreases, so it is not a count of open campaigns.
    publication_count: Mapped[int] = mapped_column(index=True)


def record_publication(connection: Connection, city: str, country: str, count: int = 1) -> None:
    names = [city, *list_country_names(country)]
    terms = [term for name in names for term in list_search_terms(name)]
    connection.execute(
        insert(Destination)
        .values(
            key=build_destination_key(city, country),
            city=city,
            city_key=build_name_key(city),
            country=country,
            search_terms=func.array_to_tsvector(terms),
            publication_count=count,
        )
        .on_conflict_do_update(
            index_elements=[Destination.key],
            set_={"publication_count": Destination.publication_count + count},
        )
    )
