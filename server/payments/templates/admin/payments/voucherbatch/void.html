{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block bodyclass %}{{ block.super }} delete-confirmation{% endblock %}

{% block breadcrumbs %}
<div class="breadcrumbs">
  <a href="{% url 'admin:index' %}">Home</a>
  &rsaquo; <a href="{% url opts|admin_urlname:'changelist' %}">Voucher batches</a>
  &rsaquo; <a href="{% url opts|admin_urlname:'change' batch.pk %}">{{ batch }}</a>
  &rsaquo; Void
</div>
{% endblock %}

{% block content %}
<p>
  <strong>{{ batch }}</strong> has {{ batch.status_counts.unused|floatformat:"0g" }} unused
  Class {{ batch.address_class }} voucher{{ batch.status_counts.unused|pluralize }}.
</p>
<p>A void voucher never works again, even if the agent has sold it. Addresses already bought are not affected.</p>
<form method="post">
  {% csrf_token %}
  <div>
    <input type="submit" value="Void unused vouchers">
    <a href="{% url opts|admin_urlname:'change' batch.pk %}" class="button cancel-link">Keep them</a>
  </div>
</form>
{% endblock %}
