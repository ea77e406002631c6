<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Staytale</title>
    <style nonce="{{ nonce }}">{% include "pages.css" %}</style>
    {% if theme != "light" %}
      <style nonce="{{ nonce }}" media="{{ 'all' if theme == 'dark' else '(prefers-color-scheme: dark)' }}">
        {% include "dark.css" %}
      </style>
    {% endif %}
  </head>
  <body>
    <header>
      <svg viewBox="0 0 1024 1024" aria-hidden="true">
        <rect width="1024" height="1024" rx="280" fill="#FF6A2B"/>
        <path d="M271 435a241 241 0 0 1 482 0v211a82 82 0 0 1-82 82H416l-113 96a19 19 0 0 1-32-14z" fill="#140A05"/>
        <path d="M391 486a121 121 0 0 1 242 0z" fill="#FFE7D6"/>
        <path d="M377 539h270M447 609h130" stroke="#FFE7D6" stroke-width="35" stroke-linecap="round"/>
      </svg>
      staytale
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>Need help? <a href="mailto:{{ support_email }}">{{ support_email }}</a></footer>
    <script nonce="{{ nonce }}">
      // A second tap would cancel the first response, after the server has used up the code.
      addEventListener('submit', (event) => (event.target.querySelector('button').disabled = true));
      addEventListener('pageshow', () => {
        for (const button of document.querySelectorAll('button')) button.disabled = false;
      });
    </script>
  </body>
</html>
