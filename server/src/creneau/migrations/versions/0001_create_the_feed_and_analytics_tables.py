"""Create the feed and analytics tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "daily_event_counts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("event_name", sa.String(32), nullable=False),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", "event_name", name=op.f("pk_daily_event_counts")),
    )
    op.create_table(
        "ingests",
        sa.Column("cursor", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("cursor", name=op.f("pk_ingests")),
    )
    op.create_table(
        "zones",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("polygon", postgresql.JSONB(), nullable=False),
        sa.Column("free_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cursor", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zones")),
    )
    op.create_index(op.f("ix_zones_cursor"), "zones", ["cursor"])
    op.create_table(
        "segments",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("zone_id", sa.Text(), nullable=False),
        sa.Column("street_name", sa.Text(), nullable=False),
        sa.Column("geometry", postgresql.JSONB(), nullable=False),
        sa.Column("even_number_side", sa.String(32), nullable=False),
        sa.Column("free_count", sa.Integer(), nullable=False),
        sa.Column("probability", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cursor", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_segments_zone_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_segments")),
    )
    op.create_index(op.f("ix_segments_cursor"), "segments", ["cursor"])
    op.create_index(op.f("ix_segments_zone_id"), "segments", ["zone_id"])
    op.create_table(
        "spots",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("segment_id", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("side", sa.String(32), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("max_vehicle_size", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("probability", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cursor", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["segment_id"], ["segments.id"], name=op.f("fk_spots_segment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spots")),
    )
    op.create_index(op.f("ix_spots_cursor"), "spots", ["cursor"])
    op.create_index(op.f("ix_spots_segment_id"), "spots", ["segment_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_spots_segment_id"), table_name="spots")
    op.drop_index(op.f("ix_spots_cursor"), table_name="spots")
    op.drop_table("spots")
    op.drop_index(op.f("ix_segments_zone_id"), table_name="segments")
    op.drop_index(op.f("ix_segments_cursor"), table_name="segments")
    op.drop_table("segments")
    op.drop_index(op.f("ix_zones_cursor"), table_name="zones")
    op.drop_table("zones")
    op.drop_table("ingests")
    op.drop_table("daily_event_counts")
