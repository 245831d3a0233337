"""Write openapi.json, or check that it is current."""

import argparse
import json
import sys
from pathlib import Path

from lutrin_server.app import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def run_command() -> None:
    parser = argparse.ArgumentParser(prog="python -m tools.openapi", description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is stale")
    arguments = parser.parse_args()
    document = create_api().openapi()
    if not arguments.check:
        OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
    elif json.loads(OPENAPI_PATH.read_text()) != document:
        sys.exit("openapi.json is stale; run `poetry -C backend run python -m tools.openapi`")


if __name__ == "__main__":
    run_command()
