"""A private PostgreSQL server, which a test may stop and start."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

# PostgreSQL refuses to run as root, which is the usual user in a CI container.
_USER = "nobody" if os.geteuid() == 0 else None


def find_binary_directory() -> Path | None:
    if not shutil.which("pg_config"):
        return None
    directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    return directory if (directory / "initdb").exists() else None


@dataclass(frozen=True)
class Cluster:
    binary_directory: Path
    directory: Path

    @property
    def database_url(self) -> str:
        return f"postgresql://creneau@/postgres?host={self.directory}&port=5432"

    def start_server(self) -> None:
        # It listens only on a socket in its own directory.
        options = f"-h '' -k {self.directory} -p 5432"
        self.run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    def stop_server(self) -> None:
        self.run_program("pg_ctl", "stop", "--mode=fast")

    def run_program(self, name: str, *arguments: str) -> None:
        command = [self.binary_directory / name, "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self.directory, user=_USER, check=True)


@contextmanager
def run_cluster(binary_directory: Path) -> Iterator[Cluster]:
    with TemporaryDirectory() as directory:
        if _USER:
            shutil.chown(directory, _USER)
        cluster = Cluster(binary_directory, Path(directory))
        cluster.run_program("initdb", "--no-sync", "--auth=trust", "-U", "creneau", "-E", "UTF8")
        cluster.start_server()
        try:
            yield cluster
        finally:
            if (cluster.directory / "data" / "postmaster.pid").exists():
                cluster.stop_server()
