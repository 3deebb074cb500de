from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod
from threading import Barrier


def get_json(response):
    """Return the body of a response that must be successful."""
    assert response.status_code in (200, 201), response.text
    return response.json


def get_error(response):
    return response.status_code, (response.json or {}).get("code")


def get_field_errors(response):
    assert get_error(response) == (422, "VALIDATION_FAILED"), response.text
    return response.json["fields"]


def get_outcomes(responses):
    """Return the sorted error codes, with "OK" for each success."""
    return sorted("OK" if item.status_code < 300 else item.json["code"] for item in responses)


def run_concurrently(*calls):
    barrier = Barrier(len(calls))

    def run(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run, calls))


class Client:
    """One user's HTTP client. `try_*` methods return the response; the others, its JSON body."""

    def __init__(self, app, token=None, email=None):
        self.app = app
        self.token = token
        self.email = email

    def request(self, method, path, json=None, *, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.send(
            method, path, json=json, headers=authorization | (headers or {}), **options
        )

    def send(self, method, path, **options):
        return self.app.test_client().open(path, method=method, **options)

    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get(self, path, **query):
        return self.request("GET", path, query_string=query)

    def list_items(self, path, **query):
        return get_json(self.get(path, **query))["items"]

    def list_all_pages(self, path, **query):
        page = get_json(self.get(path, **query))
        if page["nextCursor"] is None:
            return page["items"]
        return page["items"] + self.list_all_pages(path, **query | {"cursor": page["nextCursor"]})

    def try_reserve(self, session, spots=1, key=None, **fields):
        body = {"sessionId": session["id"], "spots": spots, **fields}
        return self.post("/reservations", body, headers=key and {"Idempotency-Key": key})

    def reserve_spots(self, session, spots=1, **fields):
        return get_json(self.try_reserve(session, spots, **fields))

    def try_join_waitlist(self, session, spots=1, key=None):
        path = f"/sessions/{session['id']}/waitlist"
        return self.post(path, {"spots": spots}, headers=key and {"Idempotency-Key": key})

    def join_waitlist(self, session, spots=1):
        return get_json(self.try_join_waitlist(session, spots))

    def try_change(self, reservation, **fields):
        return self.patch(f"/reservations/{reservation['id']}", fields)

    def try_cancel(self, reservation):
        return self.post(f"/reservations/{reservation['id']}/cancel")

    def cancel_reservation(self, reservation):
        return get_json(self.try_cancel(reservation))

    def reload_reservation(self, reservation):
        return get_json(self.get(f"/reservations/{reservation['id']}"))

    def try_scan(self, session, code):
        return self.post(f"/sessions/{session['id']}/checkin", {"code": code})

    def try_add_walk_in(self, session, spots=1, key=None, **fields):
        path = f"/sessions/{session['id']}/walk-ins"
        return self.post(path, {"spots": spots, **fields}, headers=key and {"Idempotency-Key": key})

    def try_edit_session(self, session, **fields):
        return self.patch(f"/sessions/{session['id']}", fields)

    def cancel_session(self, session):
        return get_json(self.post(f"/sessions/{session['id']}/cancel"))
