"""The database schema. A change here needs a migration."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from lutrin_server.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # The greatest `changed_at` ever assigned to a favourite of this account.
    last_changed_at: Mapped[datetime]
    # The greatest `changed_at` among purged tombstones: an older cursor has missed a deletion.
    purged_through: Mapped[datetime]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime]


class FavoriteRecord(Base):
    __tablename__ = "favorites"
    __table_args__ = (
        CheckConstraint("kind IN ('word', 'article')", name="kind"),
        UniqueConstraint("account_id", "changed_at"),
        Index("ix_favorites_tombstones", "changed_at", postgresql_where=text("deleted")),
    )

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[str] = mapped_column(primary_key=True)
    ref_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    id: Mapped[UUID]
    label: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]
    changed_at: Mapped[datetime]
