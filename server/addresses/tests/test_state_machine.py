import pytest
from hypothesis import Phase

from addresses.tests.helpers import TABLE, execute_sql
from addresses.tests.state_machine import PermanenceMachine, run_machine

pytestmark = pytest.mark.django_db


def test_every_code_ever_active_resolves_to_its_first_pin():
    run_machine(PermanenceMachine)


def test_machine_detects_disabled_triggers():
    execute_sql(f"ALTER TABLE {TABLE} DISABLE TRIGGER USER")

    with pytest.raises(AssertionError, match="moved or vanished"):
        run_machine(PermanenceMachine, phases=[Phase.generate], report_multiple_bugs=False)
