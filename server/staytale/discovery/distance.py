"""The SQL condition for a trip within MATCH_RADIUS_KM of a point."""

import math

from sqlalchemy import Float, and_, bindparam, func

from staytale.trips.models import LATITUDE_BAND, Trip

MATCH_RADIUS_KM = 50
EARTH_RADIUS_KM = 6371.0
MATCH_ANGLE = MATCH_RADIUS_KM / EARTH_RADIUS_KM

LAT = bindparam("lat", type_=Float)
LNG = bindparam("lng", type_=Float)

# The haversine of the central angle between the trip and the point.
HAVERSINE = func.power(func.sind((Trip.lat - LAT) * 0.5), 2) + func.cosd(LAT) * func.cosd(
    Trip.lat
) * func.power(func.sind((Trip.lng - LNG) * 0.5), 2)

# The bounding box lets an index discard most trips before the formula runs.
IS_NEARBY = and_(
    Trip.lat.between(bindparam("min_lat"), bindparam("max_lat")),
    Trip.lng.between(bindparam("min_lng"), bindparam("max_lng")),
    math.sin(MATCH_ANGLE / 2) ** 2 >= HAVERSINE,
)
# The box is less than one degree high, so it overlaps one or two bands of LATITUDE_BAND.
IS_IN_SOUTH_BAND = bindparam("south_band", type_=Float) == LATITUDE_BAND
IS_IN_NORTH_BAND = bindparam("north_band", type_=Float) == LATITUDE_BAND


def build_nearby_parameters(lat: float | None, lng: float | None) -> dict[str, float | None]:
    """Return the conditions' parameters. Without a point, all are null and no trip matches."""
    if lat is None or lng is None:
        return dict.fromkeys(
            ["lat", "lng", "min_lat", "max_lat", "min_lng", "max_lng", "south_band", "north_band"]
        )
    lat_margin = math.degrees(MATCH_ANGLE)
    lng_margin = lat_margin / math.cos(math.radians(min(abs(lat) + lat_margin, 90)))
    # Near a pole or the antimeridian, the box spans every longitude.
    is_wrapping = abs(lng) + lng_margin > 180
    south_band, north_band = math.floor(lat - lat_margin), math.floor(lat + lat_margin)
    return {
        "lat": lat,
        "lng": lng,
        "min_lat": lat - lat_margin,
        "max_lat": lat + lat_margin,
        "min_lng": -180.0 if is_wrapping else lng - lng_margin,
        "max_lng": 180.0 if is_wrapping else lng + lng_margin,
        "south_band": south_band,
        "north_band": north_band if north_band != south_band else None,
    }
