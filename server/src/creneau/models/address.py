from sqlalchemy import BigInteger, Identity, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from creneau.models.base import Base


class Address(Base):
    """One imported address. Workers search in memory, so the table needs no search index."""

    __tablename__ = "addresses"

    # Never reused, so the highest id identifies an import.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    number: Mapped[int] = mapped_column(SmallInteger)
    suffix: Mapped[str]
    street_name: Mapped[str]
    postcode: Mapped[str]
    city: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
