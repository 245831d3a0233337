/** Shows the shared text in a browser dialog, and resolves when it closes. */
export function showShareSheet(text: string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('aria-label', 'Share sheet stand-in');
  dialog.style.whiteSpace = 'pre-wrap';
  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close';
  closeButton.onclick = () => dialog.close();
  dialog.append(`${text}\n\n`, closeButton);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}
