"""The operator's pages. Importing a module registers its models with the admin site."""

from payments.admin import payments, plans, vouchers

__all__ = ["payments", "plans", "vouchers"]
