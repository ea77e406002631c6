{% extends "layout.html" %}
{% block title %}That didn’t work{% endblock %}
{% block content %}
  <p role="alert">{{ error.message }}</p>
  {% if can_restart %}
    <a class="button primary" href="{{ build_page_url('show_email_form') }}">Start again</a>
  {% endif %}
{% endblock %}
