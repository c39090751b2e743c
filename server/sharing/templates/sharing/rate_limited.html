{% extends "sharing/retry.html" %}

{% block explanation %}
  <h1>Too many searches</h1>
  <p>A lot of codes were just looked up from your network. Wait a minute, then try again.</p>
{% endblock %}
