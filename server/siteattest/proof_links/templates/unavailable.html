{% extends "proof_links/templates/base.html" %}
{% block language %}{{ copies[0].language }}{% endblock %}
{% block title %}{{ copies[0].unavailable_title }}{% endblock %}
{% block body %}
<main class="unavailable">
  {% for copy in copies %}
  <section lang="{{ copy.language }}">
    <h1>{{ copy.unavailable_title }}</h1>
    <p>{{ copy.unavailable_message }}</p>
  </section>
  {% endfor %}
</main>
{% endblock %}
