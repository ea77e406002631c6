"""Reads a large request body without stalling other requests."""

import io
from typing import IO

import gevent

# Sleeping for zero seconds would not let the event loop poll its sockets.
YIELD_SECONDS = 0.0001


class CooperativeStream(io.RawIOBase):
    """Yields before each read. A body that arrives at once, as from a proxy, never blocks, and
    parsing 20 MB of it would otherwise hold the event loop for about 100 ms.
    """

    def __init__(self, stream: IO[bytes]) -> None:
        self.stream = stream

    def read(self, size: int = -1) -> bytes:
        gevent.sleep(YIELD_SECONDS)
        return self.stream.read(size)
