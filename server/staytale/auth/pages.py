"""The sign-in pages. They set no cookie: every URL carries the authorization request."""

import secrets
from pathlib import Path
from urllib.parse import urlencode, urlsplit
from uuid import UUID

from flask import (
    Blueprint,
    Response,
    g,
    redirect,
    render_template,
    request,
    send_from_directory,
    url_for,
)
from werkzeug.wrappers import Response as BaseResponse

from staytale.auth.access import Access
from staytale.auth.email_codes import (
    CODE_LIFETIME_MINUTES,
    get_email_code,
    redeem_email_code,
    send_email_code,
)
from staytale.auth.models import EmailCode
from staytale.auth.oauth import check_authorization_request, redirect_with_authorization_code
from staytale.auth.users import MAX_EMAIL_LENGTH, get_or_create_user, normalize_email
from staytale.core.api import View
from staytale.core.config import get_settings
from staytale.core.database import commit_transaction
from staytale.core.error_responses import convert_exception
from staytale.core.errors import ApiError, InvalidInputError

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_MAX_AGE_SECONDS = 30 * 24 * 3600

blueprint = Blueprint("sign_in", __name__, url_prefix="/auth", template_folder="templates")
# Separate, because a font's URL carries no authorization request and its response may be cached.
font_blueprint = Blueprint("sign_in_fonts", __name__, url_prefix="/auth/fonts")


def declare_public(view: View) -> View:
    view.access = Access.PUBLIC  # type: ignore[attr-defined]
    return view


def build_page_url(view_name: str, email_code_id: UUID | None = None, **parameters: str) -> str:
    path = url_for(f"sign_in.{view_name}", email_code_id=email_code_id)
    query = {name: value for name, value in request.args.items() if name != "resent"}
    return f"{path}?{urlencode(query | parameters)}"


def render_page(name: str, error: ApiError | None = None, **context: object) -> Response:
    html = render_template(
        f"{name}.html",
        error=error,
        theme=request.args.get("theme"),
        nonce=g.nonce,
        build_page_url=build_page_url,
        support_email=get_settings().support_email,
        max_email_length=MAX_EMAIL_LENGTH,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
        **context,
    )
    return Response(html, error.status if error else 200)


@blueprint.before_request
def validate_request() -> None:
    g.nonce = secrets.token_urlsafe()
    check_authorization_request(request.args)
    g.redirect_uri = request.args["redirect_uri"]


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    # Browsers apply form-action to the redirect that follows a form, too.
    redirect_source = f" {urlsplit(g.redirect_uri).scheme}:" if "redirect_uri" in g else ""
    response.headers["Content-Security-Policy"] = (
        f"default-src 'none'; style-src 'nonce-{g.nonce}'; script-src 'nonce-{g.nonce}'; "
        "font-src 'self'; "
        f"form-action 'self'{redirect_source}; base-uri 'none'; frame-ancestors 'none'"
    )
    response.headers["Referrer-Policy"] = "no-referrer"
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.cache_control.no_store = True
    return response


@blueprint.errorhandler(Exception)
def show_error(error: Exception) -> Response:
    return render_page("error", convert_exception(error), can_restart="redirect_uri" in g)


@blueprint.get("/authorize")
@declare_public
def show_email_form() -> Response:
    return render_page("email", email="")


@blueprint.post("/authorize")
@declare_public
def submit_email() -> BaseResponse:
    text = request.form.get("email", "")
    try:
        email_code = EmailCode(email=normalize_email(text))
        send_email_code(email_code, str(request.remote_addr))
    except ApiError as error:
        return render_page("email", error, email=text)
    commit_transaction()
    # The redirect keeps a reload, such as after a visit to the mail app, from sending again.
    return redirect(build_page_url("show_code_form", email_code.id), 303)


@blueprint.get("/codes/<uuid:email_code_id>")
@declare_public
def show_code_form(email_code_id: UUID) -> Response:
    email_code = get_email_code(email_code_id)
    commit_transaction()
    return render_page("code", email_code=email_code, is_resent="resent" in request.args)


@blueprint.post("/codes/<uuid:email_code_id>")
@declare_public
def submit_code(email_code_id: UUID) -> Response:
    email_code = get_email_code(email_code_id, for_update=True)
    try:
        redeem_email_code(email_code, request.form.get("code", ""))
    except InvalidInputError as error:
        response = render_page("code", error, email_code=email_code)
    else:
        user = get_or_create_user(email_code.email)
        response = redirect_with_authorization_code(request.args, user)
    commit_transaction()
    return response


@blueprint.post("/codes/<uuid:email_code_id>/resend")
@declare_public
def resend_code(email_code_id: UUID) -> BaseResponse:
    email_code = get_email_code(email_code_id)
    try:
        send_email_code(email_code, str(request.remote_addr))
    except ApiError as error:
        return render_page("code", error, email_code=email_code)
    commit_transaction()
    return redirect(build_page_url("show_code_form", email_code.id, resent="1"), 303)


@font_blueprint.get("/<name>")
@declare_public
def get_font(name: str) -> Response:
    return send_from_directory(FONT_DIRECTORY, name, max_age=FONT_MAX_AGE_SECONDS)
