from typing import Any

from leemark.logbook.conditions import ConditionRecorder
from leemark.revisions.models import SyncTable
from leemark.revisions.services import RevisionLog
from leemark.sync.handlers.base import TableHandler
from leemark.sync.handlers.logbook import (
    CatchHandler,
    HeightMarkerHandler,
    SessionHandler,
    TrackChunkHandler,
)
from leemark.sync.handlers.spots import MarkHandler, SavedSpotHandler

Handlers = dict[SyncTable, TableHandler[Any]]

HANDLER_CLASSES: list[type[TableHandler[Any]]] = [
    SessionHandler,
    TrackChunkHandler,
    CatchHandler,
    MarkHandler,
    SavedSpotHandler,
    HeightMarkerHandler,
]


def create_handlers(log: RevisionLog) -> Handlers:
    recorder = ConditionRecorder()
    return {handler_class.table: handler_class(log, recorder) for handler_class in HANDLER_CLASSES}
