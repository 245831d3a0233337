from datetime import timedelta

from lutrin_server.timestamps import format_timestamp, get_current_time


class FakeClock:
    def __init__(self):
        self.now = get_current_time()

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def format_time(self, **offset):
        return format_timestamp(self.now + timedelta(**offset))
