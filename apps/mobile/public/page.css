/* The page around the app: full height, and the right ground before the first screen is drawn. */
:root {
  color-scheme: light dark;
  background: light-dark(#ffffff, #1a1d21);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* Fields show their focus by the frame around them. */
input,
textarea {
  outline: none;
}

/* The composer grows with its text, as it does on phones. */
textarea {
  field-sizing: content;
}
