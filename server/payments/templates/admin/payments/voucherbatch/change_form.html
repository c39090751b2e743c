{% extends "admin/change_form.html" %}

{% block object-tools-items %}
  {% if perms.payments.add_voucherbatch %}
    <li><a href="{% url 'admin:payments_voucherbatch_download' original.pk %}">Download CSV</a></li>
  {% endif %}
  {% if perms.payments.change_voucherbatch and original.status_counts.unused %}
    <li><a href="{% url 'admin:payments_voucherbatch_void' original.pk %}">Void unused vouchers</a></li>
  {% endif %}
  {{ block.super }}
{% endblock %}

{% block submit_buttons_bottom %}
  {% if add %}
    <div class="submit-row"><input type="submit" class="default" name="_save" value="Issue vouchers"></div>
  {% else %}
    {{ block.super }}
  {% endif %}
{% endblock %}
