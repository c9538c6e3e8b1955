import uuid
from io import BytesIO

from PIL import Image

from tests.accounts.factories import UserFactory
from tests.sync.devices import Device

BASS = "dicentrarchus-labrax"
PHOTO_METADATA = "Taken at the secret gully"
GPS_IFD_TAG = 0x8825


def build_photo_with_metadata():
    exif = Image.Exif()
    exif[0x010E] = PHOTO_METADATA
    exif[GPS_IFD_TAG] = {1: "N", 2: (50.0, 46.0, 41.0)}
    output = BytesIO()
    Image.new("RGB", (16, 12), "teal").save(output, "JPEG", exif=exif, comment=PHOTO_METADATA)
    return output.getvalue()


class Angler(Device):
    """An account that uses groups through the API, as the app does."""

    def __init__(self, display_name="Angler", **user_values):
        self.user = UserFactory(display_name=display_name, **user_values)
        self.user_id = str(self.user.id)
        super().__init__(self.user)

    def call_api(self, method, path, data=None):
        response = getattr(self.client, method)(path, data)
        assert response.status_code < 300, response.content
        return response.json() if response.content else None

    def create_group(self, *members):
        group = self.call_api("post", "/groups", {"name": "Pier crew"})
        for member in members:
            member.call_api("post", "/groups/join", {"code": group["inviteCode"]})
        return group

    def get_group(self, group):
        return self.call_api("get", f"/groups/{group['id']}")

    def leave_group(self, group):
        self.call_api("delete", f"/groups/{group['id']}/members/{self.user_id}")

    def create_catch(self, **values):
        return self.create_record("catches", **{"species": BASS, **values})

    def get_session_id(self, catch_id):
        return self.records[catch_id]["sessionId"]

    def upload_photo(self, catch_id):
        """Return the path from which other users download the photo."""
        photo_id = str(uuid.uuid4())
        self.update_record("catches", catch_id, photoId=photo_id)
        path = f"{catch_id}/photos/{photo_id}"
        response = self.client.put(
            f"/catches/{path}", build_photo_with_metadata(), content_type="application/octet-stream"
        )
        assert response.status_code == 204
        return f"/shared-catches/{path}"

    def build_audience(self, record_id, *groups, is_public=False, hide_location=False):
        return {
            "recordType": "catch" if "sessionId" in self.records[record_id] else "session",
            "recordId": record_id,
            "groupIds": [group["id"] for group in groups],
            "isPublic": is_public,
            "hideLocation": hide_location,
        }

    def share_record(self, record_id, *groups, **options):
        self.call_api("put", "/shares", self.build_audience(record_id, *groups, **options))

    def list_feed_items(self, group=None):
        return self.call_api("get", "/feed", {"groupId": group["id"]} if group else {})["items"]

    def list_posts(self, group=None):
        return [item["post"] for item in self.list_feed_items(group)]

    def get_trophies(self):
        return {trophy["kind"]: trophy for trophy in self.call_api("get", "/trophies")["trophies"]}
