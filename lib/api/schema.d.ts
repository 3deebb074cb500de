// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/admin/mosques": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Mosques at which the caller has a role. The scopes `pending` and `all` are for operators. */
        get: operations["listManagedMosques"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Revokes the bearer token and the push token that was registered with it. */
        post: operations["signOut"];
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
        post: operations["verifySignInCode"];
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
        /** @description Answers 503 when the database is unreachable. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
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
        get: operations["getMe"];
        put?: never;
        post?: never;
        delete: operations["deleteMe"];
        options?: never;
        head?: never;
        /** @description `pushToken` belongs to the current sign-in; null removes it. */
        patch: operations["updateMe"];
        trace?: never;
    };
    "/me/mosque-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The caller's latest registration requests, newest first, in one page. */
        get: operations["listMosqueRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Approved mosques: nearest first with `lat` and `lng`, otherwise by name. */
        get: operations["listMosques"];
        put?: never;
        post: operations["registerMosque"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A pending or rejected mosque is visible only to its requester, its staff and operators. */
        get: operations["getMosque"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateMosque"];
        trace?: never;
    };
    "/mosques/{mosqueId}/admins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listStaff"];
        put?: never;
        /** @description Only operators grant or replace the `admin` role. */
        post: operations["assignStaff"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}/admins/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Only operators remove the `admin` role. */
        delete: operations["removeStaff"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Approves a request, or restores a suspended mosque. */
        post: operations["approveMosque"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["rejectMosque"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description The sessions of `days` days from `date` (default: the mosque's today), in one page.
         *
         *     From today, it also lists yesterday's night prayers that have not started.
         */
        get: operations["getTimetable"];
        put?: never;
        post: operations["createSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}/sessions/copy-week": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Copies the local times of the seven days from `weekStart` into the following week. */
        post: operations["copyWeek"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}/sessions/repeat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Skips each date on which the time is past, does not exist or is already scheduled. */
        post: operations["repeatSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["suspendMosque"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}/timetable/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Applies sessions in one transaction, by the rules of the preview. */
        post: operations["importTimetable"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mosques/{mosqueId}/timetable/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reads a CSV, XLSX or XLS file and reports what importing it would do. Saves nothing. */
        post: operations["previewTimetable"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The first page has every upcoming reservation, soonest first. Past ones follow. */
        get: operations["listReservations"];
        put?: never;
        post: operations["createReservation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{reservationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getReservation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** @description `sessionId` switches to another time of the same prayer group. */
        patch: operations["updateReservation"];
        trace?: never;
    };
    "/reservations/{reservationId}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Also leaves the waitlist. */
        post: operations["cancelReservation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reservations/{reservationId}/checkin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["checkInReservation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSession"];
        put?: never;
        post?: never;
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch: operations["updateSession"];
        trace?: never;
    };
    "/sessions/{sessionId}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["cancelSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/checkin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["checkInByCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/roster": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Reservations of every status, by name. `q` matches names and check-in codes. */
        get: operations["getRoster"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/roster.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportRoster"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/roster/totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getRosterTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/waitlist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description The result is `waitlisted`, or `reserved` if the party fits. */
        post: operations["joinWaitlist"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/walk-ins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["addWalkIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/walk-ins/{reservationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Undoes a mistaken walk-in while check-in is open. */
        delete: operations["removeWalkIn"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timezones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTimezones"];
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
        /**
         * CheckedInBy
         * @enum {string}
         */
        CheckedInBy: "self" | "admin";
        /** CopyWeekRequest */
        CopyWeekRequest: {
            /** Format: date */
            weekStart: string;
        };
        /**
         * DateOrder
         * @enum {string}
         */
        DateOrder: "DMY" | "MDY" | "YMD";
        /** DoorCheckIn */
        DoorCheckIn: {
            code: string;
        };
        /**
         * ErrorBody
         * @description Optional fields by code.
         *
         *     VALIDATION_FAILED: `fields`. FULL: `spotsLeft`. CAPACITY_BELOW_BOOKED: `bookedSpots`.
         *     EMAIL_LOCKED, RATE_LIMITED: `retryAfterSeconds`. WRONG_SESSION, CHECK_IN_CLOSED: `session`.
         *     ALREADY_CHECKED_IN, RESERVATION_NOT_ACTIVE at check-in: `entry`.
         *     VALIDATION_FAILED of a timetable file: `fileError`.
         */
        ErrorBody: {
            code: components["schemas"]["ErrorCode"];
            message: string;
            fields?: {
                [key: string]: components["schemas"]["FieldErrorReason"];
            };
            fileError?: components["schemas"]["FileErrorCode"];
            spotsLeft?: number;
            bookedSpots?: number;
            retryAfterSeconds?: number;
            entry?: components["schemas"]["RosterEntry"];
            session?: components["schemas"]["PrayerSession"];
        };
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "INVALID_SIGN_IN_CODE" | "UNAUTHENTICATED" | "FORBIDDEN" | "NOT_FOUND" | "METHOD_NOT_ALLOWED" | "FULL" | "DUPLICATE_GROUP" | "LOCKED" | "RESERVATION_NOT_ACTIVE" | "BOOKING_NOT_OPEN" | "SESSION_CANCELLED" | "MOSQUE_UNAVAILABLE" | "CHECK_IN_CLOSED" | "IDEMPOTENCY_KEY_REUSED" | "OUTSIDE_CHECK_IN_RADIUS" | "ALREADY_CHECKED_IN" | "WRONG_SESSION" | "CAPACITY_BELOW_BOOKED" | "SESSION_HAS_RESERVATIONS" | "DUPLICATE_SESSION" | "PAYLOAD_TOO_LARGE" | "VALIDATION_FAILED" | "EMAIL_LOCKED" | "RATE_LIMITED" | "INTERNAL_ERROR" | "SERVICE_UNAVAILABLE";
        /**
         * FieldErrorReason
         * @enum {string}
         */
        FieldErrorReason: "required" | "invalid" | "too_short" | "too_long" | "out_of_range" | "in_past" | "too_far_ahead" | "nonexistent_time" | "has_reservations";
        /**
         * FileErrorCode
         * @enum {string}
         */
        FileErrorCode: "UNREADABLE_FILE" | "PDF_FILE" | "IMAGE_FILE" | "ENCRYPTED_WORKBOOK" | "WORKBOOK_TOO_LARGE" | "TOO_MANY_ROWS" | "TOO_MANY_COLUMNS" | "UNALIGNED_COLUMNS" | "NO_PRAYER_COLUMNS" | "NO_TIMES" | "NO_DATE_COLUMN" | "HIJRI_DATES_ONLY";
        /**
         * GroupReservation
         * @description The caller's active or waitlisted reservation in a prayer group.
         */
        GroupReservation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            status: components["schemas"]["ReservationStatus"];
            spots: number;
            /** @example 13:30 */
            localTime: string;
        };
        /** Health */
        Health: {
            /** @constant */
            status: "ok";
        };
        /**
         * ImportOutcome
         * @enum {string}
         */
        ImportOutcome: "new" | "changed" | "unchanged" | "skipped";
        /**
         * ImportedSession
         * @description With `isAdditional`, the time is added beside the prayer's one session and never moves it.
         */
        ImportedSession: {
            /** Format: date */
            date: string;
            prayer: components["schemas"]["Prayer"];
            /** @example 13:30 */
            localTime: string;
            capacity: number;
            /** @default false */
            isAdditional?: boolean;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "en" | "ar";
        /** ManagedMosque */
        ManagedMosque: {
            /** Format: uuid */
            id: string;
            name: string;
            area: string;
            addressText: string;
            lat: number;
            lng: number;
            timezone: string;
            maxSpotsPerBooking: number;
            checkInRadiusM: number;
            status: components["schemas"]["MosqueStatus"];
            hijriOffsetDays: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            today: string;
            /** Format: date-time */
            todayEndsAt: string;
            utcOffsetMinutes: number;
            zoneLabel: string;
            role: components["schemas"]["Role"];
            hasAdministrator: boolean;
            requesterName: string | null;
            requesterEmail: string | null;
            currentSession: components["schemas"]["PrayerSession"] | null;
        };
        /** ManagedMosquePage */
        ManagedMosquePage: {
            items: components["schemas"]["ManagedMosque"][];
            nextCursor: string | null;
        };
        /**
         * ManagedMosqueScope
         * @enum {string}
         */
        ManagedMosqueScope: "mine" | "pending" | "all";
        /** Mosque */
        Mosque: {
            /** Format: uuid */
            id: string;
            name: string;
            area: string;
            addressText: string;
            lat: number;
            lng: number;
            timezone: string;
            maxSpotsPerBooking: number;
            checkInRadiusM: number;
            status: components["schemas"]["MosqueStatus"];
            hijriOffsetDays: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            today: string;
            /** Format: date-time */
            todayEndsAt: string;
            utcOffsetMinutes: number;
            zoneLabel: string;
        };
        /** MosqueCreate */
        MosqueCreate: {
            name: string;
            /** @default  */
            area?: string;
            addressText: string;
            lat: number;
            lng: number;
            timezone: string;
            /** @default 5 */
            maxSpotsPerBooking?: number;
            /** @default 300 */
            checkInRadiusM?: number;
            /** @default 0 */
            hijriOffsetDays?: number;
        };
        /** MosqueListItem */
        MosqueListItem: {
            /** Format: uuid */
            id: string;
            name: string;
            area: string;
            addressText: string;
            lat: number;
            lng: number;
            timezone: string;
            maxSpotsPerBooking: number;
            checkInRadiusM: number;
            status: components["schemas"]["MosqueStatus"];
            hijriOffsetDays: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            today: string;
            /** Format: date-time */
            todayEndsAt: string;
            utcOffsetMinutes: number;
            zoneLabel: string;
            distanceM: number | null;
            nextSession: components["schemas"]["PrayerSession"] | null;
        };
        /** MosquePage */
        MosquePage: {
            items: components["schemas"]["MosqueListItem"][];
            nextCursor: string | null;
        };
        /** MosqueRejection */
        MosqueRejection: {
            reason: string;
        };
        /** MosqueRequest */
        MosqueRequest: {
            /** Format: uuid */
            id: string;
            name: string;
            area: string;
            addressText: string;
            lat: number;
            lng: number;
            timezone: string;
            maxSpotsPerBooking: number;
            checkInRadiusM: number;
            status: components["schemas"]["MosqueStatus"];
            hijriOffsetDays: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            today: string;
            /** Format: date-time */
            todayEndsAt: string;
            utcOffsetMinutes: number;
            zoneLabel: string;
            rejectionReason: string | null;
        };
        /** MosqueRequestPage */
        MosqueRequestPage: {
            items: components["schemas"]["MosqueRequest"][];
            nextCursor: string | null;
        };
        /**
         * MosqueStatus
         * @enum {string}
         */
        MosqueStatus: "pending" | "approved" | "rejected" | "suspended";
        /** MosqueSummary */
        MosqueSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            area: string;
            addressText: string;
            lat: number;
            lng: number;
            timezone: string;
            maxSpotsPerBooking: number;
            checkInRadiusM: number;
            status: components["schemas"]["MosqueStatus"];
        };
        /** MosqueUpdate */
        MosqueUpdate: {
            name?: string;
            area?: string;
            addressText?: string;
            lat?: number;
            lng?: number;
            timezone?: string;
            maxSpotsPerBooking?: number;
            checkInRadiusM?: number;
            hijriOffsetDays?: number;
        };
        /**
         * Prayer
         * @enum {string}
         */
        Prayer: "fajr" | "dhuhr" | "jumuah" | "asr" | "maghrib" | "isha" | "taraweeh" | "eid" | "other";
        /**
         * PrayerColumnChoice
         * @description With `listsChangesOnly`, each empty cell was read as the time above it.
         */
        PrayerColumnChoice: {
            prayer: components["schemas"]["Prayer"];
            columnIndex: number;
            isStartTime: boolean;
            listsChangesOnly: boolean;
        };
        /** PrayerSession */
        PrayerSession: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            mosqueId: string;
            prayer: components["schemas"]["Prayer"];
            /** Format: date */
            date: string;
            /** @example 13:30 */
            localTime: string;
            /** Format: date-time */
            startsAt: string;
            utcOffsetMinutes: number;
            zoneLabel: string;
            capacity: number;
            spotsLeft: number;
            status: components["schemas"]["SessionStatus"];
            note: string;
            /** Format: date-time */
            locksAt: string;
            /** Format: date-time */
            checkInOpensAt: string;
            /** Format: date-time */
            checkInClosesAt: string;
            /** @example 13:30 */
            checkInOpensLocalTime: string;
            /** @example 13:30 */
            checkInClosesLocalTime: string;
            /** Format: date-time */
            waitlistClosesAt: string;
        };
        /** PreviewSession */
        PreviewSession: {
            /** Format: date */
            date: string;
            prayer: components["schemas"]["Prayer"];
            /** @example 13:30 */
            localTime: string;
            isPast: boolean;
            outcome: components["schemas"]["ImportOutcome"];
            previousLocalTime: string | null;
            skipReason: components["schemas"]["SkipReason"] | null;
        };
        /** Reservation */
        Reservation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            spots: number;
            attendeeNote: string;
            status: components["schemas"]["ReservationStatus"];
            checkInCode: string | null;
            checkedInAt: string | null;
            checkedInLocalTime: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            checkedInBy: components["schemas"]["CheckedInBy"] | null;
            waitlistPosition: number | null;
            session: components["schemas"]["PrayerSession"];
            mosque: components["schemas"]["MosqueSummary"];
        };
        /**
         * ReservationCheckIn
         * @description Either `lat` and `lng` from the owner, or `code` from the mosque's staff.
         */
        ReservationCheckIn: {
            lat?: number;
            lng?: number;
            code?: string;
        };
        /** ReservationCreate */
        ReservationCreate: {
            spots: number;
            /** @default  */
            attendeeNote?: string;
            /** Format: uuid */
            sessionId: string;
        };
        /** ReservationPage */
        ReservationPage: {
            items: components["schemas"]["Reservation"][];
            nextCursor: string | null;
        };
        /**
         * ReservationStatus
         * @enum {string}
         */
        ReservationStatus: "reserved" | "checked_in" | "cancelled" | "no_show" | "session_cancelled" | "waitlisted" | "waitlist_expired";
        /** ReservationUpdate */
        ReservationUpdate: {
            spots?: number;
            attendeeNote?: string;
            /** Format: uuid */
            sessionId?: string;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "volunteer" | "admin" | "operator";
        /** RosterEntry */
        RosterEntry: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            spots: number;
            attendeeNote: string;
            status: components["schemas"]["ReservationStatus"];
            checkInCode: string | null;
            checkedInAt: string | null;
            checkedInLocalTime: string | null;
            displayName: string | null;
            isWalkIn: boolean;
        };
        /** RosterPage */
        RosterPage: {
            items: components["schemas"]["RosterEntry"][];
            nextCursor: string | null;
            totals: components["schemas"]["RosterTotals"];
        };
        /**
         * RosterTotals
         * @description `expectedSpots` are reserved and not yet checked in. `revision` changes with any row.
         */
        RosterTotals: {
            capacity: number;
            bookedSpots: number;
            checkedInSpots: number;
            expectedSpots: number;
            spotsLeft: number;
            waitlistedSpots: number;
            reservationCount: number;
            revision: number;
        };
        /**
         * RowErrorCode
         * @enum {string}
         */
        RowErrorCode: "INVALID_DATE" | "DUPLICATE_DATE" | "UNEXPECTED_DATE" | "UNDATED_TABLE" | "UNALIGNED_ROW" | "MISSING_TIME" | "INVALID_TIME" | "IMPLAUSIBLE_TIME" | "MULTIPLE_TIMES";
        /** SessionBatchResult */
        SessionBatchResult: {
            createdCount: number;
            skippedCount: number;
        };
        /** SessionCreate */
        SessionCreate: {
            prayer: components["schemas"]["Prayer"];
            /** @example 13:30 */
            localTime: string;
            capacity: number;
            /** @default  */
            note?: string;
            /** Format: date */
            date: string;
        };
        /** SessionRepeat */
        SessionRepeat: {
            prayer: components["schemas"]["Prayer"];
            /** @example 13:30 */
            localTime: string;
            capacity: number;
            /** @default  */
            note?: string;
            dates: string[];
        };
        /**
         * SessionStatus
         * @enum {string}
         */
        SessionStatus: "scheduled" | "cancelled";
        /** SessionUpdate */
        SessionUpdate: {
            prayer?: components["schemas"]["Prayer"];
            /** Format: date */
            date?: string;
            /** @example 13:30 */
            localTime?: string;
            capacity?: number;
            note?: string;
        };
        /** SignInCodeRequest */
        SignInCodeRequest: {
            /** Format: email */
            email: string;
            language?: components["schemas"]["Language"];
        };
        /** SignInCodeSent */
        SignInCodeSent: {
            /** Format: date-time */
            expiresAt: string;
        };
        /** SignInRequest */
        SignInRequest: {
            /** Format: email */
            email: string;
            code: string;
        };
        /** SignInResult */
        SignInResult: {
            token: string;
            user: components["schemas"]["User"];
        };
        /**
         * SkipReason
         * @enum {string}
         */
        SkipReason: "in_past" | "too_far_ahead" | "nonexistent_time" | "several_sessions" | "cancelled_session" | "already_started";
        /** StaffAssignment */
        StaffAssignment: {
            /** Format: email */
            email: string;
            /** @enum {string} */
            role: "admin" | "volunteer";
        };
        /**
         * StaffMember
         * @description Has no profile field, which would tell an administrator who has an account.
         */
        StaffMember: {
            /** Format: uuid */
            userId: string;
            email: string;
            role: components["schemas"]["Role"];
        };
        /** StaffPage */
        StaffPage: {
            items: components["schemas"]["StaffMember"][];
            nextCursor: string | null;
        };
        /** TimetableColumn */
        TimetableColumn: {
            index: number;
            header: string;
            samples: string[];
        };
        /** TimetableImportRequest */
        TimetableImportRequest: {
            sessions: components["schemas"]["ImportedSession"][];
        };
        /** TimetableImportResult */
        TimetableImportResult: {
            createdCount: number;
            changedCount: number;
            unchangedCount: number;
            skippedCount: number;
        };
        /** TimetablePage */
        TimetablePage: {
            items: components["schemas"]["TimetableSession"][];
            nextCursor: string | null;
        };
        /**
         * TimetablePreview
         * @description `year`, `month` and `dateOrder` are null where the rows themselves determine them.
         *
         *     `middayOverlapCount` counts the Fridays that would get both Dhuhr and Jumu'ah.
         */
        TimetablePreview: {
            sessions: components["schemas"]["PreviewSession"][];
            rowErrors: components["schemas"]["TimetableRowError"][];
            columns: components["schemas"]["TimetableColumn"][];
            prayerColumns: components["schemas"]["PrayerColumnChoice"][];
            year: number | null;
            month: number | null;
            dateOrder: components["schemas"]["DateOrder"] | null;
            hasWeekdayMismatch: boolean;
            middayOverlapCount: number;
        };
        /**
         * TimetablePreviewForm
         * @description `year` and `month` are those of the first row, and apply where the rows do not state them.
         *
         *     A column field is a zero-based index, or -1 to leave the prayer out; without it, the server
         *     chooses. `jumuahTimes` replace Dhuhr on Fridays.
         */
        TimetablePreviewForm: {
            year?: number;
            month?: number;
            dateOrder?: components["schemas"]["DateOrder"];
            fajrColumn?: number;
            dhuhrColumn?: number;
            asrColumn?: number;
            maghribColumn?: number;
            ishaColumn?: number;
            /** @default 0 */
            fajrAddedMinutes?: number;
            /** @default 0 */
            dhuhrAddedMinutes?: number;
            /** @default 0 */
            asrAddedMinutes?: number;
            /** @default 0 */
            maghribAddedMinutes?: number;
            /** @default 0 */
            ishaAddedMinutes?: number;
            /** @example 13:00,14:00 */
            jumuahTimes?: string;
            /** Format: binary */
            file: string;
        };
        /**
         * TimetableRowError
         * @description With `prayer`, only that prayer's cell was not read. `value` is the text of the cell.
         */
        TimetableRowError: {
            sheetName: string | null;
            rowNumber: number;
            code: components["schemas"]["RowErrorCode"];
            prayer: components["schemas"]["Prayer"] | null;
            value: string;
        };
        /** TimetableSession */
        TimetableSession: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            mosqueId: string;
            prayer: components["schemas"]["Prayer"];
            /** Format: date */
            date: string;
            /** @example 13:30 */
            localTime: string;
            /** Format: date-time */
            startsAt: string;
            utcOffsetMinutes: number;
            zoneLabel: string;
            capacity: number;
            spotsLeft: number;
            status: components["schemas"]["SessionStatus"];
            note: string;
            /** Format: date-time */
            locksAt: string;
            /** Format: date-time */
            checkInOpensAt: string;
            /** Format: date-time */
            checkInClosesAt: string;
            /** @example 13:30 */
            checkInOpensLocalTime: string;
            /** @example 13:30 */
            checkInClosesLocalTime: string;
            /** Format: date-time */
            waitlistClosesAt: string;
            groupHeld: boolean;
            groupReservation: components["schemas"]["GroupReservation"] | null;
        };
        /** TimezonePage */
        TimezonePage: {
            items: string[];
            nextCursor: string | null;
        };
        /** User */
        User: {
            /** Format: uuid */
            id: string;
            email: string;
            displayName: string | null;
            remindersOn: boolean;
            language: components["schemas"]["Language"];
            pushEnabled: boolean;
            /** Format: date-time */
            createdAt: string;
            roles: components["schemas"]["UserRole"][];
        };
        /** UserRole */
        UserRole: {
            mosqueId: string | null;
            role: components["schemas"]["Role"];
        };
        /** UserUpdate */
        UserUpdate: {
            displayName?: string;
            remindersOn?: boolean;
            language?: components["schemas"]["Language"];
            pushToken?: string | null;
        };
        /** WaitlistJoin */
        WaitlistJoin: {
            spots: number;
            /** @default  */
            attendeeNote?: string;
        };
        /** WalkInCreate */
        WalkInCreate: {
            spots: number;
            /** @default  */
            guestName?: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type CheckedInBy = components['schemas']['CheckedInBy'];
export type CopyWeekRequest = components['schemas']['CopyWeekRequest'];
export type DateOrder = components['schemas']['DateOrder'];
export type DoorCheckIn = components['schemas']['DoorCheckIn'];
export type ErrorBody = components['schemas']['ErrorBody'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type FieldErrorReason = components['schemas']['FieldErrorReason'];
export type FileErrorCode = components['schemas']['FileErrorCode'];
export type GroupReservation = components['schemas']['GroupReservation'];
export type Health = components['schemas']['Health'];
export type ImportOutcome = components['schemas']['ImportOutcome'];
export type ImportedSession = components['schemas']['ImportedSession'];
export type Language = components['schemas']['Language'];
export type ManagedMosque = components['schemas']['ManagedMosque'];
export type ManagedMosquePage = components['schemas']['ManagedMosquePage'];
export type ManagedMosqueScope = components['schemas']['ManagedMosqueScope'];
export type Mosque = components['schemas']['Mosque'];
export type MosqueCreate = components['schemas']['MosqueCreate'];
export type MosqueListItem = components['schemas']['MosqueListItem'];
export type MosquePage = components['schemas']['MosquePage'];
export type MosqueRejection = components['schemas']['MosqueRejection'];
export type MosqueRequest = components['schemas']['MosqueRequest'];
export type MosqueRequestPage = components['schemas']['MosqueRequestPage'];
export type MosqueStatus = components['schemas']['MosqueStatus'];
export type MosqueSummary = components['schemas']['MosqueSummary'];
export type MosqueUpdate = components['schemas']['MosqueUpdate'];
export type Prayer = components['schemas']['Prayer'];
export type PrayerColumnChoice = components['schemas']['PrayerColumnChoice'];
export type PrayerSession = components['schemas']['PrayerSession'];
export type PreviewSession = components['schemas']['PreviewSession'];
export type Reservation = components['schemas']['Reservation'];
export type ReservationCheckIn = components['schemas']['ReservationCheckIn'];
export type ReservationCreate = components['schemas']['ReservationCreate'];
export type ReservationPage = components['schemas']['ReservationPage'];
export type ReservationStatus = components['schemas']['ReservationStatus'];
export type ReservationUpdate = components['schemas']['ReservationUpdate'];
export type Role = components['schemas']['Role'];
export type RosterEntry = components['schemas']['RosterEntry'];
export type RosterPage = components['schemas']['RosterPage'];
export type RosterTotals = components['schemas']['RosterTotals'];
export type RowErrorCode = components['schemas']['RowErrorCode'];
export type SessionBatchResult = components['schemas']['SessionBatchResult'];
export type SessionCreate = components['schemas']['SessionCreate'];
export type SessionRepeat = components['schemas']['SessionRepeat'];
export type SessionStatus = components['schemas']['SessionStatus'];
export type SessionUpdate = components['schemas']['SessionUpdate'];
export type SignInCodeRequest = components['schemas']['SignInCodeRequest'];
export type SignInCodeSent = components['schemas']['SignInCodeSent'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type SignInResult = components['schemas']['SignInResult'];
export type SkipReason = components['schemas']['SkipReason'];
export type StaffAssignment = components['schemas']['StaffAssignment'];
export type StaffMember = components['schemas']['StaffMember'];
export type StaffPage = components['schemas']['StaffPage'];
export type TimetableColumn = components['schemas']['TimetableColumn'];
export type TimetableImportRequest = components['schemas']['TimetableImportRequest'];
export type TimetableImportResult = components['schemas']['TimetableImportResult'];
export type TimetablePage = components['schemas']['TimetablePage'];
export type TimetablePreview = components['schemas']['TimetablePreview'];
export type TimetablePreviewForm = components['schemas']['TimetablePreviewForm'];
export type TimetableRowError = components['schemas']['TimetableRowError'];
export type TimetableSession = components['schemas']['TimetableSession'];
export type TimezonePage = components['schemas']['TimezonePage'];
export type User = components['schemas']['User'];
export type UserRole = components['schemas']['UserRole'];
export type UserUpdate = components['schemas']['UserUpdate'];
export type WaitlistJoin = components['schemas']['WaitlistJoin'];
export type WalkInCreate = components['schemas']['WalkInCreate'];
export type $defs = Record<string, never>;
export interface operations {
    listManagedMosques: {
        parameters: {
            query?: {
                cursor?: string;
                q?: string;
                scope?: components["schemas"]["ManagedMosqueScope"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ManagedMosquePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInCodeSent"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    deleteMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listMosqueRequests: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MosqueRequestPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listMosques: {
        parameters: {
            query?: {
                cursor?: string;
                q?: string;
                lat?: number;
                lng?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MosquePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    registerMosque: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MosqueCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Mosque"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getMosque: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Mosque"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateMosque: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MosqueUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Mosque"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listStaff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    assignStaff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffAssignment"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMember"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    removeStaff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    approveMosque: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Mosque"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    rejectMosque: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MosqueRejection"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Mosque"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getTimetable: {
        parameters: {
            query?: {
                date?: string;
                days?: number;
            };
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimetablePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrayerSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    copyWeek: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CopyWeekRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionBatchResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    repeatSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionRepeat"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionBatchResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    suspendMosque: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Mosque"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    importTimetable: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TimetableImportRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimetableImportResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    previewTimetable: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mosqueId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["TimetablePreviewForm"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimetablePreview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listReservations: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReservationPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createReservation: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReservationCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getReservation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                reservationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateReservation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                reservationId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReservationUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    cancelReservation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                reservationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    checkInReservation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                reservationId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReservationCheckIn"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrayerSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    updateSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrayerSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    cancelSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrayerSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    checkInByCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DoorCheckIn"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterEntry"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getRoster: {
        parameters: {
            query?: {
                cursor?: string;
                q?: string;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    exportRoster: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getRosterTotals: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterTotals"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    joinWaitlist: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WaitlistJoin"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reservation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    addWalkIn: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WalkInCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterEntry"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    removeWalkIn: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
                reservationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listTimezones: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimezonePage"];
                };
            };
            /** @description Error */
            default: {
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
