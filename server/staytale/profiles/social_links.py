"""Normalizes social handles and profile links. A ValueError's text is user-facing."""

import re
from dataclasses import dataclass
from urllib.parse import quote, unquote

from pydantic import HttpUrl, ValidationError

from staytale.profiles.models import PLATFORM_NAMES, Platform

PLATFORM_BY_DOMAIN = {
    "instagram.com": Platform.INSTAGRAM,
    "tiktok.com": Platform.TIKTOK,
    "youtube.com": Platform.YOUTUBE,
    "youtu.be": Platform.YOUTUBE,
}
PROFILE_URL_PREFIXES = {
    Platform.INSTAGRAM: "https://www.instagram.com/",
    Platform.TIKTOK: "https://www.tiktok.com/@",
    Platform.YOUTUBE: "https://www.youtube.com/@",
}
HANDLE_PATTERNS = {
    Platform.INSTAGRAM: re.compile(r"(?!\.)[a-z0-9._]{1,30}"),
    Platform.TIKTOK: re.compile(r"[a-z0-9._]{2,24}"),
    # YouTube permits letters and combining marks of any script.
    Platform.YOUTUBE: re.compile(r"(?:[a-z0-9._-]|[^\x00-\xa0\s]){1,30}"),
}
PROFILE_PATH_PATTERNS = {
    Platform.INSTAGRAM: re.compile(
        r"/(?!(?:p|reels?|stories|share|explore)(?:/|$))([^/]+)(?:/(?:reels|tagged|profilecard))?"
    ),
    Platform.TIKTOK: re.compile(r"/@([^/]+)"),
    Platform.YOUTUBE: re.compile(r"/@([^/]+)(?:/[a-z]+)?"),
}
# These YouTube channel links contain no handle.
CHANNEL_PATH_PATTERN = re.compile(r"(/(?:channel|c|user)/[\w.-]+)(?:/[a-z]+)?")


@dataclass(frozen=True)
class ProfileLink:
    url: str
    handle: str | None


def build_profile_url(platform: Platform, handle: str) -> str:
    return PROFILE_URL_PREFIXES[platform] + quote(handle)


def normalize_handle(platform: Platform, text: str) -> str:
    handle = text.removeprefix("@").lower()
    if not (handle.isprintable() and HANDLE_PATTERNS[platform].fullmatch(handle)):
        raise ValueError(f"Enter your handle as it appears on {PLATFORM_NAMES[platform]}.")
    return handle


def parse_web_link(text: str) -> HttpUrl | None:
    """Return None unless `text` is an HTTP or HTTPS link. The scheme may be omitted."""
    try:
        return HttpUrl(text if ":" in text.partition("/")[0] else f"https://{text}")
    except ValidationError:
        return None


def find_platform(url: HttpUrl) -> Platform | None:
    return PLATFORM_BY_DOMAIN.get(".".join((url.host or "").split(".")[-2:]))


def get_link_path(platform: Platform, text: str) -> str:
    """Return the path of a link to `platform`."""
    platform_name = PLATFORM_NAMES[platform]
    url = parse_web_link(text)
    if url is None:
        raise ValueError(f"That isn’t a web link. Paste your {platform_name} link.")
    linked_platform = find_platform(url)
    if linked_platform is None:
        raise ValueError(f"That link doesn’t go to {platform_name}.")
    if linked_platform is not platform:
        raise ValueError(
            f"That link is for {PLATFORM_NAMES[linked_platform]}, not {platform_name}."
        )
    return unquote(url.path or "").rstrip("/")


def parse_profile_link(platform: Platform, text: str) -> ProfileLink:
    path = get_link_path(platform, text)
    if match := PROFILE_PATH_PATTERNS[platform].fullmatch(path):
        handle = normalize_handle(platform, match[1])
        return ProfileLink(build_profile_url(platform, handle), handle)
    if platform is Platform.YOUTUBE and (match := CHANNEL_PATH_PATTERN.fullmatch(path)):
        return ProfileLink(f"https://www.youtube.com{quote(match[1])}", None)
    example_url = build_profile_url(platform, "yourname").removeprefix("https://www.")
    raise ValueError(f"Use the link to your profile page, like {example_url}.")


def parse_handle(platform: Platform, text: str) -> str:
    """Accept `name`, `@name` or a profile link."""
    if "/" not in text:
        return normalize_handle(platform, text)
    handle = parse_profile_link(platform, text).handle
    if handle is None:
        raise ValueError("That link doesn’t show your handle. Enter the name that starts with @.")
    return handle


def parse_profile_url(platform: Platform, handle: str, text: str | None) -> str:
    """Return the canonical URL of `handle`, after checking that `text`, if given, matches it."""
    if not text:
        return build_profile_url(platform, handle)
    link = parse_profile_link(platform, text)
    if link.handle not in (None, handle):
        raise ValueError(f"That link is for @{link.handle}, but your handle is @{handle}.")
    return link.url
