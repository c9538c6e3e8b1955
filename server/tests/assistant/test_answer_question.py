from datetime import datetime

import pytest

from tests.forecasts.factories import create_town
from tests.logbook.factories import CatchFactory
from tests.regulations.factories import RegulationFactory
from tests.spots.factories import MarkFactory, SpotFactory
from tests.weather.factories import CALM_WEATHER, store_weather

BASS = "dicentrarchus-labrax"
ALL_YEAR = [{"start": "06-01", "end": "05-31"}]


def test_card_has_window_spot_species_and_technique(ask, pro_client, spot):
    store_weather(**CALM_WEATHER)
    RegulationFactory(min_size_cm=42)

    card = ask(pro_client, "Bass on soft plastics tomorrow?").json()["card"]

    assert card["window"]["result"] == "go"
    assert card["window"]["start"].startswith("2026-05-19")
    assert card["spot"]["id"] == str(spot.id)
    assert (card["species"], card["technique"]["bait"]) == (BASS, "soft-plastic")
    assert card["limits"]["minSizeCm"] == 42
    assert card["reason"]["params"]["windKn"] == CALM_WEATHER["wind_kn"]


def test_window_equals_the_verdict_of_its_spot(ask, pro_client, area, spot):
    store_weather(**CALM_WEATHER)

    window = ask(pro_client, "today").json()["card"]["window"]

    query = {"areaId": area.id, "spotId": spot.id}
    verdict = pro_client.get("/verdicts", query).json()["verdicts"][0]
    assert (window["start"], window["score"]) == (verdict["bestStart"], verdict["score"])


def test_gale_gives_no(ask, pro_client):
    store_weather(**CALM_WEATHER | {"wind_kn": 36})

    card = ask(pro_client, "bass tomorrow").json()["card"]

    assert (card["window"]["result"], card["reason"]["code"]) == ("no", "gale")


def test_boat_question_has_the_boat_limits(ask, pro_client):
    store_weather(**CALM_WEATHER | {"wind_kn": 23, "wind_dir_deg": 0})

    shore_card = ask(pro_client, "bass today").json()["card"]
    boat_card = ask(pro_client, "bass today from the boat").json()["card"]

    assert shore_card["window"]["result"] != "no"
    assert (boat_card["window"]["result"], boat_card["reason"]["code"]) == ("no", "boat_wind")


def test_missing_weather_is_reported_and_never_go(ask, pro_client):
    window = ask(pro_client, "bass").json()["card"]["window"]

    assert (window["weatherCoverage"], window["result"]) == ("tides_only", "marginal")


def test_shelter_is_not_claimed_without_weather(ask, pro_client):
    assert ask(pro_client, "somewhere sheltered").json()["refusal"] == "no_window"


def test_sheltered_spot_wins_in_onshore_wind(ask, pro_client, area):
    store_weather(**CALM_WEATHER | {"wind_kn": 22, "wind_dir_deg": 180})
    lee_spot = SpotFactory(area=area, lat=50.76, seaward_bearing_deg=0)

    card = ask(pro_client, "where today?").json()["card"]

    assert (card["spot"]["id"], card["shelter"]) == (str(lee_spot.id), "green")


def test_night_window_is_after_sunset(ask, pro_client):
    window = ask(pro_client, "tomorrow night").json()["card"]["window"]

    assert datetime.fromisoformat(window["start"]) >= datetime.fromisoformat("2026-05-19T19:40Z")
    assert datetime.fromisoformat(window["end"]) <= datetime.fromisoformat("2026-05-20T05:00Z")


def test_requested_tide_stage_is_used(ask, pro_client):
    assert ask(pro_client, "bass on the ebb").json()["card"]["window"]["tideStage"] == "ebb"


def test_free_user_gets_only_free_spots(ask, api_client, area, spot):
    SpotFactory(area=area, lat=area.lat, lon=area.lon)

    assert ask(api_client, "bass").json()["card"]["spot"]["id"] == str(spot.id)


def test_shore_angler_is_never_sent_to_a_wreck(ask, pro_client, area, spot):
    SpotFactory(area=area, lat=area.lat, lon=area.lon, type="wreck")

    assert ask(pro_client, "pollack").json()["card"]["spot"]["id"] == str(spot.id)


def test_wreck_is_found_behind_many_nearer_shore_spots(ask, pro_client, area):
    SpotFactory.create_batch(61, area=area)
    wreck = SpotFactory(area=area, lat=50.65, type="wreck", exposure_arc_deg=360)

    assert ask(pro_client, "pollack on a wreck").json()["card"]["spot"]["id"] == str(wreck.id)


@pytest.mark.parametrize(("requested_type", "other_type"), [("reef", "wreck"), ("wreck", "reef")])
def test_requested_spot_type_excludes_a_nearer_one(
    ask, pro_client, area, requested_type, other_type
):
    SpotFactory(area=area, lat=50.75, type=other_type, exposure_arc_deg=360)
    SpotFactory(area=area, lat=50.65, type=requested_type, exposure_arc_deg=360)

    card = ask(pro_client, f"pollack on a {requested_type}").json()["card"]

    assert card["spot"]["type"] == requested_type


