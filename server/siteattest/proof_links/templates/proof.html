{% extends "proof_links/templates/base.html" %}
{% block language %}{{ copy.language }}{% endblock %}
{% block title %}{{ proof.site_name }} · {{ copy.proof_title }}{% endblock %}
{% block body %}
<header>
  <p class="company">{{ proof.company_name }}</p>
  <h1>{{ proof.site_name }}</h1>
  <p>{{ copy.proof_title }}<br>{{ copy.format_period(proof.start_date, proof.end_date) }}</p>
</header>
<main>
  <dl class="figures">
    {% for status, count in proof.count_tasks_by_status().items() %}
    <div>
      <dt>{{ copy.task_statuses[status] }}</dt>
      <dd class="{{ status if count }}">{{ copy.format_number(count) }}</dd>
    </div>
    {% endfor %}
  </dl>
  <p class="note">{{ copy.proof_note.format(time_zone=proof.time_zone) }}</p>
  {% for day, tasks in proof.group_tasks_by_day().items() %}
  <section>
    <h2>{{ copy.format_weekday_and_date(day) }}</h2>
    <div class="tasks">
      {% for task in tasks %}
      <article class="{{ task.status }}">
        <div class="summary">
          <div>
            <h3>{{ task.title }}</h3>
            <p>{{ copy.due_at.format(time=task.due_at.strftime("%H:%M")) }}</p>
          </div>
          <span class="chip">{{ copy.task_statuses[task.status] }}</span>
        </div>
        {% if task.photos %}
        <div class="photos">
          {% for photo in task.photos %}
          <figure>
            <a href="{{ token }}/photos/{{ photo.id }}">
              <img
                src="{{ token }}/photos/{{ photo.id }}?size=thumbnail"
                alt="{{ copy.photo_description.format(title=task.title, number=loop.index) }}"
                loading="lazy"
              >
            </a>
            <figcaption>{{ copy.format_day_and_time(photo.taken_at) }}</figcaption>
          </figure>
          {% endfor %}
        </div>
        {% endif %}
      </article>
      {% endfor %}
    </div>
  </section>
  {% else %}
  <p class="empty">{{ copy.proof_empty }}</p>
  {% endfor %}
</main>
<footer>{{ copy.link_expiry.format(date=copy.format_date(expires_at)) }}<br>SiteAttest</footer>
{% endblock %}
