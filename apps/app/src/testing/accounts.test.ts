import { Platform } from 'react-native';
import { startApp, startSignedIn } from './app.ts';
import { serverAt, startBackend } from './backend.ts';
import { node } from './network.ts';

const call = startBackend();
let home;
beforeAll(async () => void (home = serverAt(await call('registered'))), 180_000);

/** Apple's own sheet on iOS. On Android, its page, which posts to the server and links back. */
function meetApple(answer) {
  phone.appleSheet = async ({ nonce }) => {
    if (answer === 'cancel')
      throw Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' });
    const { token, code } = await call('authorize', 'apple', { nonce });
    return { identityToken: token, authorizationCode: code, fullName: { givenName: 'Asha' } };
  };
  phone.browser = async (url) => {
    const form = await call('answerAppleBrowser', url);
    const cancelled = { state: form.state, error: 'user_cancelled_authorize' };
    const reply = await node.fetch(`${home.origin}/auth/apple/callback`, {
      method: 'POST',
      body: new node.URLSearchParams(answer === 'cancel' ? cancelled : form),
      redirect: 'manual',
    });
    phone.emit('url', { url: reply.headers.get('location') });
  };
}

test('Apple signs in, Google is linked, and cancelling either is no error', async () => {
  let app = await startApp(home.origin);
  const isIos = Platform.OS === 'ios';
  const cancels = jest.fn();
  meetApple('cancel');
  const meet = phone[isIos ? 'appleSheet' : 'browser'];
  phone[isIos ? 'appleSheet' : 'browser'] = (given) => meet(given).finally(cancels);
  await app.tap('Sign in with Apple');
  await app.sees('only for people aged 18 or over');
  await app.tick('I am 18 or over');
  await app.tap('Sign in with Apple');
  await app.until(() => expect(cancels).toHaveBeenCalledTimes(1));
  await app.tap('I have an account key or code');
  await app.pressBack();
  expect(app.text).not.toMatch(/unavailable|did not finish/);

  meetApple('continue');
  if (app.screen.queryByRole('checkbox', { checked: false })) await app.tick('I am 18 or over');
  await app.tap('Sign in with Apple');
  await app.until(() => expect(app.screen.getByLabelText('Display name').props.value).toBe('Asha'));
  await app.tap('Continue');
  await app.sees('Hi, Asha');

  const { session } = JSON.parse([...phone.keychain].find(([key]) => key.endsWith('account'))[1]);
  expect(JSON.stringify([...phone.disk])).not.toContain(session);
  app = await startApp(home.origin);
  await app.tap('Settings', 'link');
  await app.tap(/^Apple and Google/);
  phone.googleSheet = jest.fn(async () => ({ type: 'cancelled', data: null }));
  await app.tap('Sign in with Google');
  await app.until(() => expect(phone.googleSheet).toHaveBeenCalled());
  await app.act(async () => {});
  expect(app.text).not.toMatch(/unavailable|could not/);
  const fault = 'com.nitrogooglesignin.GoogleSignInException: No Play Services.\n\tat com.nitro';
  phone.googleSheet = () => Promise.reject(new Error(fault));
  await app.tap('Sign in with Google');
  await app.sees(/Google could not sign you in\. No Play Services\.( \||$)/);
  phone.googleSheet = async ({ nonce, webClientId }) => {
    const { token } = await call('authorize', 'google', { nonce, aud: webClientId });
    return { type: 'success', data: { idToken: token } };
  };
  await app.tap('Sign in with Google');
  await app.sees(/Apple is linked.*Google is linked/);
});

test("a group's own server is reached by its QR code, and kept apart", async () => {
  const [usual, own] = [serverAt(await call('plain')), serverAt(await call('plain'))];
  const [asha, ben] = [await usual.signIn('Asha'), await own.signIn('Ben')];
  const game = await asha.startGame([asha.player]);
  const { inviteCode } = await ben.createTable('Garage');
  phone.launchUrl = `${usual.origin}/game/${game.id}`;
  let app = await startSignedIn(usual.origin, asha);
  const restart = async () => {
    await app.until(() => expect(phone.restarts).toBe(1));
    phone.restarts = 0;
    app = await startApp(usual.origin);
  };
  await app.sees('Settle up');
  phone.network.loseSignal();
  await app.tap('1× $20 rebuy for Asha');
  await app.sees('Pending');

  await app.act(() => app.router.push('/server'));
  await app.type('Address or invite link', own.origin);
  await app.tap('Connect');
  await app.sees('No Home Poker server answered');
  expect(phone.asked).not.toContain('camera');
  await app.tap('Scan a QR code');
  await app.fire(app.view('CameraView'), 'barcodeScanned', {
    data: `${own.origin}/join/${inviteCode}`,
  });
  phone.network.hasSignal = true;
  await app.tap('Connect');
  await restart();

  await app.sees('You have been invited');
  await app.tick('I am 18 or over');
  await app.tap('Create an account');
  await app.type('Display name', 'Ash');
  await app.tap('Continue');
  await app.tap('Join table');
  await app.sees(/Garage.*Ben/);
  const toOwn = JSON.stringify(
    phone.network.sent.filter(({ url }) => url.includes(own.origin.slice(5))),
  );
  expect(toOwn).toContain('hello');
  for (const secret of [asha.session, game.id]) expect(toOwn).not.toContain(secret);

  // A link to the usual server offers the way back, and the rebuy was waiting there.
  await app.act(() => phone.emit('url', { url: phone.launchUrl }));
  await app.sees('That link belongs to another server');
  await app.tap('Connect');
  await restart();
  await app.until(() => expect(app.textOf('pot')).toBe('$40'));
  await app.until(async () => expect((await asha.game(game.id)).entries).toHaveLength(2));
});

test('contacts are asked for only at the tap, and none leaves the phone', async () => {
  const server = serverAt(await call('plain'));
  const asha = await server.signIn('Asha');
  const table = await asha.createTable('Thursday crew');
  const phones = (...numbers) => numbers.map((number) => ({ number }));
  phone.contacts = [
    { id: '1', fullName: 'Zoë Quist', phones: phones('+1 555-0101', '+15550101') },
    { id: '2', fullName: 'Yusuf', phones: phones('555-0102') },
    { id: '3', fullName: 'Xena', phones: [] },
  ];
  phone.allows.contacts = false;
  phone.launchUrl = `homepoker://table/${table.id}`;
  const app = await startSignedIn(server.origin, asha);
  await app.tap('Invite');
  expect(phone.asked).not.toContain('contacts');
  await app.tap('Invite from contacts');
  await app.sees('You can still share the link');
  await app.tap('Share link');
  const message = `Join Thursday crew on Home Poker: ${server.origin}/join/${table.inviteCode}`;
  expect(phone.shared).toEqual([message]);

  phone.allows.contacts = true;
  await app.tap('Invite from contacts');
  await app.tick(/Yusuf/);
  expect(app.front.getAllByRole('checkbox')).toHaveLength(2);
  await app.type('Search', 'zo');
  await app.tick(/Zoë/);
  await app.tap('Text 2 friends');
  await app.until(() =>
    expect(phone.texts).toEqual([{ numbers: ['555-0102', '+15550101'], message }]),
  );
  expect(JSON.stringify([phone.network.sent, [...phone.disk]])).not.toMatch(/Quist|Yusuf|555-01/);
});
