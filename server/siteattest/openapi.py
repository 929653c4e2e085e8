"""Prints the OpenAPI document, from which the app's API types are generated."""

import json

from siteattest.app import create_app
from siteattest.settings import Settings

if __name__ == "__main__":
    print(json.dumps(create_app(Settings(environment="development")).openapi(), indent=2))
