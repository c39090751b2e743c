{% extends "sharing/base.html" %}

{% block title %}No address with this code{% endblock %}

{% block content %}
  <div class="notice">
    <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="11" cy="11" r="8"/><path d="m21 21-4.3-4.3M13.5 8.5l-5 5M8.5 8.5l5 5"/></svg>
    <h1>No address with this code</h1>
    <p>Check it with the person who gave it to you. One different character makes a different code.</p>
  </div>
  {% include "sharing/search_form.html" %}
{% endblock %}
