{% extends "core/templates/page.html" %}
{% block content %}
<h1>Your ride is in the app</h1>
<p>See who’s driving, and answer in one tap.</p>
<a class="button" href="{{ leg_url }}">Open Porchlight</a>
<p class="muted">Reading this on another device? Open Porchlight on your phone, where the ride is waiting.</p>
{% endblock %}
