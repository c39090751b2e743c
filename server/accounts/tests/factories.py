import factory
from factory.django import DjangoModelFactory, Password

from accounts.models import User

PASSWORD = "correct-horse-battery"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = "Wanjiru"
    password = Password(PASSWORD)
