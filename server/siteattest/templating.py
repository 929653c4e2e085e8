from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("siteattest", "."),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(path: str, **context: object) -> str:
    """`path` is relative to the package. Values are escaped in `.html` templates."""
    return environment.get_template(path).render(context)
