"""Run the Lutrin sync server."""

import argparse
import sys

import uvicorn
from pydantic import ValidationError

from lutrin_server.logs import build_log_config
from lutrin_server.settings import Settings


def run_server() -> None:
    parser = argparse.ArgumentParser(prog="python -m lutrin_server", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=1)
    arguments = parser.parse_args()
    try:
        settings = Settings()
    except ValidationError as error:
        sys.exit(str(error))
    uvicorn.run(
        "lutrin_server.app:create_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        log_config=build_log_config(settings.log_level),
        # uvicorn's access log holds IP addresses; RequestLogMiddleware replaces it.
        access_log=False,
    )


if __name__ == "__main__":
    run_server()
