"""Runs random sequences of an author's actions, and inspects all that a second user receives."""

import re
import uuid
from io import BytesIO

import orjson
import pytest
from django.db import transaction
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from PIL import Image

from leemark.groups.grid import compute_cell_centre
from leemark.groups.views.throttles import JoinAddressThrottle
from leemark.live_updates import services as live_updates
from tests.areas.factories import AreaFactory
from tests.groups.anglers import PHOTO_METADATA, Angler

# More than 1 km apart. Every coordinate has `EXACT_DIGITS` after its fourth decimal.
POSITIONS = [
    {"lat": 50.7781737373, "lon": -1.0882737373},
    {"lat": 50.7993737373, "lon": -1.0114737373},
    {"lat": 50.7115737373, "lon": -1.2016737373},
]
EXACT_DIGITS = "737373"
SECRET_TEXT = "Secret gully"
CELL_CENTRES = {compute_cell_centre(**position) for position in POSITIONS}
HIDDEN_POST_KEYS = {"recordType", "recordId", "author", "date", "fishCount", "catches"}
CATCH_KEYS = {
    *("id", "species", "quantity", "lengthCm", "weightKg"),
    *("bait", "technique", "released", "photoId"),
}

position_indices = st.sampled_from(range(len(POSITIONS)))
trip_indices = st.sampled_from([0, 1])


class Trip:
    """A session with a catch, a photo and a track, and the model of what may be seen of it."""

    def __init__(self, author, position_index):
        position = POSITIONS[position_index]
        self.session_id = author.create_record(
            "sessions", spotName=SECRET_TEXT, notes=SECRET_TEXT, **position
        )
        self.catch_id = author.create_catch(
            sessionId=self.session_id, notes=SECRET_TEXT, **position
        )
        author.create_record(
            "trackChunks", sessionId=self.session_id, points=[{**position, "t": 1}]
        )
        self.photo_path = author.upload_photo(self.catch_id)
        self.fixed_indices = {position_index}
        self.catch_index = position_index
        self.hide_location = False
        self.was_near_private_mark = False


