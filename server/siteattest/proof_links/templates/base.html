<!doctype html>
<html lang="{% block language %}{% endblock %}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <title>{% block title %}{% endblock %}</title>
    <style>{{ stylesheet | safe }}</style>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
