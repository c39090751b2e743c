from common.errors import ApplicationError


class NoCountryError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("no_country", "Move the pin onto land inside a country", 422)


class NoRouteError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("no_route", "No road route to this address was found.", 422)


class RoutingUnavailableError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("routing_unavailable", "Directions are not available right now.", 503)
