/* On a phone, a multiline text field grows with its text. */
textarea {
  field-sizing: content;
}
