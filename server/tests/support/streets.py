from pathlib import Path

GRID_OSM_PATH = Path(__file__).with_name("streets.osm")
