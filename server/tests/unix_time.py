from datetime import datetime

HOUR_S = 3600
DAY_S = 24 * HOUR_S


def parse_unix_time(instant):
    return datetime.fromisoformat(instant).timestamp()
