"""Works a calendar with the caldav library, and prints what it saw as JSON. The event comes on standard input."""
import json
import sys
from datetime import datetime, timezone

import caldav

url, address, password = sys.argv[1:]
principal = caldav.DAVClient(url, username=address, password=password).principal()
calendar = principal.make_calendar(name="Python")
calendar.save_event(sys.stdin.read())
todo = calendar.save_todo(summary="Chore")
spring = {"start": datetime(2031, 3, 20, tzinfo=timezone.utc), "end": datetime(2031, 4, 5, tzinfo=timezone.utc)}

event = calendar.event_by_uid("weekly")
event.icalendar_component["summary"] = "Renamed"
event.save()
seen = {
    "calendars": [each.name for each in principal.calendars()],
    "addresses": principal.calendar_user_address_set(),
    "found": [str(each.icalendar_component["summary"]) for each in calendar.search(event=True, **spring)],
    "starts": [
        each.icalendar_component["dtstart"].dt.astimezone(timezone.utc).isoformat()
        for each in calendar.search(event=True, expand=True, **spring)
    ],
    "busy": calendar.freebusy_request(**spring).data.count("FBTYPE=BUSY"),
    "kept": "X-KEPT" in calendar.event_by_uid("weekly").data,
    "openTodos": [len(calendar.todos())],
}
todo.complete()
seen["openTodos"].append(len(calendar.todos()))
event.delete()
seen["eventsLeft"] = len(calendar.events())
calendar.save_with_invites(event.data, attendees=[principal, "olga@outside.example"])
print(json.dumps(seen))
