"""Runs the development server: `python -m dev`."""

from contextlib import suppress

from gevent import monkey

# psycopg and the socket server cooperate with gevent only if it is patched in before their import.
monkey.patch_all()

from dev.server import main  # noqa: E402

with suppress(KeyboardInterrupt):
    main()
