import click
from flask.cli import with_appcontext

from saff.api.context import get_services
from saff.api.schemas.base import normalize_email
from saff.core import staff


@click.command("grant-operator")
@click.argument("email", type=normalize_email)
@with_appcontext
def grant_operator(email: str) -> None:
    """Give the operator role to EMAIL, who need not have signed in yet."""
    services = get_services()
    with services.engine.begin() as connection:
        staff.grant_operator(connection, email, services.clock())
    click.echo(f"{email} is an operator.")
