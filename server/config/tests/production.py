"""A complete production environment in which no service is reachable until a test adds one."""

import os
import runpy
import subprocess
import sys
from unittest import mock

from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyz-0123456789abcdefghij",
    "PUBLIC_URL": "https://pinstead.test",
    "PROXY_COUNT": "1",
    "DATABASE_URL": "postgresql://pinstead_app@127.0.0.1:1/pinstead",
    "REDIS_URL": "redis://127.0.0.1:1",
    "EMAIL_URL": "smtp+tls://user:password@127.0.0.1:1",
    "DEFAULT_FROM_EMAIL": "Pinstead <no-reply@pinstead.test>",
    "S3_BUCKET_NAME": "pinstead",
    "S3_ACCESS_KEY_ID": "access-key",
    "S3_SECRET_ACCESS_KEY": "secret-key",
    "GOOGLE_CLIENT_ID": "client-id",
}


def build_environment(**overrides):
    return {
        **os.environ,
        **REQUIRED_VARIABLES,
        "S3_ENDPOINT_URL": "http://127.0.0.1:1",
        "DJANGO_SETTINGS_MODULE": "config.settings",
        **overrides,
    }


def load_production_settings(module_name="config.settings", **overrides):
    with mock.patch.dict(os.environ, build_environment(**overrides)):
        return runpy.run_module(module_name)


def run_management_command(*arguments, **overrides):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env=build_environment(**overrides),
        capture_output=True,
        text=True,
        timeout=120,
    )
