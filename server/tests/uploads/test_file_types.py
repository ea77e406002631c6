from io import BytesIO

import pytest

from staytale.uploads.service import MAX_UPLOAD_BYTES
from tests.support.factories import create_creator
from tests.support.files import create_image, create_office_file, create_pdf, post_upload


@pytest.mark.parametrize(
    ("content", "name", "expected_kind"),
    [
        pytest.param(create_image("JPEG"), "a.jpg", "image", id="jpeg"),
        pytest.param(create_image("PNG"), "a.png", "image", id="png"),
        pytest.param(create_image("HEIF"), "a.jpg", "image", id="heic named jpg"),
        pytest.param(
            create_image("HEIF", mode="I;16", color=0), "a.heic", "image", id="10-bit heic"
        ),
        pytest.param(create_pdf(), "a.pdf", "file", id="pdf"),
        pytest.param(create_office_file("word/document.xml"), "a.docx", "file", id="docx"),
    ],
)
def test_kind_is_detected_from_the_content(uploader, content, name, expected_kind):
    response = post_upload(uploader, content, name)

    assert (response.status_code, response.json["kind"]) == (201, expected_kind)


@pytest.mark.parametrize(
    ("content", "name"),
    [
        pytest.param(create_image("WEBP"), "a.webp", id="webp"),
        pytest.param(create_office_file("xl/workbook.xml"), "a.docx", id="xlsx named docx"),
        pytest.param(b"plain text", "a.jpg", id="text named jpg"),
        pytest.param(b"", "a.pdf", id="empty"),
        pytest.param(create_image("JPEG")[:200], "a.jpg", id="truncated jpeg"),
    ],
)
def test_unsupported_content_returns_415(uploader, content, name):
    assert post_upload(uploader, content, name).status_code == 415


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_UPLOAD_BYTES, 201), (MAX_UPLOAD_BYTES + 1, 413), (25 * 1024 * 1024, 413)],
)
def test_size_limit_is_20_mebibytes(uploader, byte_count, expected_status):
    assert post_upload(uploader, create_pdf(byte_count)).status_code == expected_status


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("行程 (final).pdf", "行程 (final).pdf"),
        ("برنامه\u200cها.pdf", "برنامه\u200cها.pdf"),
        ("../a.pdf", "a.pdf"),
        ("C:\\Users\\maya\\plan.PDF", "plan.pdf"),
        ("plan v1.2", "plan v1.2.pdf"),
        ("plan.exe", "plan.exe.pdf"),
        ("a\r\nb\x00.pdf", "a b.pdf"),
        ("..", "File.pdf"),
    ],
)
def test_display_name_is_kept_without_its_path(uploader, name, expected_name):
    response = uploader.post("/uploads", data={"file": (BytesIO(create_pdf()), "x"), "name": name})

    assert response.json["name"] == expected_name


def test_request_without_a_file_returns_a_field_error(uploader):
    assert uploader.post("/uploads").json["fieldErrors"] == {"file": "Choose a file."}


def test_upload_beyond_the_quota_is_refused(uploader, settings):
    settings.upload_quota_bytes = 1500
    post_upload(uploader, create_pdf(1000))

    response = post_upload(uploader, create_pdf(1000))

    assert (response.status_code, response.json["code"]) == (413, "quota_exceeded")


def test_quota_is_per_user(uploader, create_client, settings):
    settings.upload_quota_bytes = 1500
    post_upload(uploader, create_pdf(1000))

    assert post_upload(create_client(create_creator()), create_pdf(1000)).status_code == 201
