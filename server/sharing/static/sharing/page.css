@font-face {
  font-family: Pretendard;
  src: url('fonts/PretendardStd-Regular.woff2');
  font-display: swap;
}

@font-face {
  font-family: Pretendard;
  font-weight: 700;
  src: url('fonts/PretendardStd-Bold.woff2');
  font-display: swap;
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  src: url('fonts/JetBrainsMono-Bold.ttf');
  font-display: swap;
}

:root {
  --primary: #0b5fea;
  --primary-container: #eef4ff;
  --code-background: #0b1f4b;
  --code-prefix: #ffc933;
  --code-outline: #4a5a7d;
  --text: #14181f;
  --text-strong: #3b4250;
  --text-secondary: #667085;
  --outline: #e1e4ea;
  --surface: #ffffff;
  --warning: #8a5200;
  --warning-container: #fff4db;
  --mono: 'JetBrains Mono', ui-monospace, monospace;
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 430px;
  min-height: min(100svh, 860px);
  margin: 0 auto;
  padding: 16px 20px;
  background: var(--surface);
  color: var(--text);
  font:
    1rem/1.5 Pretendard,
    system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
  font-size: 1.25rem;
  font-weight: 700;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.plate {
  container-type: inline-size;
  padding: 24px 16px 28px;
  border-radius: 24px;
  outline: 2px solid var(--code-outline);
  outline-offset: -9px;
  background: var(--code-background);
}

.code {
  color: var(--surface);
  font: 700 3rem/80px var(--mono);
  font-size: 15.5cqw;
  letter-spacing: 0.06em;
  text-align: center;
  white-space: nowrap;
  user-select: all;
}

.code.length-9 {
  font-size: 15cqw;
}

.code.length-11 {
  font-size: 12.5cqw;
}

.code span {
  margin-right: 0.24em;
  color: var(--code-prefix);
}

.qr-panel {
  width: 168px;
  margin: 16px auto 0;
  overflow: hidden;
  border-radius: 14px;
  background: var(--surface);
}

.qr-panel svg {
  display: block;
  shape-rendering: crispEdges;
}

.details {
  flex: 1;
}

.details p,
.notice p {
  color: var(--text-secondary);
}

.coordinates {
  margin-top: 6px;
  font: 700 0.875rem/1.43 var(--mono);
  user-select: all;
}

.actions {
  display: grid;
  gap: 8px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  color: var(--primary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.primary {
  background: var(--primary);
  color: var(--surface);
}

.button.tonal {
  background: var(--primary-container);
}

.button svg,
.notice svg {
  flex: none;
  width: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: 12vh 0 12px;
  text-align: center;
  text-wrap: balance;
}

.notice svg {
  width: 72px;
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
}

.notice.warning svg {
  background: var(--warning-container);
  color: var(--warning);
}

label {
  color: var(--text-strong);
  font-size: 0.875rem;
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 52px;
  margin-bottom: 4px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  color: inherit;
  font: 700 1.0625rem var(--mono);
}

/* A short screen drops the QR code to keep "Open in maps app" above the fold. */
@media (max-height: 620px) {
  .plate {
    padding-block: 12px;
  }

  .qr-panel {
    display: none;
  }

  h1 {
    font-size: 1.25rem;
  }

  .notice {
    margin-block: 16px 0;
  }
}
