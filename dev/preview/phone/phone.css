:root {
  --inset-top: 48px;
  --inset-bottom: 28px;
}

/* A small phone has a short status bar and no home indicator. */
@media (max-height: 640px) {
  :root {
    --inset-top: 22px;
    --inset-bottom: 0px;
  }
}

/* Desktop browsers report zero to the element that measures env(safe-area-inset-*). */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* Phones draw no permanent scroll bars and no outline around a focused field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.system-bars {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  pointer-events: none;
  color: #14181f;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 28px 0 36px;
  font: 15px PretendardStd-SemiBold;
}

.status-bar time {
  flex: 1;
}

.home-indicator {
  width: 134px;
  height: min(5px, var(--inset-bottom));
  margin: 0 auto 8px;
  border-radius: 3px;
  background: currentColor;
}

.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 24px 24px calc(16px + var(--inset-bottom));
  border: 0;
  border-radius: 24px 24px 0 0;
  font: 16px/24px PretendardStd-Regular;
}

.share-sheet p {
  margin: 0 0 16px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.share-sheet button {
  width: 100%;
  height: 48px;
  border: 0;
  border-radius: 14px;
  font: 17px PretendardStd-SemiBold;
}
