"""The demo company's sites and people. Other seed modules refer to them by key."""

from typing import NamedTuple

from siteattest.members.models import Role

COMPANY_NAME = "Brightway Cleaning"
TIME_ZONE = "America/New_York"


class DemoSite(NamedTuple):
    name: str
    address_text: str
    lat: float
    lng: float
    radius_m: int


class DemoPerson(NamedTuple):
    name: str
    role: Role
    site_keys: list[str]


SITES = {
    "harbor": DemoSite("Harbor Point Offices", "40 Wharf Road", 40.7033, -74.0170, 100),
    "northgate": DemoSite("Northgate Clinic", "210 North Avenue", 40.7216, -74.0047, 80),
    "elm": DemoSite("Elm Street School", "8 Elm Street", 40.7142, -73.9901, 150),
    "mill": DemoSite("Mill Lane Studios", "3 Mill Lane", 40.7046, -74.0102, 60),
    "canal": DemoSite("Canal Works", "118 Canal Street", 40.7165, -73.9962, 120),
}

# Each person signs in as `<key>@example.com`.
PEOPLE = {
    "jordan": DemoPerson("Jordan Wells", "owner", []),
    "priya": DemoPerson("Priya Shah", "manager", ["harbor", "northgate", "elm", "mill"]),
    "dana": DemoPerson("Dana Kowalski", "supervisor", ["harbor", "northgate"]),
    "marcus": DemoPerson("Marcus Reed", "supervisor", ["elm", "mill", "canal"]),
    "ana": DemoPerson("Ana Ruiz", "staff", ["harbor", "northgate"]),
    "mateo": DemoPerson("Mateo Ortiz", "staff", ["harbor"]),
    "samuel": DemoPerson("Samuel Okafor", "staff", ["harbor"]),
    "lena": DemoPerson("Lena Park", "staff", ["northgate"]),
    "rosa": DemoPerson("Rosa Silva", "staff", ["northgate"]),
    "tomas": DemoPerson("Tomás Benítez", "staff", ["elm"]),
    "grace": DemoPerson("Grace Mensah", "staff", ["elm"]),
    "kim": DemoPerson("Kim Nguyễn", "staff", ["mill"]),
    "olena": DemoPerson("Olena Marchenko", "staff", ["mill", "canal"]),
    "jean": DemoPerson("Jean-Baptiste Toussaint", "staff", ["canal"]),
    "ibrahim": DemoPerson("Ibrahim Diallo", "staff", ["canal"]),
}

REVIEWER_KEYS = {
    "harbor": "dana",
    "northgate": "dana",
    "elm": "marcus",
    "mill": "marcus",
    "canal": "marcus",
}
