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
    "/ping": {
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
        /**
         * Answer Ping
         * @description Replies without touching the database.
         */
        head: operations["answer_ping"];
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
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * BillingPeriod
         * @enum {string}
         */
        BillingPeriod: "month" | "year";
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
        /** HealthReply */
        HealthReply: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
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
            mutations: (components["schemas"]["UpdateUserMutation"] | components["schemas"]["CreateTaskMutation"] | components["schemas"]["UpdateTaskMutation"] | components["schemas"]["DeleteTaskMutation"] | components["schemas"]["CreateMedicationRefillMutation"] | components["schemas"]["UpdateMedicationRefillMutation"] | components["schemas"]["DeleteMedicationRefillMutation"])[];
        };
        /**
         * NudgeActions
         * @description The buttons on the notification.
         * @enum {string}
         */
        NudgeActions: "none" | "done_or_snooze" | "drive";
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
        /** ReceiptRequest */
        ReceiptRequest: {
            /** Receipt */
            receipt: string;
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
        /** SignInEmailRequest */
        SignInEmailRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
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
            /** Circle */
            circle?: components["schemas"]["CircleRow"][];
            /** Circlemember */
            circleMember?: components["schemas"]["CircleMemberRow"][];
            /** Subscription */
            subscription?: components["schemas"]["SubscriptionRow"][];
            /** Nudge */
            nudge?: components["schemas"]["NudgeRow"][];
            /** Task */
            task?: components["schemas"]["TaskRow"][];
            /** Medicationrefill */
            medicationRefill?: components["schemas"]["MedicationRefillRow"][];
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
    answer_ping: {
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
}
