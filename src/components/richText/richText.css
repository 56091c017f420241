.rich-text {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  min-height: 0;
}

.rich-text [contenteditable="true"] {
  outline: none;
}

.rich-text [contenteditable="true"] :is(h1, h2, h3, h4, h5, h6) {
  margin: 16px 0 2px;
  font: normal 20px/26px var(--heading-font);
}

.rich-text [contenteditable="true"] > :first-child {
  margin-top: 0;
}

.rich-text p b {
  font-family: var(--bold-font);
  font-weight: normal;
}

/* A note does not store these, so pasted text looks as it will when the note is opened again. */
.rich-text [contenteditable="true"] :is(i, u, s, a, code, p span) {
  background: none !important;
  color: inherit !important;
  font: inherit !important;
  text-decoration: none;
}

.rich-text li {
  padding: 3px 0;
}

.rich-text li[data-checked="true"] {
  color: var(--text-secondary);
}

.rich-text input[type="checkbox"] {
  position: relative;
  border: 1.5px solid var(--control-border);
  border-radius: 7px;
  appearance: none;
  cursor: pointer;
}

.rich-text input[type="checkbox"]:checked {
  border-color: var(--primary);
  background: var(--primary);
}

.rich-text input[type="checkbox"]:checked::after {
  position: absolute;
  top: 4px;
  left: 7px;
  width: 4px;
  height: 9px;
  border: solid var(--surface);
  border-width: 0 1.5px 1.5px 0;
  content: "";
  transform: rotate(45deg);
}

.rich-text label {
  isolation: isolate;
}

/* Widens the touch target. */
.rich-text label::before {
  position: absolute;
  z-index: -1;
  inset: -5px -11px;
  content: "";
}
