"""The routes and operations that the server declares, so that a new one cannot go untested."""

from siteattest.app import create_app
from siteattest.settings import Settings
from siteattest.sync.registry import OPERATIONS
from siteattest.sync.schemas import get_type_tag

OPENAPI = create_app(Settings(environment="development")).openapi()

# Each OpenAPI operation with its method and path, by route name.
ROUTES = {
    operation["operationId"]: operation | {"method": method.upper(), "path": path}
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}

OPERATION_TYPES = {get_type_tag(operation_type): operation_type for operation_type in OPERATIONS}
