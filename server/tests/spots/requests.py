SOLENT_BOX = "-1.3,50.7,-1.0,50.9"


def get_spots(client, bbox=SOLENT_BOX, **parameters):
    response = client.get("/spots", {"bbox": bbox, **parameters})
    assert response.status_code == 200, response.content
    return response.json()
