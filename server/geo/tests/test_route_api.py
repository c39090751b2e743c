import pytest

QUERY = {"from": "-1.2864,36.8172", "to": "-1.29,36.828"}
POLYLINE = "~noAo|cfeA~`F_bT"


def build_osrm_body(distance=1706.7, origin_gap=4.2, destination_gap=9.8):
    return {
        "code": "Ok",
        "routes": [{"distance": distance, "duration": 160.5, "geometry": POLYLINE}],
        "waypoints": [{"distance": origin_gap}, {"distance": destination_gap}],
    }


@pytest.fixture
def router(stub_server, settings):
    settings.ROUTING_URL = stub_server.url
    stub_server.respond_with(build_osrm_body())
    return stub_server


def fetch_refusal(api_client):
    response = api_client.get("/route", QUERY)
    return response.status_code, response.json()["error"]["code"]


def test_returns_the_route_and_the_gap_to_the_pin(api_client, router):
    assert api_client.get("/route", QUERY).json() == {
        "distanceM": 1706.7,
        "durationS": 160.5,
        "polyline": POLYLINE,
        "destinationGapM": 9.8,
    }


def test_sends_longitude_first_with_six_decimals(api_client, router):
    api_client.get("/route", {"from": "1e-05, 37.07", "to": "-1.29,36.828"})

    assert router.requests[0].path == "/route/v1/driving/37.070000,0.000010;36.828000,-1.290000"


def test_sends_radiuses_and_asks_for_precision_six(api_client, router, settings):
    settings.ROUTING_SNAP_RADIUS_M = 250

    api_client.get("/route", QUERY)

    assert router.requests[0].query == {
        "overview": "full",
        "geometries": "polyline6",
        "generate_hints": "false",
        "radiuses": "250;250",
    }


def test_zero_distance_beside_the_road_is_a_route(api_client, router):
    router.respond_with(build_osrm_body(distance=0))

    assert api_client.get("/route", QUERY).json()["distanceM"] == 0


@pytest.mark.parametrize("code", ["NoRoute", "NoSegment"])
def test_router_finds_no_route(api_client, router, code):
    router.respond_with({"code": code}, status=400)

    assert fetch_refusal(api_client) == (422, "no_route")


@pytest.mark.parametrize("gap_name", ["origin_gap", "destination_gap"])
def test_point_snapped_to_a_distant_road_is_no_route(api_client, router, gap_name):
    router.respond_with(build_osrm_body(distance=0, **{gap_name: 200_000}))

    assert fetch_refusal(api_client) == (422, "no_route")


@pytest.mark.parametrize(
    ("body", "status"),
    [
        pytest.param({"code": "InvalidQuery"}, 400, id="invalid_query"),
        pytest.param(b"<h1>Bad Gateway</h1>", 502, id="html"),
        pytest.param(b"\xff\xfe\xfd", 200, id="binary"),
        pytest.param(None, 200, id="null"),
        pytest.param([], 200, id="array"),
        pytest.param({**build_osrm_body(), "routes": []}, 200, id="no_routes"),
        pytest.param({**build_osrm_body(), "waypoints": []}, 200, id="no_waypoints"),
        pytest.param(build_osrm_body(distance=float("nan")), 200, id="nan"),
    ],
)
def test_unusable_response_is_unavailable(api_client, router, body, status):
    router.respond_with(body, status=status)

    assert fetch_refusal(api_client) == (503, "routing_unavailable")


def test_slow_router_is_unavailable(api_client, router, settings):
    settings.ROUTING_TIMEOUT_S = 0.05
    router.respond_with(build_osrm_body(), delay_s=10)

    assert fetch_refusal(api_client) == (503, "routing_unavailable")


def test_stopped_router_is_unavailable(api_client, router):
    router.stop()

    assert fetch_refusal(api_client) == (503, "routing_unavailable")


def test_unconfigured_router_is_unavailable(api_client, settings):
    settings.ROUTING_URL = ""

    assert fetch_refusal(api_client) == (503, "routing_unavailable")


def test_logs_hold_no_position(api_client, router, caplog):
    router.respond_with({"code": "InvalidQuery", "message": "36.817200,-1.286400"}, status=400)

    api_client.get("/route", QUERY)

    assert "OSRM" in caplog.text
    assert "36.8172" not in caplog.text


@pytest.mark.parametrize("value", ["", "1", "1,2,3", "95,0", "0,181", "nan,0", "1,2;3,4", "a,b"])
def test_invalid_position_never_reaches_the_router(api_client, router, value):
    response = api_client.get("/route", {**QUERY, "to": value})

    assert (response.status_code, list(response.json()["error"]["fields"])) == (400, ["to"])
    assert router.requests == []


def test_is_rate_limited(api_client, router, settings):
    settings.RATE_LIMIT_ROUTE = "1/hour"
    api_client.get("/route", QUERY)

    assert fetch_refusal(api_client) == (429, "rate_limited")
