/** Why an action was not taken. The message never names a card or a person. */
export interface Illegal {
  readonly code: 'illegal';
  readonly message: string;
}

export function illegal(message: string): Illegal {
  return { code: 'illegal', message };
}

export function isIllegal(outcome: object): outcome is Illegal {
  return 'code' in outcome;
}

/** The item at an index that the rules guarantee. */
export function itemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`There is no item ${index} of ${items.length}`);
  return item;
}
