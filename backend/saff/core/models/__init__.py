from saff.core.models.base import Base
from saff.core.models.mosque import Mosque, RoleGrant
from saff.core.models.notification import Notification
from saff.core.models.prayer_session import PrayerSession
from saff.core.models.reservation import Reservation
from saff.core.models.user import AuthToken, SignInCode, SignInCodeRequest, User

__all__ = [
    "AuthToken",
    "Base",
    "Mosque",
    "Notification",
    "PrayerSession",
    "Reservation",
    "RoleGrant",
    "SignInCode",
    "SignInCodeRequest",
    "User",
]
