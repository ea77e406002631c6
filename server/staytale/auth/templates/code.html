{% extends "layout.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
  <p>
    We sent a code to <strong>{{ email_code.email }}</strong>.
    It works for {{ lifetime_minutes }} minutes.
  </p>
  <form method="post" action="{{ build_page_url('submit_code', email_code.id) }}" novalidate>
    <label for="code">Six-digit code</label>
    <input id="code" name="code" class="code" inputmode="numeric" autocomplete="one-time-code"
           placeholder="––––––" maxlength="20" enterkeyhint="go" required autofocus
           aria-describedby="status" {% if error and error.status == 422 %}aria-invalid="true"{% endif %}>
    {% if error %}
      <p id="status" class="notice error" role="alert">{{ error.message }}</p>
    {% elif is_resent %}
      <p id="status" class="notice success" role="status">We’ve sent a new code. Check your spam folder too.</p>
    {% endif %}
    <button class="primary">Continue</button>
  </form>
  <form method="post" action="{{ build_page_url('resend_code', email_code.id) }}">
    <button class="secondary">Send a new code</button>
  </form>
  <a class="button" href="{{ build_page_url('show_email_form') }}">Use a different email</a>
{% endblock %}
