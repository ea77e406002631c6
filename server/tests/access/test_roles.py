"""Checks every route and socket event against each role and account status."""

import uuid
from collections import defaultdict

import pytest

from tests.support.access_rules import ANYONE, RULES, SIGNED_IN
from tests.support.accounts import create_brand_owner, create_new_user
from tests.support.factories import create_creator, create_reviewer
from tests.support.operations import call_operation, list_routes, list_socket_events

USER_FACTORIES = {"creator": create_creator, "brand": create_brand_owner}


def create_caller(name):
    if name == "new":
        return create_new_user()
    if name == "reviewer":
        return create_reviewer()
    status, _, role = name.rpartition(" ")
    return USER_FACTORIES[role](status=status or "approved")


def test_every_operation_has_a_rule(app):
    assert {*list_routes(app), *list_socket_events()} == set(RULES)


def test_every_operation_declares_its_access(app):
    handlers = list_routes(app) | list_socket_events()

    assert [name for name, handler in handlers.items() if not hasattr(handler, "access")] == []


@pytest.mark.parametrize("caller", sorted(ANYONE))
def test_caller_is_refused_exactly_where_the_rules_say(app, create_token, caller):
    path_values = defaultdict(uuid.uuid4, document="terms")
    user = None if caller == "anonymous" else create_caller(caller)
    # Deletion runs last, and each call has its own token because one of them signs out.
    operations = sorted(RULES, key=lambda operation: operation == "DELETE /me")

    statuses = {
        operation: call_operation(
            app, user and create_token(user), operation, path_values, {}
        ).status
        for operation in operations
    }

    refusal_status = 403 if caller in SIGNED_IN else 401
    assert {
        operation: status for operation, status in statuses.items() if status in (401, 403, 500)
    } == {
        operation: refusal_status for operation, rule in RULES.items() if caller not in rule.callers
    }
