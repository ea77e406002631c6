"""Signed, expiring file URLs, relative to the API's address."""

import hashlib
import hmac
import time
from functools import lru_cache

from itsdangerous import Signer

from staytale.core.config import get_settings
from staytale.core.errors import ForbiddenError

# Expiry is rounded to this interval, so a URL is stable within it and lasts one to two of them.
EXPIRY_INTERVAL_SECONDS = 6 * 60 * 60


@lru_cache(maxsize=1)
def create_signer(secret_key: str) -> Signer:
    """Derive the key here, because a Signer would derive it again for each signature."""
    key = hmac.digest(secret_key.encode(), b"file-url", "sha256")
    return Signer(key, key_derivation="none", digest_method=hashlib.sha256)


def get_signer() -> Signer:
    return create_signer(get_settings().secret_key.get_secret_value())


def get_expiry_time() -> int:
    return (int(time.time()) // EXPIRY_INTERVAL_SECONDS + 2) * EXPIRY_INTERVAL_SECONDS


def build_signed_url(signer: Signer, storage_key: str, expires: int) -> str:
    signature = signer.get_signature(f"{storage_key}:{expires}").decode()
    return f"/files/{storage_key}?expires={expires}&signature={signature}"


def sign_file_url(storage_key: str) -> str:
    return build_signed_url(get_signer(), storage_key, get_expiry_time())


def check_file_signature(storage_key: str, expires: int, signature: str) -> None:
    is_authentic = get_signer().verify_signature(f"{storage_key}:{expires}", signature)
    if not is_authentic or expires < time.time():
        raise ForbiddenError("This link has expired.", code="link_expired")
