import { Device } from './device.ts';

/** A browser that has entered the demo as its host, by the link that the command prints. */
export async function enterDemo(browser, server, options) {
  const device = await Device.open(browser, server.url, { ...options, path: '/auth/demo' });
  await device.tick('I am 18 or over');
  await device.tap('Sign in on this device');
  await device.text('Upcoming').waitFor();
  return device;
}
