import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection

BARRIER_TIMEOUT_S = 30


def run_concurrently(*functions):
    """Start `functions` together, each on its own thread and database connection.

    Returns their results in order, or raises the first exception. The calling test needs
    `django_db(transaction=True)`.
    """
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(BARRIER_TIMEOUT_S)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