def test_follow_up_accepts_an_intent_without_the_reef_slot(ask, pro_client):
    intent = ask(pro_client, "bass").json()["understood"]
    del intent["isReef"]

    assert ask(pro_client, "and tomorrow?", previousIntent=intent).status_code == 200


def test_no_names_a_better_day(ask, pro_client, time_machine):
    time_machine.move_to("2026-05-25T03:10:00Z", tick=False)
    store_weather(**CALM_WEATHER | {"wind_kn": 17, "wind_dir_deg": 180})

    card = ask(pro_client, "bass today").json()["card"]

    assert card["window"]["result"] == "no"
    assert card["reason"]["params"]["betterDate"] > "2026-05-25"


def test_named_mark_is_used_for_its_owner_only(ask, pro_client, pro_user, api_client, area):
    mark = MarkFactory(owner=pro_user, area=area, name="The Gully")

    answer = ask(pro_client, "bass at the gully").json()
    other_answer = ask(api_client, "and tomorrow?", previousIntent=answer["understood"]).json()

    assert answer["card"]["spot"]["id"] == str(mark.id)
    assert (other_answer["card"], other_answer["refusal"]) == (None, "no_spot")


def test_named_town_replaces_the_area(ask, pro_client):
    town = create_town("Brest")
    town_spot = SpotFactory(area=town, lat=town.lat, lon=town.lon)

    assert ask(pro_client, "bass near Brest").json()["card"]["spot"]["id"] == str(town_spot.id)


def test_follow_up_keeps_the_other_slots(ask, pro_client):
    first = ask(pro_client, "Mackerel on lures tomorrow").json()

    second = ask(pro_client, "and Sunday?", previousIntent=first["understood"]).json()

    assert second["understood"] == first["understood"] | {"dates": ["2026-05-24"]}
    assert second["card"]["date"] == "2026-05-24"


def test_closer_excludes_the_previous_spot(ask, pro_client):
    first = ask(pro_client, "bass").json()
    previous = {
        "previousIntent": first["understood"],
        "previousDistanceKm": first["card"]["distanceKm"],
    }

    assert ask(pro_client, "somewhere closer", **previous).json()["refusal"] == "no_spot"


def test_closed_season_of_a_requested_species_is_reported(ask, pro_client):
    RegulationFactory(closed_periods=ALL_YEAR)

    assert ask(pro_client, "bass").json()["card"]["limits"]["isClosedSeason"] is True


def test_species_in_closed_season_is_not_suggested(ask, pro_client):
    species = ask(pro_client, "today").json()["card"]["species"]
    RegulationFactory(species=species, closed_periods=ALL_YEAR)

    assert ask(pro_client, "today").json()["card"]["species"] != species


def test_own_catches_decide_between_species(ask, pro_client, pro_user):
    candidates = {BASS, "scomber-scombrus"}
    (other_species,) = candidates - {ask(pro_client, "bass or mackerel").json()["card"]["species"]}
    CatchFactory.create_batch(7, user=pro_user, species=other_species)

    card = ask(pro_client, "bass or mackerel").json()["card"]

    assert (card["species"], card["ownCatchCount"]) == (other_species, 7)


def test_level_decides_the_technique(ask, pro_client, pro_user):
    beginner_method = ask(pro_client, "thornback").json()["card"]["technique"]
    pro_user.level = "expert"
    expert_method = ask(pro_client, "thornback").json()["card"]["technique"]

    assert beginner_method["technique"] == "bottom-fishing"
    assert expert_method["technique"] == "surfcasting"


def test_unknown_word_is_reported_with_the_card(ask, pro_client):
    assert ask(pro_client, "bass by moonlight").json()["unknownWords"] == ["moonlight"]


@pytest.mark.parametrize(
    ("question", "expected_refusal"),
    [
        ("how do I cook a bass", "not_understood"),
        ("?!", "not_understood"),
        ("bass near Xanadu", "unknown_place"),
        ("bass on Friday", "date_needs_pro"),
        ("bass in August", "date_out_of_range"),
        ("tarpon today", "species_out_of_range"),
        ("dogfish today", "no_profile"),
        ("conger on lures", "no_method"),
        ("bass within 1 km", "no_spot"),
    ],
)
def test_unanswerable_question_has_no_card_and_is_not_counted(
    ask, api_client, question, expected_refusal
):
    answer = ask(api_client, question).json()

    assert (answer["card"], answer["refusal"]) == (None, expected_refusal)
    assert api_client.get("/assistant/usage").json()["count"] == 0


@pytest.mark.parametrize("question", ["", "bass " * 61])
def test_empty_or_long_question_is_rejected(ask, pro_client, question):
    assert list(ask(pro_client, question).json()["fields"]) == ["question"]
