"""Small files of each type, generated in memory."""

import io
import zipfile

from PIL import Image


def create_image(image_format="JPEG", size=(60, 40), mode="RGB", color="orange", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def create_pdf(byte_count=1000):
    return b"%PDF-1.7\n".ljust(byte_count, b" ")


def create_office_file(main_part):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        for name in ["[Content_Types].xml", "_rels/.rels", main_part]:
            archive.writestr(name, "<xml/>")
    return output.getvalue()


def post_upload(client, content, name="file"):
    return client.post("/uploads", data={"file": (io.BytesIO(content), name)})
