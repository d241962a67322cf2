/** What to give a Modal as `onRequestClose`, which Android's Back calls. */
export function useCloseRequest(onClose: () => void): (() => void) | undefined {
  return onClose;
}
