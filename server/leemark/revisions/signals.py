from django.dispatch import Signal

# Sent inside the writing transaction, under the user's lock, with the arguments `user` and
# `changed_ids`, which maps each `SyncTable` to the ids of its created and updated records.
records_changed = Signal()
