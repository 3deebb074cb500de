"""Production entry of the API: `gunicorn saff.wsgi:app`."""

from saff.app import create_app
from saff.config import Settings, load_settings
from saff.logs import configure_logging
from saff.production import build_services

configure_logging()
settings = load_settings(Settings)
app = create_app(build_services(settings), settings.trusted_proxy_count)
