<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"></head>
<body style="margin:0;padding:32px 16px;background:#FDFBF7;color:#2D3648;font:16px/1.45 -apple-system,'Segoe UI',Roboto,sans-serif">
  <div style="max-width:440px;margin:0 auto;padding:28px;background:#FFFFFF;border:1px solid #E9E3DA;border-radius:24px;overflow-wrap:anywhere">
    <p style="margin:0 0 8px;color:#3B6B64;font-size:12px;font-weight:600;letter-spacing:1px;text-transform:uppercase">Porchlight{% if label %} · {{ label }}{% endif %}</p>
    <h1 style="margin:0 0 12px;font:600 26px/1.25 Georgia,serif">{{ heading }}</h1>
    {% for paragraph in paragraphs %}
    <p style="margin:0 0 12px">{{ paragraph }}</p>
    {% endfor %}
    {% for item in items %}
    <p style="margin:0 0 8px;padding:12px 16px;background:#F5F1E9;border-radius:14px"><strong style="font-weight:600">{{ item.title }}</strong>{% if item.detail %}<br><span style="color:#5F6670;font-size:14px">{{ item.detail }}</span>{% endif %}</p>
    {% endfor %}
    {% if code %}
    <p style="margin:16px 0;padding:14px;background:#F5F1E9;border-radius:14px;font-size:30px;font-weight:600;letter-spacing:6px;text-align:center">{{ code }}</p>
    {% endif %}
    {% if link %}
    <a href="{{ link.url }}" style="display:block;margin:16px 0;padding:15px;background:#3B6B64;color:#FFFFFF;border-radius:27px;font-weight:600;text-align:center;text-decoration:none">{{ link.label }}</a>
    {% endif %}
    <p style="margin:16px 0 0;color:#5F6670;font-size:14px">{{ footer }}</p>
  </div>
</body>
</html>
