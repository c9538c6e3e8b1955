class DatasetError(Exception):
    """A file is a dataset, but cannot be imported."""


class UnknownLayoutError(Exception):
    """A readable file holds none of the supported kinds of data."""


class InvalidRowError(Exception):
    """One row of a table cannot be parsed."""
