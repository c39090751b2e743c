from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True)
class Position:
    lat: Decimal
    lng: Decimal
