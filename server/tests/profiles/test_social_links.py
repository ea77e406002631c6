from contextlib import suppress

import pytest
from hypothesis import given, strategies

from staytale.profiles.models import Platform
from staytale.profiles.social_links import PROFILE_URL_PREFIXES, parse_handle, parse_profile_url

INSTAGRAM, TIKTOK, YOUTUBE = Platform


@pytest.mark.parametrize(
    ("platform", "text", "expected_handle"),
    [
        (INSTAGRAM, "maya.travels", "maya.travels"),
        (INSTAGRAM, "@Maya.Travels", "maya.travels"),
        (INSTAGRAM, "instagram.com/maya.travels/?igsh=abc", "maya.travels"),
        (INSTAGRAM, "HTTP://WWW.Instagram.com/maya.travels/reels/", "maya.travels"),
        (INSTAGRAM, "instagram.com/paula", "paula"),
        (TIKTOK, "https://www.tiktok.com/@maya_t?_t=8a&_r=1", "maya_t"),
        (YOUTUBE, "https://m.youtube.com/@Maya-T/videos?si=x", "maya-t"),
        (YOUTUBE, "youtube.com/@%E6%9D%B1%E4%BA%AC", "東京"),
    ],
)
def test_handle_is_extracted(platform, text, expected_handle):
    assert parse_handle(platform, text) == expected_handle


@pytest.mark.parametrize(
    ("platform", "text", "expected_url"),
    [
        (INSTAGRAM, None, "https://www.instagram.com/maya"),
        (INSTAGRAM, "instagram.com/Maya/?igsh=abc", "https://www.instagram.com/maya"),
        (TIKTOK, "", "https://www.tiktok.com/@maya"),
        (YOUTUBE, "youtube.com/channel/UCaB-1/about", "https://www.youtube.com/channel/UCaB-1"),
    ],
)
def test_url_is_canonical(platform, text, expected_url):
    assert parse_profile_url(platform, "maya", text) == expected_url


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("https://www.tiktok.com/@maya", "for TikTok, not Instagram"),
        ("javascript:alert(1)", "isn’t a web link"),
        ("instagram.com.example.org/x", "doesn’t go to Instagram"),
        ("https://instagram.com@example.org/maya", "doesn’t go to Instagram"),
        ("https://notinstagram.com/maya", "doesn’t go to Instagram"),
        ("instagram.com/p/C8xYz", "link to your profile page"),
        ("instagram.com", "link to your profile page"),
        ("instagram.com/jonas", "for @jonas, but your handle is @maya"),
    ],
)
def test_invalid_url_names_the_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_profile_url(INSTAGRAM, "maya", text)


def test_channel_link_is_refused_as_a_handle():
    with pytest.raises(ValueError, match="doesn’t show your handle"):
        parse_handle(YOUTUBE, "youtube.com/channel/UCaB-1")


@given(strategies.sampled_from(Platform), strategies.booleans(), strategies.text(max_size=20))
def test_accepted_handle_survives_a_round_trip_through_its_url(platform, is_link, text):
    handle = None
    with suppress(ValueError):
        handle = parse_handle(platform, PROFILE_URL_PREFIXES[platform] + text if is_link else text)

    assert handle is None or handle == parse_handle(
        platform, parse_profile_url(platform, handle, "")
    )
