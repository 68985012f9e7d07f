"""Copies the training images, and no others, out of clones of the public RDD2022 repositories.

The clones also hold validation and holdout images, so files are selected by annotated name.
"""

import argparse
import json
import subprocess
from pathlib import Path


def run_git(git_directory: Path, *arguments: str) -> bytes:
    return subprocess.check_output(["git", f"--git-dir={git_directory}", *arguments])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--annotations", type=Path, nargs="+", required=True)
    parser.add_argument("--git-directories", type=Path, nargs="+", required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    arguments = parser.parse_args()

    pending_names = {
        Path(image["file_name"]).name
        for path in arguments.annotations
        for image in json.loads(path.read_text())["images"]
    }
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for git_directory in arguments.git_directories:
        listing = run_git(git_directory, "ls-tree", "-r", "-z", "--name-only", "HEAD")
        for path in listing.decode().split("\0"):
            name = Path(path).name
            if name in pending_names:
                content = run_git(git_directory, "cat-file", "blob", f"HEAD:{path}")
                (arguments.output_directory / name).write_bytes(content)
                pending_names.remove(name)
    print(f"{len(pending_names)} annotated images are in none of the repositories")


if __name__ == "__main__":
    main()
