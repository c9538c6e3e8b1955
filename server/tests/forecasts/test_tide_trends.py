import pytest

from tests.forecasts.factories import create_town
from tests.forecasts.requests import get_verdicts


def list_trends(user, area):
    return [verdict["reason"]["params"]["tideTrend"] for verdict in get_verdicts(user, area)]


@pytest.mark.parametrize(
    ("today", "expected"),
    [("2026-05-31", "building"), ("2026-06-01", "springs"), ("2026-06-02", "easing")],
)
def test_springs_with_a_coefficient_of_73_peak_on_the_day_of_the_tide_table(
    pro_user, area, time_machine, today, expected
):
    time_machine.move_to(f"{today}T03:10:00Z", tick=False)

    assert list_trends(pro_user, area)[0] == expected


def test_every_day_with_a_coefficient_of_95_is_springs(pro_user, area):
    assert list_trends(pro_user, area)[:3] == ["springs", "springs", "easing"]


def test_negligible_tide_has_no_trend(pro_user):
    assert set(list_trends(pro_user, create_town("Marseille"))) == {"negligible"}
