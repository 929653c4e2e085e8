"""Development and test tooling. The `siteattest` package works without it."""
