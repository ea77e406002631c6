import pytest


@pytest.mark.parametrize("document", ["terms", "privacy", "support"])
def test_document_names_the_configured_operator(client, settings, document):
    settings.operator_name = "Hosts & Co"

    body = client.get(f"/legal/{document}").json

    assert (body["operatorName"], body["supportEmail"]) == ("Hosts & Co", settings.support_email)
    assert all(section["text"] or section["items"] for section in body["sections"])


def test_privacy_notice_discloses_the_retained_hash(client):
    assert "keyed hash of your email address" in client.get("/legal/privacy").text


def test_unknown_document_is_not_found(client):
    assert client.get("/legal/cookies").status_code == 404
