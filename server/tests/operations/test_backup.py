import shutil
import subprocess

from dev.database import create_temporary_database
from tests.support.factories import CampaignFactory, create_creator
from tests.support.files import create_image, post_upload
from tests.support.live_clients import HttpClient


def test_restored_backup_serves_search_and_files_to_an_existing_token(
    settings, create_client, create_token, start_server, tmp_path
):
    creator = create_creator()
    upload = post_upload(create_client(creator), create_image()).json
    CampaignFactory(cover_key=upload["storageKey"])
    token = create_token(creator)
    dump_path = tmp_path / "staytale.dump"
    subprocess.run(
        ["pg_dump", "--format=custom", "--file", dump_path, settings.database_url], check=True
    )
    restored_uploads = shutil.move(settings.upload_directory, tmp_path / "restored")

    with create_temporary_database() as restored_url:
        subprocess.run(
            ["pg_restore", "--no-owner", "--dbname", restored_url, dump_path], check=True
        )
        server = start_server(database_url=restored_url, upload_directory=restored_uploads)
        http = HttpClient(server.url, token)
        [campaign] = http.get("/campaigns?destination=lisbon").json()["items"]

        assert http.get(campaign["cover"]["url"]).headers["Content-Type"] == "image/jpeg"
