from enum import StrEnum


class Prayer(StrEnum):
    FAJR = "fajr"
    DHUHR = "dhuhr"
    JUMUAH = "jumuah"
    ASR = "asr"
    MAGHRIB = "maghrib"
    ISHA = "isha"
    TARAWEEH = "taraweeh"
    EID = "eid"
    OTHER = "other"


class MosqueStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class SessionStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class ReservationStatus(StrEnum):
    RESERVED = "reserved"
    CHECKED_IN = "checked_in"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"
    SESSION_CANCELLED = "session_cancelled"
    WAITLISTED = "waitlisted"
    WAITLIST_EXPIRED = "waitlist_expired"


# Active reservations hold spots. A user has at most one live reservation in a prayer group.
ACTIVE_STATUSES = (ReservationStatus.RESERVED, ReservationStatus.CHECKED_IN)
LIVE_STATUSES = (*ACTIVE_STATUSES, ReservationStatus.WAITLISTED)


class CheckedInBy(StrEnum):
    SELF = "self"
    ADMIN = "admin"


class Role(StrEnum):
    VOLUNTEER = "volunteer"
    ADMIN = "admin"
    OPERATOR = "operator"


class Language(StrEnum):
    ENGLISH = "en"
    ARABIC = "ar"


class ManagedMosqueScope(StrEnum):
    MINE = "mine"
    PENDING = "pending"
    ALL = "all"


class NotificationKind(StrEnum):
    REMINDER = "reminder"
    SESSION_CANCELLED = "session_cancelled"
    TIME_CHANGED = "time_changed"
    WAITLIST_PROMOTED = "waitlist_promoted"
    MOSQUE_APPROVED = "mosque_approved"
    MOSQUE_REJECTED = "mosque_rejected"


class NotificationChannel(StrEnum):
    PUSH = "push"
    EMAIL = "email"
