from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from lutrin_server.accounts.endpoints import router as accounts_router
from lutrin_server.auth.endpoints import router as auth_router
from lutrin_server.database import create_database_engine
from lutrin_server.favorites.endpoints import router as favorites_router
from lutrin_server.health.endpoints import router as health_router
from lutrin_server.http.body_limit import BodyLimitMiddleware
from lutrin_server.http.error_handlers import register_error_handlers
from lutrin_server.http.request_log import RequestLogMiddleware
from lutrin_server.purge import start_purge_scheduler
from lutrin_server.settings import Settings
from lutrin_server.timestamps import Clock, get_current_time


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    scheduler = start_purge_scheduler(app.state.engine, app.state.clock)
    yield
    scheduler.shutdown()
    await app.state.engine.dispose()


def create_api() -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Lutrin sync API",
        version="1.0.0",
        lifespan=manage_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in (auth_router, accounts_router, favorites_router, health_router):
        app.include_router(router)
    register_error_handlers(app)
    return app


def create_app(settings: Settings | None = None, clock: Clock = get_current_time) -> FastAPI:
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.state.clock = clock
    app.state.engine = create_database_engine(settings)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Retry-After", "X-Request-Id"],
    )
    return app
