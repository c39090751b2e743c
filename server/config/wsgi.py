import gc
import os
from importlib import import_module

from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = get_wsgi_application()

# A DRF response is in a reference cycle, so a large one can stay until a full collection, whose
# interval grows with the number of tracked objects. Freezing the imported modules shortens it.
import_module(settings.ROOT_URLCONF)
gc.freeze()
gc.collect()
