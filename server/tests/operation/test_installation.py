"""The server installs into a new virtual environment and runs there, away from the checkout."""

import os
import shutil
import subprocess
import sys
from importlib.metadata import distributions
from pathlib import Path

import pytest
from uv import find_uv_bin

from tests.support.database import create_empty_database
from tests.support.process import run_server
from tests.support.streets import GRID_OSM_PATH

SERVER_DIRECTORY = Path(__file__).parents[2]
GIT_COMMAND = ["git", "-c", "user.name=Test", "-c", "user.email=test@example.org"]


def run_command(*command, cwd, environment=None):
    # Inside a Git hook, GIT_DIR and GIT_INDEX_FILE would point at the developer's repository.
    inherited = {name: value for name, value in os.environ.items() if not name.startswith("GIT_")}
    subprocess.run(command, cwd=cwd, env=inherited | (environment or {}), check=True)


def build_wheel(directory):
    build_arguments = ["build", "--wheel", "--python", sys.executable, "-o", directory]
    run_command(find_uv_bin(), *build_arguments, SERVER_DIRECTORY, cwd=directory)
    return next(directory.glob("*.whl"))


def create_git_url(directory):
    """Commit a copy of the working tree, so that the test covers uncommitted changes too."""
    repository = directory / "repository"
    ignore = shutil.ignore_patterns(".*", "__pycache__")
    shutil.copytree(SERVER_DIRECTORY, repository / "server", ignore=ignore)
    for arguments in (["init"], ["add", "."], ["commit", "--no-gpg-sign", "-m", "Snapshot"]):
        run_command(*GIT_COMMAND, *arguments, cwd=repository)
    return f"git+{repository.as_uri()}#subdirectory=server"


def install_server(requirement, directory):
    """Install only the declared dependencies, at the versions that the lock file installed here."""
    pins = [f"{d.name}=={d.version}\n" for d in distributions() if d.name != "creneau"]
    (directory / "constraints.txt").write_text("".join(pins))
    run_command(find_uv_bin(), "venv", "--python", sys.executable, "venv", cwd=directory)
    install_arguments = ["pip", "install", "--python", "venv", "-c", "constraints.txt"]
    run_command(find_uv_bin(), *install_arguments, requirement, cwd=directory)
    return directory / "venv" / "bin" / "creneau"


@pytest.mark.parametrize("create_requirement", [build_wheel, create_git_url], ids=["wheel", "git"])
def test_an_installed_server_migrates_imports_and_serves(environment, tmp_path, create_requirement):
    executable = install_server(create_requirement(tmp_path), tmp_path)

    with create_empty_database() as database_url:
        environment |= {
            "DATABASE_URL": database_url,
            "GRAPH_DIRECTORY": str(tmp_path / "graphs"),
            "PYTHONPATH": "",
        }
        for arguments in (["migrate"], ["import-streets", GRID_OSM_PATH]):
            run_command(executable, *arguments, cwd=tmp_path, environment=environment)
        with run_server(environment, command=[executable]) as server:
            feed = server.get("/feed").json()

    assert [spot["id"] for spot in feed["spots"]] == ["s-1"]
