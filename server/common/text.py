import unicodedata

MINUS_SIGN = "\u2212"
CAPITAL_I_WITH_DOT = "\u0130"


def normalize_identifier(text: str) -> str:
    """Return the canonical form of a typed or pasted address code, voucher or reset code.

    Removes whitespace, dashes and format characters, maps full-width forms and the decimal
    digits of every script to ASCII, and converts to upper case. The result is not validated.
    """
    composed_text = unicodedata.normalize("NFKC", text).replace(CAPITAL_I_WITH_DOT, "I")
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in composed_text
        if not (is_invisible(character) or _is_dash(character))
    ).upper()


def is_invisible(character: str) -> bool:
    return character.isspace() or unicodedata.category(character) == "Cf"


def _is_dash(character: str) -> bool:
    return character == MINUS_SIGN or unicodedata.category(character) == "Pd"


def strip_invisible(text: str) -> str:
    """Remove the whitespace and format characters, such as direction marks, around `text`."""
    return text.strip("".join(filter(is_invisible, set(text))))
