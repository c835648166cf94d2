<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Local {{ label }} sign-in</title>
  <style>
    form { display: grid; gap: 16px; max-width: 360px; margin: 40px auto; font: 16px system-ui; }
    label:not(:has([type=checkbox])) { display: grid; gap: 4px; }
    input, button { padding: 12px; font: inherit; }
  </style>
</head>
<body>
  <form method="post">
    <h1>Local {{ label }} sign-in</h1>
    <p>This development page stands in for {{ label }}. It signs in whoever you type.</p>
    <label>Email <input name="email" type="email" value="robin@gmail.com" required></label>
    <label>First name <input name="name" value="Robin"></label>
    <label><input name="is_email_verified" type="checkbox" checked> The address is verified</label>
    <button name="action" value="continue">Continue</button>
    <button name="action" value="cancel" formnovalidate>Cancel</button>
  </form>
</body>
</html>
