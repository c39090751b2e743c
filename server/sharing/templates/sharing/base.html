{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="format-detection" content="telephone=no">
    <title>{% block title %}{% endblock %} · Pinstead</title>
    <link rel="icon" href="{% static 'sharing/logo.svg' %}" type="image/svg+xml">
    <link rel="stylesheet" href="{% static 'sharing/page.css' %}">
    {% block metadata %}{% endblock %}
  </head>
  <body>
    <header>
      <img src="{% static 'sharing/logo.svg' %}" alt="" width="32" height="32">
      Pinstead
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
