"""Finds seeded records by the names that the app shows."""

from sqlalchemy import select

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.core.database import db
from staytale.profiles.models import Brand, CreatorProfile


def get_creator(display_name: str) -> User:
    statement = select(CreatorProfile).where(CreatorProfile.display_name == display_name)
    return db.session.scalars(statement).one().user


def get_brand(name: str) -> Brand:
    return db.session.scalars(select(Brand).where(Brand.name == name)).one()


def get_campaign(title: str) -> Campaign:
    return db.session.scalars(select(Campaign).where(Campaign.title == title)).one()
