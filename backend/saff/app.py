from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from saff.api.blueprints import register_blueprints
from saff.api.context import SERVICES_EXTENSION
from saff.api.errors import register_error_handlers
from saff.api.request_log import register_request_hooks
from saff.cli import grant_operator
from saff.core.services import Services


def create_app(services: Services, trusted_proxy_count: int = 0) -> Flask:
    app = Flask(__name__, static_folder=None)
    # Merging would answer with an HTML redirect.
    app.url_map.merge_slashes = False
    app.extensions[SERVICES_EXTENSION] = services
    register_blueprints(app)
    register_error_handlers(app)
    register_request_hooks(app)
    app.cli.add_command(grant_operator)
    if trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=trusted_proxy_count)  # type: ignore[method-assign]
    return app
