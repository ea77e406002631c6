import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.core.database import Base, CreationTime
from staytale.profiles.models import Brand


class SavedCampaign(Base):
    __tablename__ = "saved_campaigns"
    __table_args__ = (Index(None, "user_id", "created_at", "campaign_id"),)

    campaign_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Campaign.id), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    created_at: Mapped[CreationTime]


class SavedBrand(Base):
    __tablename__ = "saved_brands"
    __table_args__ = (Index(None, "user_id", "created_at", "brand_id"),)

    brand_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Brand.id), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    created_at: Mapped[CreationTime]
