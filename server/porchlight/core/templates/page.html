<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}Porchlight{% endblock %}</title>
  <style nonce="{{ nonce }}">
    :root {
      color-scheme: light dark;
      --background: #FDFBF7; --surface: #FFFFFF; --inset: #F5F1E9; --border: #E9E3DA;
      --foreground: #2D3648; --muted: #5F6670; --primary: #3B6B64; --on-primary: #FFFFFF;
      --green: #E4EFEB; --on-green: #2F5F58; --orange: #FFEDE0; --on-orange: #8F4E22;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #171A19; --surface: #222624; --inset: #2A2F2C; --border: #333936;
        --foreground: #F1EFE8; --muted: #A9B0AB; --primary: #9DC7C0; --on-primary: #14201E;
        --green: #22342F; --on-green: #A9D4CB; --orange: #3A2C21; --on-orange: #F6C29B;
      }
    }
    * { box-sizing: border-box; }
    body { margin: 0; background: var(--background); color: var(--foreground); font: 16px/1.4 Outfit, system-ui, sans-serif; overflow-wrap: anywhere; }
    main { max-width: 430px; margin: 0 auto; padding: 40px 20px; }
    h1 { margin: 6px 0 8px; font: 600 32px/1.2 "Playfair Display", Georgia, serif; }
    p { margin: 0 0 12px; }
    .label { margin: 0; color: var(--primary); font-size: 12px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase; }
    .muted { color: var(--muted); }
    .card { margin: 16px 0; padding: 16px; background: var(--surface); border: 1px solid var(--border); border-radius: 24px; }
    .button { display: block; width: 100%; margin: 16px 0; padding: 16px; background: var(--primary); color: var(--on-primary); border: 0; border-radius: 27px; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
    {% block style %}{% endblock %}
  </style>
</head>
<body>
  <main>
    <p class="label">Porchlight</p>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
