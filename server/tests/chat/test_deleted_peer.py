from sqlalchemy import func, select

from staytale.chat.models import Message
from tests.support.factories import UploadFactory


def delete_account(participant):
    assert participant.client.delete("/me").status_code == 204


def test_unread_message_from_a_deleted_account_can_be_read(creator, owner):
    creator.send("Goodbye")
    delete_account(creator)

    owner.emit("read", sequenceNumber=1)

    assert owner.list_texts() == ["Goodbye"]
    assert owner.get_unread_count() == 0


def test_deleted_brand_is_anonymous(creator, owner):
    owner.send()

    delete_account(owner)

    assert creator.get_conversation()["peer"] == {
        "userId": str(owner.user.id),
        "name": "Deleted account",
        "image": None,
        "isDeleted": True,
        "brandType": None,
        "city": None,
        "country": None,
    }


def test_deleted_account_cannot_be_messaged(creator, owner):
    creator.send()

    delete_account(creator)

    assert owner.get_conversation()["sendRestriction"] == "deleted"
    assert owner.send()["status"] == 403


def test_attachment_of_a_deleted_account_is_marked_removed(creator, owner):
    upload = UploadFactory(uploader_id=creator.user.id)
    creator.send("", attachment={"storageKey": upload.storage_key})

    delete_account(creator)

    [message] = owner.get_history()["items"]
    assert (message["attachment"], message["isAttachmentRemoved"]) == (None, True)


def test_empty_conversation_is_deleted_with_the_peer(creator, owner):
    delete_account(owner)

    assert creator.list_inbox() == []


def test_messages_are_deleted_with_their_last_reader(creator, owner, session):
    creator.send()

    delete_account(creator)
    delete_account(owner)

    assert session.scalar(select(func.count(Message.id))) == 0
