from typing import Annotated

from pydantic import Field

from staytale.core.schemas import InputModel, RequiredText, ViewModel


class SessionInput(InputModel):
    code: Annotated[RequiredText, Field(max_length=128)]
    code_verifier: Annotated[RequiredText, Field(max_length=128)]
    redirect_uri: Annotated[RequiredText, Field(max_length=500)]


class SessionView(ViewModel):
    token: str
