from django.dispatch import Signal

# Sent inside the writing transaction, under the user's lock, with the arguments `user`,
# `changed_ids` and `deleted_ids`. The last two map each `SyncTable` to a set of record ids.
records_changed = Signal()
