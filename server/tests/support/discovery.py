"""Reads lists through the HTTP API."""

from dev.dates import get_date


def list_items(client, path, **query):
    """Return the items of every page."""
    items, cursor = [], None
    while True:
        response = client.get(path, query_string=query | {"cursor": cursor})
        assert response.status_code == 200, response.json
        items += response.json["items"]
        if not (cursor := response.json["nextCursor"]):
            return items


def list_ids(client, path="/campaigns", **query):
    return [item["id"] for item in list_items(client, path, **query)]


def get_ids(*records):
    return [str(record.id) for record in records]


def build_window(start_day, end_day):
    return {"start_date": get_date(start_day), "end_date": get_date(end_day)}


def format_window(start_day, end_day):
    return {"startDate": get_date(start_day).isoformat(), "endDate": get_date(end_day).isoformat()}
