"""The OpenAPI schemas of what each route and operation takes."""

from tests.permissions.matrix import CALLER_NAMES
from tests.support.api_schema import OPENAPI, OPERATION_TYPES, ROUTES

SCHEMAS = OPENAPI["components"]["schemas"]


def resolve_schema(schema):
    """Follow a reference, and drop the null of an optional value."""
    if "$ref" in schema:
        return SCHEMAS[schema["$ref"].rsplit("/", 1)[1]]
    if "anyOf" in schema:
        return {"title": schema.get("title")} | resolve_schema(schema["anyOf"][0])
    return schema


def build_input_schema(route):
    """Describe the route's parameters and body as one object."""
    properties = {}
    if parameters := route.get("parameters"):
        schemas = {parameter["name"]: parameter["schema"] for parameter in parameters}
        properties["parameters"] = {"type": "object", "properties": schemas}
    for media_type in route.get("requestBody", {}).get("content", {}).values():
        properties["body"] = media_type["schema"]
    return {"type": "object", "properties": properties}


def get_operation_schema(tag):
    return SCHEMAS[OPERATION_TYPES[tag].__name__]


def get_permitted_caller(scenario, caller_names):
    """Return the one with the highest role."""
    return getattr(scenario, min(caller_names, key=CALLER_NAMES.index))


# The items of a push are tested as operations.
INPUT_ROUTE_NAMES = [
    name
    for name, route in ROUTES.items()
    if build_input_schema(route)["properties"] and name != "push_items"
]
