<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
{# Mail clients require table layout and inline styles. #}
<body style="margin:0;background:#F6F7F9">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F6F7F9">
    <tr>
      <td align="center" style="padding:24px 12px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
          style="max-width:480px;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
          <tr>
            <td style="padding:20px 24px;background:#0B1F4B;border-radius:16px 16px 0 0;color:#FFFFFF;
              font-size:22px;font-weight:700"><span style="color:#FFC933">Pin</span>stead</td>
          </tr>
          <tr>
            <td style="padding:28px 24px 16px;background:#FFFFFF;border-radius:0 0 16px 16px;color:#3B4250;
              font-size:16px;line-height:24px">
              <h1 style="margin:0 0 12px;color:#14181F;font-size:22px;line-height:28px">
                {% block heading %}{{ subject }}{% endblock %}
              </h1>
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td align="center" style="padding:16px;color:#667085;font-size:13px;line-height:18px">
              Pinstead &middot; A permanent address for any place
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
