from ipaddress import IPv6Address, IPv6Network

IPV6_PREFIX_LENGTH = 64


def get_client_network(host: str) -> str:
    """Return the rate-limit subject of `host`. An IPv6 subscriber controls a whole /64."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
