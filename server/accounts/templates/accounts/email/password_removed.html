{% extends "email/base.html" %}

{% block heading %}Your account now uses Google{% endblock %}

{% block content %}
<p>You signed in to Pinstead with Google, which confirmed that this e-mail is yours.</p>
<p>
  The account's password was set before that, so we removed it and signed out your other devices.
  Your addresses are unchanged.
</p>
<p>To use a password again, reset it from the app's sign-in screen.</p>
{% endblock %}
