export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return 200 if the database answers, and 503 otherwise. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange the authorization code from GET /auth/authorize for a bearer token. */
        post: operations["createSession"];
        /** Revoke the caller's token and disconnect its sockets. */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store the multipart part `file`. The optional part `name` overrides its file name. */
        post: operations["createUpload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{storage_key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Serve a file to the holder of a signed URL. */
        get: operations["getFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's notifications, newest first. */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count unread notifications, up to 100. */
        get: operations["countUnreadNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark every notification as read. */
        post: operations["markAllNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{notification_id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark one notification as read. */
        post: operations["markNotificationRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the open campaigns that match the filters. */
        get: operations["searchCampaigns"];
        put?: never;
        /** Create a draft, or an open campaign if `publish` is set. */
        post: operations["createCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return a campaign. Only its brand sees a draft, and only a creator gets reasons. */
        get: operations["getCampaign"];
        /** Replace a campaign's fields. A published campaign must stay complete. */
        put: operations["updateCampaign"];
        post?: never;
        /** Delete a draft. */
        delete: operations["deleteCampaign"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Open a complete draft. */
        post: operations["publishCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close an open campaign to new applications. */
        post: operations["closeCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reopen a closed campaign that has a free slot and has not ended. */
        post: operations["reopenCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List planned trips, soonest first, with their matches; or past trips, latest first. */
        get: operations["listTrips"];
        put?: never;
        /** Add a trip. */
        post: operations["createTrip"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trips/{trip_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return one of the creator's trips. */
        get: operations["getTrip"];
        /** Replace a trip's fields. A new destination clears the previous one's coordinates. */
        put: operations["updateTrip"];
        post?: never;
        /** Delete a trip. */
        delete: operations["deleteTrip"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/applications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply to a campaign. An ineligible creator gets 409 with the reasons. */
        post: operations["applyToCampaign"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Invite a creator to one of the brand's campaigns, whatever their follower count. */
        post: operations["sendRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/applicants/campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the brand's campaigns that have applicants, then its other open campaigns. */
        get: operations["listApplicantCampaigns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/{campaign_id}/applicants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a campaign's undecided applications, newest first. */
        get: operations["listApplicants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List one segment of the user's collaborations, most recently changed first. */
        get: operations["listCollaborations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count each segment's collaborations, and those in which it is the user's turn. */
        get: operations["countCollaborations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a collaboration with its terms, timeline, brief history and allowed actions. */
        get: operations["getCollaboration"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an application or request. Without a free slot, or after endDate, it gives 409. */
        post: operations["acceptCollaboration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an application or request. */
        post: operations["declineCollaboration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw an application. */
        post: operations["withdrawApplication"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/brief-versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue the first brief, or revise it as the next version. */
        post: operations["issueBrief"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/reply": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reply to the current brief with travel dates and a content plan. */
        post: operations["replyToBrief"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/request-changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask the other side for changes. */
        post: operations["requestChanges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve the creator's reply, which must be the latest entry. */
        post: operations["approveReply"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/post-content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit the whole list of post URLs. It can be replaced until completion. */
        post: operations["postContent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Complete a collaboration whose content is posted. */
        post: operations["completeCollaboration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{collaboration_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel with a reason, which frees the slot of an accepted collaboration. */
        post: operations["cancelCollaboration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the inbox, most recent first. */
        get: operations["listConversations"];
        put?: never;
        /** Find or create the conversation with a brand or creator. */
        post: operations["startConversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the unread messages of all conversations. */
        get: operations["countUnreadMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a conversation with its pinned collaboration and any send restriction. */
        get: operations["getConversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Page through history backwards, or catch up forwards. */
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/attachments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the messages that have a photo or document, newest first. */
        get: operations["listAttachments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the open campaigns that match the filters. */
        get: operations["countCampaigns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/campaigns/on-route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the next planned trips that have matching campaigns, with the first few of those. */
        get: operations["listRouteCampaigns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/destinations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suggest cities and countries that have open campaigns; popular cities for empty text. */
        get: operations["suggestDestinations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/brands/{brand_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return a brand's profile. */
        get: operations["getBrand"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/brands/{brand_id}/campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a brand's open campaigns, newest first. */
        get: operations["listBrandCampaigns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/creators/{creator_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a creator's profile. A creator can get only their own. */
        get: operations["getCreator"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the brand's own campaigns, newest first. */
        get: operations["listOwnCampaigns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/travellers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the planned trips that match the brand's location. */
        get: operations["listTravellers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved/campaigns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List saved campaigns, including closed ones, last saved first. */
        get: operations["listSavedCampaigns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved/campaigns/{campaign_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save a campaign. */
        put: operations["saveCampaign"];
        post?: never;
        /** Remove a saved campaign. */
        delete: operations["unsaveCampaign"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved/brands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List saved brands, last saved first. */
        get: operations["listSavedBrands"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved/brands/{brand_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save a brand. */
        put: operations["saveBrand"];
        post?: never;
        /** Remove a saved brand. */
        delete: operations["unsaveBrand"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a campaign, brand, creator or message to the reviewers. */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the accounts that the caller has blocked, newest first. */
        get: operations["listBlocks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{user_id}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the collaborations that blocking an account would cancel. */
        get: operations["getBlockPreview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block an account and cancel the shared collaborations before content_posted. */
        put: operations["blockAccount"];
        post?: never;
        /** Remove the caller's block. Cancelled collaborations stay cancelled. */
        delete: operations["unblockAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the items in each queue. */
        get: operations["countQueueItems"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/creators": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List pending creators, oldest first. */
        get: operations["listPendingCreators"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/brands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List pending brands, oldest first. */
        get: operations["listPendingBrands"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/social-profiles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List approved creators' social profiles that await verification, oldest first. */
        get: operations["listChangedSocialProfiles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List open reports, oldest first. */
        get: operations["listOpenReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/suspended-accounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List or search suspended accounts, newest first. */
        get: operations["listSuspendedAccounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/decisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List every reviewer's decisions, newest first. */
        get: operations["listDecisions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/accounts/{user_id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve a pending account and verify its social profiles. */
        post: operations["approveAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/accounts/{user_id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject a pending account with a note for the applicant. */
        post: operations["rejectAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/accounts/{user_id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suspend an approved account with a note for its owner. */
        post: operations["suspendAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/accounts/{user_id}/reinstate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Lift a suspension. */
        post: operations["reinstateAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/social-profiles/{social_profile_id}/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a changed social profile as verified. */
        post: operations["verifySocialProfile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/social-profiles/{social_profile_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Leave a changed social profile unverified, with a note for the creator. */
        post: operations["declineSocialProfile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/reports/{report_id}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close a report without action. */
        post: operations["dismissReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/reports/{report_id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suspend the reported account and close every open report about it. */
        post: operations["suspendReportedAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's account and profile. */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Cancel the caller's collaborations, erase their data and revoke every token. */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Store the caller's appearance setting. */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/me/creator-profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save the creator profile. The first call sets the role and submits it for review. */
        put: operations["updateCreatorProfile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/brand": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save the brand. The first call sets the role and submits it for review. */
        put: operations["updateBrand"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/resubmit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Return a rejected account to the review queue, from resubmitOn onwards. */
        post: operations["resubmitAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the collaborations that deleting the account would cancel. */
        get: operations["getDeletionPreview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/legal/{document}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the terms, the privacy notice or the support page, with the operator's details. */
        get: operations["getLegalDocument"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Health */
        Health: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /** ErrorView */
        ErrorView: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Fielderrors */
            fieldErrors: {
                [key: string]: string;
            };
        };
        /** LegalDocument */
        LegalDocument: {
            /** Title */
            title: string;
            /**
             * Updatedon
             * Format: date
             */
            updatedOn: string;
            /** Summary */
            summary: string;
            /** Sections */
            sections: components["schemas"]["LegalSection"][];
            /** Operatorname */
            operatorName: string;
            /** Operatoraddress */
            operatorAddress: string;
            /** Supportemail */
            supportEmail: string;
        };
        /**
         * AccountView
         * @description role is null until onboarding is submitted; resubmitOn is set while rejected.
         */
        AccountView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Authsubject */
            authSubject: string;
            /** Email */
            email: string;
            role: components["schemas"]["Role"] | null;
            status: components["schemas"]["AccountStatus"];
            theme: components["schemas"]["Theme"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Submittedat */
            submittedAt: string | null;
            /** Rejectedat */
            rejectedAt: string | null;
            /** Reviewernote */
            reviewerNote: string | null;
            /**
             * Resubmiton
             * @default null
             */
            resubmitOn: string | null;
            /** @default null */
            creatorProfile: components["schemas"]["CreatorProfileView"] | null;
            /** @default null */
            brand: components["schemas"]["BrandProfileView"] | null;
        };
        /** AccountInput */
        AccountInput: {
            theme: components["schemas"]["Theme"];
        };
        /** CreatorProfileInput */
        CreatorProfileInput: {
            /** Displayname */
            displayName: string;
            homeCountry: components["schemas"]["CountryCode"];
            /**
             * Bio
             * @default
             */
            bio: string;
            /**
             * Avatarkey
             * @default null
             */
            avatarKey: string | null;
            /** Socialprofiles */
            socialProfiles: components["schemas"]["SocialProfileInput"][];
        };
        /** BrandInput */
        BrandInput: {
            /** Name */
            name: string;
            type: components["schemas"]["BrandType"];
            /** City */
            city: string;
            country: components["schemas"]["CountryCode"];
            /**
             * Lat
             * @default null
             */
            lat: number | null;
            /**
             * Lng
             * @default null
             */
            lng: number | null;
            /** Description */
            description: string;
            /**
             * Logokey
             * @default null
             */
            logoKey: string | null;
        };
        /** DeletionPreview */
        DeletionPreview: {
            /** Collaborations */
            collaborations: components["schemas"]["AffectedCollaboration"][];
            /** Totalcount */
            totalCount: number;
        };
        /** SessionInput */
        SessionInput: {
            /** Code */
            code: string;
            /** Codeverifier */
            codeVerifier: string;
            /** Redirecturi */
            redirectUri: string;
        };
        /** SessionView */
        SessionView: {
            /** Token */
            token: string;
        };
        /**
         * CampaignInput
         * @description A draft needs only a title. `publish` also opens a draft, in the same transaction.
         */
        CampaignInput: {
            /** Title */
            title: string;
            /**
             * Offer
             * @default
             */
            offer: string;
            /**
             * Services
             * @default []
             */
            services: components["schemas"]["Service"][];
            /**
             * Destinationcity
             * @default null
             */
            destinationCity: string | null;
            /** @default null */
            country: components["schemas"]["CountryCode"] | null;
            /**
             * Platforms
             * @default []
             */
            platforms: components["schemas"]["Platform"][];
            /**
             * Deliverables
             * @default []
             */
            deliverables: components["schemas"]["DeliverableInput"][];
            /**
             * Dos
             * @default []
             */
            dos: string[];
            /**
             * Donts
             * @default []
             */
            donts: string[];
            /**
             * Hashtags
             * @default []
             */
            hashtags: string[];
            /**
             * Minfollowers
             * @default 0
             */
            minFollowers: number;
            /**
             * Startdate
             * @default null
             */
            startDate: string | null;
            /**
             * Enddate
             * @default null
             */
            endDate: string | null;
            /**
             * Slots
             * @default 1
             */
            slots: number;
            /**
             * Guestcount
             * @default null
             */
            guestCount: number | null;
            /**
             * Excludedcosts
             * @default null
             */
            excludedCosts: string | null;
            /** @default null */
            usageRights: components["schemas"]["UsageRights"] | null;
            /**
             * Coverkey
             * @default null
             */
            coverKey: string | null;
            /**
             * Publish
             * @default false
             */
            publish: boolean;
        };
        /**
         * CampaignView
         * @description The destination and dates are null only in a draft.
         */
        CampaignView: {
            /** Offer */
            offer: string;
            /** Services */
            services: components["schemas"]["Service"][];
            /** Platforms */
            platforms: components["schemas"]["Platform"][];
            /** Deliverables */
            deliverables: components["schemas"]["DeliverableView"][];
            /** Guestcount */
            guestCount: number | null;
            /** Excludedcosts */
            excludedCosts: string | null;
            usageRights: components["schemas"]["UsageRights"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Brandid
             * Format: uuid
             */
            brandId: string;
            /** Title */
            title: string;
            /** Destinationcity */
            destinationCity: string | null;
            /** Country */
            country: string | null;
            /** Dos */
            dos: string[];
            /** Donts */
            donts: string[];
            /** Hashtags */
            hashtags: string[];
            /** Minfollowers */
            minFollowers: number;
            /** Startdate */
            startDate: string | null;
            /** Enddate */
            endDate: string | null;
            /** Slots */
            slots: number;
            /** Slotsused */
            slotsUsed: number;
            cover: components["schemas"]["Image"] | null;
            state: components["schemas"]["CampaignState"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * ConversationInput
         * @description A creator passes brandId and a brand passes creatorId.
         */
        ConversationInput: {
            /**
             * Brandid
             * @default null
             */
            brandId: string | null;
            /**
             * Creatorid
             * @default null
             */
            creatorId: string | null;
            /**
             * Collaborationid
             * @default null
             */
            collaborationId: string | null;
        };
        /** ConversationView */
        ConversationView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Creatorid
             * Format: uuid
             */
            creatorId: string;
            /**
             * Brandid
             * Format: uuid
             */
            brandId: string;
            /** Collaborationid */
            collaborationId: string | null;
            /** Chatchannelid */
            chatChannelId: string;
            peer: components["schemas"]["PeerView"];
            lastMessage: components["schemas"]["MessageView"] | null;
            /** Lastmessageat */
            lastMessageAt: string | null;
            /** Unreadcount */
            unreadCount: number;
            /** Peerlastreadsequencenumber */
            peerLastReadSequenceNumber: number;
            collaboration: components["schemas"]["PinnedCollaboration"] | null;
            sendRestriction: components["schemas"]["SendRestriction"] | null;
        };
        /** InboxQuery */
        InboxQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor: string | null;
            /**
             * Limit
             * @default 20
             */
            limit: number;
            /**
             * Search
             * @default
             */
            search: string;
        };
        /** ConversationPage */
        ConversationPage: {
            /** Items */
            items: components["schemas"]["ConversationSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** UnreadMessageCount */
        UnreadMessageCount: {
            /** Count */
            count: number;
        };
        /**
         * HistoryQuery
         * @description The page just above `after` if given, otherwise just below `before` or the latest one.
         */
        HistoryQuery: {
            /**
             * Before
             * @default null
             */
            before: number | null;
            /**
             * After
             * @default null
             */
            after: number | null;
            /**
             * Limit
             * @default 50
             */
            limit: number;
        };
        /**
         * HistoryPage
         * @description Items ascend. nextCursor is the `before` or `after` value that continues the same way.
         */
        HistoryPage: {
            /** Items */
            items: components["schemas"]["MessageView"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Lastreadsequencenumber */
            lastReadSequenceNumber: number;
            /** Peerlastreadsequencenumber */
            peerLastReadSequenceNumber: number;
        };
        /** AttachmentQuery */
        AttachmentQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor: string | null;
            /**
             * Limit
             * @default 20
             */
            limit: number;
            /** @default null */
            kind: components["schemas"]["UploadKind"] | null;
        };
        /** MessagePage */
        MessagePage: {
            /** Items */
            items: components["schemas"]["MessageView"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ApplicationInput */
        ApplicationInput: {
            /**
             * Proposedstart
             * Format: date
             */
            proposedStart: string;
            /**
             * Proposedend
             * Format: date
             */
            proposedEnd: string;
            /**
             * Message
             * @default
             */
            message: string;
        };
        /** CollaborationDetail */
        CollaborationDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            origin: components["schemas"]["CollaborationOrigin"];
            state: components["schemas"]["CollaborationState"];
            /** @description The side that acts next; null in a final state. */
            turn: components["schemas"]["Role"] | null;
            /**
             * Deadline
             * @description Null unless the content is still due.
             */
            deadline: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            campaign: components["schemas"]["CollaborationCampaign"];
            brand: components["schemas"]["BrandSummary"];
            creator: components["schemas"]["CreatorSummary"];
            /** Message */
            message: string;
            /** Proposedstart */
            proposedStart: string | null;
            /** Proposedend */
            proposedEnd: string | null;
            terms: components["schemas"]["CampaignTerms"];
            /** Timeline */
            timeline: components["schemas"]["TimelineEntry"][];
            briefDefaults: components["schemas"]["BriefDefaults"];
            /**
             * Briefversions
             * @description Oldest first.
             */
            briefVersions: components["schemas"]["BriefVersionView"][];
            /** Posturls */
            postUrls: string[];
            /**
             * Postdeliverableindexes
             * @description For each item of postUrls, the index into terms.deliverables that it fulfils.
             */
            postDeliverableIndexes: (number | null)[];
            /** Allowedactions */
            allowedActions: components["schemas"]["CollaborationAction"][];
            /**
             * Acceptrestriction
             * @description Why accepting would give 409.
             */
            acceptRestriction: string | null;
        };
        /** CollaborationRequestInput */
        CollaborationRequestInput: {
            /**
             * Creatorid
             * Format: uuid
             */
            creatorId: string;
            /**
             * Message
             * @default
             */
            message: string;
        };
        /** PageQuery */
        PageQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor: string | null;
            /**
             * Limit
             * @default 20
             */
            limit: number;
        };
        /** ApplicantCampaignPage */
        ApplicantCampaignPage: {
            /** Items */
            items: components["schemas"]["ApplicantCampaign"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ApplicantPage */
        ApplicantPage: {
            /** Items */
            items: components["schemas"]["Applicant"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** CollaborationQuery */
        CollaborationQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor: string | null;
            /**
             * Limit
             * @default 20
             */
            limit: number;
            segment: components["schemas"]["CollaborationSegment"];
        };
        /** CollaborationPage */
        CollaborationPage: {
            /** Items */
            items: components["schemas"]["CollaborationSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SegmentCounts */
        SegmentCounts: {
            /** Items */
            items: components["schemas"]["SegmentCount"][];
        };
        /** BriefInput */
        BriefInput: {
            /**
             * Latestentryid
             * @description The last item of briefVersions that the author saw. A newer one gives 409.
             * @default null
             */
            latestEntryId: string | null;
            /**
             * Dos
             * @default []
             */
            dos: string[];
            /**
             * Donts
             * @default []
             */
            donts: string[];
            /**
             * Hashtags
             * @default []
             */
            hashtags: string[];
            /**
             * Deadline
             * Format: date
             */
            deadline: string;
            /**
             * Comment
             * @default
             */
            comment: string;
        };
        /** BriefReplyInput */
        BriefReplyInput: {
            /**
             * Latestentryid
             * @description The last item of briefVersions that the author saw. A newer one gives 409.
             * @default null
             */
            latestEntryId: string | null;
            /**
             * Travelstart
             * Format: date
             */
            travelStart: string;
            /**
             * Travelend
             * Format: date
             */
            travelEnd: string;
            /** Contentplan */
            contentPlan: string;
        };
        /** ChangeRequestInput */
        ChangeRequestInput: {
            /**
             * Latestentryid
             * @description The last item of briefVersions that the author saw. A newer one gives 409.
             * @default null
             */
            latestEntryId: string | null;
            /** Comment */
            comment: string;
        };
        /** LatestEntryInput */
        LatestEntryInput: {
            /**
             * Latestentryid
             * @description The last item of briefVersions that the author saw. A newer one gives 409.
             * @default null
             */
            latestEntryId: string | null;
        };
        /** PostedContentInput */
        PostedContentInput: {
            /** Posturls */
            postUrls: string[];
        };
        /** CancellationInput */
        CancellationInput: {
            /** Reason */
            reason: string;
        };
        /** CampaignSearchQuery */
        CampaignSearchQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor: string | null;
            /**
             * Limit
             * @default 20
             */
            limit: number;
            /**
             * Destination
             * @default
             */
            destination: string;
            /**
             * Services
             * @default []
             */
            services: components["schemas"]["Service"][];
            /**
             * Platforms
             * @default []
             */
            platforms: components["schemas"]["Platform"][];
            /**
             * Startdate
             * @default null
             */
            startDate: string | null;
            /**
             * Enddate
             * @default null
             */
            endDate: string | null;
            /**
             * Onlyqualified
             * @default false
             */
            onlyQualified: boolean;
            /** @default newest */
            sort: components["schemas"]["CampaignSort"];
        };
        /** CampaignSearchPage */
        CampaignSearchPage: {
            /** Items */
            items: components["schemas"]["CampaignCard"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Didyoumean */
            didYouMean: string | null;
        };
        /**
         * CampaignFilterQuery
         * @description Values within a filter are ORed, filters are ANDed, and the dates match on overlap.
         */
        CampaignFilterQuery: {
            /**
             * Destination
             * @default
             */
            destination: string;
            /**
             * Services
             * @default []
             */
            services: components["schemas"]["Service"][];
            /**
             * Platforms
             * @default []
             */
            platforms: components["schemas"]["Platform"][];
            /**
             * Startdate
             * @default null
             */
            startDate: string | null;
            /**
             * Enddate
             * @default null
             */
            endDate: string | null;
            /**
             * Onlyqualified
             * @default false
             */
            onlyQualified: boolean;
        };
        /**
         * CampaignCount
         * @description Counting stops at 1,000; is_exact is false if there are more.
         */
        CampaignCount: {
            /** Count */
            count: number;
            /** Isexact */
            isExact: boolean;
        };
        /** RouteView */
        RouteView: {
            /** Items */
            items: components["schemas"]["RouteStop"][];
        };
        /** CampaignDetail */
        CampaignDetail: {
            /** Issaved */
            isSaved: boolean;
            /** Ineligibilityreasons */
            ineligibilityReasons: components["schemas"]["IneligibilityReason"][];
            collaboration: components["schemas"]["CurrentCollaboration"] | null;
            /** Offer */
            offer: string;
            /** Services */
            services: components["schemas"]["Service"][];
            /** Platforms */
            platforms: components["schemas"]["Platform"][];
            /** Deliverables */
            deliverables: components["schemas"]["DeliverableView"][];
            /** Guestcount */
            guestCount: number | null;
            /** Excludedcosts */
            excludedCosts: string | null;
            usageRights: components["schemas"]["UsageRights"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Brandid
             * Format: uuid
             */
            brandId: string;
            /** Title */
            title: string;
            /** Destinationcity */
            destinationCity: string | null;
            /** Country */
            country: string | null;
            /** Dos */
            dos: string[];
            /** Donts */
            donts: string[];
            /** Hashtags */
            hashtags: string[];
            /** Minfollowers */
            minFollowers: number;
            /** Startdate */
            startDate: string | null;
            /** Enddate */
            endDate: string | null;
            /** Slots */
            slots: number;
            /** Slotsused */
            slotsUsed: number;
            cover: components["schemas"]["Image"] | null;
            state: components["schemas"]["CampaignState"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            brand: components["schemas"]["BrandSummary"];
            matchingTrip: components["schemas"]["TripView"] | null;
        };
        /** DestinationQuery */
        DestinationQuery: {
            /**
             * Text
             * @default
             */
            text: string;
        };
        /** DestinationSuggestions */
        DestinationSuggestions: {
            /** Items */
            items: components["schemas"]["DestinationSuggestion"][];
            /** Didyoumean */
            didYouMean: string | null;
        };
        /** BrandDetail */
        BrandDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Owneruserid
             * Format: uuid
             */
            ownerUserId: string;
            /** Name */
            name: string;
            type: components["schemas"]["BrandType"];
            /** City */
            city: string;
            /** Country */
            country: string;
            logo: components["schemas"]["Image"] | null;
            /** Isdeleted */
            isDeleted: boolean;
            /** Description */
            description: string;
            /** Issaved */
            isSaved: boolean;
        };
        /** CampaignCardPage */
        CampaignCardPage: {
            /** Items */
            items: components["schemas"]["CampaignCard"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * CreatorDetail
         * @description live_campaign_ids: the caller's campaigns on which the creator's collaboration is live.
         */
        CreatorDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /** Bio */
            bio: string;
            /** Homecountry */
            homeCountry: string;
            avatar: components["schemas"]["Image"] | null;
            /** Socialprofiles */
            socialProfiles: components["schemas"]["SocialProfileView"][];
            /** Completedcollaborationcount */
            completedCollaborationCount: number;
            /** Livecampaignids */
            liveCampaignIds: string[];
            /**
             * Membersince
             * Format: date-time
             */
            memberSince: string;
        };
        /** OwnCampaignQuery */
        OwnCampaignQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor: string | null;
            /**
             * Limit
             * @default 20
             */
            limit: number;
            /** @default null */
            state: components["schemas"]["CampaignState"] | null;
        };
        /** OwnCampaignPage */
        OwnCampaignPage: {
            /** Items */
            items: components["schemas"]["OwnCampaign"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** TripQuery */
        TripQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor: string | null;
            /**
             * Limit
             * @default 20
             */
            limit: number;
            /** @default planned */
            state: components["schemas"]["TripState"];
        };
        /** TripPage */
        TripPage: {
            /** Items */
            items: components["schemas"]["TripWithMatches"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** TravellerQuery */
        TravellerQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor: string | null;
            /**
             * Limit
             * @default 20
             */
            limit: number;
            /**
             * Startdate
             * @default null
             */
            startDate: string | null;
            /**
             * Enddate
             * @default null
             */
            endDate: string | null;
            /**
             * Platforms
             * @default []
             */
            platforms: components["schemas"]["Platform"][];
        };
        /** TravellerPage */
        TravellerPage: {
            /** Items */
            items: components["schemas"]["Traveller"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** BrandPage */
        BrandPage: {
            /** Items */
            items: components["schemas"]["BrandDetail"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ReviewCounts */
        ReviewCounts: {
            /** Creators */
            creators: number;
            /** Brands */
            brands: number;
            /** Socialprofiles */
            socialProfiles: number;
            /** Reports */
            reports: number;
        };
        /** PendingCreatorPage */
        PendingCreatorPage: {
            /** Items */
            items: components["schemas"]["PendingCreator"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PendingBrandPage */
        PendingBrandPage: {
            /** Items */
            items: components["schemas"]["PendingBrand"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ChangedSocialProfilePage */
        ChangedSocialProfilePage: {
            /** Items */
            items: components["schemas"]["ChangedSocialProfile"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ReportPage */
        ReportPage: {
            /** Items */
            items: components["schemas"]["ReportView"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SuspendedAccountQuery */
        SuspendedAccountQuery: {
            /**
             * Cursor
             * @default null
             */
            cursor: string | null;
            /**
             * Limit
             * @default 20
             */
            limit: number;
            /**
             * Search
             * @description A name or email address.
             * @default
             */
            search: string;
        };
        /** SuspendedAccountPage */
        SuspendedAccountPage: {
            /** Items */
            items: components["schemas"]["SuspendedAccount"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** DecisionPage */
        DecisionPage: {
            /** Items */
            items: components["schemas"]["DecisionView"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SeenVersionQuery */
        SeenVersionQuery: {
            /**
             * Changedat
             * @description The queue item's changedAt. A social profile changed later is not decided.
             * @default null
             */
            changedAt: string | null;
        };
        /** ReviewerNoteInput */
        ReviewerNoteInput: {
            /** Note */
            note: string;
        };
        /** ReportInput */
        ReportInput: {
            targetType: components["schemas"]["ReportTarget"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            reason: components["schemas"]["ReportReason"];
            /**
             * Comment
             * @default
             */
            comment: string;
        };
        /** ReportReceipt */
        ReportReceipt: {
            reportedAccount: components["schemas"]["AccountSummary"];
            /** Canblock */
            canBlock: boolean;
        };
        /** BlockPage */
        BlockPage: {
            /** Items */
            items: components["schemas"]["BlockView"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** BlockPreview */
        BlockPreview: {
            /** Collaborations */
            collaborations: components["schemas"]["AffectedCollaboration"][];
            /** Totalcount */
            totalCount: number;
            account: components["schemas"]["AccountSummary"];
            /** Isblocked */
            isBlocked: boolean;
        };
        /** NotificationPage */
        NotificationPage: {
            /** Items */
            items: components["schemas"]["NotificationView"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** UnreadNotificationCount */
        UnreadNotificationCount: {
            /** Count */
            count: number;
        };
        /** TripInput */
        TripInput: {
            /** City */
            city: string;
            country: components["schemas"]["CountryCode"];
            /**
             * Lat
             * @default null
             */
            lat: number | null;
            /**
             * Lng
             * @default null
             */
            lng: number | null;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /**
             * Notes
             * @default null
             */
            notes: string | null;
        };
        /**
         * TripView
         * @description Only its creator sees this. `destination` is the text that filters Discover to the trip.
         */
        TripView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** City */
            city: string;
            /** Country */
            country: string;
            /** Destination */
            destination: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /** Notes */
            notes: string | null;
            state: components["schemas"]["TripState"];
        };
        /** UploadView */
        UploadView: {
            /** Storagekey */
            storageKey: string;
            kind: components["schemas"]["UploadKind"];
            /** Name */
            name: string;
            /** Mime */
            mime: string;
            /** Bytes */
            bytes: number;
            /** Width */
            width: number | null;
            /** Height */
            height: number | null;
            /** Signedurl */
            signedUrl: string;
            /** Thumbnailurl */
            thumbnailUrl: string | null;
        };
        /** FileQuery */
        FileQuery: {
            /** Expires */
            expires: number;
            /** Signature */
            signature: string;
            /**
             * Variant
             * @default original
             * @enum {string}
             */
            variant: "original" | "thumbnail";
        };
        /** LegalSection */
        LegalSection: {
            /** Heading */
            heading: string;
            /**
             * Text
             * @default
             */
            text: string;
            /**
             * Items
             * @default []
             */
            items: string[];
        };
        /**
         * AccountStatus
         * @enum {string}
         */
        AccountStatus: "pending" | "approved" | "rejected" | "suspended";
        /**
         * BrandProfileView
         * @description A brand as its owner and reviewers see it.
         */
        BrandProfileView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Owneruserid
             * Format: uuid
             */
            ownerUserId: string;
            /** Name */
            name: string;
            type: components["schemas"]["BrandType"];
            /** City */
            city: string;
            /** Country */
            country: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Description */
            description: string;
            /** @default null */
            logo: components["schemas"]["Image"] | null;
        };
        /**
         * BrandType
         * @enum {string}
         */
        BrandType: "hotel" | "restaurant" | "tour_operator" | "travel_brand";
        /** CreatorProfileView */
        CreatorProfileView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /** Bio */
            bio: string;
            /** Homecountry */
            homeCountry: string;
            avatar: components["schemas"]["Image"] | null;
            /** Socialprofiles */
            socialProfiles: components["schemas"]["SocialProfileView"][];
        };
        /** Image */
        Image: {
            /** Storagekey */
            storageKey: string;
            /** Url */
            url: string;
            /** Thumbnailurl */
            thumbnailUrl: string;
        };
        /**
         * Platform
         * @enum {string}
         */
        Platform: "instagram" | "tiktok" | "youtube";
        /**
         * Role
         * @enum {string}
         */
        Role: "creator" | "brand" | "reviewer";
        /** SocialProfileView */
        SocialProfileView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            platform: components["schemas"]["Platform"];
            /** Handle */
            handle: string;
            /** Url */
            url: string;
            /** Followers */
            followers: number;
            /** Verifiedat */
            verifiedAt: string | null;
        };
        /**
         * Theme
         * @enum {string}
         */
        Theme: "system" | "light" | "dark";
        /** @enum {string} */
        CountryCode: "AD" | "AE" | "AF" | "AG" | "AI" | "AL" | "AM" | "AO" | "AQ" | "AR" | "AS" | "AT" | "AU" | "AW" | "AX" | "AZ" | "BA" | "BB" | "BD" | "BE" | "BF" | "BG" | "BH" | "BI" | "BJ" | "BL" | "BM" | "BN" | "BO" | "BQ" | "BR" | "BS" | "BT" | "BV" | "BW" | "BY" | "BZ" | "CA" | "CC" | "CD" | "CF" | "CG" | "CH" | "CI" | "CK" | "CL" | "CM" | "CN" | "CO" | "CR" | "CU" | "CV" | "CW" | "CX" | "CY" | "CZ" | "DE" | "DJ" | "DK" | "DM" | "DO" | "DZ" | "EC" | "EE" | "EG" | "EH" | "ER" | "ES" | "ET" | "FI" | "FJ" | "FK" | "FM" | "FO" | "FR" | "GA" | "GB" | "GD" | "GE" | "GF" | "GG" | "GH" | "GI" | "GL" | "GM" | "GN" | "GP" | "GQ" | "GR" | "GS" | "GT" | "GU" | "GW" | "GY" | "HK" | "HM" | "HN" | "HR" | "HT" | "HU" | "ID" | "IE" | "IL" | "IM" | "IN" | "IO" | "IQ" | "IR" | "IS" | "IT" | "JE" | "JM" | "JO" | "JP" | "KE" | "KG" | "KH" | "KI" | "KM" | "KN" | "KP" | "KR" | "KW" | "KY" | "KZ" | "LA" | "LB" | "LC" | "LI" | "LK" | "LR" | "LS" | "LT" | "LU" | "LV" | "LY" | "MA" | "MC" | "MD" | "ME" | "MF" | "MG" | "MH" | "MK" | "ML" | "MM" | "MN" | "MO" | "MP" | "MQ" | "MR" | "MS" | "MT" | "MU" | "MV" | "MW" | "MX" | "MY" | "MZ" | "NA" | "NC" | "NE" | "NF" | "NG" | "NI" | "NL" | "NO" | "NP" | "NR" | "NU" | "NZ" | "OM" | "PA" | "PE" | "PF" | "PG" | "PH" | "PK" | "PL" | "PM" | "PN" | "PR" | "PS" | "PT" | "PW" | "PY" | "QA" | "RE" | "RO" | "RS" | "RU" | "RW" | "SA" | "SB" | "SC" | "SD" | "SE" | "SG" | "SH" | "SI" | "SJ" | "SK" | "SL" | "SM" | "SN" | "SO" | "SR" | "SS" | "ST" | "SV" | "SX" | "SY" | "SZ" | "TC" | "TD" | "TF" | "TG" | "TH" | "TJ" | "TK" | "TL" | "TM" | "TN" | "TO" | "TR" | "TT" | "TV" | "TW" | "TZ" | "UA" | "UG" | "UM" | "US" | "UY" | "UZ" | "VA" | "VC" | "VE" | "VG" | "VI" | "VN" | "VU" | "WF" | "WS" | "XK" | "YE" | "YT" | "ZA" | "ZM" | "ZW";
        /** SocialProfileInput */
        SocialProfileInput: {
            platform: components["schemas"]["Platform"];
            /**
             * Handle
             * @description A handle or profile link.
             */
            handle: string;
            /**
             * Url
             * @description Derived from the handle when empty.
             * @default null
             */
            url: string | null;
            /** Followers */
            followers: number;
        };
        /** AffectedCollaboration */
        AffectedCollaboration: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Otherpartyname */
            otherPartyName: string;
            state: components["schemas"]["CollaborationState"];
        };
        /**
         * CollaborationState
         * @enum {string}
         */
        CollaborationState: "applied" | "requested" | "declined" | "withdrawn" | "accepted" | "briefed" | "in_revision" | "approved" | "content_posted" | "completed" | "cancelled";
        /**
         * ContentFormat
         * @enum {string}
         */
        ContentFormat: "post" | "reel" | "story" | "video" | "short";
        /** DeliverableInput */
        DeliverableInput: {
            platform: components["schemas"]["Platform"];
            format: components["schemas"]["ContentFormat"];
            /** Count */
            count: number;
        };
        /**
         * Service
         * @enum {string}
         */
        Service: "stay" | "dining" | "experience";
        /**
         * UsageRights
         * @enum {string}
         */
        UsageRights: "none" | "organic" | "paid";
        /**
         * CampaignState
         * @enum {string}
         */
        CampaignState: "draft" | "open" | "closed";
        /** DeliverableView */
        DeliverableView: {
            platform: components["schemas"]["Platform"];
            format: components["schemas"]["ContentFormat"];
            /** Count */
            count: number;
        };
        /** AttachmentView */
        AttachmentView: {
            kind: components["schemas"]["UploadKind"];
            /** Storagekey */
            storageKey: string;
            /** Name */
            name: string;
            /** Mime */
            mime: string;
            /** Bytes */
            bytes: number;
            /** Width */
            width: number | null;
            /** Height */
            height: number | null;
            /** Url */
            url: string;
            /** Thumbnailurl */
            thumbnailUrl: string | null;
        };
        /** MessageView */
        MessageView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Senderuserid
             * Format: uuid
             */
            senderUserId: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /** Sequencenumber */
            sequenceNumber: number;
            /** Text */
            text: string;
            attachment: components["schemas"]["AttachmentView"] | null;
            /** Isattachmentremoved */
            isAttachmentRemoved: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * PeerView
         * @description The other participant. Only a brand has brandType and city.
         */
        PeerView: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Name */
            name: string;
            image: components["schemas"]["Image"] | null;
            /** Isdeleted */
            isDeleted: boolean;
            brandType: components["schemas"]["BrandType"] | null;
            /** City */
            city: string | null;
            /** Country */
            country: string | null;
        };
        /** PinnedCollaboration */
        PinnedCollaboration: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            state: components["schemas"]["CollaborationState"];
            cover: components["schemas"]["Image"] | null;
        };
        /**
         * SendRestriction
         * @enum {string}
         */
        SendRestriction: "blocked_by_you" | "unavailable" | "deleted";
        /**
         * UploadKind
         * @enum {string}
         */
        UploadKind: "image" | "file";
        /** ConversationSummary */
        ConversationSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Creatorid
             * Format: uuid
             */
            creatorId: string;
            /**
             * Brandid
             * Format: uuid
             */
            brandId: string;
            /** Collaborationid */
            collaborationId: string | null;
            /** Chatchannelid */
            chatChannelId: string;
            peer: components["schemas"]["PeerView"];
            lastMessage: components["schemas"]["MessageView"] | null;
            /** Lastmessageat */
            lastMessageAt: string | null;
            /** Unreadcount */
            unreadCount: number;
            /** Peerlastreadsequencenumber */
            peerLastReadSequenceNumber: number;
        };
        /**
         * BrandSummary
         * @description A deleted brand has the name DELETED_ACCOUNT_NAME and an empty city and country.
         */
        BrandSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Owneruserid
             * Format: uuid
             */
            ownerUserId: string;
            /** Name */
            name: string;
            type: components["schemas"]["BrandType"];
            /** City */
            city: string;
            /** Country */
            country: string;
            logo: components["schemas"]["Image"] | null;
            /** Isdeleted */
            isDeleted: boolean;
        };
        /**
         * BriefDefaults
         * @description The campaign's values, which prefill version 1.
         */
        BriefDefaults: {
            /** Dos */
            dos: string[];
            /** Donts */
            donts: string[];
            /** Hashtags */
            hashtags: string[];
        };
        /**
         * BriefVersionKind
         * @enum {string}
         */
        BriefVersionKind: "brief" | "reply" | "change_request";
        /** BriefVersionView */
        BriefVersionView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            kind: components["schemas"]["BriefVersionKind"];
            /**
             * Authoruserid
             * Format: uuid
             */
            authorUserId: string;
            /** Dos */
            dos: string[];
            /** Donts */
            donts: string[];
            /** Hashtags */
            hashtags: string[];
            /** Deadline */
            deadline: string | null;
            /** Travelstart */
            travelStart: string | null;
            /** Travelend */
            travelEnd: string | null;
            /** Contentplan */
            contentPlan: string | null;
            /** Comment */
            comment: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * CampaignTerms
         * @description What is exchanged. An application or request stores a snapshot of it.
         */
        CampaignTerms: {
            /** Offer */
            offer: string;
            /** Services */
            services: components["schemas"]["Service"][];
            /** Platforms */
            platforms: components["schemas"]["Platform"][];
            /** Deliverables */
            deliverables: components["schemas"]["DeliverableView"][];
            /** Guestcount */
            guestCount: number | null;
            /** Excludedcosts */
            excludedCosts: string | null;
            usageRights: components["schemas"]["UsageRights"] | null;
        };
        /**
         * CollaborationAction
         * @enum {string}
         */
        CollaborationAction: "accept" | "decline" | "withdraw" | "issue_brief" | "reply" | "request_changes" | "approve" | "post_content" | "complete" | "cancel";
        /** CollaborationCampaign */
        CollaborationCampaign: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            cover: components["schemas"]["Image"] | null;
            /** Services */
            services: components["schemas"]["Service"][];
            /** Destinationcity */
            destinationCity: string | null;
            /** Country */
            country: string | null;
            state: components["schemas"]["CampaignState"];
        };
        /**
         * CollaborationOrigin
         * @enum {string}
         */
        CollaborationOrigin: "application" | "request";
        /** CreatorSummary */
        CreatorSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            avatar: components["schemas"]["Image"] | null;
            /** Isdeleted */
            isDeleted: boolean;
        };
        /** TimelineEntry */
        TimelineEntry: {
            /** Id */
            id: number;
            action: components["schemas"]["CollaborationAction"] | null;
            state: components["schemas"]["CollaborationState"];
            /**
             * Actoruserid
             * Format: uuid
             */
            actorUserId: string;
            /** Reason */
            reason: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ApplicantCampaign */
        ApplicantCampaign: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            cover: components["schemas"]["Image"] | null;
            /** Services */
            services: components["schemas"]["Service"][];
            /** Destinationcity */
            destinationCity: string | null;
            /** Country */
            country: string | null;
            state: components["schemas"]["CampaignState"];
            /** Slots */
            slots: number;
            /** Slotsused */
            slotsUsed: number;
            /** Applicantcount */
            applicantCount: number;
            /** Acceptrestriction */
            acceptRestriction: string | null;
        };
        /** Applicant */
        Applicant: {
            /**
             * Id
             * Format: uuid
             * @description The collaboration's id.
             */
            id: string;
            creator: components["schemas"]["CreatorSummary"];
            /** Homecountry */
            homeCountry: string;
            /** Socialprofiles */
            socialProfiles: components["schemas"]["SocialProfileView"][];
            /** Completedcount */
            completedCount: number;
            /** Message */
            message: string;
            /** Proposedstart */
            proposedStart: string | null;
            /** Proposedend */
            proposedEnd: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * CollaborationSegment
         * @enum {string}
         */
        CollaborationSegment: "applications" | "requests" | "active" | "done";
        /** CollaborationSummary */
        CollaborationSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            origin: components["schemas"]["CollaborationOrigin"];
            state: components["schemas"]["CollaborationState"];
            /** @description The side that acts next; null in a final state. */
            turn: components["schemas"]["Role"] | null;
            /**
             * Deadline
             * @description Null unless the content is still due.
             */
            deadline: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            campaign: components["schemas"]["CollaborationCampaign"];
            brand: components["schemas"]["BrandSummary"];
            creator: components["schemas"]["CreatorSummary"];
        };
        /** SegmentCount */
        SegmentCount: {
            segment: components["schemas"]["CollaborationSegment"];
            /** Count */
            count: number;
            /** Ownturncount */
            ownTurnCount: number;
        };
        /**
         * CampaignSort
         * @enum {string}
         */
        CampaignSort: "newest" | "starting_soonest" | "ending_soonest";
        /** CampaignCard */
        CampaignCard: {
            /** Issaved */
            isSaved: boolean;
            /** Ineligibilityreasons */
            ineligibilityReasons: components["schemas"]["IneligibilityReason"][];
            collaboration: components["schemas"]["CurrentCollaboration"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Offer */
            offer: string;
            /** Services */
            services: components["schemas"]["Service"][];
            /** Platforms */
            platforms: components["schemas"]["Platform"][];
            /** Destinationcity */
            destinationCity: string;
            /** Country */
            country: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /** Slots */
            slots: number;
            /** Slotsused */
            slotsUsed: number;
            /** Minfollowers */
            minFollowers: number;
            state: components["schemas"]["CampaignState"];
            cover: components["schemas"]["Image"] | null;
            brand: components["schemas"]["BrandSummary"];
        };
        /** CurrentCollaboration */
        CurrentCollaboration: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            state: components["schemas"]["CollaborationState"];
            origin: components["schemas"]["CollaborationOrigin"];
        };
        /**
         * IneligibilityCode
         * @enum {string}
         */
        IneligibilityCode: "unavailable" | "already_collaborating" | "campaign_full" | "campaign_closed" | "campaign_ended" | "platform_missing" | "too_few_followers";
        /** IneligibilityReason */
        IneligibilityReason: {
            code: components["schemas"]["IneligibilityCode"];
            /** Message */
            message: string;
        };
        /** RouteStop */
        RouteStop: {
            trip: components["schemas"]["TripView"];
            /** Campaigns */
            campaigns: components["schemas"]["CampaignCard"][];
        };
        /**
         * TripState
         * @enum {string}
         */
        TripState: "planned" | "past";
        /**
         * DestinationSuggestion
         * @description `label` is the destination filter that finds these campaigns. A country has no city.
         */
        DestinationSuggestion: {
            /** Count */
            count: number;
            /** Isexact */
            isExact: boolean;
            /** Label */
            label: string;
            /** City */
            city: string | null;
            /** Country */
            country: string;
        };
        /**
         * OwnCampaign
         * @description applicant_count counts the applications that await a decision.
         */
        OwnCampaign: {
            /** Offer */
            offer: string;
            /** Services */
            services: components["schemas"]["Service"][];
            /** Platforms */
            platforms: components["schemas"]["Platform"][];
            /** Deliverables */
            deliverables: components["schemas"]["DeliverableView"][];
            /** Guestcount */
            guestCount: number | null;
            /** Excludedcosts */
            excludedCosts: string | null;
            usageRights: components["schemas"]["UsageRights"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Brandid
             * Format: uuid
             */
            brandId: string;
            /** Title */
            title: string;
            /** Destinationcity */
            destinationCity: string | null;
            /** Country */
            country: string | null;
            /** Dos */
            dos: string[];
            /** Donts */
            donts: string[];
            /** Hashtags */
            hashtags: string[];
            /** Minfollowers */
            minFollowers: number;
            /** Startdate */
            startDate: string | null;
            /** Enddate */
            endDate: string | null;
            /** Slots */
            slots: number;
            /** Slotsused */
            slotsUsed: number;
            cover: components["schemas"]["Image"] | null;
            state: components["schemas"]["CampaignState"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Applicantcount */
            applicantCount: number;
        };
        /** CampaignPreview */
        CampaignPreview: {
            cover: components["schemas"]["Image"] | null;
            /** Services */
            services: components["schemas"]["Service"][];
        };
        /** TripWithMatches */
        TripWithMatches: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** City */
            city: string;
            /** Country */
            country: string;
            /** Destination */
            destination: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /** Notes */
            notes: string | null;
            state: components["schemas"]["TripState"];
            /** Matchcount */
            matchCount: number;
            /** Ismatchcountexact */
            isMatchCountExact: boolean;
            /** Matchpreviews */
            matchPreviews: components["schemas"]["CampaignPreview"][];
        };
        /**
         * MatchReason
         * @enum {string}
         */
        MatchReason: "same_city" | "nearby" | "same_country" | "same_city_name";
        /**
         * Traveller
         * @description A planned trip as a brand sees it, without coordinates. `id` is the trip's.
         */
        Traveller: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            creator: components["schemas"]["CreatorSummary"];
            /** Socialprofiles */
            socialProfiles: components["schemas"]["SocialProfileView"][];
            /** Completedcount */
            completedCount: number;
            /** City */
            city: string;
            /** Country */
            country: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /** Notes */
            notes: string | null;
            matchReason: components["schemas"]["MatchReason"];
            /** Livecollaborationid */
            liveCollaborationId: string | null;
        };
        /** PendingCreator */
        PendingCreator: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Email */
            email: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Lastrejectionnote */
            lastRejectionNote: string | null;
            profile: components["schemas"]["CreatorProfileView"];
            /**
             * Changedat
             * Format: date-time
             */
            changedAt: string;
        };
        /** PendingBrand */
        PendingBrand: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Email */
            email: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Lastrejectionnote */
            lastRejectionNote: string | null;
            brand: components["schemas"]["BrandProfileView"];
        };
        /**
         * AccountSummary
         * @description A creator or brand, identified by its user.
         */
        AccountSummary: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            role: components["schemas"]["Role"] | null;
            /** Name */
            name: string;
            image: components["schemas"]["Image"] | null;
            /** Brandid */
            brandId: string | null;
            /** Isdeleted */
            isDeleted: boolean;
        };
        /**
         * ChangedSocialProfile
         * @description The previous values are null for a profile that has never been verified.
         */
        ChangedSocialProfile: {
            account: components["schemas"]["AccountSummary"];
            socialProfile: components["schemas"]["SocialProfileView"];
            /** Previoushandle */
            previousHandle: string | null;
            /** Previousfollowers */
            previousFollowers: number | null;
            /**
             * Changedat
             * Format: date-time
             */
            changedAt: string;
        };
        /**
         * ReportReason
         * @enum {string}
         */
        ReportReason: "scam" | "misleading" | "harassment" | "inappropriate" | "spam" | "other";
        /**
         * ReportTarget
         * @enum {string}
         */
        ReportTarget: "campaign" | "brand" | "creator" | "message";
        /** ReportView */
        ReportView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            targetType: components["schemas"]["ReportTarget"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            reason: components["schemas"]["ReportReason"];
            /** Comment */
            comment: string;
            /** Contenttext */
            contentText: string;
            contentFile: components["schemas"]["UploadView"] | null;
            reporter: components["schemas"]["AccountSummary"];
            reportedAccount: components["schemas"]["AccountSummary"];
            /**
             * Reportcount
             * @description All reports about the account, this one included.
             */
            reportCount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** SuspendedAccount */
        SuspendedAccount: {
            account: components["schemas"]["AccountSummary"];
            /** Email */
            email: string | null;
            /** Note */
            note: string | null;
            /**
             * Suspendedat
             * Format: date-time
             */
            suspendedAt: string;
        };
        /**
         * DecisionType
         * @enum {string}
         */
        DecisionType: "approved" | "rejected" | "social_profile_verified" | "social_profile_declined" | "report_dismissed" | "suspended" | "reinstated";
        /** DecisionView */
        DecisionView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["DecisionType"];
            /** Note */
            note: string | null;
            account: components["schemas"]["AccountSummary"];
            /** Revieweremail */
            reviewerEmail: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** BlockView */
        BlockView: {
            account: components["schemas"]["AccountSummary"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * NotificationTarget
         * @description The kind of record that ref_id identifies.
         * @enum {string}
         */
        NotificationTarget: "conversation" | "collaboration" | "account";
        /**
         * NotificationType
         * @enum {string}
         */
        NotificationType: "new_brief" | "message" | "decision" | "request";
        /** NotificationView */
        NotificationView: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["NotificationType"];
            targetType: components["schemas"]["NotificationTarget"];
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Read */
            read: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** @description Values that the server enforces and clients quote in their text. */
        ProductRules: unknown;
        /** ConversationEventInput */
        ConversationEventInput: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
        };
        /** AttachmentInput */
        AttachmentInput: {
            /** Storagekey */
            storageKey: string;
        };
        /**
         * MessageInput
         * @description Needs text, an attachment or both.
         */
        MessageInput: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Text
             * @default
             */
            text: string;
            /** @default null */
            attachment: components["schemas"]["AttachmentInput"] | null;
        };
        /** ReadInput */
        ReadInput: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /** Sequencenumber */
            sequenceNumber: number;
        };
        /** MessageAckEvent */
        MessageAckEvent: {
            /**
             * Clientid
             * Format: uuid
             */
            clientId: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            message: components["schemas"]["MessageView"];
        };
        /** ReadEvent */
        ReadEvent: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Readeruserid
             * Format: uuid
             */
            readerUserId: string;
            /** Sequencenumber */
            sequenceNumber: number;
        };
        /** TypingEvent */
        TypingEvent: {
            /**
             * Conversationid
             * Format: uuid
             */
            conversationId: string;
            /**
             * Typinguserid
             * Format: uuid
             */
            typingUserId: string;
        };
        UploadInput: {
            /** Format: binary */
            file: string;
            name?: string;
        };
    };
    responses: {
        /** @description A refusal or a temporary failure. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ErrorView"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    createUpload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getFile: {
        parameters: {
            query: {
                expires: number;
                signature: string;
                variant?: "original" | "thumbnail";
            };
            header?: never;
            path: {
                storage_key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": unknown;
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    countUnreadNotifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadNotificationCount"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    markAllNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    markNotificationRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notification_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    searchCampaigns: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                destination?: string;
                services?: components["schemas"]["Service"][];
                platforms?: components["schemas"]["Platform"][];
                startDate?: string | null;
                endDate?: string | null;
                onlyQualified?: boolean;
                sort?: components["schemas"]["CampaignSort"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignSearchPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    createCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CampaignInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    updateCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CampaignInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    deleteCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    publishCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    closeCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    reopenCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listTrips: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                state?: components["schemas"]["TripState"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    createTrip: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TripInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getTrip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                trip_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    updateTrip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                trip_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TripInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TripView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    deleteTrip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                trip_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    applyToCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApplicationInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    sendRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CollaborationRequestInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listApplicantCampaigns: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApplicantCampaignPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listApplicants: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApplicantPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listCollaborations: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                segment: components["schemas"]["CollaborationSegment"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    countCollaborations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SegmentCounts"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getCollaboration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    acceptCollaboration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    declineCollaboration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    withdrawApplication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    issueBrief: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BriefInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    replyToBrief: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BriefReplyInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    requestChanges: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangeRequestInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    approveReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LatestEntryInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    postContent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PostedContentInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    completeCollaboration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    cancelCollaboration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                collaboration_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CancellationInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollaborationDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listConversations: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    startConversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConversationInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    countUnreadMessages: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadMessageCount"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getConversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listMessages: {
        parameters: {
            query?: {
                before?: number | null;
                after?: number | null;
                limit?: number;
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HistoryPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listAttachments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                kind?: components["schemas"]["UploadKind"] | null;
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    countCampaigns: {
        parameters: {
            query?: {
                destination?: string;
                services?: components["schemas"]["Service"][];
                platforms?: components["schemas"]["Platform"][];
                startDate?: string | null;
                endDate?: string | null;
                onlyQualified?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignCount"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listRouteCampaigns: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RouteView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    suggestDestinations: {
        parameters: {
            query?: {
                text?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DestinationSuggestions"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getBrand: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                brand_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BrandDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listBrandCampaigns: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                brand_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignCardPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getCreator: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                creator_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatorDetail"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listOwnCampaigns: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                state?: components["schemas"]["CampaignState"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnCampaignPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listTravellers: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                startDate?: string | null;
                endDate?: string | null;
                platforms?: components["schemas"]["Platform"][];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TravellerPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listSavedCampaigns: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CampaignCardPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    saveCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    unsaveCampaign: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                campaign_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listSavedBrands: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BrandPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    saveBrand: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                brand_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    unsaveBrand: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                brand_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportReceipt"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listBlocks: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getBlockPreview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockPreview"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    blockAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    unblockAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    countQueueItems: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewCounts"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listPendingCreators: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PendingCreatorPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listPendingBrands: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PendingBrandPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listChangedSocialProfiles: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangedSocialProfilePage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listOpenReports: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listSuspendedAccounts: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description A name or email address. */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SuspendedAccountPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    listDecisions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DecisionPage"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    approveAccount: {
        parameters: {
            query?: {
                /** @description The queue item's changedAt. A social profile changed later is not decided. */
                changedAt?: string | null;
            };
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    rejectAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewerNoteInput"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    suspendAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewerNoteInput"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    reinstateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    verifySocialProfile: {
        parameters: {
            query?: {
                /** @description The queue item's changedAt. A social profile changed later is not decided. */
                changedAt?: string | null;
            };
            header?: never;
            path: {
                social_profile_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    declineSocialProfile: {
        parameters: {
            query?: {
                /** @description The queue item's changedAt. A social profile changed later is not decided. */
                changedAt?: string | null;
            };
            header?: never;
            path: {
                social_profile_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewerNoteInput"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    dismissReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    suspendReportedAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewerNoteInput"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    updateCreatorProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreatorProfileInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    updateBrand: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BrandInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    resubmitAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountView"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getDeletionPreview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionPreview"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
    getLegalDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document: "terms" | "privacy" | "support";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LegalDocument"];
                };
            };
            503: components["responses"]["Error"];
            "4XX": components["responses"]["Error"];
        };
    };
}
