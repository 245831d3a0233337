from dataclasses import dataclass
from uuid import uuid4

from httpx import AsyncClient

EMAIL = "lecteur@example.com"
OTHER_EMAIL = "lectrice@example.com"
PAST = "2024-05-01T10:00:00.000Z"
LATER = "2024-05-01T10:00:00.001Z"


@dataclass
class Device:
    client: AsyncClient
    session: dict

    async def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.session['token']}", **options.pop("headers", {})}
        return await self.client.request(method, path, headers=headers, **options)

    async def send_batch(self, *favorites):
        return await self.send_request("POST", "/favorites/batch", json={"favorites": favorites})

    async def push_rows(self, *favorites):
        return (await self.send_batch(*favorites)).raise_for_status().json()

    async def pull_page(self, **parameters):
        response = await self.send_request("GET", "/favorites", params=parameters)
        return response.raise_for_status().json()

    async def pull_rows(self, **parameters):
        return (await self.pull_page(**parameters))["favorites"]

    async def pull_cursor(self):
        return (await self.pull_page())["cursor"]

    async def pull_pages(self, **parameters):
        pages = [await self.pull_page(**parameters)]
        while continuation := pages[-1]["continuation"]:
            pages.append(await self.pull_page(**{**parameters, "continuation": continuation}))
        return pages


def build_favorite(ref_id=1, **fields):
    return {
        "id": str(uuid4()),
        "kind": "word",
        "refId": ref_id,
        "label": "lumière",
        "createdAt": PAST,
        "updatedAt": PAST,
        "deleted": False,
        **fields,
    }


def list_ref_ids(*pages):
    return [favorite["refId"] for page in pages for favorite in page["favorites"]]


def get_error(response):
    return response.status_code, response.json()["code"]


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def sign_in(client, mailbox, email=EMAIL):
    (await request_code(client, email)).raise_for_status()
    response = await verify_code(client, mailbox.get_last_code(), email)
    return Device(client, response.raise_for_status().json())
