import csv
import io

import pytest
from django.contrib.auth.models import Permission

from accounts.tests.factories import UserFactory
from payments.models import Voucher, VoucherBatch, VoucherStatus
from payments.tests.factories import VoucherBatchFactory, VoucherFactory

pytestmark = pytest.mark.django_db

BATCHES_URL = "/admin/payments/voucherbatch/"
VOUCHERS_URL = "/admin/payments/voucher/"


def list_statuses():
    return list(Voucher.objects.order_by("pk").values_list("status", flat=True))


def test_operator_issues_a_batch(operator_client):
    form = {"agent_name": "Duka", "address_class": "B", "count": 5}

    operator_client.post(f"{BATCHES_URL}add/", form)

    assert (
        VoucherBatch.objects.get(agent_name="Duka").vouchers.filter(address_class="B").count() == 5
    )


def test_batch_list_counts_vouchers_by_status(operator_client):
    batch = VoucherBatchFactory()
    VoucherFactory.create_batch(2, batch=batch)
    VoucherFactory(batch=batch, status=VoucherStatus.REDEEMED)

    [row] = operator_client.get(BATCHES_URL).context["cl"].result_list

    assert row.status_counts == {"unused": 2, "redeemed": 1, "void": 0}


def test_download_is_a_spreadsheet_safe_csv(operator_client):
    voucher = VoucherFactory(batch__agent_name="=Café()")

    content = operator_client.get(f"{BATCHES_URL}{voucher.batch_id}/download/").content.decode()

    [row] = csv.DictReader(io.StringIO(content))
    assert (row["\ufeffcode"], row["agent"]) == (voucher.code, "'=Café()")


def test_voiding_changes_only_the_unused_vouchers_of_the_batch(operator_client):
    batch = VoucherFactory().batch
    VoucherFactory(batch=batch, status=VoucherStatus.REDEEMED)
    VoucherFactory()

    operator_client.post(f"{BATCHES_URL}{batch.pk}/void/")

    assert list_statuses() == ["void", "redeemed", "unused"]


def test_voiding_asks_for_confirmation_first(operator_client):
    batch = VoucherFactory().batch

    response = operator_client.get(f"{BATCHES_URL}{batch.pk}/void/")

    assert "Void unused vouchers?" in response.text
    assert list_statuses() == ["unused"]


@pytest.mark.parametrize("action", ["download", "void"])
def test_view_permission_does_not_allow_batch_actions(client, action):
    viewer = UserFactory(is_staff=True)
    viewer.user_permissions.add(Permission.objects.get(codename="view_voucherbatch"))
    client.force_login(viewer)

    assert client.post(f"{BATCHES_URL}{VoucherBatchFactory().pk}/{action}/").status_code == 403


def test_batch_page_links_to_its_actions(operator_client):
    batch_url = f"{BATCHES_URL}{VoucherFactory().batch_id}"

    page = operator_client.get(f"{batch_url}/change/").text

    assert f"{batch_url}/download/" in page
    assert f"{batch_url}/void/" in page


@pytest.mark.parametrize("action", ["change", "delete"])
def test_redeemed_voucher_cannot_be_edited_or_deleted(operator_client, action):
    voucher = VoucherFactory(status=VoucherStatus.REDEEMED)

    response = operator_client.post(f"{VOUCHERS_URL}{voucher.pk}/{action}/", {"status": "unused"})

    assert (response.status_code, list_statuses()) == (403, ["redeemed"])


def test_voucher_is_found_by_its_printed_code(operator_client):
    voucher = VoucherFactory(code="7K2M9QXD41TB")
    VoucherFactory()

    response = operator_client.get(VOUCHERS_URL, {"q": "7k2m-9qxd-41tb"})

    assert list(response.context["cl"].result_list) == [voucher]


def test_voucher_pages_do_not_reveal_the_code(operator_client):
    voucher = VoucherFactory()

    for url in [VOUCHERS_URL, f"{VOUCHERS_URL}{voucher.pk}/change/"]:
        page = operator_client.get(url).text
        assert str(voucher) in page
        assert voucher.code not in page
