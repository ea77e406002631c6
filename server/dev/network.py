"""Addresses of this machine."""

import socket

import psutil


def find_free_port() -> int:
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        port: int = probe.getsockname()[1]
        return port


def list_host_names() -> list[str]:
    """Return localhost and the IPv4 address of each network interface."""
    return ["localhost"] + [
        address.address
        for addresses in psutil.net_if_addrs().values()
        for address in addresses
        if address.family == socket.AF_INET
    ]
