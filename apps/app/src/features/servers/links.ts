import { pathAfterSwitch, serverOrigin } from '@/platform/server-origin';

/** A link to another server leads to a screen that offers the change, and never makes it. */
export function routeForLink(link: string): string {
  if (!/^https?:/i.test(link) || !URL.canParse(link)) return link;
  const { origin, pathname, search, hash } = new URL(link);
  if (origin === serverOrigin()) return pathname + search + hash;
  return `/server?link=${encodeURIComponent(link)}`;
}

/** After a change of server the system still reports the link that first opened the app. */
export function redirectSystemPath(event: { path: string; initial: boolean }): string {
  return (event.initial && pathAfterSwitch) || routeForLink(event.path);
}

export function serverName(origin: string): string {
  return origin.replace(/^https?:\/\//, '');
}
