// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Pull Changes
         * @description Returns what changed since the cursor `since`, or everything without one.
         */
        get: operations["pull_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mutations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Push Mutations
         * @description Applies the mutations in order, each in its own transaction and at most once.
         */
        post: operations["push_mutations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Replies 200 while the database answers, and 503 otherwise.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Sign In Email
         * @description Sends a link and a code. The reply is the same whether or not the address has an account.
         */
        post: operations["request_sign_in_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Email
         * @description Exchanges the code or the link's token for a session, creating the account if needed.
         */
        post: operations["verify_email"];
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
        post?: never;
        /** Sign Out */
        delete: operations["sign_out"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign Out Everywhere */
        delete: operations["sign_out_everywhere"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Providers
         * @description Lists the providers that this server is configured for.
         */
        get: operations["list_providers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/oauth": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign In With Provider
         * @description Exchanges a provider's code for a session, creating the account if needed.
         */
        post: operations["sign_in_with_provider"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/oauth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Provider Email
         * @description Finishes a sign-in to which `POST /auth/oauth` replied `email_code_required`.
         */
        post: operations["verify_provider_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export Own Account
         * @description Returns every record that the user can read.
         */
        get: operations["export_own_account"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Delete Own Account
         * @description Deletes the account in one transaction, and then revokes its Apple token.
         */
        post: operations["delete_own_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Invite
         * @description The reply is the same whether or not `email` has an account.
         */
        post: operations["create_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Invite
         * @description Describes the circle of a code without consuming it. Refuses as a redemption would.
         */
        post: operations["preview_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{invite_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Invite */
        delete: operations["revoke_invite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/circles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Circle */
        post: operations["create_circle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/circles/{circle_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Circle */
        delete: operations["delete_circle"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/circles/{circle_id}/owner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Transfer Circle Ownership */
        put: operations["transfer_circle_ownership"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/circles/{circle_id}/members/{person_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove Circle Member
         * @description Leaves the circle when `person_id` is the caller's. An absent member is not an error.
         */
        delete: operations["remove_circle_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Redeem Invite */
        post: operations["redeem_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit Receipt */
        post: operations["submit_receipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar-sources/{source_id}/confirmations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Confirm Import
         * @description Records a successful fetch whose occurrences equal the last upload.
         */
        post: operations["confirm_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar-sources/{source_id}/failures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Record Import Failure
         * @description Marks the source with the cause of a failed fetch. Its events stay.
         */
        post: operations["record_import_failure"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar-sources/{source_id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Upload Events
         * @description Replaces the source's events inside `window`. Refuses a stale `importVersion`.
         */
        put: operations["upload_events"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assists": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Get Allowance
         * @description Returns this month's allowance, and uses none of it.
         */
        post: operations["get_allowance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assists/checklist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Draft Checklist
         * @description Uses one assist on success. A repeated key returns the first draft, and uses none.
         */
        post: operations["draft_checklist"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/holidays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Holidays
         * @description Returns the holidays of the 365 days that start with `today`.
         */
        get: operations["list_holidays"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/legs/{leg_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Answer Leg
         * @description Claims, releases or declines a leg, or retracts a decline. The first claim wins.
         */
        patch: operations["answer_leg"];
        trace?: never;
    };
    "/legs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Answer Legs
         * @description Gives one answer to several legs. It is refused only if it applies to none of them.
         */
        patch: operations["answer_legs"];
        trace?: never;
    };
    "/legs/{leg_id}/riders/{person_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Leg Rider */
        put: operations["set_leg_rider"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/legs/{leg_id}/nudges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Nudge Candidate */
        post: operations["nudge_candidate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/carpool-series/{series_id}/share-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Share Out Series
         * @description Asks each driver once for all of their legs. The caller's own legs are claimed.
         */
        post: operations["share_out_series"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Guest Link
         * @description Returns the same link until it is revoked.
         */
        post: operations["create_guest_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest-links/{link_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Guest Link */
        delete: operations["revoke_guest_link"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ride-feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Ride Feed
         * @description Returns the same URL until it is revoked.
         */
        post: operations["create_ride_feed"];
        /** Revoke Ride Feed */
        delete: operations["revoke_ride_feed"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountExport */
        AccountExport: {
            /**
             * Formatversion
             * @default 1
             * @constant
             */
            formatVersion?: 1;
            /**
             * Exportedat
             * Format: date-time
             */
            exportedAt: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Provideridentities */
            providerIdentities: components["schemas"]["ExportedIdentity"][];
            /**
             * Records
             * @description By entity name, the rows that `GET /sync` returns without a cursor.
             */
            records: {
                [key: string]: {
                    [key: string]: unknown;
                }[];
            };
        };
        /** Allowance */
        Allowance: {
            /** Used */
            used: number;
            /**
             * Limit
             * @description Null for an entitled user, who has no limit.
             */
            limit: number | null;
            /**
             * Resetson
             * Format: date
             */
            resetsOn: string;
        };
        /** AnswerLegRequest */
        AnswerLegRequest: {
            action: components["schemas"]["LegAction"];
            /**
             * Departat
             * @description The departure that the user saw. A claim must match it.
             */
            departAt?: string | null;
        };
        /** AnswerLegsRequest */
        AnswerLegsRequest: {
            action: components["schemas"]["LegAction"];
            /** Legs */
            legs: components["schemas"]["SeenLeg"][];
        };
        /**
         * BillingPeriod
         * @enum {string}
         */
        BillingPeriod: "month" | "year";
        /** CalendarConnectionRow */
        CalendarConnectionRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Url */
            url: string | null;
            /** Installationid */
            installationId: string | null;
            /** Devicecalendarid */
            deviceCalendarId: string | null;
            /** Devicecalendartitle */
            deviceCalendarTitle: string | null;
            /** Deviceaccountname */
            deviceAccountName: string | null;
            /** Feeddigest */
            feedDigest: string | null;
            /** Occurrencedigest */
            occurrenceDigest: string | null;
        };
        /** CalendarSourceRow */
        CalendarSourceRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            type: components["schemas"]["SourceType"];
            /** Label */
            label: string;
            /** Color */
            color: string;
            icon: components["schemas"]["SourceIcon"];
            /** Personids */
            personIds: string[];
            status: components["schemas"]["SourceStatus"];
            errorCause: components["schemas"]["SourceErrorCause"] | null;
            /** Lastsyncat */
            lastSyncAt: string | null;
            /** Importversion */
            importVersion: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** CareShuttleRow */
        CareShuttleRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Legid
             * Format: uuid
             */
            legId: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Candidateids */
            candidateIds: string[];
            /** Title */
            title: string;
            /**
             * Appointmentat
             * Format: date-time
             */
            appointmentAt: string;
            /**
             * Pickupat
             * Format: date-time
             */
            pickupAt: string;
            /** Pickuptext */
            pickupText: string;
            /** Iscancelled */
            isCancelled: boolean;
        };
        /**
         * CarpoolDirection
         * @enum {string}
         */
        CarpoolDirection: "to" | "from" | "both";
        /**
         * CarpoolKind
         * @enum {string}
         */
        CarpoolKind: "carpool" | "shuttle";
        /** CarpoolRow */
        CarpoolRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            kind: components["schemas"]["CarpoolKind"];
            /**
             * Organizerid
             * Format: uuid
             */
            organizerId: string;
            /** Seriesid */
            seriesId: string | null;
            /** Eventid */
            eventId: string | null;
            /** Title */
            title: string;
            /**
             * Startat
             * Format: date-time
             */
            startAt: string;
            /**
             * Endat
             * Format: date-time
             */
            endAt: string;
            /** Allday */
            allDay: boolean;
            /** Location */
            location: string | null;
            /** Timezone */
            timeZone: string;
            direction: components["schemas"]["CarpoolDirection"];
            /** Riderids */
            riderIds: string[];
            /** Candidateids */
            candidateIds: string[];
            /** Iscancelled */
            isCancelled: boolean;
            /** Iseventcancelled */
            isEventCancelled: boolean;
        };
        /** CarpoolSeriesRow */
        CarpoolSeriesRow: {
            direction: components["schemas"]["CarpoolDirection"];
            /** Riderids */
            riderIds: string[];
            /** Candidateids */
            candidateIds: string[];
            /** Tooffsetminutes */
            toOffsetMinutes: number;
            /** Fromoffsetminutes */
            fromOffsetMinutes: number;
            /** Topickuptext */
            toPickupText: string;
            /** Frompickuptext */
            fromPickupText: string;
            /** Endsat */
            endsAt: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Organizerid
             * Format: uuid
             */
            organizerId: string;
            /** Title */
            title: string;
        };
        /** ChecklistItemRow */
        ChecklistItemRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Checklistid
             * Format: uuid
             */
            checklistId: string;
            /** Text */
            text: string;
            /** Position */
            position: number;
            /** Assigneeid */
            assigneeId: string | null;
            /** Dueat */
            dueAt: string | null;
            /** Snoozeduntil */
            snoozedUntil: string | null;
            /** Done */
            done: boolean;
            /** Doneat */
            doneAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ChecklistRow */
        ChecklistRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Title */
            title: string;
            /** Eventid */
            eventId: string | null;
            /** Holidaykey */
            holidayKey: string | null;
            /** Startdate */
            startDate: string | null;
            /** Enddate */
            endDate: string | null;
            source: components["schemas"]["ChecklistSource"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * ChecklistSource
         * @enum {string}
         */
        ChecklistSource: "ai" | "template" | "manual";
        /** CircleMemberRow */
        CircleMemberRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /** Userid */
            userId: string | null;
            /** Guardianid */
            guardianId: string | null;
            /** Name */
            name: string;
            kind: components["schemas"]["MemberKind"];
            role: components["schemas"]["MemberRole"];
            color: components["schemas"]["MemberColor"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** CircleRow */
        CircleRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Name */
            name: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Ishousehold */
            isHousehold: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * ConnectionFields
         * @description An ICS source has only `url`; a device source has every other field.
         */
        ConnectionFields: {
            /** Url */
            url?: string | null;
            /** Installationid */
            installationId?: string | null;
            /** Devicecalendarid */
            deviceCalendarId?: string | null;
            /** Devicecalendartitle */
            deviceCalendarTitle?: string | null;
            /** Deviceaccountname */
            deviceAccountName?: string | null;
        };
        /** CreateCalendarSourceMutation */
        CreateCalendarSourceMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "calendarSource";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["NewSourceFields"];
        };
        /** CreateCareShuttleMutation */
        CreateCareShuttleMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "careShuttle";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["NewShuttleFields"];
        };
        /** CreateCarpoolMutation */
        CreateCarpoolMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "carpool";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["NewCarpool"];
        };
        /** CreateChecklistItemMutation */
        CreateChecklistItemMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "checklistItem";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["NewChecklistItem"];
        };
        /** CreateChecklistMutation */
        CreateChecklistMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "checklist";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["NewChecklist"];
        };
        /** CreateCircleMemberMutation */
        CreateCircleMemberMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "circleMember";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["TrackedPersonValues"];
        };
        /** CreateCircleRequest */
        CreateCircleRequest: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Memberid
             * Format: uuid
             */
            memberId: string;
            /** Name */
            name: string;
            /** Ishousehold */
            isHousehold: boolean;
        };
        /** CreateEventMutation */
        CreateEventMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "event";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["NewEventFields"];
        };
        /** CreateGuestLinkRequest */
        CreateGuestLinkRequest: {
            /**
             * Carpoolid
             * Format: uuid
             */
            carpoolId: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
        };
        /** CreateHiddenSourceMutation */
        CreateHiddenSourceMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "hiddenSource";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["HiddenSourceFields"];
        };
        /** CreateInviteRequest */
        CreateInviteRequest: {
            /**
             * Circleid
             * Format: uuid
             */
            circleId: string;
            /** Email */
            email?: string | null;
        };
        /** CreateMedicationRefillMutation */
        CreateMedicationRefillMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "medicationRefill";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["RefillFields"];
        };
        /** CreateOverlapDismissalMutation */
        CreateOverlapDismissalMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "overlapDismissal";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["OverlapDismissalFields"];
        };
        /** CreateTaskMutation */
        CreateTaskMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "task";
            /**
             * Action
             * @constant
             */
            action: "create";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["TaskFields"];
        };
        /** DeleteAccountRequest */
        DeleteAccountRequest: {
            /**
             * Newownerids
             * @description By circle id, the new owner of each owned circle that has other account holders. Null deletes the circle.
             */
            newOwnerIds: {
                [key: string]: string | null;
            };
        };
        /** DeleteCalendarSourceMutation */
        DeleteCalendarSourceMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "calendarSource";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteCareShuttleMutation */
        DeleteCareShuttleMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "careShuttle";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteCarpoolMutation */
        DeleteCarpoolMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "carpool";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteCarpoolSeriesMutation */
        DeleteCarpoolSeriesMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "carpoolSeries";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteChecklistItemMutation */
        DeleteChecklistItemMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "checklistItem";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteChecklistMutation */
        DeleteChecklistMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "checklist";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteCircleMemberMutation */
        DeleteCircleMemberMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "circleMember";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteEventMutation */
        DeleteEventMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "event";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteHiddenSourceMutation */
        DeleteHiddenSourceMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "hiddenSource";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteMedicationRefillMutation */
        DeleteMedicationRefillMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "medicationRefill";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteOverlapDismissalMutation */
        DeleteOverlapDismissalMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "overlapDismissal";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DeleteTaskMutation */
        DeleteTaskMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "task";
            /**
             * Action
             * @constant
             */
            action: "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["EmptyValues"];
        };
        /** DraftItem */
        DraftItem: {
            /** Text */
            text: string;
            /** Daysbefore */
            daysBefore: number;
        };
        /** DraftReply */
        DraftReply: {
            source: components["schemas"]["ChecklistSource"];
            /** Items */
            items: components["schemas"]["DraftItem"][];
            allowance: components["schemas"]["Allowance"];
        };
        /**
         * DraftRequest
         * @description Everything that a generator learns about the occasion.
         */
        DraftRequest: {
            /** Startdate */
            startDate?: string | null;
            /**
             * Enddate
             * @description Inclusive.
             */
            endDate?: string | null;
            /** Title */
            title: string;
            /**
             * Location
             * @default
             */
            location?: string;
            /**
             * Note
             * @default
             */
            note?: string;
        };
        /**
         * EmailCodeReply
         * @description The provider does not vouch for `email`, so a code was sent to it.
         */
        EmailCodeReply: {
            /**
             * Status
             * @constant
             */
            status: "email_code_required";
            /** Email */
            email: string;
            /** Ticket */
            ticket: string;
        };
        /** EmptyValues */
        EmptyValues: Record<string, never>;
        /** ErrorBody */
        ErrorBody: {
            /** Code */
            code: string;
            /** Detail */
            detail: string;
            /** Message */
            message: string;
            /** Field */
            field?: string | null;
        };
        /** EventRow */
        EventRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Sourceid
             * Format: uuid
             */
            sourceId: string;
            /** Serieskey */
            seriesKey: string;
            /** Originalstart */
            originalStart: string | null;
            /** Title */
            title: string;
            /** Location */
            location: string | null;
            /** Allday */
            allDay: boolean;
            /** Startat */
            startAt: string | null;
            /** Endat */
            endAt: string | null;
            /** Startdate */
            startDate: string | null;
            /** Enddate */
            endDate: string | null;
            /** Personids */
            personIds: string[] | null;
        };
        /** ExportedIdentity */
        ExportedIdentity: {
            provider: components["schemas"]["ProviderName"];
            /** Subject */
            subject: string;
        };
        /** GuestLinkReply */
        GuestLinkReply: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Url */
            url: string;
        };
        /** GuestLinkRow */
        GuestLinkRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Groupid
             * Format: uuid
             * @description The id of a series, or of a carpool without one.
             */
            groupId: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /** Hasemail */
            hasEmail: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** HealthReply */
        HealthReply: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** HiddenSourceFields */
        HiddenSourceFields: {
            /**
             * Sourceid
             * Format: uuid
             */
            sourceId: string;
        };
        /** HiddenSourceRow */
        HiddenSourceRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Sourceid
             * Format: uuid
             */
            sourceId: string;
        };
        /** Holiday */
        Holiday: {
            /** Key */
            key: string;
            /** Name */
            name: string;
            /**
             * Date
             * Format: date
             */
            date: string;
        };
        /** ImportConfirmation */
        ImportConfirmation: {
            /** Importversion */
            importVersion: number;
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            /** Feeddigest */
            feedDigest?: string | null;
        };
        /** ImportFailure */
        ImportFailure: {
            /** Importversion */
            importVersion: number;
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            cause: components["schemas"]["SourceErrorCause"];
        };
        /** ImportUpload */
        ImportUpload: {
            /** Importversion */
            importVersion: number;
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            /** Feeddigest */
            feedDigest?: string | null;
            /** Occurrencedigest */
            occurrenceDigest?: string | null;
            window: components["schemas"]["ImportWindow"];
            /** Occurrences */
            occurrences: components["schemas"]["UploadedOccurrence"][];
        };
        /**
         * ImportWindow
         * @description One range, as instants for timed events and as the phone's dates for all-day events.
         */
        ImportWindow: {
            /**
             * Startat
             * Format: date-time
             */
            startAt: string;
            /**
             * Endat
             * Format: date-time
             */
            endAt: string;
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
        };
        /** InviteCodeRequest */
        InviteCodeRequest: {
            /** Code */
            code: string;
        };
        /** InvitePreview */
        InvitePreview: {
            /** Circlename */
            circleName: string;
            /** Invitername */
            inviterName: string;
            /** Ishousehold */
            isHousehold: boolean;
            /** Membercount */
            memberCount: number;
        };
        /** InviteRow */
        InviteRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Code */
            code: string;
            /** Email */
            email: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Usedby */
            usedBy: string | null;
            /** Revokedat */
            revokedAt: string | null;
        };
        /**
         * LegAction
         * @enum {string}
         */
        LegAction: "claim" | "release" | "decline" | "retract";
        /** LegAssignment */
        LegAssignment: {
            /**
             * Legid
             * Format: uuid
             */
            legId: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
        };
        /**
         * LegDirection
         * @enum {string}
         */
        LegDirection: "to" | "from";
        /**
         * LegResponse
         * @enum {string}
         */
        LegResponse: "unanswered" | "accepted" | "declined";
        /** LegRow */
        LegRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Carpoolid
             * Format: uuid
             */
            carpoolId: string;
            direction: components["schemas"]["LegDirection"];
            /**
             * Departat
             * Format: date-time
             */
            departAt: string;
            /** Pickuptext */
            pickupText: string;
            /** Riderids */
            riderIds: string[];
            status: components["schemas"]["LegStatus"];
            /** Driverid */
            driverId: string | null;
            /** Confirmedat */
            confirmedAt: string | null;
            /** Candidateids */
            candidateIds: string[];
            /**
             * Responses
             * @description By person id.
             */
            responses: {
                [key: string]: components["schemas"]["LegResponse"];
            };
            /** Requesteddriverid */
            requestedDriverId: string | null;
            /**
             * Nudgetimes
             * @description By person id.
             */
            nudgeTimes: {
                [key: string]: string;
            };
        };
        /**
         * LegStatus
         * @enum {string}
         */
        LegStatus: "open" | "claimed" | "confirmed" | "declined" | "done" | "cancelled";
        /** MedicationRefillRow */
        MedicationRefillRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /** Assigneeid */
            assigneeId: string | null;
            /** Name */
            name: string;
            /** Pharmacynote */
            pharmacyNote: string;
            /** Supplydays */
            supplyDays: number;
            /** Leaddays */
            leadDays: number;
            /**
             * Lastfilledat
             * Format: date
             */
            lastFilledAt: string;
            /** Orderedat */
            orderedAt: string | null;
            /** Snoozeduntil */
            snoozedUntil: string | null;
        };
        /**
         * MemberColor
         * @enum {string}
         */
        MemberColor: "green" | "blue" | "pink" | "yellow" | "purple" | "orange";
        /**
         * MemberKind
         * @enum {string}
         */
        MemberKind: "account" | "tracked";
        /**
         * MemberRole
         * @enum {string}
         */
        MemberRole: "owner" | "member";
        /** Mutation */
        Mutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Entity */
            entity: string;
            /**
             * Action
             * @enum {string}
             */
            action: "create" | "update" | "delete";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            /** Values */
            values: {
                [key: string]: unknown;
            };
        };
        /** MutationOutcome */
        MutationOutcome: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Statuscode
             * @description 200, or the 4xx status of this mutation’s refusal.
             */
            statusCode: number;
            error: components["schemas"]["ErrorBody"] | null;
        };
        /** MutationsReply */
        MutationsReply: {
            /** Results */
            results: components["schemas"]["MutationOutcome"][];
        };
        /** MutationsRequest */
        MutationsRequest: {
            /** Mutations */
            mutations: (components["schemas"]["UpdateUserMutation"] | components["schemas"]["UpdateReceivedInviteMutation"] | components["schemas"]["UpdateCircleMutation"] | components["schemas"]["CreateCircleMemberMutation"] | components["schemas"]["UpdateCircleMemberMutation"] | components["schemas"]["DeleteCircleMemberMutation"] | components["schemas"]["CreateCalendarSourceMutation"] | components["schemas"]["UpdateCalendarSourceMutation"] | components["schemas"]["DeleteCalendarSourceMutation"] | components["schemas"]["UpdateCalendarConnectionMutation"] | components["schemas"]["CreateHiddenSourceMutation"] | components["schemas"]["DeleteHiddenSourceMutation"] | components["schemas"]["CreateOverlapDismissalMutation"] | components["schemas"]["DeleteOverlapDismissalMutation"] | components["schemas"]["CreateEventMutation"] | components["schemas"]["UpdateEventMutation"] | components["schemas"]["DeleteEventMutation"] | components["schemas"]["CreateTaskMutation"] | components["schemas"]["UpdateTaskMutation"] | components["schemas"]["DeleteTaskMutation"] | components["schemas"]["CreateChecklistMutation"] | components["schemas"]["UpdateChecklistMutation"] | components["schemas"]["DeleteChecklistMutation"] | components["schemas"]["CreateChecklistItemMutation"] | components["schemas"]["UpdateChecklistItemMutation"] | components["schemas"]["DeleteChecklistItemMutation"] | components["schemas"]["CreateCarpoolMutation"] | components["schemas"]["UpdateCarpoolMutation"] | components["schemas"]["DeleteCarpoolMutation"] | components["schemas"]["UpdateLegMutation"] | components["schemas"]["UpdateCarpoolSeriesMutation"] | components["schemas"]["DeleteCarpoolSeriesMutation"] | components["schemas"]["CreateMedicationRefillMutation"] | components["schemas"]["UpdateMedicationRefillMutation"] | components["schemas"]["DeleteMedicationRefillMutation"] | components["schemas"]["CreateCareShuttleMutation"] | components["schemas"]["UpdateCareShuttleMutation"] | components["schemas"]["DeleteCareShuttleMutation"])[];
        };
        /** NewCarpool */
        NewCarpool: {
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Eventid
             * Format: uuid
             */
            eventId: string;
            /**
             * Seriesid
             * @description A new id, to cover the later occurrences too.
             */
            seriesId: string | null;
            /** Riderids */
            riderIds: string[];
            /** Candidateids */
            candidateIds: string[];
            /** Legs */
            legs: components["schemas"]["NewLeg"][];
        };
        /** NewChecklist */
        NewChecklist: {
            /** Startdate */
            startDate?: string | null;
            /**
             * Enddate
             * @description Inclusive.
             */
            endDate?: string | null;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Title */
            title: string;
            /** Eventid */
            eventId?: string | null;
            /** Holidaykey */
            holidayKey?: string | null;
            /** @default manual */
            source?: components["schemas"]["ChecklistSource"];
        };
        /** NewChecklistItem */
        NewChecklistItem: {
            /**
             * Checklistid
             * Format: uuid
             */
            checklistId: string;
            /** Text */
            text: string;
            /** Position */
            position: number;
            /** Assigneeid */
            assigneeId?: string | null;
            /** Dueat */
            dueAt?: string | null;
        };
        /** NewEventFields */
        NewEventFields: {
            /** Allday */
            allDay: boolean;
            /** Startat */
            startAt?: string | null;
            /** Endat */
            endAt?: string | null;
            /** Startdate */
            startDate?: string | null;
            /** Enddate */
            endDate?: string | null;
            /**
             * Sourceid
             * Format: uuid
             */
            sourceId: string;
            /** Title */
            title: string;
            /** Location */
            location?: string | null;
            /** Personids */
            personIds?: string[] | null;
            /** Serieskey */
            seriesKey: string;
            /** Originalstart */
            originalStart?: string | null;
        };
        /** NewLeg */
        NewLeg: {
            /**
             * Departat
             * Format: date-time
             */
            departAt: string;
            /** Pickuptext */
            pickupText: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            direction: components["schemas"]["LegDirection"];
        };
        /** NewShuttleFields */
        NewShuttleFields: {
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /** Candidateids */
            candidateIds: string[];
            /** Title */
            title: string;
            /**
             * Appointmentat
             * Format: date-time
             */
            appointmentAt: string;
            /**
             * Pickupat
             * Format: date-time
             */
            pickupAt: string;
            /** Pickuptext */
            pickupText: string;
            /**
             * Iscancelled
             * @default false
             */
            isCancelled?: boolean;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Legid
             * Format: uuid
             */
            legId: string;
        };
        /** NewSourceFields */
        NewSourceFields: {
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Label */
            label: string;
            /** Color */
            color: string;
            icon: components["schemas"]["SourceIcon"];
            /** Personids */
            personIds: string[];
            type: components["schemas"]["SourceType"];
            connection?: components["schemas"]["ConnectionFields"] | null;
        };
        /**
         * NudgeActions
         * @description The buttons on the notification.
         * @enum {string}
         */
        NudgeActions: "none" | "done_or_snooze" | "drive";
        /** NudgeCandidateRequest */
        NudgeCandidateRequest: {
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
        };
        /** NudgeRow */
        NudgeRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            targetType: components["schemas"]["TargetType"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            /** Kind */
            kind: string;
            /** Attempt */
            attempt: number;
            /**
             * Fireat
             * Format: date-time
             */
            fireAt: string;
            /** Expiresat */
            expiresAt: string | null;
            status: components["schemas"]["NudgeStatus"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            actions: components["schemas"]["NudgeActions"];
        };
        /**
         * NudgeStatus
         * @enum {string}
         */
        NudgeStatus: "scheduled" | "sent";
        /** OAuthRequest */
        OAuthRequest: {
            provider: components["schemas"]["ProviderName"];
            /** Code */
            code: string;
            /**
             * Noncesecret
             * @description The string whose hexadecimal SHA-256 was the request's nonce.
             */
            nonceSecret: string;
            /** Codeverifier */
            codeVerifier?: string | null;
            /**
             * Name
             * @description The name that Apple's callback relayed.
             */
            name?: string | null;
        };
        /** OAuthVerifyRequest */
        OAuthVerifyRequest: {
            /** Ticket */
            ticket: string;
            /**
             * Secret
             * @description The 6-digit code.
             */
            secret: string;
        };
        /** OverlapDismissalFields */
        OverlapDismissalFields: {
            /** Key */
            key: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** OverlapDismissalRow */
        OverlapDismissalRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Key */
            key: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** PartialCarpoolFields */
        PartialCarpoolFields: {
            direction?: components["schemas"]["CarpoolDirection"];
            /** Riderids */
            riderIds?: string[];
            /** Candidateids */
            candidateIds?: string[];
            /** Iscancelled */
            isCancelled?: boolean;
        };
        /** PartialChecklistFields */
        PartialChecklistFields: {
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId?: string;
            /** Title */
            title?: string;
        };
        /** PartialChecklistItemFields */
        PartialChecklistItemFields: {
            /** Text */
            text?: string;
            /** Assigneeid */
            assigneeId?: string | null;
            /** Dueat */
            dueAt?: string | null;
            /** Snoozeduntil */
            snoozedUntil?: string | null;
            /** Done */
            done?: boolean;
        };
        /** PartialCircleFields */
        PartialCircleFields: {
            /** Name */
            name?: string;
            /** Ishousehold */
            isHousehold?: boolean;
        };
        /** PartialCircleMemberFields */
        PartialCircleMemberFields: {
            /** Name */
            name?: string;
            color?: components["schemas"]["MemberColor"];
            /**
             * Guardianid
             * Format: uuid
             */
            guardianId?: string;
        };
        /** PartialConnectionFields */
        PartialConnectionFields: {
            /** Url */
            url?: string | null;
            /** Installationid */
            installationId?: string | null;
            /** Devicecalendarid */
            deviceCalendarId?: string | null;
            /** Devicecalendartitle */
            deviceCalendarTitle?: string | null;
            /** Deviceaccountname */
            deviceAccountName?: string | null;
        };
        /** PartialEditableSourceFields */
        PartialEditableSourceFields: {
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId?: string;
            /** Label */
            label?: string;
            /** Color */
            color?: string;
            icon?: components["schemas"]["SourceIcon"];
            /** Personids */
            personIds?: string[];
            /**
             * Status
             * @enum {string}
             */
            status?: "ok" | "paused";
        };
        /** PartialEventFields */
        PartialEventFields: {
            /** Allday */
            allDay?: boolean;
            /** Startat */
            startAt?: string | null;
            /** Endat */
            endAt?: string | null;
            /** Startdate */
            startDate?: string | null;
            /** Enddate */
            endDate?: string | null;
            /**
             * Sourceid
             * Format: uuid
             */
            sourceId?: string;
            /** Title */
            title?: string;
            /** Location */
            location?: string | null;
            /** Personids */
            personIds?: string[] | null;
        };
        /** PartialLegFields */
        PartialLegFields: {
            /**
             * Departat
             * Format: date-time
             */
            departAt?: string;
            /** Pickuptext */
            pickupText?: string;
        };
        /** PartialProfileFields */
        PartialProfileFields: {
            /** Displayname */
            displayName?: string;
            /** Timezone */
            timeZone?: string;
            /** Locale */
            locale?: string;
            /** Uses24Hourclock */
            uses24HourClock?: boolean;
            /** Isonboarded */
            isOnboarded?: boolean;
            tone?: components["schemas"]["Tone"];
            /** Quietstart */
            quietStart?: string;
            /** Quietend */
            quietEnd?: string;
            /** Rideemailsenabled */
            rideEmailsEnabled?: boolean;
        };
        /** PartialReceivedInviteFields */
        PartialReceivedInviteFields: {
            status?: components["schemas"]["ReceivedInviteStatus"];
        };
        /** PartialRefillFields */
        PartialRefillFields: {
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId?: string;
            /**
             * Personid
             * Format: uuid
             */
            personId?: string;
            /** Assigneeid */
            assigneeId?: string | null;
            /** Name */
            name?: string;
            /** Pharmacynote */
            pharmacyNote?: string;
            /** Supplydays */
            supplyDays?: number;
            /** Leaddays */
            leadDays?: number;
            /**
             * Lastfilledat
             * Format: date
             */
            lastFilledAt?: string;
            /** Orderedat */
            orderedAt?: string | null;
            /** Snoozeduntil */
            snoozedUntil?: string | null;
        };
        /** PartialSeriesFields */
        PartialSeriesFields: {
            direction?: components["schemas"]["CarpoolDirection"];
            /** Riderids */
            riderIds?: string[];
            /** Candidateids */
            candidateIds?: string[];
            /** Tooffsetminutes */
            toOffsetMinutes?: number;
            /** Fromoffsetminutes */
            fromOffsetMinutes?: number;
            /** Topickuptext */
            toPickupText?: string;
            /** Frompickuptext */
            fromPickupText?: string;
            /** Endsat */
            endsAt?: string | null;
        };
        /** PartialShuttleFields */
        PartialShuttleFields: {
            /**
             * Patientid
             * Format: uuid
             */
            patientId?: string;
            /** Candidateids */
            candidateIds?: string[];
            /** Title */
            title?: string;
            /**
             * Appointmentat
             * Format: date-time
             */
            appointmentAt?: string;
            /**
             * Pickupat
             * Format: date-time
             */
            pickupAt?: string;
            /** Pickuptext */
            pickupText?: string;
            /** Iscancelled */
            isCancelled?: boolean;
        };
        /** PartialTaskFields */
        PartialTaskFields: {
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId?: string;
            /** Title */
            title?: string;
            /** Assigneeid */
            assigneeId?: string | null;
            /** Dueat */
            dueAt?: string | null;
            /** Snoozeduntil */
            snoozedUntil?: string | null;
            /** Doneat */
            doneAt?: string | null;
            /** Intervaldays */
            intervalDays?: number | null;
            /** Repeatsmonthly */
            repeatsMonthly?: boolean;
            repeatBasis?: components["schemas"]["RepeatBasis"];
            /** Repeatanchorat */
            repeatAnchorAt?: string | null;
            /** Lastdoneat */
            lastDoneAt?: string | null;
            /** Skippedat */
            skippedAt?: string | null;
            /** Fitness */
            fitness?: boolean;
        };
        /**
         * Plan
         * @enum {string}
         */
        Plan: "solo" | "household" | "founders";
        /**
         * ProviderConfig
         * @description What the app needs to build a provider's authorization request.
         */
        ProviderConfig: {
            name: components["schemas"]["ProviderName"];
            /** Authorizationurl */
            authorizationUrl: string;
            /** Clientid */
            clientId: string;
            /** Redirecturi */
            redirectUri: string;
            /**
             * Returnurl
             * @description The app's URL, to which `redirectUri` relays the result.
             */
            returnUrl: string;
            /** Scopes */
            scopes: string[];
            /** Usespkce */
            usesPkce: boolean;
            /** Parameters */
            parameters: {
                [key: string]: string;
            };
        };
        /**
         * ProviderName
         * @enum {string}
         */
        ProviderName: "apple" | "google";
        /** ReceiptRequest */
        ReceiptRequest: {
            /** Receipt */
            receipt: string;
        };
        /** ReceivedInviteRow */
        ReceivedInviteRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Circleid
             * Format: uuid
             */
            circleId: string;
            /** Code */
            code: string;
            /** Circlename */
            circleName: string;
            /** Invitername */
            inviterName: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            status: components["schemas"]["ReceivedInviteStatus"];
        };
        /**
         * ReceivedInviteStatus
         * @enum {string}
         */
        ReceivedInviteStatus: "waiting" | "postponed" | "declined";
        /** RedeemInviteReply */
        RedeemInviteReply: {
            /**
             * Circleid
             * Format: uuid
             */
            circleId: string;
            /** Circlename */
            circleName: string;
        };
        /** RefillFields */
        RefillFields: {
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /** Assigneeid */
            assigneeId?: string | null;
            /** Name */
            name: string;
            /**
             * Pharmacynote
             * @default
             */
            pharmacyNote?: string;
            /** Supplydays */
            supplyDays: number;
            /** Leaddays */
            leadDays: number;
            /**
             * Lastfilledat
             * Format: date
             */
            lastFilledAt: string;
            /** Orderedat */
            orderedAt?: string | null;
            /** Snoozeduntil */
            snoozedUntil?: string | null;
        };
        /** Removal */
        Removal: {
            /** Entity */
            entity: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /**
         * RepeatBasis
         * @description What the next due date of a recurring task counts from.
         * @enum {string}
         */
        RepeatBasis: "completion" | "schedule";
        /** RideFeedReply */
        RideFeedReply: {
            /** Url */
            url: string;
        };
        /** RideFeedRow */
        RideFeedRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** SeenLeg */
        SeenLeg: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Departat */
            departAt?: string | null;
        };
        /** SessionReply */
        SessionReply: {
            /** Token */
            token: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /** SetRiderRequest */
        SetRiderRequest: {
            /** Isriding */
            isRiding: boolean;
        };
        /** ShareOutRequest */
        ShareOutRequest: {
            /** Assignments */
            assignments: components["schemas"]["LegAssignment"][];
        };
        /** SignInEmailRequest */
        SignInEmailRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** SignedInReply */
        SignedInReply: {
            /** Token */
            token: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * Status
             * @constant
             */
            status: "signed_in";
        };
        /**
         * SourceErrorCause
         * @enum {string}
         */
        SourceErrorCause: "invalid_link" | "timeout" | "unreachable" | "access_denied" | "not_found" | "client_error" | "server_error" | "too_large" | "body_too_large" | "empty_body" | "html_page" | "not_a_calendar" | "truncated" | "too_many_occurrences" | "user_occurrence_limit" | "permission_revoked" | "calendar_missing" | "unknown";
        /**
         * SourceIcon
         * @enum {string}
         */
        SourceIcon: "calendar" | "school" | "sports" | "home" | "work" | "phone";
        /**
         * SourceStatus
         * @enum {string}
         */
        SourceStatus: "ok" | "error" | "paused";
        /**
         * SourceType
         * @enum {string}
         */
        SourceType: "device" | "ics" | "manual";
        /** SubscriptionRow */
        SubscriptionRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            source: components["schemas"]["SubscriptionSource"];
            plan: components["schemas"]["Plan"];
            billingPeriod: components["schemas"]["BillingPeriod"] | null;
            /** Displayprice */
            displayPrice: string | null;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Willrenew */
            willRenew: boolean;
        };
        /**
         * SubscriptionSource
         * @enum {string}
         */
        SubscriptionSource: "store" | "grant";
        /** SyncReply */
        SyncReply: {
            /** Cursor */
            cursor: string;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
            /**
             * Scopeids
             * @description Every readable scope. Drop the rows of any other.
             */
            scopeIds: string[];
            /**
             * Snapshotscopeids
             * @description Scopes sent whole. Replace their rows.
             */
            snapshotScopeIds: string[];
            /**
             * Removals
             * @description Apply these before `rows`.
             */
            removals: components["schemas"]["Removal"][];
            rows: components["schemas"]["SyncRows"];
        };
        /** SyncRows */
        SyncRows: {
            /** User */
            user?: components["schemas"]["UserRow"][];
            /** Invite */
            invite?: components["schemas"]["InviteRow"][];
            /** Receivedinvite */
            receivedInvite?: components["schemas"]["ReceivedInviteRow"][];
            /** Circle */
            circle?: components["schemas"]["CircleRow"][];
            /** Circlemember */
            circleMember?: components["schemas"]["CircleMemberRow"][];
            /** Subscription */
            subscription?: components["schemas"]["SubscriptionRow"][];
            /** Nudge */
            nudge?: components["schemas"]["NudgeRow"][];
            /** Calendarsource */
            calendarSource?: components["schemas"]["CalendarSourceRow"][];
            /** Calendarconnection */
            calendarConnection?: components["schemas"]["CalendarConnectionRow"][];
            /** Hiddensource */
            hiddenSource?: components["schemas"]["HiddenSourceRow"][];
            /** Overlapdismissal */
            overlapDismissal?: components["schemas"]["OverlapDismissalRow"][];
            /** Event */
            event?: components["schemas"]["EventRow"][];
            /** Task */
            task?: components["schemas"]["TaskRow"][];
            /** Checklist */
            checklist?: components["schemas"]["ChecklistRow"][];
            /** Checklistitem */
            checklistItem?: components["schemas"]["ChecklistItemRow"][];
            /** Carpool */
            carpool?: components["schemas"]["CarpoolRow"][];
            /** Leg */
            leg?: components["schemas"]["LegRow"][];
            /** Carpoolseries */
            carpoolSeries?: components["schemas"]["CarpoolSeriesRow"][];
            /** Guestlink */
            guestLink?: components["schemas"]["GuestLinkRow"][];
            /** Ridefeed */
            rideFeed?: components["schemas"]["RideFeedRow"][];
            /** Medicationrefill */
            medicationRefill?: components["schemas"]["MedicationRefillRow"][];
            /** Careshuttle */
            careShuttle?: components["schemas"]["CareShuttleRow"][];
        };
        /**
         * TargetType
         * @enum {string}
         */
        TargetType: "task" | "item" | "leg" | "refill";
        /** TaskFields */
        TaskFields: {
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Title */
            title: string;
            /** Assigneeid */
            assigneeId?: string | null;
            /** Dueat */
            dueAt?: string | null;
            /** Snoozeduntil */
            snoozedUntil?: string | null;
            /** Doneat */
            doneAt?: string | null;
            /** Intervaldays */
            intervalDays?: number | null;
            /**
             * Repeatsmonthly
             * @default false
             */
            repeatsMonthly?: boolean;
            /** @default completion */
            repeatBasis?: components["schemas"]["RepeatBasis"];
            /** Repeatanchorat */
            repeatAnchorAt?: string | null;
            /** Lastdoneat */
            lastDoneAt?: string | null;
            /** Skippedat */
            skippedAt?: string | null;
            /**
             * Fitness
             * @default false
             */
            fitness?: boolean;
        };
        /** TaskRow */
        TaskRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Title */
            title: string;
            /** Assigneeid */
            assigneeId: string | null;
            /** Dueat */
            dueAt: string | null;
            /** Snoozeduntil */
            snoozedUntil: string | null;
            /** Doneat */
            doneAt: string | null;
            /** Intervaldays */
            intervalDays: number | null;
            /** Repeatsmonthly */
            repeatsMonthly: boolean;
            repeatBasis: components["schemas"]["RepeatBasis"];
            /** Repeatanchorat */
            repeatAnchorAt: string | null;
            /** Lastdoneat */
            lastDoneAt: string | null;
            /** Skippedat */
            skippedAt: string | null;
            /** Fitness */
            fitness: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * Tone
         * @enum {string}
         */
        Tone: "gentle" | "firm";
        /** TrackedPersonValues */
        TrackedPersonValues: {
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /** Name */
            name: string;
            color: components["schemas"]["MemberColor"];
        };
        /** TransferOwnershipRequest */
        TransferOwnershipRequest: {
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
        };
        /** UpdateCalendarConnectionMutation */
        UpdateCalendarConnectionMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "calendarConnection";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialConnectionFields"];
        };
        /** UpdateCalendarSourceMutation */
        UpdateCalendarSourceMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "calendarSource";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialEditableSourceFields"];
        };
        /** UpdateCareShuttleMutation */
        UpdateCareShuttleMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "careShuttle";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialShuttleFields"];
        };
        /** UpdateCarpoolMutation */
        UpdateCarpoolMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "carpool";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialCarpoolFields"];
        };
        /** UpdateCarpoolSeriesMutation */
        UpdateCarpoolSeriesMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "carpoolSeries";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialSeriesFields"];
        };
        /** UpdateChecklistItemMutation */
        UpdateChecklistItemMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "checklistItem";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialChecklistItemFields"];
        };
        /** UpdateChecklistMutation */
        UpdateChecklistMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "checklist";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialChecklistFields"];
        };
        /** UpdateCircleMemberMutation */
        UpdateCircleMemberMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "circleMember";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialCircleMemberFields"];
        };
        /** UpdateCircleMutation */
        UpdateCircleMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "circle";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialCircleFields"];
        };
        /** UpdateEventMutation */
        UpdateEventMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "event";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialEventFields"];
        };
        /** UpdateLegMutation */
        UpdateLegMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "leg";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialLegFields"];
        };
        /** UpdateMedicationRefillMutation */
        UpdateMedicationRefillMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "medicationRefill";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialRefillFields"];
        };
        /** UpdateReceivedInviteMutation */
        UpdateReceivedInviteMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "receivedInvite";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialReceivedInviteFields"];
        };
        /** UpdateTaskMutation */
        UpdateTaskMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "task";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialTaskFields"];
        };
        /** UpdateUserMutation */
        UpdateUserMutation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Entity
             * @constant
             */
            entity: "user";
            /**
             * Action
             * @constant
             */
            action: "update";
            /**
             * Rowid
             * Format: uuid
             */
            rowId: string;
            /**
             * Editedat
             * Format: date-time
             */
            editedAt: string;
            values: components["schemas"]["PartialProfileFields"];
        };
        /**
         * UploadedOccurrence
         * @description Long text is truncated, because the user cannot correct someone else's feed.
         */
        UploadedOccurrence: {
            /** Allday */
            allDay: boolean;
            /** Startat */
            startAt?: string | null;
            /** Endat */
            endAt?: string | null;
            /** Startdate */
            startDate?: string | null;
            /** Enddate */
            endDate?: string | null;
            /** Serieskey */
            seriesKey: string;
            /** Originalstart */
            originalStart?: string | null;
            /** Title */
            title: string;
            /** Location */
            location?: string | null;
        };
        /** UserRow */
        UserRow: {
            /** Displayname */
            displayName: string;
            /** Timezone */
            timeZone: string;
            /** Locale */
            locale: string;
            /** Uses24Hourclock */
            uses24HourClock: boolean;
            /** Isonboarded */
            isOnboarded: boolean;
            tone: components["schemas"]["Tone"];
            /** Quietstart */
            quietStart: string;
            /** Quietend */
            quietEnd: string;
            /** Rideemailsenabled */
            rideEmailsEnabled: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Email */
            email: string;
            plan: components["schemas"]["Plan"];
            /** Planrenewsat */
            planRenewsAt: string | null;
            /** Entitleduntil */
            entitledUntil: string | null;
            /** Seatcircleid */
            seatCircleId: string | null;
            /** Aiassistsused */
            aiAssistsUsed: number;
            /** Aiperiodstart */
            aiPeriodStart: string | null;
        };
        /** VerifyRequest */
        VerifyRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /**
             * Secret
             * @description The 6-digit code, or the link's token.
             */
            secret: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    pull_changes: {
        parameters: {
            query?: {
                since?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    push_mutations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MutationsRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MutationsReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    request_sign_in_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInEmailRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verify_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_out_everywhere: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_providers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProviderConfig"][];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_in_with_provider: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OAuthRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedInReply"] | components["schemas"]["EmailCodeReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verify_provider_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OAuthVerifyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedInReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    export_own_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExport"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_own_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeleteAccountRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateInviteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteRow"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    preview_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitePreview"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revoke_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invite_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_circle: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateCircleRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_circle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                circle_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    transfer_circle_ownership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                circle_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TransferOwnershipRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    remove_circle_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                circle_id: string;
                person_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    redeem_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RedeemInviteReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    submit_receipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReceiptRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    confirm_import: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                source_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    record_import_failure: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                source_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportFailure"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    upload_events: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                source_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportUpload"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_allowance: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Allowance"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    draft_checklist: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DraftRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DraftReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_holidays: {
        parameters: {
            query: {
                /** @description ISO 3166-1 alpha-2. */
                region: string;
                today: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Holiday"][];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    answer_leg: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path: {
                leg_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnswerLegRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    answer_legs: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnswerLegsRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    set_leg_rider: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path: {
                leg_id: string;
                person_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SetRiderRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    nudge_candidate: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path: {
                leg_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NudgeCandidateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    share_out_series: {
        parameters: {
            query?: never;
            header: {
                "Idempotency-Key": string;
            };
            path: {
                series_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShareOutRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_guest_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateGuestLinkRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestLinkReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revoke_guest_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                link_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_ride_feed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RideFeedReply"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revoke_ride_feed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
