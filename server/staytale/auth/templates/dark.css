:root {
  --background: #0b0b0c;
  --surface: #161618;
  --surface-variant: #222225;
  --outline: #2e2e32;
  --text: #f6f5f3;
  --text-variant: #a8a6a2;
  --accent-text: #ff8a57;
  --error: #ff8585;
  --success: #4ade80;
  color-scheme: dark;
}
