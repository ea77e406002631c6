import pytest

from tests.support.factories import BrandFactory, UploadFactory

ROW_COUNT = 3


@pytest.mark.parametrize("path", ["", "/{id}/messages", "/{id}/attachments"])
def test_query_count_does_not_depend_on_page_size(
    creator, start_conversation, count_page_queries, path
):
    for _ in range(ROW_COUNT):
        start_conversation(creator.user, BrandFactory()).send()
        upload = UploadFactory(uploader_id=creator.user.id)
        creator.send(attachment={"storageKey": upload.storage_key})
    url = f"/conversations{path.format(id=creator.conversation_id)}"

    assert count_page_queries(creator.client, url, ROW_COUNT) == count_page_queries(
        creator.client, url, 1
    )
