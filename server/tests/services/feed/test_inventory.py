import msgspec
import shapely

from creneau.records import ZoneRecord
from creneau.services.feed.inventory import build_coverage, list_coverage_rings
from tests.support.builders import build_rectangle, build_zone


def list_rings(*polygons):
    zones = [msgspec.convert(build_zone(polygon=polygon), ZoneRecord) for polygon in polygons]
    return list_coverage_rings(build_coverage(zones))


def test_one_zone_gives_its_own_closed_ring_in_lat_lng_order():
    rectangle = build_rectangle(48.88, 2.31, 48.89, 2.33)

    [[ring]] = list_rings(rectangle)

    assert ring[0] == ring[-1]
    assert set(ring) == set(map(tuple, rectangle))


def test_a_sliver_between_zones_is_closed():
    west = build_rectangle(48.88, 2.31, 48.89, 2.32)
    east = build_rectangle(48.88, 2.32001, 48.89, 2.33)

    [[ring]] = list_rings(west, east)

    assert shapely.Polygon(ring).equals(shapely.box(48.88, 2.31, 48.89, 2.33))


def test_distant_zones_stay_separate_polygons():
    batignolles = build_rectangle(48.88, 2.31, 48.89, 2.32)
    marais = build_rectangle(48.85, 2.35, 48.86, 2.36)

    assert len(list_rings(batignolles, marais)) == 2


def test_an_uncovered_block_is_an_inner_ring():
    [[outer_ring, inner_ring]] = list_rings(
        build_rectangle(48.88, 2.31, 48.881, 2.33),
        build_rectangle(48.889, 2.31, 48.89, 2.33),
        build_rectangle(48.88, 2.31, 48.89, 2.311),
        build_rectangle(48.88, 2.329, 48.89, 2.33),
    )

    assert shapely.Polygon(outer_ring).contains(shapely.Polygon(inner_ring))


def test_a_self_intersecting_zone_keeps_both_its_parts():
    polygons = list_rings([[48.88, 2.31], [48.89, 2.33], [48.88, 2.33], [48.89, 2.31]])

    coverage = shapely.MultiPolygon([(rings[0], rings[1:]) for rings in polygons])
    assert coverage.contains(shapely.MultiPoint([(48.885, 2.312), (48.885, 2.328)]))


def test_a_zone_without_area_adds_nothing():
    assert list_rings([[48.88, 2.31]] * 3) == []


def test_the_real_zones_merge_into_one_polygon_without_holes(real_snapshot):
    polygons = list_rings(*(zone["polygon"] for zone in real_snapshot["zones"]))

    assert [len(rings) for rings in polygons] == [1]
