from datetime import datetime

from sqlalchemy import Connection

from saff.core import accounts
from saff.core.records import UserRecord

WORSHIPPER = "worshipper@example.com"
ADMIN = "admin@example.com"
VOLUNTEER = "volunteer@example.com"
OPERATOR = "operator@example.com"

# Display names by e-mail address.
TEST_LOGINS = {
    WORSHIPPER: "Maryam Hussain",
    ADMIN: "Imran Siddiqui",
    VOLUNTEER: "Bilal Osman",
    OPERATOR: "Samira Haddad",
}


def create_named_user(connection: Connection, email: str, name: str, now: datetime) -> UserRecord:
    user = accounts.get_or_create_user(connection, email, now)
    return accounts.update_profile(connection, user, {"display_name": user.display_name or name})


def create_test_users(connection: Connection, now: datetime) -> None:
    for email, name in TEST_LOGINS.items():
        create_named_user(connection, email, name, now)
