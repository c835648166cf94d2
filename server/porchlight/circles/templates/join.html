{% extends "core/templates/page.html" %}
{% block title %}You’re invited to Porchlight{% endblock %}
{% block style %}
    #code { margin: 8px 0 0; padding: 14px; background: var(--inset); border-radius: 14px; font-size: min(30px, 7.5vw); font-weight: 600; letter-spacing: 0.1em; white-space: nowrap; text-align: center; user-select: all; }
{% endblock %}
{% block content %}
<h1>You’re invited</h1>
<p>Someone would like to share rides, lists and calendars with you.</p>
<a id="open-app" class="button" href="{{ app_url }}join">Open Porchlight</a>
<div id="code-card" class="card" hidden>
  <p class="label">Your code</p>
  <p id="code"></p>
</div>
<p class="muted">New here? Install Porchlight on your phone and sign in. Then open this link again, or choose Enter a code on the Family tab. An invite works once, for 7 days.</p>
<script nonce="{{ nonce }}">
  const code = location.hash.slice(1).toUpperCase();
  if (new RegExp({{ code_pattern | tojson }}).test(code)) {
    document.getElementById('open-app').href += `#${code}`;
    document.getElementById('code').textContent = `${code.slice(0, 4)}-${code.slice(4)}`;
    document.getElementById('code-card').hidden = false;
  }
</script>
{% endblock %}
