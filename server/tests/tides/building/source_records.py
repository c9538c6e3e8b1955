def create_gauge(station_id="ticon/port-1-fra-uhslc_fd", amplitudes=None, **overrides):
    """Return a TICON record in the format of @neaps/tide-database."""
    all_amplitudes = {"M2": 2, "SA": 0.05, "SSA": 0.02} | (amplitudes or {})
    return {
        "id": station_id,
        "name": "Port",
        "kind": "tide",
        "type": "reference",
        "latitude": 48,
        "longitude": -4,
        "country_code": "FR",
        "chart_datum": "LAT",
        "datums": {"LAT": 0.4, "MSL": 4.2},
        "epoch": {"start": "2005-01-01", "end": "2025-01-01"},
        "license": {"commercial_use": True},
        "quality": {"score": 80},
        "harmonic_constituents": [
            {"name": name, "amplitude": amplitude, "phase": 10}
            for name, amplitude in all_amplitudes.items()
        ],
    } | overrides
