"""Sign-in codes and check-in codes."""

import secrets
import unicodedata

# Without the look-alikes 0/O, 1/I/L and U/V.
CHECK_IN_ALPHABET = "23456789ABCDEFGHJKMNPQRSTWXYZ"
CHECK_IN_CODE_LENGTH = 8
SIGN_IN_CODE_LENGTH = 6


def generate_check_in_code() -> str:
    return "".join(secrets.choice(CHECK_IN_ALPHABET) for _ in range(CHECK_IN_CODE_LENGTH))


def generate_sign_in_code() -> str:
    return str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)


def normalize_code(text: str) -> str:
    """Drop separators, convert letters to upper case and digits of any script to ASCII."""
    return "".join(str(unicodedata.decimal(char, char)) for char in text.upper() if char.isalnum())
