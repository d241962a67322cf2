import { isValidElement, type ReactNode } from 'react';

type Props = Record<string, unknown>;

function isSame(before: ReactNode, after: ReactNode): boolean {
  if (!isValidElement<Props>(before) || !isValidElement<Props>(after)) return before === after;
  const names = Object.keys({ ...before.props, ...after.props });
  return (
    before.type === after.type &&
    before.key === after.key &&
    names.every((name) => before.props[name] === after.props[name])
  );
}

/** Whether they are the same components, in the same order, with the same props. */
export function sameElements(before: readonly ReactNode[], after: readonly ReactNode[]): boolean {
  return before.length === after.length && before.every((node, at) => isSame(node, after[at]));
}
