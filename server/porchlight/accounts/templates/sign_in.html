{% extends "core/templates/page.html" %}
{% block title %}Sign in to Porchlight{% endblock %}
{% block content %}
<h1>Welcome in</h1>
<p>One more tap and you’re signed in.</p>
<a id="open-app" class="button" href="{{ app_url }}sign-in">Open Porchlight</a>
<p class="muted">Reading this on another device? Type the 6-digit code from the email into Porchlight instead.</p>
<script nonce="{{ nonce }}">
  document.getElementById('open-app').href += location.hash;
</script>
{% endblock %}
