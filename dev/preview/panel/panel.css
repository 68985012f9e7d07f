:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #171a18);
  --inset: light-dark(#edf0ed, #262b27);
  --outline: light-dark(#d3d9d4, #383e3a);
  --muted: light-dark(#56605a, #a6afa9);
  --accent: light-dark(#0b7f2a, #3dd264);
}

body {
  margin: 0;
  background: light-dark(#dfe4e0, #242826);
  font: 12px/18px Poppins-Regular;
}

main {
  display: flex;
  justify-content: safe center;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}

.phone {
  position: sticky;
  top: 16px;
  flex: none;
  border: 8px solid #050605;
  border-radius: 16px;
  background: #0b0d0c;
  box-shadow: 0 12px 40px #0004;
}

.phone.rounded {
  border-radius: 52px;
}

aside {
  flex: 0 1 960px;
  min-width: 296px;
  columns: 296px;
  column-gap: 12px;
}

section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 20px;
  background: var(--surface);
  break-inside: avoid;
}

h2 {
  margin: 0;
  font: 14px Poppins-SemiBold;
}

fieldset {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 0;
  border: 0;
}

p,
label,
legend,
output {
  margin: 0;
  padding: 0 0 2px;
  color: var(--muted);
}

button,
input,
select {
  box-sizing: border-box;
  min-height: 28px;
  padding: 0 12px;
  border: 0;
  border-radius: 14px;
  background: var(--inset);
  font: inherit;
}

input,
select {
  width: 100%;
}

input[type='file'] {
  padding-block: 5px;
}

::file-selector-button {
  padding: 0 4px 0 0;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
}

button {
  cursor: pointer;
}

button:hover {
  background: var(--outline);
}

button:disabled {
  opacity: 0.5;
  cursor: progress;
}

.options {
  display: flex;
  flex-wrap: wrap;
  border-radius: 14px;
  background: var(--inset);
}

.options button {
  flex: auto;
  padding: 0 3px;
  white-space: nowrap;
}

.options:has(:nth-child(6)) button {
  flex-basis: 33%;
}

.options [aria-pressed='true'] {
  background: #0b7f2a;
  color: white;
}

.action {
  min-height: 32px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: none;
  font-family: Poppins-Medium;
}

.copy {
  display: flex;
  justify-content: space-between;
  align-items: center;
}

.copy small {
  color: var(--accent);
  font-size: 12px;
}

.code span {
  font: 22px/44px Poppins-SemiBold;
  letter-spacing: 4px;
}
