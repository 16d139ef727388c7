<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test card payment</title>
    <style>
      body {
        margin: 2rem auto;
        max-width: 24rem;
        padding: 0 1rem;
        font-family: system-ui, sans-serif;
      }
      select,
      button {
        display: block;
        width: 100%;
        min-height: 3rem;
        margin: 0.5rem 0 1rem;
        font-size: 1rem;
      }
    </style>
  </head>
  <body>
    <h1>Pay {{.Amount}}</h1>
    <p>This is a test page. No money moves.</p>
    {{if .IsOpen}}
    <form method="post">
      <label for="brand">Card</label>
      <select id="brand" name="brand">
        <option value="visa">Visa 4242</option>
        <option value="mastercard">Mastercard 4444</option>
      </select>
      <button name="decision" value="approve">Approve</button>
      <button name="decision" value="decline">Decline</button>
    </form>
    {{else}}
    <p>The payment {{.Status}}. Close this page to go back to the app.</p>
    {{end}}
  </body>
</html>
