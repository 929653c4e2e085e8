.panel {
  display: flex;
  flex-direction: column;
  gap: 22px;
  width: 360px;
  height: min(844px, 100dvh - 40px);
  overflow-y: auto;
}

.panel > header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.panel h1 {
  flex: 1;
  font-size: 17px;
}

.panel > header a {
  color: var(--accent);
  text-decoration: none;
}

.panel section {
  display: grid;
  gap: 8px;
}

h2 {
  color: var(--text-secondary);
  font-size: 13px;
}

.accounts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.accounts button,
.inbox > button,
.switch {
  display: grid;
  padding: 10px 14px;
  border-radius: 10px;
  background: var(--surface);
}

.accounts strong {
  text-transform: capitalize;
}

.options {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.pill {
  display: inline-flex;
  align-items: center;
  min-height: 36px;
  padding: 0 14px;
  border-radius: 18px;
  color: inherit;
  background: var(--surface);
  text-decoration: none;
}

.accounts button:hover,
.inbox > button:hover,
.pill:hover {
  background: var(--surface-hover);
}

.pill:active,
.pill[aria-pressed='true'] {
  color: #000;
  background: var(--accent);
}

.switch {
  grid-template-columns: 1fr auto;
  align-items: center;
  cursor: pointer;
}

.switch input {
  width: 42px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px
    24px no-repeat #62666e;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}

.switch input:checked {
  background-color: var(--accent);
  background-position: right;
}
