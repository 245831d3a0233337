import base64

import pytest
from jose import jwt

from tests.support.api import build_favorite, get_error, sign_in

UNAUTHORIZED = (401, "unauthorized")


def encode_segment(text):
    return base64.urlsafe_b64encode(text.encode()).decode().rstrip("=")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/favorites"),
        ("POST", "/favorites/batch"),
        ("POST", "/auth/logout"),
        ("DELETE", "/account"),
    ],
)
async def test_call_without_a_token_is_refused(client, method, path):
    response = await client.request(method, path)

    assert get_error(response) == UNAUTHORIZED
    assert response.headers["WWW-Authenticate"] == "Bearer"


INVALID_TOKEN_BUILDERS = {
    "malformed": lambda claims, key: "a.b.c",
    "other key": lambda claims, key: jwt.encode(claims, key[::-1]),
    "other algorithm": lambda claims, key: jwt.encode(claims, key, algorithm="HS512"),
    "unsigned": lambda claims, key: ".".join(
        [encode_segment('{"alg":"none"}'), jwt.encode(claims, key).split(".")[1], ""]
    ),
    "expired": lambda claims, key: jwt.encode({**claims, "exp": 1}, key),
    "no expiry": lambda claims, key: jwt.encode({"jti": claims["jti"]}, key),
    "malformed session id": lambda claims, key: jwt.encode({**claims, "jti": "1"}, key),
    "nested header": lambda claims, key: f"{encode_segment('[' * 5000)}.e30.",
    "non-string algorithm": lambda claims, key: encode_segment('{"alg":[1]}') + ".e30.",
}


@pytest.mark.parametrize("case_name", INVALID_TOKEN_BUILDERS)
async def test_invalid_token_is_refused(phone, settings, case_name):
    claims = jwt.get_unverified_claims(phone.session["token"])
    key = settings.secret_key.get_secret_value()
    phone.session["token"] = INVALID_TOKEN_BUILDERS[case_name](claims, key)

    assert get_error(await phone.send_request("GET", "/favorites")) == UNAUTHORIZED


async def test_session_expires(phone, clock):
    clock.advance(days=365)

    assert get_error(await phone.send_request("GET", "/favorites")) == UNAUTHORIZED


async def test_logout_revokes_only_its_session(phone, tablet):
    await phone.send_request("POST", "/auth/logout")

    assert get_error(await phone.send_batch()) == UNAUTHORIZED
    assert (await tablet.send_batch()).status_code == 200


async def test_logout_may_be_repeated(phone):
    await phone.send_request("POST", "/auth/logout")

    assert (await phone.send_request("POST", "/auth/logout")).status_code == 204


async def test_logout_keeps_the_favorites(phone, mailbox):
    favorite = build_favorite()
    await phone.push_rows(favorite)
    await phone.send_request("POST", "/auth/logout")

    device = await sign_in(phone.client, mailbox)

    assert await device.pull_rows() == [favorite]
