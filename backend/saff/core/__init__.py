"""Business rules and data access.

Functions that take a `Connection` run in the caller's transaction and do not commit it.

Writers acquire row locks in one order, which rules out deadlocks: the acting user (locked by
`tokens.authenticate`), the mosque, prayer sessions by ascending id, then reservations. A session's
lock protects its counters and all of its reservations.
"""
