* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #e2e8f0;
  color: #1f2937;
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}
button,
input,
select {
  font: inherit;
  color: inherit;
}
button,
summary,
select,
[role='switch'] {
  cursor: pointer;
}
h1 {
  display: inline;
  font-size: 16px;
}
h2 {
  margin: 0;
  font-size: 15px;
}
p,
figcaption,
.stacked {
  margin: 0;
  color: #4b5563;
  font-size: 12px;
}

.page {
  display: flex;
  flex-direction: row-reverse;
  justify-content: center;
  gap: 24px;
  height: 100dvh;
  padding: 16px;
}
main {
  display: flex;
  gap: 24px;
  overflow-x: auto;
}
figure {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  width: 410px;
  min-width: 340px;
  margin: 0;
}
iframe {
  flex: 1;
  width: 100%;
  max-height: 864px;
  border: 10px solid #111827;
  border-radius: 32px;
  background: #f8fafc;
}

.panel {
  flex: none;
  width: 360px;
  overflow-y: auto;
}
section {
  display: grid;
  gap: 6px;
  margin-top: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  background: #fff;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}
.stacked {
  display: grid;
  flex: 1;
}
select,
[type='number'] {
  height: 30px;
  padding: 0 6px;
  border: 1px solid #848b98;
  border-radius: 8px;
  background: #fff;
  color: #1f2937;
  font-size: 14px;
}
select {
  width: 150px;
}
[type='number'] {
  width: 100%;
}
[role='switch'] {
  width: 44px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 24px no-repeat #848b98;
}
[role='switch']:checked {
  background-color: #2563eb;
  background-position: right;
}
button {
  border: 0;
  border-radius: 8px;
  background: none;
}
button:active {
  opacity: 0.6;
}
.link {
  padding: 0;
  color: #1d4ed8;
  text-align: left;
  overflow-wrap: anywhere;
}
.code {
  padding: 4px 8px;
  background: #fbbf24;
  font-weight: 700;
}
.command {
  flex: 1;
  padding: 6px;
  background: #dbeafe;
  color: #1d4ed8;
  font-weight: 500;
}
.notification {
  display: grid;
  padding: 8px 12px;
  border-left: 4px solid #2563eb;
  background: #f3f4f6;
  text-align: left;
}

/* Two phones of 320 px fit beside the panel from 1024 px. */
@media (max-width: 1139px) {
  .page,
  main {
    column-gap: 8px;
  }
  .page {
    padding: 8px;
  }
  .panel {
    width: 312px;
    font-size: 13px;
  }
}

@media (max-width: 819px) {
  .page {
    flex-direction: column;
    gap: 0;
    padding: 0;
  }
  .panel {
    width: auto;
    max-height: 55dvh;
    padding: 8px 12px;
  }
  main {
    flex: 1;
  }
  figure {
    width: 100%;
    min-width: 100%;
  }
  iframe {
    max-height: none;
    border: 0;
    border-radius: 0;
  }
  figcaption {
    display: none;
  }
}
