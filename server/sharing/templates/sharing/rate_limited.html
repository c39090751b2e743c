{% extends "sharing/base.html" %}

{% block title %}Too many searches{% endblock %}

{% block content %}
  <div class="notice warning">
    <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/></svg>
    <h1>Too many searches</h1>
    <p>A lot of codes were just looked up from your network. Wait a minute, then try again.</p>
  </div>
  <div class="actions">
    <a class="button primary" href="{{ request.get_full_path }}">Try again</a>
  </div>
{% endblock %}
