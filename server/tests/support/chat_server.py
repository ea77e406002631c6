"""A real server for the app's fault-injection test: `python -m tests.support.chat_server`.

Prints one JSON line with the URL, a conversation and its participants. Each line on stdin kills
and restarts the server and is echoed once it serves again. End of input removes everything.
"""

import json
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from flask_migrate import upgrade

from dev.database import create_temporary_database
from dev.process import ServerProcess
from dev.settings import build_local_settings
from staytale.app import create_app
from staytale.auth.tokens import issue_token
from staytale.chat.conversations import start_conversation
from staytale.chat.schemas import ConversationInput
from staytale.core.database import commit_transaction, db
from tests.support.factories import BrandFactory, create_creator, factory_session


def create_conversation(settings):
    with create_app(settings).app_context():
        upgrade()
        factory_session.configure(bind=db.engine)
        creator, brand = create_creator(), BrandFactory()
        conversation = start_conversation(creator, ConversationInput(brand_id=brand.id))
        participants = [
            {"userId": str(user.id), "token": issue_token(user)} for user in (creator, brand.owner)
        ]
        commit_transaction()
    return {"conversationId": str(conversation.id), "participants": participants}


def main():
    with create_temporary_database() as database_url, TemporaryDirectory() as directory:
        settings = build_local_settings(database_url, Path(directory), writes_per_minute=100_000)
        conversation = create_conversation(settings)
        with ServerProcess(settings, Path(directory) / "server.log") as server:
            print(json.dumps({"apiUrl": server.url, **conversation}), flush=True)
            for line in sys.stdin:
                server.kill()
                server.start()
                print(line, end="", flush=True)


if __name__ == "__main__":
    main()
