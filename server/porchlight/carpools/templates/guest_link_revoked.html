{% extends "core/templates/page.html" %}
{% block content %}
<h1>This link no longer works</h1>
<p class="muted">If you’d still like to drive, ask the person who sent it for a new one.</p>
{% endblock %}
