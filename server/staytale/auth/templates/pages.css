{% for weight in (400, 600, 700) %}
@font-face {
  font-family: Inter;
  font-weight: {{ weight }};
  font-display: swap;
  src: url('{{ url_for("sign_in_fonts.get_font", name="inter-%d.woff2" % weight) }}');
}
{% endfor %}

/* The colors and sizes mirror mobile/src/theme. */
:root {
  --background: #faf8f5;
  --surface: #ffffff;
  --surface-variant: #f1eee9;
  --outline: #e4e0d9;
  --text: #171513;
  --text-variant: #5f5b55;
  --accent-text: #ad3705;
  --error: #b0201a;
  --success: #136935;
  color-scheme: light;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 28rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 24px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.375 Inter, -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--accent-text);
  font-size: 1.25rem;
  font-weight: 600;
  letter-spacing: -0.02em;
}

header svg {
  width: 36px;
  height: 36px;
}

main {
  flex: 1;
  padding: 32px 0;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

p,
footer {
  color: var(--text-variant);
}

strong,
a {
  color: var(--text);
  font-weight: 600;
}

label {
  display: block;
  margin: 24px 0 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button,
.button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  color: var(--text);
  font: inherit;
}

input {
  border: 1px solid var(--outline);
  background: var(--surface);
  caret-color: var(--accent-text);
}

input::placeholder {
  color: var(--text-variant);
}

input:focus {
  outline: 2px solid var(--text);
  outline-offset: -2px;
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

input.code {
  min-height: 64px;
  font-size: 1.75rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.35em;
  text-align: center;
}

button,
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  margin-top: 12px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

button:active,
button:disabled,
.button:active {
  opacity: 0.6;
}

.primary {
  margin-top: 24px;
  background: #ff6a2b;
  color: #140a05;
}

.secondary {
  background: var(--surface-variant);
}

.notice {
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  font-size: 0.875rem;
}

.error {
  color: var(--error);
}

.success {
  color: var(--success);
}

footer {
  font-size: 0.8125rem;
  text-align: center;
}
