{% extends "sharing/retry.html" %}

{% block explanation %}
  <h1>We can’t look this up now</h1>
  <p>The problem is on our side, not with your link. Try again in a few minutes.</p>
{% endblock %}
