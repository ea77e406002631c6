"""Domain errors. Their message and field_errors are shown to the user."""


class ApiError(Exception):
    status = 400
    code = "bad_request"
    message = "We couldn’t understand that request."

    def __init__(
        self,
        message: str | None = None,
        *,
        code: str | None = None,
        field_errors: dict[str, str] | None = None,
    ) -> None:
        self.message = message or self.message
        self.code = code or self.code
        self.field_errors = field_errors or {}
        super().__init__(f"{self.status} {self.code}")


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"
    message = "Please sign in again."


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"
    message = "Your account can’t do this."


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    message = "We couldn’t find that. It may have been removed."


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"


class ConflictError(ApiError):
    status = 409
    code = "conflict"
    message = "This has changed since you opened it."


class TooLargeError(ApiError):
    status = 413
    code = "too_large"
    message = "That’s too large to send."


class UnsupportedTypeError(ApiError):
    status = 415
    code = "unsupported_type"
    message = "That format isn’t supported."


class InvalidInputError(ApiError):
    """field_errors is keyed by the dotted JSON path, such as `socialProfiles.0.handle`."""

    status = 422
    code = "invalid_input"
    message = "Some details need another look."


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"
    message = "That’s a lot of requests. Wait a minute, then try again."


class InternalError(ApiError):
    status = 500
    code = "internal_error"
    message = "Something went wrong on our side. Please try again."


class UnavailableError(ApiError):
    status = 503
    code = "unavailable"
    message = "Staytale is unavailable right now. Please try again shortly."
