{% extends "sharing/base.html" %}

{% block title %}{{ address.code }}{% endblock %}

{% block metadata %}
  <meta property="og:site_name" content="Pinstead">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ address.code }}{% if address.label %} · {{ address.label }}{% endif %}">
  <meta property="og:description" content="{{ place_type }} · {{ address.country_name }} · {{ coordinates }}">
  <meta property="og:url" content="{{ share_url }}">
  <meta property="og:image" content="{{ plate_url }}">
  <meta property="og:image:alt" content="Address plate for {{ address.code }}">
  <meta name="twitter:card" content="summary">
{% endblock %}

{% block content %}
  <div class="plate">
    <p class="code length-{{ address.code|length }}" translate="no"><span>{{ address.code|slice:":2" }}</span>{{ address.code|slice:"2:" }}</p>
    <div class="qr-panel" role="img" aria-label="QR code that opens this page">{{ qr_svg|safe }}</div>
  </div>

  <div class="details">
    <h1><bdi>{{ address.label|default:address.code }}</bdi></h1>
    <p>{{ place_type }} · {{ address.country_name }}</p>
    <p class="coordinates">{{ coordinates }}</p>
  </div>

  <div class="actions">
    <a class="button primary" href="{{ maps_url }}" rel="noreferrer">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M3 11 22 2l-9 19-2-8z"/></svg>
      Open in maps app
    </a>
    <a class="button tonal" href="{{ app_url }}">Open in Pinstead</a>
    <a class="button" href="{% url 'share-plate' address.code %}" download>
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 15V3M7 10l5 5 5-5M21 15v4a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-4"/></svg>
      Download plate
    </a>
  </div>
{% endblock %}
