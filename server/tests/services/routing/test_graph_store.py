import shutil

import pytest

from creneau.config import ConfigurationError
from creneau.services.routing.graph_store import create_version, load_graphs


def test_names_the_setting_and_the_command_if_nothing_was_imported(tmp_path):
    with pytest.raises(ConfigurationError, match=r"GRAPH_DIRECTORY .* no graphs.*import-streets"):
        load_graphs(tmp_path)


@pytest.mark.parametrize("content", [b"", b"not a graph" * 1000], ids=["empty", "corrupt"])
def test_names_the_setting_if_a_graph_is_damaged(tmp_path, graph_directory, content):
    directory = shutil.copytree(graph_directory, tmp_path / "graphs", symlinks=True)
    (directory / "current" / "walking.osrm.mldgr").write_bytes(content)

    with pytest.raises(ConfigurationError, match=r"GRAPH_DIRECTORY .* unusable graphs"):
        load_graphs(directory)


def test_an_interrupted_import_leaves_nothing(tmp_path):
    with pytest.raises(KeyboardInterrupt), create_version(tmp_path):
        raise KeyboardInterrupt

    assert list(tmp_path.iterdir()) == []
