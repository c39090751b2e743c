{% extends "sharing/base.html" %}

{% block title %}Try again soon{% endblock %}

{% block content %}
  <div class="notice warning">
    <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/></svg>
    {% block explanation %}{% endblock %}
  </div>
  <div class="actions">
    <a class="button primary" href="{{ request.get_full_path }}">Try again</a>
  </div>
{% endblock %}
