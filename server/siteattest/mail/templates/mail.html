<!doctype html>
<html>
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ heading }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#f1f1f1;font-family:'Noto Sans',Helvetica,Arial,sans-serif;color:#000">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;background:#fff;border-radius:10px;overflow:hidden">
    <tr>
      <td style="padding:20px 32px;background:#000;color:#fff;font-size:17px;font-weight:700"><span style="color:#62c268">&#10003;</span> SiteAttest</td>
    </tr>
    <tr>
      <td style="padding:32px">
        <h1 style="margin:0 0 16px;font-size:22px;line-height:30px">{{ heading }}</h1>
        {% for paragraph in paragraphs %}
        <p style="margin:0 0 16px;font-size:16px;line-height:24px">{{ paragraph }}</p>
        {% endfor %}
        {% if code %}
        <p style="margin:24px 0;padding:16px;background:#f1f1f1;border-radius:10px;text-align:center;font:700 26px/34px Menlo,Consolas,monospace;letter-spacing:4px">{{ code }}</p>
        {% endif %}
        {% if action_url %}
        <a href="{{ action_url }}" style="display:block;padding:16px;background:#62c268;border-radius:28px;color:#000;font-size:17px;font-weight:600;text-align:center;text-decoration:none">{{ action_label }}</a>
        {% endif %}
        {% if footnote %}
        <p style="margin:24px 0 0;color:#626262;font-size:13px;line-height:18px">{{ footnote }}</p>
        {% endif %}
      </td>
    </tr>
  </table>
</body>
</html>
