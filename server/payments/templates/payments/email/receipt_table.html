<h2 style="margin:28px 0 8px;color:#14181F;font-size:16px;line-height:24px">{{ title }}</h2>
<table width="100%" cellpadding="0" cellspacing="0" style="font-size:14px;line-height:20px">
  {% for name, value in receipt_rows.items %}
  <tr>
    <th scope="row" align="left" valign="top" style="padding:10px 16px 10px 0;border-top:1px solid #EEF0F3;
      color:#667085;font-weight:400">{{ name }}</th>
    <td align="right" style="padding:10px 0;border-top:1px solid #EEF0F3;color:#14181F">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
<p style="margin:0;padding:10px 0;border-top:1px solid #EEF0F3;color:#667085;font-size:12px;line-height:18px">
  Reference {{ payment.reference }}
</p>
