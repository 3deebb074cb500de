"""Sign-in codes and check-in codes."""

import secrets
import unicodedata

# Without the look-alikes 0/O, 1/I/L and U/V.
CHECK_IN_ALPHABET = "23456789ABCDEFGHJKMNPQRSTWXYZ"
CHECK_IN_CODE_LENGTH = 8
SIGN_IN_CODE_LENGTH = 6


def generate_check_in_code() -> str:
    # One draw for the whole code: each is a system call, made while a session is locked.
    base = len(CHECK_IN_ALPHABET)
    number = secrets.randbelow(base**CHECK_IN_CODE_LENGTH)
    digits = (number // base**position % base for position in range(CHECK_IN_CODE_LENGTH))
    return "".join(CHECK_IN_ALPHABET[digit] for digit in digits)


def generate_sign_in_code() -> str:
    return str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)


def normalize_code(text: str) -> str:
    """Drop separators, convert letters to upper case and digits of any script to ASCII."""
    return "".join(str(unicodedata.decimal(char, char)) for char in text.upper() if char.isalnum())
