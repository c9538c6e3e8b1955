from tests.weather.factories import CALM_WEATHER, store_weather

MACKEREL = "scomber-scombrus"


def test_coach_requires_pro(api_client, area):
    assert api_client.get("/coach", {"areaId": area.id}).json()["code"] == "pro_required"


def test_first_card_equals_the_assistants_card_for_that_day(ask, pro_client, area):
    store_weather(**CALM_WEATHER)

    cards = pro_client.get("/coach", {"areaId": area.id, "species": [MACKEREL]}).json()["cards"]

    assert cards[0] == ask(pro_client, "mackerel today").json()["card"]
    assert [card["date"] for card in cards] == sorted(card["date"] for card in cards)


def test_gale_gives_no_suggestion(pro_client, area, spot):
    store_weather(**CALM_WEATHER | {"wind_kn": 36})

    assert pro_client.get("/coach", {"areaId": area.id}).json() == {"cards": [], "refusal": None}


def test_unknown_species_is_rejected(pro_client, area):
    response = pro_client.get("/coach", {"areaId": area.id, "species": ["kraken"]})

    assert list(response.json()["fields"]) == ["species.0"]
