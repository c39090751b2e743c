"""The format of address codes and the random draw of new ones."""

import re
import secrets

from addresses.errors import ClassFullError, InvalidCodeError
from common.text import normalize_identifier

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
SUFFIX_LENGTHS = {"A": 4, "B": 5, "C": 7, "D": 9}
PREFIX_LENGTH = 2
MAX_CODE_LENGTH = PREFIX_LENGTH + max(SUFFIX_LENGTHS.values())

CODE_PATTERN = re.compile(f"[A-Z]{{{PREFIX_LENGTH}}}([{ALPHABET}]+)")

# A code can never be replaced, so one that spells any of these is never issued.
DENIED_WORDS = (
    "ANAL", "ANUS", "ARSE", "ASS", "BITCH", "COCK", "COON", "CUM", "CUNT", "DEAD", "DICK",
    "DIE", "FAG", "FCK", "FUCK", "FUK", "KIKE", "KILL", "KKK", "KUMA", "MERDE", "NAZI", "NIGG",
    "PENIS", "PISS", "PORN", "PUTA", "PUTE", "RAPE", "SEX", "SHIT", "SLUT", "TITS", "TWAT",
    "WANK", "WHORE", "XXX",
)  # fmt: skip
LOOKALIKE_SYMBOLS = str.maketrans("OILEASTU", "0113457V")
DENIED_PATTERN = re.compile("|".join(word.translate(LOOKALIKE_SYMBOLS) for word in DENIED_WORDS))
MAX_DRAW_COUNT = 100


def is_valid_code(code: str) -> bool:
    """Check the canonical format, without normalising `code`."""
    match = CODE_PATTERN.fullmatch(code)
    return match is not None and len(match[1]) in SUFFIX_LENGTHS.values()


def parse_code(text: str) -> str:
    """Return the canonical code for typed or pasted `text`, or raise InvalidCodeError."""
    code = normalize_identifier(text)
    if not is_valid_code(code):
        raise InvalidCodeError
    return code


def contains_denied_word(code: str) -> bool:
    """Search the whole code, because a word can start in the prefix, as in SH1T42."""
    return DENIED_PATTERN.search(code.translate(LOOKALIKE_SYMBOLS)) is not None


def draw_suffix(length: int) -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(length))


def draw_code(country_code: str, address_class: str) -> str:
    """Return a random code with no denied word. It may already be allocated."""
    for _ in range(MAX_DRAW_COUNT):
        code = country_code + draw_suffix(SUFFIX_LENGTHS[address_class])
        if not contains_denied_word(code):
            return code
    raise ClassFullError
