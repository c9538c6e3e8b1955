import uuid

from tests.clients import create_api_client
from tests.spots.factories import SpotFactory

CATCH_TIME = "2026-05-16T07:10:00.000Z"
SESSION_VALUES = {
    "status": "completed",
    "start": "2026-05-16T06:00:00.000Z",
    "end": "2026-05-16T09:00:00.000Z",
    "utcOffsetMinutes": 60,
}
REQUIRED_VALUES = {
    "sessions": SESSION_VALUES,
    "trackChunks": {"points": [{"lat": 50.78, "lon": -1.09, "t": 1_778_911_200_000}]},
    "catches": {"time": CATCH_TIME, "utcOffsetMinutes": 60},
    "marks": {"name": "Gully", "lat": 50.778, "lon": -1.088},
    "savedSpots": {},
    "heightMarkers": {"name": "Causeway", "heightM": 2.4, "stationId": "noaa/1", "datum": "CD"},
}
TABLES = list(REQUIRED_VALUES)


class Device:
    """A minimal client of `POST /sync` that keeps what it has pulled."""

    def __init__(self, user):
        self.client = create_api_client(user)
        self.id = str(uuid.uuid4())
        self.cursor = 0
        self.records = {}
        self.versions = {}

    def build_change(self, operation, table, record_id, values=None, clock=1):
        return {
            "id": str(uuid.uuid4()),
            "table": table,
            "recordId": record_id,
            "operation": operation,
            "values": values or {},
            "baseVersion": self.versions.get(record_id, 0),
            "clock": clock,
        }

    def build_creation(self, table, record_id=None, **values):
        if table in ("catches", "trackChunks") and "sessionId" not in values:
            values["sessionId"] = self.create_record("sessions")
        if table == "savedSpots" and "spotId" not in values:
            values["spotId"] = str(SpotFactory().id)
        record_id = record_id or str(uuid.uuid4())
        return self.build_change("create", table, record_id, REQUIRED_VALUES[table] | values)

    def post_changes(self, changes):
        body = {"deviceId": self.id, "cursor": self.cursor, "changes": changes}
        return self.client.post("/sync", body)

    def sync_changes(self, *changes):
        response = self.post_changes(changes)
        assert response.status_code == 200, response.content
        body = response.json()
        self.cursor = body["cursor"]
        for items in body["records"].values():
            for item in items:
                self.records[item["record"]["id"]] = item["record"]
                self.versions[item["record"]["id"]] = item["version"]
        for deletion in body["deletions"]:
            self.records.pop(deletion["recordId"], None)
        return body

    def send_change(self, change):
        return self.sync_changes(change)["results"][0]

    def create_record(self, table, **values):
        change = self.build_creation(table, **values)
        assert self.send_change(change)["rejection"] is None
        return change["recordId"]

    def update_record(self, table, record_id, clock=1, **values):
        return self.send_change(self.build_change("update", table, record_id, values, clock))

    def delete_record(self, table, record_id):
        return self.send_change(self.build_change("delete", table, record_id))
