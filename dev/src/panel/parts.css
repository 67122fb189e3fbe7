@import '@turnout/web/src/page.css';

:root {
  color-scheme: light dark;
  --primary: light-dark(#2563eb, #60a5fa);
  --on-primary: light-dark(#fff, #0f172a);
  --tint: light-dark(#eff6ff, #172554);
  --stage: light-dark(#e2e8f0, #020617);
  --page: light-dark(#f8fafc, #0f172a);
  --card: light-dark(#fff, #1e293b);
  --border: light-dark(#e2e8f0, #334155);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#475569, #94a3b8);
  --danger: light-dark(#b91c1c, #f87171);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible,
.choice label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  font: 18px/1 MaterialIcons-Regular;
  letter-spacing: normal;
  text-transform: none;
}

section,
ul {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 0;
}
ul:empty {
  display: none;
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

p,
small {
  color: var(--muted);
  font-size: 13px;
}
p[role='alert'] {
  color: var(--danger);
  font-weight: 600;
}

code {
  font:
    600 22px ui-monospace,
    monospace;
  letter-spacing: 0.12em;
}

button,
a,
input[type='number'] {
  min-height: 36px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}
input[type='number'] {
  width: 100%;
  appearance: textfield;
}
input::-webkit-inner-spin-button {
  display: none;
}

button,
a {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  &:hover {
    border-color: var(--primary);
    color: var(--primary);
  }
  &.square {
    width: 36px;
    padding: 0;
    border-color: transparent;
    color: var(--primary);
  }
  &.square:hover {
    background: var(--tint);
  }
  &.plain {
    padding: 0;
    border: 0;
    background: none;
    font-weight: 400;
    text-align: left;
  }
}

.row {
  display: flex;
  align-items: end;
  gap: 6px;
  &.even > * {
    flex: 1;
    padding: 0;
  }
}

.tag {
  padding: 2px 8px;
  border-radius: 99px;
  background: var(--tint);
  color: var(--primary);
  font-size: 11px;
  text-transform: uppercase;
  vertical-align: middle;
}

.choice {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  label {
    position: relative;
    flex: auto;
    padding: 7px 8px;
    border: 1px solid var(--border);
    border-radius: 99px;
    background: var(--card);
    font-size: 13px;
    text-align: center;
  }
  label:hover {
    border-color: var(--primary);
  }
  label:has(:checked) {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.card {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 10px 6px 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  overflow-wrap: anywhere;
  > :first-child {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: start;
    gap: 2px;
  }
  &.message {
    border-left: 4px solid var(--primary);
  }
  &.critical {
    border-left: 4px solid var(--danger);
  }
}
