export const shareText: ((text: string) => Promise<unknown>) | null =
  // Closing the share sheet rejects, and is no error.
  'share' in navigator ? (text) => navigator.share({ text }).catch(() => undefined) : null;

/** Plain HTTP has no `navigator.clipboard`, and a sheet keeps the focus from any hidden field. */
export function copyText(text: string): Promise<boolean> {
  let wasCopied = false;
  const onCopy = (event: ClipboardEvent): void => {
    event.preventDefault();
    event.clipboardData?.setData('text/plain', text);
    wasCopied = event.clipboardData !== null;
  };
  document.addEventListener('copy', onCopy);
  document.execCommand('copy');
  document.removeEventListener('copy', onCopy);
  if (wasCopied || !('clipboard' in navigator)) return Promise.resolve(wasCopied);
  return navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );
}
