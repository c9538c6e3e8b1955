from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection

from tests.clients import create_api_client
from tests.forecasts.factories import create_town


@pytest.fixture(autouse=True)
def set_home_area(user, area):
    user.home_area_id = area.id
    user.save()


def test_second_free_question_is_refused(ask, api_client):
    usage = ask(api_client, "bass").json()["usage"]
    response = ask(api_client, "bass")

    assert usage == {"count": 1, "limit": 1, "resetsAt": "2026-05-18T23:00:00Z"}
    assert (response.status_code, response.json()["code"]) == (429, "daily_limit_reached")


def test_counter_resets_at_local_midnight(ask, api_client, time_machine):
    ask(api_client, "bass")

    time_machine.move_to("2026-05-18T22:59:59Z", tick=False)
    assert api_client.get("/assistant/usage").json()["count"] == 1
    time_machine.move_to("2026-05-18T23:00:00Z", tick=False)
    assert api_client.get("/assistant/usage").json()["count"] == 0


def test_moving_west_does_not_reopen_the_previous_date(ask, api_client, user):
    ask(api_client, "bass")
    user.home_area_id = create_town("Galveston").id
    user.save()

    assert ask(api_client, "bass").status_code == 429


def test_pro_user_has_no_limit(ask, pro_client):
    ask(pro_client, "bass")

    usage = ask(pro_client, "bass").json()["usage"]

    assert (usage["count"], usage["limit"]) == (2, None)


@pytest.mark.django_db(transaction=True)
def test_ten_simultaneous_free_questions_give_one_answer(ask, user):
    barrier = Barrier(10)

    def post_question(_):
        barrier.wait()
        try:
            return ask(create_api_client(user), "bass").status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(10) as executor:
        status_codes = sorted(executor.map(post_question, range(10)))

    assert status_codes == [200] + [429] * 9
    assert user.ai_usages.get().count == 1
