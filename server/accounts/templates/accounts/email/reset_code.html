{% extends "email/base.html" %}

{% block heading %}Reset your password{% endblock %}

{% block content %}
<p>Enter this code in the Pinstead app to choose a new password.</p>
{% include "email/code.html" %}
<p>
  It works once and expires in {{ lifetime_minutes }} minutes.
  Never share it. Nobody from Pinstead will ask you for it.
</p>
<p style="color:#667085;font-size:14px;line-height:20px">
  If you did not ask for this code, you can ignore this e-mail. Your password has not changed.
</p>
{% endblock %}
