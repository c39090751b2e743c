{% extends "email/base.html" %}
{% block heading %}Your payment did not go through{% endblock %}
{% block content %}
<p style="margin:0">We could not complete your purchase, so the pending address was not created.</p>
<p style="margin:20px 0;padding:14px 16px;background:#FFF4DB;border-radius:12px;color:#8A5200">
  {% include "payments/email/failure_notice.txt" %}
</p>
<p style="margin:0">To try again, open Pinstead and pay with another card or a voucher.</p>
{% include "payments/email/receipt_table.html" with title="Payment details" %}
{% endblock %}
