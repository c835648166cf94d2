{% extends "core/templates/page.html" %}

{% macro render_chip(leg) %}
  {% if leg.is_cancelled %}
  <span class="chip">Cancelled</span>
  {% elif leg.is_own %}
  <span class="chip green">✓ You’re driving</span>
  {% elif leg.driver %}
  <span class="chip">{{ leg.driver }} is driving</span>
  {% elif leg.has_departed %}
  <span class="chip">Already left</span>
  {% elif leg.is_declined %}
  <span class="chip">You can’t this time</span>
  {% elif leg.is_requested %}
  <span class="chip orange">Your turn?</span>
  {% else %}
  <span class="chip orange">Driver needed</span>
  {% endif %}
{% endmacro %}

{% macro render_leg(leg, date) %}
<section id="leg-{{ leg.id }}" class="card{{ ' cancelled' if leg.is_cancelled else '' }}" aria-label="{{ date }}, {{ leg.direction }}">
  <div class="heading">
    <div>
      <p class="label">{{ leg.direction }}</p>
      <h3>{{ 'Pickup' if leg.direction == 'Shuttle' else 'Leave' }} {{ leg.time }}</h3>
    </div>
    {{ render_chip(leg) }}
  </div>
  <p class="details">{{ leg.riders }}</p>
  {% if leg.pickup_text %}
  <p class="details muted secondary-text">Pickup: {{ leg.pickup_text }}</p>
  {% endif %}
  {% if not leg.is_cancelled and not leg.has_departed and (leg.is_own or not leg.driver) %}
  <form class="actions" method="post" action="?">
    <input type="hidden" name="leg" value="{{ leg.form_value }}">
    {% if leg.is_own %}
    <button class="button outline" name="action" value="release">Release</button>
    {% elif leg.is_declined %}
    <button class="button outline" name="action" value="claim">I’ll drive</button>
    {% else %}
    <button class="button" name="action" value="claim">I’ll drive</button>
    <button class="button outline" name="action" value="decline">Can’t this time</button>
    {% endif %}
  </form>
  {% endif %}
</section>
{% endmacro %}

{% block title %}Your rides · Porchlight{% endblock %}
{% block style %}{% include "carpools/templates/guest.css" %}{% endblock %}

{% block content %}
{% if page %}
<h1>{{ page.occasion }}</h1>
<p class="muted">Hi {{ page.guest }}. {{ page.organizer }} is organizing. Take whatever suits you.{% if not page.has_email %} <a href="#emails">Get emails</a> if plans change.{% endif %}</p>
{% else %}
<h1>No rides coming up</h1>
<p class="muted">Nothing needs you right now. New rides will show up here.</p>
{% endif %}

{% if error and error.field != "email" %}
<p class="card tinted orange" role="alert">{{ error.message }}</p>
{% endif %}

{% if page %}
{% if page.requested_legs | length > 1 %}
<form class="card tinted green" method="post" action="?">
  <p class="card-title">Could you take {{ page.requested_legs | length }} rides?</p>
  <p class="details secondary-text">They’re marked “Your turn?” below. Nothing is yours until you say yes.</p>
  {% for leg in page.requested_legs %}
  <input type="hidden" name="leg" value="{{ leg.form_value }}">
  {% endfor %}
  <div class="actions">
    <button class="button" name="action" value="claim">I’ll drive them all</button>
    <button class="button outline" name="action" value="decline">Can’t do these</button>
  </div>
</form>
{% endif %}

{% for date, legs in page.legs_by_date %}
<h2>{{ date }}</h2>
{% for leg in legs %}{{ render_leg(leg, date) }}{% endfor %}
{% endfor %}

<h2>Ride emails</h2>
<form id="emails" class="card" method="post" action="?">
  {% if page.has_email %}
  <p class="details">Ride emails are on. We’ll write when you’re asked to drive, or when a ride changes.</p>
  <div class="actions"><button class="button outline" name="action" value="unsubscribe">Stop emails</button></div>
  {% else %}
  {% set has_email_error = error and error.field == "email" %}
  <p>Hear about confirmations, new times and cancellations. Nobody else sees your address.</p>
  <label for="email">Email address</label>
  <input id="email" type="email" name="email" value="{{ typed_email }}" autocomplete="email" maxlength="254" required{% if has_email_error %} autofocus aria-invalid="true" aria-describedby="email-error"{% endif %}>
  {% if has_email_error %}
  <p id="email-error" class="field-error" role="alert">{{ error.message }}</p>
  {% endif %}
  <div class="actions"><button class="button" name="action" value="subscribe">Email me</button></div>
  {% endif %}
</form>
<footer class="muted secondary-text">Times are in {{ page.zone_name }}. This link is just for you.</footer>
{% endif %}
{% endblock %}
