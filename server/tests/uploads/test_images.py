import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.files import create_image, post_upload


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


def test_rotated_photo_is_served_upright(uploader):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upload = post_upload(uploader, create_image(size=(60, 40), exif=exif)).json

    assert download_image(uploader, upload["signedUrl"]).size == (40, 60)
    assert (upload["width"], upload["height"]) == (40, 60)


def test_gps_data_is_removed(uploader):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38.0, 43.0, 0.0)}

    upload = post_upload(uploader, create_image(exif=exif)).json

    assert dict(download_image(uploader, upload["signedUrl"]).getexif()) == {}


def test_heic_is_served_as_jpeg(uploader):
    upload = post_upload(uploader, create_image("HEIF")).json

    assert download_image(uploader, upload["signedUrl"]).format == "JPEG"


def test_transparent_pixels_become_white(uploader):
    upload = post_upload(uploader, create_image("PNG", mode="RGBA", color=(0, 0, 0, 0))).json

    assert download_image(uploader, upload["signedUrl"]).getpixel((0, 0)) == (255, 255, 255)


def test_thumbnail_keeps_the_aspect_ratio(uploader):
    upload = post_upload(uploader, create_image(size=(1600, 1200))).json

    assert download_image(uploader, upload["thumbnailUrl"]).size == (800, 600)


def test_48_megapixel_photo_is_accepted_and_downscaled(uploader):
    upload = post_upload(uploader, create_image(size=(8064, 6048))).json

    assert (upload["width"], upload["height"]) == (2560, 1920)


@pytest.mark.parametrize("size", [(9000, 9000), (20_000, 20_000)])
def test_small_file_with_too_many_pixels_returns_413(uploader, size):
    content = create_image("PNG", size=size, mode="1", color=0)

    assert post_upload(uploader, content).status_code == 413


def test_photo_with_a_mistyped_exif_tag_is_served_upright(uploader):
    short_type, text_type = 3, 2
    orientation = struct.pack("<HHI4s", ExifTags.Base.Orientation, short_type, 1, b"\x06")
    resolution = struct.pack("<HHI4s", ExifTags.Base.XResolution, text_type, 3, b"72")
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2) + orientation + resolution + bytes(4)

    upload = post_upload(uploader, create_image(size=(60, 40), exif=exif)).json

    assert (upload["width"], upload["height"]) == (40, 60)


def test_16_bit_grey_image_keeps_its_brightness(uploader):
    upload = post_upload(uploader, create_image("PNG", mode="I;16", color=0x8000)).json

    assert download_image(uploader, upload["signedUrl"]).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(("size", "expected_status"), [((20, 4000), 201), ((9000, 1), 415)])
def test_image_must_be_wide_enough_for_a_thumbnail(uploader, size, expected_status):
    assert post_upload(uploader, create_image("PNG", size=size)).status_code == expected_status
