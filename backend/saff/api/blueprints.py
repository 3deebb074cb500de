from flask import Flask

from saff.api import auth, door, health, me, mosques, reservations, sessions, staff

BLUEPRINTS = (
    auth.blueprint,
    door.blueprint,
    health.blueprint,
    me.blueprint,
    mosques.blueprint,
    reservations.blueprint,
    sessions.blueprint,
    staff.blueprint,
)


def register_blueprints(app: Flask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
