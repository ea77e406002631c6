from flask import Blueprint, Response, request, send_file
from werkzeug.exceptions import RequestEntityTooLarge

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.core.database import commit_transaction
from staytale.core.errors import InvalidInputError, NotFoundError, TooLargeError
from staytale.uploads import service
from staytale.uploads.schemas import FileQuery, UploadView, build_upload_view
from staytale.uploads.signing import EXPIRY_INTERVAL_SECONDS, check_file_signature
from staytale.uploads.storage import get_file_path
from staytale.uploads.streams import CooperativeStream

MULTIPART_OVERHEAD_BYTES = 64 * 1024

blueprint = Blueprint("uploads", __name__)


@blueprint.post("/uploads")
@define_endpoint(Access.SIGNED_IN, status=201)
def create_upload(user: User) -> UploadView:
    """Store the multipart part `file`. The optional part `name` overrides its file name."""
    # Return the database connection to the pool while a slow client sends the body.
    commit_transaction()
    request.max_content_length = service.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    try:
        request.stream = CooperativeStream(request.stream)  # type: ignore[assignment]
        file = request.files.get("file")
    except RequestEntityTooLarge:
        raise TooLargeError(service.TOO_LARGE_MESSAGE) from None
    if file is None:
        raise InvalidInputError(field_errors={"file": "Choose a file."})
    name = request.form.get("name") or file.filename or ""
    return build_upload_view(service.create_upload(user, file.read(), name))


@blueprint.get("/files/<storage_key>")
@define_endpoint(Access.PUBLIC)
def get_file(storage_key: str, query: FileQuery) -> Response:
    """Serve a file to the holder of a signed URL."""
    check_file_signature(storage_key, query.expires, query.signature)
    upload = service.get_upload(storage_key)
    path = get_file_path(storage_key, query.variant)
    if not path.is_file():
        raise NotFoundError("This file has been removed.")
    response = send_file(path, upload.mime, download_name=upload.name)
    response.headers["Cache-Control"] = f"private, max-age={EXPIRY_INTERVAL_SECONDS}"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
