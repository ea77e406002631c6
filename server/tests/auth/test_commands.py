from datetime import timedelta

import pytest
import time_machine

from staytale.auth.cleanup import delete_expired_auth_records
from staytale.core.clock import get_now
from staytale.core.database import commit_transaction
from tests.support.factories import UserFactory, create_creator, create_reviewer


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments)


def run_cleanup(app, **elapsed_time):
    with time_machine.travel(get_now() + timedelta(**elapsed_time)), app.app_context():
        row_count = delete_expired_auth_records()
        commit_transaction()
    return row_count


def test_added_reviewer_signs_in_approved(run_command, sign_in):
    run_command("add-reviewer", "Rita@Example.com")

    account = sign_in.complete("rita@example.com")
    assert (account["role"], account["status"]) == ("reviewer", "approved")


def test_add_reviewer_refuses_a_creators_address(run_command):
    result = run_command("add-reviewer", create_creator().email)

    assert (result.exit_code, "has the role creator" in result.output) == (1, True)


def test_add_reviewer_refuses_an_invalid_address(run_command):
    assert run_command("add-reviewer", "rita").exit_code == 2


def test_removed_reviewer_is_signed_out(run_command, create_client):
    reviewer = create_reviewer()
    client = create_client(reviewer)

    run_command("remove-reviewer", reviewer.email)

    assert client.get("/me").status_code == 401


def test_cleanup_deletes_each_record_once_it_expires(app, sign_in, create_token):
    sign_in.get_authorization_code()
    sign_in.submit_email()
    create_token(create_creator())

    assert run_cleanup(app, minutes=1) == 0
    assert run_cleanup(app, minutes=11) == 2
    assert run_cleanup(app, days=91) == 1


def test_cleanup_keeps_only_the_hashes_of_suspended_addresses(app, session):
    deleted_fields = {"email": None, "deleted_at": get_now(), "email_hash": "hash"}
    rejected = UserFactory(status="rejected", rejected_at=get_now(), **deleted_fields)
    suspended = UserFactory(status="suspended", **deleted_fields)

    run_cleanup(app, days=31)

    session.expire_all()
    assert (rejected.email_hash, suspended.email_hash) == (None, "hash")
