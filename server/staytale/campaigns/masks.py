"""Bit masks of a campaign's services and platforms, one bit per enum member.

PostgreSQL compares and indexes a small integer about ten times faster than an array of text.
A new enum member goes last and needs a migration of the computed column.
"""

import enum
from collections.abc import Sequence

from sqlalchemy import Computed


def get_bit(member: enum.StrEnum) -> int:
    return 1 << list(type(member)).index(member)


def create_mask_column(array_name: str, enum_class: type[enum.StrEnum]) -> Computed:
    terms = (f"('{member}' = ANY({array_name}))::int * {get_bit(member)}" for member in enum_class)
    return Computed(" + ".join(terms), persisted=True)


def list_overlapping_masks(members: Sequence[enum.StrEnum]) -> list[int]:
    """Return every mask that has at least one of `members`."""
    if not members:
        return []
    selected_bits = sum(map(get_bit, set(members)))
    return [mask for mask in range(1 << len(type(members[0]))) if mask & selected_bits]
