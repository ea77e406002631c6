"""Recognizes links to posts and matches them to deliverables."""

import re
from dataclasses import dataclass

from staytale.campaigns.fields import DeliverableView
from staytale.campaigns.models import ContentFormat
from staytale.profiles.models import PLATFORM_NAMES, Platform
from staytale.profiles.social_links import find_platform, parse_web_link

POST, REEL, STORY = ContentFormat.POST, ContentFormat.REEL, ContentFormat.STORY
VIDEO, SHORT = ContentFormat.VIDEO, ContentFormat.SHORT


# (pattern of host and path, canonical URL, formats that such a link can show)
POST_PATTERNS: list[tuple[str, str, tuple[ContentFormat, ...]]] = [
    (
        r"instagram\.com/(share(?:/\w+)?/[\w-]+)",
        "www.instagram.com/{}/",
        (POST, REEL, STORY),
    ),
    (r"instagram\.com/(stories/[\w.]+/\d+)", "www.instagram.com/{}/", (STORY,)),
    (r"instagram\.com/(?:[\w.]+/)?p/([\w-]+)", "www.instagram.com/p/{}/", (POST, REEL)),
    (r"instagram\.com/(?:[\w.]+/)?reels?/([\w-]+)", "www.instagram.com/reel/{}/", (REEL,)),
    (r"tiktok\.com/(@[\w.]+/video/\d+)", "www.tiktok.com/{}", (VIDEO, STORY)),
    (r"tiktok\.com/(@[\w.]+/photo/\d+)", "www.tiktok.com/{}", (POST, STORY)),
    (r"tiktok\.com/(t/\w+)", "www.tiktok.com/{}/", (VIDEO, POST, STORY)),
    (r"(v[mt]\.tiktok\.com/\w+)", "{}/", (VIDEO, POST, STORY)),
    (r"youtube\.com/shorts/([\w-]+)", "www.youtube.com/shorts/{}", (SHORT,)),
    (r"youtube\.com/(?:watch|live)/([\w-]+)", "www.youtube.com/watch?v={}", (VIDEO, SHORT)),
    (r"youtu\.be/([\w-]+)", "www.youtube.com/watch?v={}", (VIDEO, SHORT)),
]


@dataclass(frozen=True)
class PostLink:
    url: str
    platform: Platform
    # In order of likelihood.
    formats: tuple[ContentFormat, ...]


def parse_post_url(text: str) -> PostLink:
    """Return the canonical link, without tracking parameters. The ValueError is user-facing."""
    url = parse_web_link(text)
    if url is None or (platform := find_platform(url)) is None:
        raise ValueError("Paste a link from Instagram, TikTok or YouTube.")
    host = re.sub(r"^(www|m)\.", "", url.host or "")
    path = (url.path or "").rstrip("/")
    if path == "/watch":
        path += "/" + dict(url.query_params()).get("v", "")
    for pattern, url_template, formats in POST_PATTERNS:
        if match := re.fullmatch(pattern, host + path, re.ASCII):
            return PostLink(f"https://{url_template.format(match[1])}", platform, formats)
    raise ValueError(
        f"We need a link to the post itself. Open it in {PLATFORM_NAMES[platform]}, "
        "then tap Share and Copy link."
    )


def normalize_post_url(text: str) -> str:
    return parse_post_url(text).url


def match_deliverables(urls: list[str], deliverables: list[DeliverableView]) -> list[int | None]:
    """Return each URL's index into `deliverables`, up to each count, or None if it fits none."""
    links = [parse_post_url(url) for url in urls]
    index_by_link: dict[PostLink, int] = {}
    remaining_counts = [deliverable.count for deliverable in deliverables]
    # Links with fewer possible formats go first, so that an ambiguous one cannot displace them.
    for link in sorted(links, key=lambda link: len(link.formats)):
        candidate_indexes = [
            index
            for content_format in link.formats
            for index, deliverable in enumerate(deliverables)
            if (deliverable.platform, deliverable.format) == (link.platform, content_format)
            and remaining_counts[index] > 0
        ]
        if candidate_indexes:
            index_by_link[link] = candidate_indexes[0]
            remaining_counts[candidate_indexes[0]] -= 1
    return [index_by_link.get(link) for link in links]
