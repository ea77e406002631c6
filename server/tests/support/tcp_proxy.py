"""A loopback TCP proxy that a test can cut, freeze and restore."""

import socket
import threading
from contextlib import suppress

from dev.network import find_free_port


class TcpProxy:
    """`connect_upstream` returns a socket connected to the real service."""

    def __init__(self, connect_upstream):
        self.connect_upstream = connect_upstream
        self.port = find_free_port()
        self.sockets = []
        self.is_forwarding = threading.Event()

    def start(self):
        listener = socket.create_server(("127.0.0.1", self.port))
        self.sockets.append(listener)
        self.is_forwarding.set()
        threading.Thread(target=self.accept_connections, args=[listener], daemon=True).start()

    def freeze(self):
        """Keep accepting connections, but forward nothing until unfreeze."""
        self.is_forwarding.clear()

    def unfreeze(self):
        self.is_forwarding.set()

    def stop(self):
        """Close every connection and refuse new ones."""
        while self.sockets:
            with suppress(OSError), self.sockets.pop(0) as open_socket:
                open_socket.shutdown(socket.SHUT_RDWR)
        self.unfreeze()

    def accept_connections(self, listener):
        with suppress(OSError):
            while True:
                client, _ = listener.accept()
                upstream = self.connect_upstream()
                self.sockets += [client, upstream]
                for pair in [(client, upstream), (upstream, client)]:
                    threading.Thread(target=self.forward_bytes, args=pair, daemon=True).start()

    def forward_bytes(self, source, destination):
        with suppress(OSError):
            while chunk := source.recv(65536):
                self.is_forwarding.wait()
                destination.sendall(chunk)
            destination.shutdown(socket.SHUT_WR)

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()