class PrivacyMachine(RuleBasedStateMachine):
    def __init__(self, published_events):
        super().__init__()
        self.atomic = transaction.atomic()
        self.atomic.__enter__()
        self.published_events = published_events
        self.author, self.viewer = Angler("Author"), Angler("Viewer")
        self.group = self.author.create_group(self.viewer)
        self.members = {self.author, self.viewer}
        self.trips = []
        self.mark_ids = {}
        # The sessions began before every change of a mark, so an index is never removed.
        self.private_indices = set()
        self.group_record_ids = set()
        self.public_record_ids = set()

    def teardown(self):
        transaction.set_rollback(True)
        self.atomic.__exit__(None, None, None)

    @initialize(indices=st.tuples(position_indices, position_indices))
    def create_trips(self, indices):
        self.trips = [Trip(self.author, index) for index in indices]
        for index in range(len(self.trips)):
            self.share_record(index, bool(index), True, bool(index), False)

    @rule(
        index=trip_indices,
        is_catch=st.booleans(),
        is_in_group=st.booleans(),
        is_public=st.booleans(),
        hide_location=st.booleans(),
    )
    def share_record(self, index, is_catch, is_in_group, is_public, hide_location):
        trip = self.trips[index]
        record_id = trip.catch_id if is_catch else trip.session_id
        groups = [self.group] if is_in_group else []
        self.author.share_record(
            record_id, *groups, is_public=is_public, hide_location=hide_location
        )
        trip.hide_location |= hide_location
        self.group_record_ids.discard(record_id)
        self.public_record_ids.discard(record_id)
        if is_in_group and self.author in self.members:
            self.group_record_ids.add(record_id)
        if is_public:
            self.public_record_ids.add(record_id)

    @rule(index=trip_indices, hide_location=st.booleans())
    def edit_session(self, index, hide_location):
        trip = self.trips[index]
        self.author.update_record("sessions", trip.session_id, hideLocation=hide_location)
        trip.hide_location = hide_location

    @rule(index=trip_indices, position_index=position_indices)
    def move_catch(self, index, position_index):
        trip = self.trips[index]
        self.author.update_record("catches", trip.catch_id, **POSITIONS[position_index])
        trip.catch_index = position_index

    @rule(index=trip_indices, position_index=position_indices)
    def extend_track(self, index, position_index):
        trip = self.trips[index]
        points = [{**POSITIONS[position_index], "t": 2}]
        self.author.create_record("trackChunks", sessionId=trip.session_id, points=points)
        trip.fixed_indices.add(position_index)

    @rule(position_index=position_indices, is_private=st.booleans())
    def save_mark(self, position_index, is_private):
        if position_index in self.mark_ids:
            self.author.update_record("marks", self.mark_ids[position_index], isPrivate=is_private)
        else:
            self.mark_ids[position_index] = self.author.create_record(
                "marks", name=SECRET_TEXT, isPrivate=is_private, **POSITIONS[position_index]
            )
        if is_private:
            self.private_indices.add(position_index)

    @rule(position_index=position_indices)
    def delete_mark(self, position_index):
        self.author.delete_record("marks", self.mark_ids.pop(position_index, str(uuid.uuid4())))

    @rule(is_author=st.booleans())
    def leave_or_rejoin(self, is_author):
        angler = self.author if is_author else self.viewer
        if angler not in self.members:
            angler.call_api("post", "/groups/join", {"code": self.group["inviteCode"]})
            self.members.add(angler)
        elif len(self.members) > 1:
            angler.leave_group(self.group)
            self.members.remove(angler)
            if is_author:
                self.group_record_ids.clear()

    def fetch_json(self, path, query=None):
        response = self.viewer.client.get(path, query)
        for secret in (EXACT_DIGITS, SECRET_TEXT, self.author.user.email):
            assert secret not in response.text
        return response.json()

    def check_post(self, post):
        [trip] = [trip for trip in self.trips if trip.catch_id == post["catches"][0]["id"]]
        whereabouts = post.pop("whereabouts")
        assert (set(post), set(post["catches"][0])) == (HIDDEN_POST_KEYS, CATCH_KEYS)
        assert not re.search(r"\d\d:\d\d", orjson.dumps(post).decode())
        if trip.hide_location or trip.was_near_private_mark:
            assert whereabouts is None
        else:
            assert (whereabouts["cell"]["lat"], whereabouts["cell"]["lon"]) in CELL_CENTRES
            assert "score" not in whereabouts["conditions"]

    def check_photo(self, trip, visible_record_ids):
        response = self.viewer.client.get(trip.photo_path)
        is_visible = bool({trip.session_id, trip.catch_id} & visible_record_ids)
        assert response.status_code == (200 if is_visible else 404)
        if is_visible:
            content = b"".join(response.streaming_content)
            assert PHOTO_METADATA.encode() not in content
            assert not Image.open(BytesIO(content)).getexif()

    @invariant()
    def check_responses(self):
        for trip in self.trips:
            indices = {trip.catch_index, *trip.fixed_indices}
            trip.was_near_private_mark |= bool(indices & self.private_indices)
        group_record_ids = self.group_record_ids if self.viewer in self.members else set()
        self.fetch_json(f"/groups/{self.group['id']}")
        for query, expected_ids in [
            ({}, self.public_record_ids),
            ({"groupId": self.group["id"]}, group_record_ids),
        ]:
            posts = [item["post"] for item in self.fetch_json("/feed", query).get("items", [])]
            assert {post["recordId"] for post in posts} == expected_ids
            for post in posts:
                self.check_post(post)
        for trip in self.trips:
            self.check_photo(trip, self.public_record_ids | group_record_ids)

    @invariant()
    def check_messages(self):
        viewer_names = {
            live_updates.get_group_name(self.viewer.user_id),
            live_updates.BROADCAST_GROUP_NAME,
        }
        allowed_messages = [{"type": "groupsChanged"}, {"type": "feedChanged", "groupId": None}]
        if self.viewer in self.members:
            allowed_messages.append({"type": "feedChanged", "groupId": self.group["id"]})
        while self.published_events:
            group_names, event = self.published_events.pop()
            if viewer_names.intersection(group_names):
                assert orjson.loads(event["text"]) in allowed_messages


@pytest.mark.django_db
def test_no_sequence_of_actions_gives_a_secret_away(monkeypatch):
    AreaFactory()
    published_events = []
    # Each sequence is rolled back, so events are recorded where they are queued for the commit.
    monkeypatch.setattr(
        live_updates, "publish_on_commit", lambda *event: published_events.append(event)
    )
    # All sequences have one IP address.
    monkeypatch.setattr(JoinAddressThrottle, "rate", "10000/hour", raising=False)

    run_state_machine_as_test(
        lambda: PrivacyMachine(published_events),
        settings=settings(
            max_examples=8,
            stateful_step_count=15,
            deadline=None,
            derandomize=True,
            suppress_health_check=list(HealthCheck),
        ),
    )
