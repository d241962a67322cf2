import './hermes.ts';
import './native-modules.ts';
import { stopApp } from './app.ts';
import { Phone } from './phone.ts';

// What the network brings arrives when it will, outside any act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

let complaints;

beforeEach(() => {
  globalThis.phone = new Phone();
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
});

afterEach(async () => {
  await stopApp();
  expect(complaints).toEqual([]);
});
