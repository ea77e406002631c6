"""Re-encodes an uploaded image as upright JPEGs without metadata."""

import io
from dataclasses import dataclass
from typing import IO

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from staytale.core.errors import TooLargeError, UnsupportedTypeError

MAX_PIXEL_COUNT = 64_000_000
ORIGINAL_SIZE = (2560, 2560)
THUMBNAIL_SIZE = (800, 800)
# Downscaling a much narrower image would round its shorter side to zero pixels.
MAX_ASPECT_RATIO = 200
JPEG_QUALITY = 85
TOO_MANY_PIXELS_MESSAGE = "That image is too large. Choose one under 64 megapixels."

register_heif_opener()


@dataclass(frozen=True)
class EncodedImage:
    original: bytes
    thumbnail: bytes
    width: int
    height: int


def rotate_upright(image: Image.Image) -> None:
    # exif_transpose rewrites the remaining tags, and fails on one that a camera stored mistyped.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def decode_image(stream: IO[bytes]) -> Image.Image:
    """Return the upright image, at most ORIGINAL_SIZE."""
    try:
        image = Image.open(stream, formats=["JPEG", "PNG", "HEIF"])
        # Opening reads only the header, so this check precedes the allocation of pixels.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise TooLargeError(TOO_MANY_PIXELS_MESSAGE)
        if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
            raise UnsupportedTypeError("That image is too narrow to show.")
        image.thumbnail(ORIGINAL_SIZE)
        rotate_upright(image)
        return image
    except Image.DecompressionBombError:
        raise TooLargeError(TOO_MANY_PIXELS_MESSAGE) from None
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        raise UnsupportedTypeError("That image is damaged and can’t be opened.") from None


def flatten_image(image: Image.Image) -> Image.Image:
    """Draw the image on white. The new image carries none of the source's metadata."""
    if image.mode == "I;16":
        # convert would clip 16-bit grey values to 255 instead of scaling them.
        image = image.point(lambda value: value / 256)
    foreground = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(foreground, mask=foreground)
    return canvas


def encode_jpeg(image: Image.Image, icc_profile: bytes | None) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()


def encode_image(stream: IO[bytes]) -> EncodedImage:
    source = decode_image(stream)
    # Phone photos use Display P3 and look washed out without their colour profile.
    icc_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
    image = flatten_image(source)
    width, height = image.size
    original = encode_jpeg(image, icc_profile)
    image.thumbnail(THUMBNAIL_SIZE)
    return EncodedImage(original, encode_jpeg(image, icc_profile), width, height)
