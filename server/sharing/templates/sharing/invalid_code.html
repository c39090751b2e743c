{% extends "sharing/base.html" %}

{% block title %}That isn’t a Pinstead code{% endblock %}

{% block content %}
  <div class="notice warning">
    <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/></svg>
    <h1>That isn’t a Pinstead code</h1>
    <p>A code has 2 country letters, then 4, 5, 7 or 9 letters and numbers, like KE7H3Q. The second part never has I, L, O or U.</p>
  </div>
  {% include "sharing/search_form.html" %}
{% endblock %}
