from payments.tests.conftest import gateway

__all__ = ["gateway"]
