"""Who may use each route and socket event, stated independently of the application's code."""

from dataclasses import dataclass

CREATOR = frozenset({"creator"})
BRAND = frozenset({"brand"})
REVIEWER = frozenset({"reviewer"})
MEMBER = CREATOR | BRAND
APPROVED = MEMBER | REVIEWER
SIGNED_IN = APPROVED | {
    "new",
    *(f"{status} {role}" for status in ("pending", "rejected", "suspended") for role in MEMBER),
}
ANYONE = SIGNED_IN | {"anonymous"}


@dataclass(frozen=True)
class Rule:
    """`callers` pass the access check.

    An operation on a member's record also states the status that a member gets when the record
    is someone else's (`unrelated`), and when a block separates its two sides (`blocked`).
    A record that `is_for_creators` is hidden from other brands, and never from its own brand.
    """

    callers: frozenset[str]
    unrelated: int | None = None
    blocked: int | None = None
    is_for_creators: bool = False


BRAND_PAGE_RULE = Rule(APPROVED, unrelated=200, blocked=404, is_for_creators=True)

RULES = {
    "GET /health": Rule(ANYONE),
    "GET /legal/{document}": Rule(ANYONE),
    "GET /files/{storage_key}": Rule(ANYONE),
    # Sign-in
    "GET /auth/authorize": Rule(ANYONE),
    "POST /auth/authorize": Rule(ANYONE),
    "GET /auth/codes/{email_code_id}": Rule(ANYONE),
    "POST /auth/codes/{email_code_id}": Rule(ANYONE),
    "POST /auth/codes/{email_code_id}/resend": Rule(ANYONE),
    "GET /auth/fonts/{name}": Rule(ANYONE),
    "POST /auth/session": Rule(ANYONE),
    "DELETE /auth/session": Rule(SIGNED_IN),
    # The caller's own account
    "GET /me": Rule(SIGNED_IN),
    "PATCH /me": Rule(SIGNED_IN),
    "DELETE /me": Rule(SIGNED_IN),
    "PUT /me/creator-profile": Rule(SIGNED_IN),
    "PUT /me/brand": Rule(SIGNED_IN),
    "POST /me/resubmit": Rule(SIGNED_IN),
    "GET /me/deletion-preview": Rule(SIGNED_IN),
    "POST /uploads": Rule(SIGNED_IN),
    "GET /notifications": Rule(SIGNED_IN),
    "GET /notifications/unread-count": Rule(SIGNED_IN),
    "POST /notifications/read": Rule(SIGNED_IN),
    "POST /notifications/{notification_id}/read": Rule(SIGNED_IN),
    # Campaigns and trips
    "GET /me/campaigns": Rule(BRAND),
    "POST /campaigns": Rule(BRAND),
    "PUT /campaigns/{campaign_id}": Rule(BRAND, unrelated=404, blocked=200),
    "DELETE /campaigns/{campaign_id}": Rule(BRAND, unrelated=404, blocked=409),
    "POST /campaigns/{campaign_id}/publish": Rule(BRAND, unrelated=404, blocked=409),
    "POST /campaigns/{campaign_id}/close": Rule(BRAND, unrelated=404, blocked=200),
    "POST /campaigns/{campaign_id}/reopen": Rule(BRAND, unrelated=404, blocked=409),
    "GET /trips": Rule(CREATOR),
    "POST /trips": Rule(CREATOR),
    "GET /trips/{trip_id}": Rule(CREATOR, unrelated=404, blocked=200),
    "PUT /trips/{trip_id}": Rule(CREATOR, unrelated=404, blocked=200),
    "DELETE /trips/{trip_id}": Rule(CREATOR, unrelated=404, blocked=204),
    # Discovery
    "GET /campaigns": Rule(CREATOR),
    "GET /campaigns/count": Rule(CREATOR),
    "GET /campaigns/on-route": Rule(CREATOR),
    "GET /destinations": Rule(CREATOR),
    "GET /travellers": Rule(BRAND),
    "GET /campaigns/{campaign_id}": BRAND_PAGE_RULE,
    "GET /brands/{brand_id}": BRAND_PAGE_RULE,
    "GET /brands/{brand_id}/campaigns": BRAND_PAGE_RULE,
    "GET /creators/{creator_id}": Rule(BRAND | REVIEWER, unrelated=200, blocked=404),
    "GET /saved/campaigns": Rule(CREATOR),
    "PUT /saved/campaigns/{campaign_id}": Rule(CREATOR, unrelated=204, blocked=404),
    "DELETE /saved/campaigns/{campaign_id}": Rule(CREATOR, unrelated=204, blocked=204),
    "GET /saved/brands": Rule(CREATOR),
    "PUT /saved/brands/{brand_id}": Rule(CREATOR, unrelated=204, blocked=404),
    "DELETE /saved/brands/{brand_id}": Rule(CREATOR, unrelated=204, blocked=204),
    # Collaborations
    "POST /campaigns/{campaign_id}/applications": Rule(CREATOR, unrelated=201, blocked=409),
    "POST /campaigns/{campaign_id}/requests": Rule(BRAND, unrelated=404, blocked=409),
    "GET /campaigns/{campaign_id}/applicants": Rule(BRAND, unrelated=404, blocked=200),
    "GET /applicants/campaigns": Rule(BRAND),
    "GET /collaborations": Rule(MEMBER),
    "GET /collaborations/counts": Rule(MEMBER),
    "GET /collaborations/{collaboration_id}": Rule(MEMBER, unrelated=404, blocked=200),
    **{
        f"POST /collaborations/{{collaboration_id}}/{action}": Rule(
            callers, unrelated=404, blocked=409
        )
        for action, callers in {
            "accept": MEMBER,
            "decline": MEMBER,
            "withdraw": CREATOR,
            "brief-versions": BRAND,
            "reply": CREATOR,
            "request-changes": MEMBER,
            "approve": BRAND,
            "post-content": CREATOR,
            "complete": BRAND,
            "cancel": MEMBER,
        }.items()
    },
    # Chat
    "GET /conversations": Rule(MEMBER),
    "POST /conversations": Rule(MEMBER),
    "GET /conversations/unread-count": Rule(MEMBER),
    "GET /conversations/{conversation_id}": Rule(MEMBER, unrelated=404, blocked=200),
    "GET /conversations/{conversation_id}/messages": Rule(MEMBER, unrelated=404, blocked=200),
    "GET /conversations/{conversation_id}/attachments": Rule(MEMBER, unrelated=404, blocked=200),
    "SOCKET join": Rule(MEMBER, unrelated=404, blocked=200),
    "SOCKET read": Rule(MEMBER, unrelated=404, blocked=200),
    "SOCKET message:send": Rule(MEMBER, unrelated=404, blocked=403),
    "SOCKET typing": Rule(MEMBER, unrelated=404, blocked=403),
    # Safety
    "POST /reports": Rule(MEMBER, unrelated=404, blocked=201),
    "GET /blocks": Rule(MEMBER),
    "GET /blocks/{user_id}/preview": Rule(MEMBER, unrelated=200, blocked=200),
    "PUT /blocks/{user_id}": Rule(MEMBER, unrelated=204, blocked=204),
    "DELETE /blocks/{user_id}": Rule(MEMBER, unrelated=204, blocked=204),
    # Reviews
    "GET /reviews/counts": Rule(REVIEWER),
    "GET /reviews/creators": Rule(REVIEWER),
    "GET /reviews/brands": Rule(REVIEWER),
    "GET /reviews/social-profiles": Rule(REVIEWER),
    "GET /reviews/reports": Rule(REVIEWER),
    "GET /reviews/suspended-accounts": Rule(REVIEWER),
    "GET /reviews/decisions": Rule(REVIEWER),
    "POST /reviews/accounts/{user_id}/approve": Rule(REVIEWER),
    "POST /reviews/accounts/{user_id}/reject": Rule(REVIEWER),
    "POST /reviews/accounts/{user_id}/suspend": Rule(REVIEWER),
    "POST /reviews/accounts/{user_id}/reinstate": Rule(REVIEWER),
    "POST /reviews/social-profiles/{social_profile_id}/verify": Rule(REVIEWER),
    "POST /reviews/social-profiles/{social_profile_id}/decline": Rule(REVIEWER),
    "POST /reviews/reports/{report_id}/dismiss": Rule(REVIEWER),
    "POST /reviews/reports/{report_id}/suspend": Rule(REVIEWER),
}
