import factory

from addresses.models import AddressClass
from payments.models import Voucher, VoucherBatch
from payments.vouchers import draw_voucher_code


class VoucherBatchFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = VoucherBatch

    agent_name = "Mama Njeri Shop"
    address_class = AddressClass.A


class VoucherFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Voucher

    code = factory.LazyFunction(draw_voucher_code)
    address_class = AddressClass.A
    batch = factory.SubFactory(
        VoucherBatchFactory, address_class=factory.SelfAttribute("..address_class")
    )
