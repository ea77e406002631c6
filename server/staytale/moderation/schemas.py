from typing import Annotated

from pydantic import AwareDatetime, Field

from staytale.core.schemas import InputModel, RequiredText


class ReviewerNoteInput(InputModel):
    note: Annotated[RequiredText, Field(max_length=1000)]


class ApprovalQuery(InputModel):
    changed_at: AwareDatetime | None = Field(
        default=None,
        description="The queue item's changedAt. Social profiles changed later stay unverified.",
    )
