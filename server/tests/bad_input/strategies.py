"""Hypothesis strategies that change a valid request as the API's OpenAPI schemas suggest."""

import os
from datetime import timedelta, timezone
from uuid import uuid4

from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st

from tests.bad_input.edge_values import ANY_TYPE_VALUES, TEXTS, VALUES_BY_FORMAT, VALUES_BY_TITLE
from tests.bad_input.inputs import resolve_schema

EXAMPLE_MULTIPLIER = int(os.environ.get("EXAMPLE_MULTIPLIER", "1"))
NEARBY_HOURS = [-400 * 24, -25, -17, -3, -1, 0, 1, 3, 25, 48, 9 * 24]
UTC_OFFSETS = [timezone(timedelta(minutes=minutes)) for minutes in (0, -1439, 345, 1439)]


def limit_examples(example_count):
    return settings(
        max_examples=example_count * EXAMPLE_MULTIPLIER,
        derandomize=True,
        deadline=None,
        # Shrinking would repeat each request hundreds of times.
        phases=[Phase.explicit, Phase.generate],
        suppress_health_check=list(HealthCheck),
    )


class Mutator:
    def __init__(self, data, scenario, foreign_scenario):
        self.data = data
        self.now = scenario.now
        self.own_ids = scenario.list_ids()
        self.foreign_ids = foreign_scenario.list_ids()

    def choose_value(self, values):
        """Draws an index, because Hypothesis cannot replay ids that differ between examples."""
        return values[self.data.draw(st.integers(0, len(values) - 1))]

    def draw_id(self):
        return self.choose_value(
            self.choose_value([self.own_ids, self.own_ids, self.foreign_ids, [str(uuid4())]])
        )

    def draw_nearby_instant(self):
        instant = self.now + timedelta(hours=self.choose_value(NEARBY_HOURS))
        return instant.astimezone(self.choose_value(UTC_OFFSETS))

    def draw_string(self, schema):
        string_format, max_length = schema.get("format"), schema.get("maxLength", 100)
        if string_format == "uuid":
            return self.draw_id()
        if string_format in ("date", "date-time") and self.data.draw(st.booleans()):
            instant = self.draw_nearby_instant()
            return (instant.date() if string_format == "date" else instant).isoformat()
        return self.choose_value(
            VALUES_BY_FORMAT.get(string_format)
            or VALUES_BY_TITLE.get(schema.get("title"))
            or [*TEXTS, "\U0001f9f9" * max_length, "x" * (max_length + 1)]
        )

    def draw_typed_value(self, schema):
        """Return a value of the schema's type, usually near one of its limits."""
        schema = resolve_schema(schema)
        if "const" in schema or "enum" in schema:
            return self.choose_value(schema.get("enum") or [schema["const"]])
        match schema["type"]:
            case "object":
                return {name: self.draw_typed_value(s) for name, s in schema["properties"].items()}
            case "array":
                length = self.choose_value([1, 0, 2, 3])
                return [self.draw_typed_value(schema["items"]) for _ in range(length)]
            case "integer" | "number":
                minimum, maximum = int(schema.get("minimum", 1)), int(schema.get("maximum", 1))
                return self.choose_value([minimum, maximum, minimum - 1, maximum + 1])
            case "boolean":
                return self.data.draw(st.booleans())
        return self.draw_string(schema)

    def mutate_value(self, schema, value):
        """Return `value` with one part of it, at any depth, replaced."""
        schema = resolve_schema(schema)
        if isinstance(value, dict) and schema.get("properties"):
            name = self.choose_value(list(schema["properties"]))
            return value | {name: self.mutate_value(schema["properties"][name], value.get(name))}
        if (
            isinstance(value, list)
            and value
            and "items" in schema
            and self.data.draw(st.booleans())
        ):
            return [self.mutate_value(schema["items"], value[0]), *value[1:]]
        if self.choose_value([True, True, False]):
            return self.draw_typed_value(schema)
        return self.choose_value(ANY_TYPE_VALUES)

    def mutate_repeatedly(self, schema, value):
        for _ in range(self.choose_value([1, 1, 2, 3])):
            value = self.mutate_value(schema, value)
        return value
