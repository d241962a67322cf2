/** Who can take the difference when a game's books are off. */
export const WAYS = [
  { value: 'everyone', label: 'Everyone equally' },
  { value: 'winners', label: 'Winners in proportion' },
  { value: 'one', label: 'One person' },
] as const;
