const FORMAT = 1;

/** A hand in progress outlasts a release, so its JSON says which format it is in. */
export function toStoredJson(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

export function fromStoredJson<Value>(text: string): Value {
  const { format, value } = JSON.parse(text) as { format: number; value: Value };
  if (format !== FORMAT) throw new Error(`This version cannot read a hand in format ${format}`);
  return value;
}
