#root {
  background: #1b1e24;
  color: #dfe3ea;
  font:
    13px system-ui,
    sans-serif;
}

header,
fieldset {
  display: flex;
  flex: none;
  align-items: center;
  gap: 4px;
}

header {
  flex-wrap: wrap;
  gap: 6px 16px;
  padding: 8px 12px;
  background: #2a2f38;
}

@media (max-width: 700px), (max-height: 500px) {
  header {
    flex-wrap: nowrap;
    overflow-x: auto;
  }
}

header h1 {
  flex: none;
  margin: 0;
  font-size: inherit;
}

fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}

header :is(button, select) {
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 5px;
  background: #414856;
  color: inherit;
  font: inherit;
}

header button:disabled {
  opacity: 0.4;
}

header button:active,
header button[aria-pressed='true'] {
  background: #2f66c4;
  color: #fff;
}

header button.recording[aria-pressed='true'] {
  background: #c62f3a;
}

header .keys button:not(:active) {
  border-radius: 0 0 5px 5px;
  background: #eef0f4;
  color: #1b1e24;
}

[role='timer'] {
  width: 64px;
  text-align: center;
  font-variant-numeric: tabular-nums;
}

main {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 0;
}

main > section {
  display: flex;
  flex-direction: column;
  max-width: 100%;
  max-height: 100%;
}

main > p {
  padding: 16px;
  text-align: center;
}
