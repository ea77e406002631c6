import pytest
from hypothesis import given
from hypothesis import strategies as st

from staytale.collaborations.post_urls import normalize_post_url
from tests.support.collaborations import POST_URL
from tests.support.factories import CampaignFactory

INSTAGRAM = "https://www.instagram.com"
TIKTOK = "https://www.tiktok.com"
YOUTUBE = "https://www.youtube.com"
VALID_CASES = [
    (f"{INSTAGRAM}/p/C8aB-x_Z/?igsh=abc", f"{INSTAGRAM}/p/C8aB-x_Z/"),
    ("instagram.com/reel/C8aB", f"{INSTAGRAM}/reel/C8aB/"),
    ("Instagram.com/maya.travels/reel/C8aB/", f"{INSTAGRAM}/reel/C8aB/"),
    (
        f"{INSTAGRAM}/stories/maya.travels/341?utm_source=x",
        f"{INSTAGRAM}/stories/maya.travels/341/",
    ),
    (f"{INSTAGRAM}/share/reel/BAxY", f"{INSTAGRAM}/share/reel/BAxY/"),
    (f"{INSTAGRAM}/share/BAxY", f"{INSTAGRAM}/share/BAxY/"),
    (f"{TIKTOK}/@maya/video/731?_t=8k&_r=1", f"{TIKTOK}/@maya/video/731"),
    (f"{TIKTOK}/@maya/photo/731", f"{TIKTOK}/@maya/photo/731"),
    (f"{TIKTOK}/t/ZTaB/", f"{TIKTOK}/t/ZTaB/"),
    ("vm.tiktok.com/ZMaB", "https://vm.tiktok.com/ZMaB/"),
    ("http://m.youtube.com/watch?si=x&v=aB-c_D", f"{YOUTUBE}/watch?v=aB-c_D"),
    ("https://youtu.be/aB-c_D?si=x", f"{YOUTUBE}/watch?v=aB-c_D"),
    ("youtube.com/shorts/aB-c_D?si=x#top", f"{YOUTUBE}/shorts/aB-c_D"),
]


@pytest.mark.parametrize(("text", "expected_url"), VALID_CASES)
def test_post_url_is_normalized(text, expected_url):
    assert normalize_post_url(text) == expected_url


@given(st.sampled_from(VALID_CASES), st.text(max_size=5))
def test_accepted_url_can_be_parsed_again(case, suffix):
    try:
        url = normalize_post_url(case[0] + suffix)
    except ValueError:
        return
    assert normalize_post_url(url) == url


@pytest.mark.parametrize(
    "text",
    [
        f"{INSTAGRAM}/maya.travels/",
        f"{INSTAGRAM}/maya.travels/reels/",
        f"{TIKTOK}/@maya",
        f"{YOUTUBE}/@maya",
        f"{YOUTUBE}/watch",
    ],
)
def test_profile_url_is_refused(text):
    with pytest.raises(ValueError, match="link to the post"):
        normalize_post_url(text)


@pytest.mark.parametrize(
    "text",
    [
        "javascript:alert(1)",
        "instagram.com.example.org/p/C8aB",
        "https://instagram.com@example.org/p/C8aB",
        "ftp://instagram.com/p/C8aB",
        "https://[",
    ],
)
def test_url_of_other_site_is_refused(text):
    with pytest.raises(ValueError, match="Instagram, TikTok or YouTube"):
        normalize_post_url(text)


def submit_post_urls(collaboration, urls):
    return collaboration.perform_action("creator", "post_content", postUrls=urls).json


def test_url_must_belong_to_platform_of_terms(create_collaboration):
    error = submit_post_urls(create_collaboration("approved"), [POST_URL, "youtu.be/aB"])

    assert error["fieldErrors"] == {"postUrls.1": "This collaboration is for posts on Instagram."}


def test_at_least_one_url_is_required(create_collaboration):
    assert list(submit_post_urls(create_collaboration("approved"), [])["fieldErrors"]) == [
        "postUrls"
    ]


def test_urls_can_be_added_after_posting_without_duplicates(create_collaboration):
    urls = [POST_URL, f" {POST_URL}?igsh=abc ", f"{INSTAGRAM}/p/New/"]

    detail = submit_post_urls(create_collaboration("content_posted"), urls)

    assert detail["postUrls"] == [POST_URL, f"{INSTAGRAM}/p/New/"]


def test_links_are_matched_to_deliverables_up_to_their_count(create_collaboration):
    deliverables = [
        {"platform": "instagram", "format": content_format, "count": 1}
        for content_format in ("reel", "story")
    ]
    collaboration = create_collaboration(
        "approved", campaign=CampaignFactory(deliverables=deliverables)
    )
    urls = [f"{INSTAGRAM}/share/A", f"{INSTAGRAM}/reel/B", f"{INSTAGRAM}/reel/C"]

    detail = submit_post_urls(collaboration, urls)

    assert detail["postDeliverableIndexes"] == [1, 0, None]
