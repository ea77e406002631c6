{% extends "layout.html" %}
{% block title %}What’s your email?{% endblock %}
{% block content %}
  <p>We’ll send you a six-digit code to sign in or join. There’s no password to remember.</p>
  <form method="post" action="{{ build_page_url('submit_email') }}" novalidate>
    <label for="email">Email address</label>
    <input id="email" name="email" type="email" value="{{ email }}" placeholder="you@example.com"
           maxlength="{{ max_email_length }}" autocomplete="email" autocapitalize="none"
           spellcheck="false" enterkeyhint="send" required autofocus aria-describedby="status"
           {% if error and error.status == 422 %}aria-invalid="true"{% endif %}>
    {% if error %}<p id="status" class="notice error" role="alert">{{ error.message }}</p>{% endif %}
    <button class="primary">Send code</button>
  </form>
{% endblock %}
