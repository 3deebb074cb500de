from flask import Flask

from saff.api import (
    auth,
    door,
    health,
    me,
    mosques,
    reservations,
    sessions,
    staff,
    timetable_import,
)

BLUEPRINTS = (
    auth.blueprint,
    door.blueprint,
    health.blueprint,
    me.blueprint,
    mosques.blueprint,
    reservations.blueprint,
    sessions.blueprint,
    staff.blueprint,
    timetable_import.blueprint,
)


def register_blueprints(app: Flask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
