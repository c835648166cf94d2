<!doctype html>
<html lang="en">
<body onload="document.forms[0].submit()">
  <form method="post" action="{{ url }}">
    {% for name, value in fields.items() %}
    <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
  </form>
</body>
</html>
