import { z } from 'zod';
import { Dice } from '../demo/dice.ts';

/** Text that some page, query, header, file or object might take for more than text. */
export const HOSTILE_NAMES = [
  '<img src=x onerror=alert(1)>',
  '</script><script>alert(1)</script>',
  "Robert'); drop table seats;--",
  '=1+1',
  '"quoted", \\ $& $1 %s {{name}}',
  '__proto__',
  'constructor',
  'عائشة 👩‍👩‍👧 王',
];

const ODD_TEXT = [
  '',
  ' ',
  'nul\0here',
  '\ud800',
  'a\r\nb: c',
  '\u202eevil',
  '%',
  '../..',
  'x'.repeat(300),
];
const ODD_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  2 ** 31,
  10 ** 12,
  10 ** 12 + 1,
  2 ** 53 - 1,
  1 - 2 ** 53,
  1e300,
];
const JUNK = [null, true, [], [[]], {}, ...ODD_TEXT, ...ODD_NUMBERS];

/**
 * Makes values from the protocol's schemas: mostly plausible, so that they get past validation,
 * with odd and ill-typed parts among them. `hints` gives plausible values for a field's name.
 */
export class Fuzzer {
  #schemas = new Map();

  constructor(seed) {
    this.dice = new Dice(seed);
  }

  make(schema, hints) {
    if (!this.#schemas.has(schema))
      this.#schemas.set(schema, z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
    const root = this.#schemas.get(schema);
    // Half of the values are sound throughout.
    return this.#value(root, '', { root, hints, oddOneIn: this.dice.pick([Infinity, 8]) });
  }

  #value(schema, field, context) {
    const { dice } = this;
    const { root, hints, oddOneIn } = context;
    const oneIn = (count) => dice.chance(1 / count);
    if (schema.$ref)
      return this.#value(root.$defs?.[schema.$ref.split('/').at(-1)] ?? {}, field, context);
    if (field && oneIn(oddOneIn * 4)) return dice.pick(JUNK);
    if ('const' in schema) return schema.const;
    if (schema.enum) return dice.pick(schema.enum);
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return this.#value(dice.pick(choices), field, context);

    const hinted = hints(field) ?? [];
    const plausible = (type, others) => {
      const fitting = hinted.filter((hint) => typeof hint === type);
      return dice.pick(fitting.length > 0 ? fitting : others);
    };
    switch (dice.pick([schema.type ?? 'any'].flat())) {
      case 'object':
        return Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(([name]) => schema.required?.includes(name) || oneIn(2))
            .map(([name, property]) => [name, this.#value(property, name, context)]),
        );
      case 'array':
        return Array.from({ length: oneIn(oddOneIn) ? 0 : dice.pick([1, 1, 2, 3]) }, () =>
          this.#value(schema.items ?? {}, field, context),
        );
      case 'string':
        return oneIn(oddOneIn)
          ? dice.pick([...ODD_TEXT, ...HOSTILE_NAMES])
          : plausible('string', HOSTILE_NAMES);
      case 'integer':
      case 'number':
        return oneIn(oddOneIn / 2)
          ? dice.pick(ODD_NUMBERS)
          : plausible('number', [0, 1, 2, 3, 100, 2_000, 3_333]);
      case 'boolean':
        return oneIn(2);
      case 'null':
        return null;
      default:
        return hinted.length > 0 ? dice.pick(hinted) : dice.pick(JUNK);
    }
  }
}
