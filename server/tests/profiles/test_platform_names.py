import pytest

from staytale.profiles.models import Platform, format_platforms


@pytest.mark.parametrize(
    ("platforms", "expected"),
    [
        ([], ""),
        ([Platform.TIKTOK], "TikTok"),
        ([Platform.INSTAGRAM, Platform.TIKTOK], "Instagram or TikTok"),
        (list(Platform), "Instagram, TikTok or YouTube"),
    ],
)
def test_platforms_are_formatted_as_alternatives(platforms, expected):
    assert format_platforms(platforms) == expected
