"""Read by gunicorn from the working directory. WEB_CONCURRENCY sets the number of workers."""

import gc
import os

from saff.config import ListenSettings, load_settings
from saff.core.database import POOL_SIZE

_listen = load_settings(ListenSettings)
bind = (
    f"[{_listen.host}]:{_listen.port}" if ":" in _listen.host else f"{_listen.host}:{_listen.port}"
)

# Each thread uses one database connection, and PostgreSQL allows 100 by default.
workers = int(os.environ.get("WEB_CONCURRENCY") or min(os.cpu_count() or 1, 8))
worker_class = "saff.gunicorn_worker.JsonErrorWorker"
threads = POOL_SIZE

# Invalid settings stop the master process. The pool connects lazily, so no connection is forked.
preload_app = True

timeout = 30
graceful_timeout = 30
keepalive = 5
# The control socket has one default path, for which two servers on a host would compete.
control_socket_disable = True

# gunicorn trusts no proxy header: the application reads X-Forwarded-For, by TRUSTED_PROXY_COUNT.
forwarded_allow_ips = ""

# gunicorn's access log would record query strings; the application writes its own.
accesslog = None


def when_ready(server: object) -> None:
    # Otherwise each full collection scans the preloaded modules, and pauses a request meanwhile.
    gc.freeze()
