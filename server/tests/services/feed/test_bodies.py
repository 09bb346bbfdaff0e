import gzip
import json
from datetime import UTC, datetime

from hypothesis import given, settings
from hypothesis import strategies as st

from creneau.services.feed.bodies import FeedBody


def test_server_time_is_appended_to_the_content():
    body = FeedBody({"spots": []}).render_json(datetime(2025, 1, 10, 9, 30, tzinfo=UTC))

    assert json.loads(body) == {"spots": [], "serverTime": "2025-01-10T09:30:00Z"}


@settings(derandomize=True, deadline=None)
@given(st.text(), st.integers(1, 5000), st.datetimes(timezones=st.just(UTC)))
def test_the_gzip_stream_is_valid_and_holds_the_same_json(text, repeat_count, server_time):
    body = FeedBody({"text": text * repeat_count})

    assert gzip.decompress(body.render_gzip(server_time)) == body.render_json(server_time)
