import json

import pytest
from django.conf import settings

from common.text import normalize_identifier

FIXTURE_PATH = settings.BASE_DIR.parent / "test" / "fixtures" / "address-codes.json"
NORMALIZATION_CASES = json.loads(FIXTURE_PATH.read_text(encoding="utf-8"))["normalized"]


@pytest.mark.parametrize("case", NORMALIZATION_CASES, ids=lambda case: ascii(case["input"]))
def test_normalize_identifier_matches_the_shared_fixture(case):
    assert normalize_identifier(case["input"]) == case["expected"]
