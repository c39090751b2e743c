async function showShareSheet({text, url}: ShareData = {}): Promise<void> {
  const message = document.createElement('p');
  message.textContent = [text, url].filter(Boolean).join('\n');

  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close';

  const dialog = document.createElement('dialog');
  dialog.className = 'share-sheet';
  dialog.ariaLabel = 'Share sheet';
  dialog.append(message, closeButton);

  closeButton.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

/** React Native's Share calls navigator.share in a browser. This shows what it sends. */
export function installShareSheet(): void {
  navigator.share = showShareSheet;
}
