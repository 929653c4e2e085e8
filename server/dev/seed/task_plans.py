"""What the demo company cleans, and how far today's shift has got."""

from typing import Literal, NamedTuple


class Room(NamedTuple):
    # The stem of a file in dev/demo-photos.
    photo_name: str
    instructions: str
    reject_reason: str


class TaskPlan(NamedTuple):
    title: str
    room: Room
    site_key: str
    assignee_key: str
    # From the start of the shift. The present is between 90 and 120.
    due_minutes: int
    photos_required: int
    outcome_today: Literal["open", "pending", "approved", "rejected"]
    repeat: Literal["none", "daily", "weekdays"] = "daily"
    note: str = ""
    # Where today's submission was made, if not inside the fence.
    location_today: Literal["onSite", "away", "missing"] = "onSite"


WASHROOM = Room(
    "washroom",
    "Disinfect sinks and taps, polish the mirrors, refill soap and towels, then mop toward the "
    "door.",
    "Streaks on the mirrors",
)
KITCHEN = Room(
    "kitchen",
    "Wipe the counters and the sink, clean inside the microwave, empty the bin and mop the floor.",
    "Bin is still full",
)
CORRIDOR = Room(
    "corridor",
    "Put out the wet floor sign, then sweep and mop from the far end to the elevators.",
    "Scuff marks by the doors",
)
LOBBY = Room(
    "lobby",
    "Wipe the desk and door handles, vacuum the mats and straighten the seating.",
    "Photo is too dark to check",
)
MEETING = Room(
    "meeting-room",
    "Wipe the table, push the chairs in and vacuum. Leave whiteboards as they are.",
    "Cups left on the table",
)
DESKS = Room(
    "open-office",
    "Dust clear desks and screens, empty the bins and vacuum. Do not move papers.",
    "Carpet not vacuumed",
)
BINS = Room(
    "recycling-station",
    "Empty all three bins, fit new liners and wipe the lids.",
    "Liners are missing",
)

# fmt: off
TASK_PLANS = [
    TaskPlan("Lobby and reception", LOBBY, "harbor", "ana", 30, 1, "approved"),
    TaskPlan("Level 2 kitchen", KITCHEN, "harbor", "ana", 60, 1, "rejected"),
    TaskPlan("Corridor floors", CORRIDOR, "harbor", "ana", 90, 2, "pending"),
    TaskPlan("Level 2 washrooms", WASHROOM, "harbor", "ana", 150, 2, "open"),
    TaskPlan("Waiting room", LOBBY, "northgate", "ana", 240, 3, "open"),
    TaskPlan("Staff room bins", BINS, "northgate", "ana", 285, 1, "open"),
    TaskPlan("Clear the training room", MEETING, "harbor", "ana", 75, 1, "open", "none"),
    TaskPlan("Level 3 kitchen", KITCHEN, "harbor", "mateo", 30, 1, "approved"),
    TaskPlan("Level 3 desks", DESKS, "harbor", "mateo", 75, 2, "pending"),
    TaskPlan("Boardroom", MEETING, "harbor", "mateo", 90, 2, "pending",
             note="Whiteboard left as it was, as asked."),
    TaskPlan("Level 3 washrooms", WASHROOM, "harbor", "mateo", 180, 2, "open", "weekdays"),
    TaskPlan("Level 1 washrooms", WASHROOM, "harbor", "samuel", 30, 2, "approved"),
    TaskPlan("Level 1 desks", DESKS, "harbor", "samuel", 60, 1, "approved"),
    TaskPlan("Level 1 kitchen", KITCHEN, "harbor", "samuel", 90, 1, "pending",
             note="We are almost out of paper towels."),
    TaskPlan("Loading dock recycling", BINS, "harbor", "samuel", 195, 1, "open", "weekdays"),
    TaskPlan("Lobby spot check", LOBBY, "harbor", "dana", 45, 1, "approved"),
    TaskPlan("Closing walk-through", CORRIDOR, "harbor", "dana", 210, 2, "open"),
    TaskPlan("Patient washrooms", WASHROOM, "northgate", "lena", 30, 2, "approved"),
    TaskPlan("Recycling station", BINS, "northgate", "lena", 75, 1, "pending",
             location_today="away"),
    TaskPlan("Admin office", DESKS, "northgate", "lena", 165, 1, "open", "weekdays"),
    TaskPlan("Staff kitchen", KITCHEN, "northgate", "rosa", 45, 1, "approved"),
    TaskPlan("Basement corridor", CORRIDOR, "northgate", "rosa", 90, 1, "pending",
             note="No signal down here.", location_today="missing"),
    TaskPlan("Consultation room", MEETING, "northgate", "rosa", 180, 2, "open", "weekdays"),
    TaskPlan("Main hallway", CORRIDOR, "elm", "tomas", 60, 2, "open"),
    TaskPlan("Ground floor washrooms", WASHROOM, "elm", "tomas", 150, 2, "open"),
    TaskPlan("Faculty lounge", KITCHEN, "elm", "tomas", 210, 1, "open", "weekdays"),
    TaskPlan("Computer lab", DESKS, "elm", "grace", 270, 1, "open", "weekdays"),
    TaskPlan("Cafeteria recycling", BINS, "elm", "grace", 330, 1, "open", "weekdays"),
    TaskPlan("Front desk", LOBBY, "mill", "kim", 30, 1, "approved"),
    TaskPlan("Shared kitchen", KITCHEN, "mill", "kim", 60, 1, "approved"),
    TaskPlan("Studio desks", DESKS, "mill", "kim", 90, 2, "pending"),
    TaskPlan("Studio washrooms", WASHROOM, "mill", "kim", 165, 2, "open"),
    TaskPlan("Entrance hall", LOBBY, "canal", "olena", 45, 1, "approved"),
    TaskPlan("Meeting suite", MEETING, "canal", "olena", 150, 2, "open", "weekdays"),
    TaskPlan("Coworking floor", DESKS, "canal", "jean", 75, 2, "approved"),
    TaskPlan("East washrooms", WASHROOM, "canal", "jean", 180, 2, "open", "weekdays"),
    TaskPlan("Service corridor", CORRIDOR, "canal", "ibrahim", 270, 1, "open", "weekdays"),
    TaskPlan("Inspect before the client visit", LOBBY, "mill", "priya", 240, 2, "open", "none"),
    TaskPlan("Photograph the new recycling bay", BINS, "canal", "jordan", 300, 1, "open", "none"),
]
# fmt: on
