{% extends "admin/change_list.html" %}

{% block pagination %}
  {{ block.super }}
  {% if cl.result_count == cl.paginator.max_count %}
    <p class="help">The list stops at {{ cl.result_count|floatformat:"0g" }} entries. Search or filter to find others.</p>
  {% endif %}
{% endblock %}
