"""The printable address plate. It shows only the code and its link, so it never goes stale."""

import hashlib
from contextlib import suppress
from io import BytesIO
from pathlib import Path

import segno
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import Image, ImageColor, ImageDraw, ImageFont

from addresses.codes import PREFIX_LENGTH
from sharing.links import build_share_url

FONT_PATH = Path(__file__).parent / "static" / "sharing" / "fonts" / "JetBrainsMono-Bold.ttf"

NAVY = "#0B1F4B"
AMBER = "#FFC933"
SLATE = "#4A5A7D"
WHITE = "#FFFFFF"

# Lengths are in pixels. At 300 dpi the plate prints at 169 x 152 mm.
DPI = 300
WIDTH, HEIGHT = 2000, 1800
FRAME_INSET, FRAME_RADIUS, FRAME_STROKE = 48, 96, 10
CODE_CENTER_Y, CODE_MAX_WIDTH, CODE_MAX_FONT_SIZE = 370, 1680, 300
QR_TOP, QR_PANEL_SIZE, QR_PANEL_RADIUS = 660, 980, 64

# In multiples of the font size.
CHARACTER_PITCH_EM = 0.66
PREFIX_GAP_EM = 0.24


def load_plate(code: str) -> bytes:
    """Return the PNG from storage, drawing and storing it on the first request."""
    # The digest of the link retires stored plates when PUBLIC_URL changes.
    link_digest = hashlib.sha256(build_share_url(code).encode()).hexdigest()[:12]
    name = f"plates/{code}-{link_digest}.png"
    # S3Storage.exists() would create a boto3 session of 18 MB in each thread; open() shares one.
    with suppress(FileNotFoundError), default_storage.open(name) as file:
        return bytes(file.read())
    content = draw_plate(code)
    default_storage.save(name, ContentFile(content))
    return content


def build_qr_code(code: str) -> segno.QRCode:
    """Use the highest error correction level, because plates weather outdoors."""
    return segno.make_qr(build_share_url(code), error="H")


def draw_plate(code: str) -> bytes:
    # A palette image takes a quarter of the memory of RGB, and 300 dpi needs no antialiasing.
    image = Image.new("P", (WIDTH, HEIGHT), ImageColor.getrgb(NAVY))
    ImageDraw.Draw(image).rounded_rectangle(
        (FRAME_INSET, FRAME_INSET, WIDTH - FRAME_INSET, HEIGHT - FRAME_INSET),
        radius=FRAME_RADIUS,
        outline=SLATE,
        width=FRAME_STROKE,
    )
    _draw_code(image, code)
    _draw_qr_panel(image, build_qr_code(code))
    output = BytesIO()
    image.save(output, format="PNG", dpi=(DPI, DPI))
    return output.getvalue()


def _draw_code(image: Image.Image, code: str) -> None:
    width_em = len(code) * CHARACTER_PITCH_EM + PREFIX_GAP_EM
    font_size = min(CODE_MAX_FONT_SIZE, CODE_MAX_WIDTH / width_em)
    font = ImageFont.truetype(FONT_PATH, font_size)
    left = (WIDTH - width_em * font_size) / 2
    canvas = ImageDraw.Draw(image)
    for index, character in enumerate(code):
        is_prefix = index < PREFIX_LENGTH
        center_em = (index + 0.5) * CHARACTER_PITCH_EM + (0 if is_prefix else PREFIX_GAP_EM)
        canvas.text(
            (left + center_em * font_size, CODE_CENTER_Y),
            character,
            fill=AMBER if is_prefix else WHITE,
            font=font,
            anchor="mm",
        )


def _draw_qr_panel(image: Image.Image, qr_code: segno.QRCode) -> None:
    left = (WIDTH - QR_PANEL_SIZE) // 2
    ImageDraw.Draw(image).rounded_rectangle(
        (left, QR_TOP, left + QR_PANEL_SIZE, QR_TOP + QR_PANEL_SIZE),
        radius=QR_PANEL_RADIUS,
        fill=WHITE,
    )
    # symbol_size includes the quiet zone, which the white panel provides.
    module_count, _ = qr_code.symbol_size()
    scale = QR_PANEL_SIZE // module_count
    mask_file = BytesIO()
    qr_code.save(mask_file, kind="png", scale=scale, border=0, dark="white", light="black")
    mask = Image.open(mask_file)
    margin = (QR_PANEL_SIZE - mask.width) // 2
    ImageDraw.Draw(image).bitmap((left + margin, QR_TOP + margin), mask, fill=NAVY)
