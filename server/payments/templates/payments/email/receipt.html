{% extends "email/base.html" %}
{% block heading %}Your address is ready{% endblock %}
{% block content %}
<p style="margin:0">This code and its pin are permanent. Give it to anyone who needs to find the place.</p>
{% include "email/code.html" with code=address.code %}
<p style="margin:0;text-align:center;color:#14181F;font-weight:600;overflow-wrap:anywhere" dir="auto">{{ address.label }}</p>
<p style="margin:0 0 20px;text-align:center;color:#667085;font-size:14px">
  {{ address.country_name }} &middot; <span style="white-space:nowrap">{{ address.lat }}, {{ address.lng }}</span>
</p>
<a href="{{ public_url }}/a/{{ address.code }}" style="display:block;padding:14px;background:#0B5FEA;
  border-radius:14px;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">Open your address</a>
{% include "payments/email/receipt_table.html" with title="Receipt" %}
{% endblock %}
