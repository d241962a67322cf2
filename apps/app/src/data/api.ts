import type { ErrorBody, Route, RouteInput, RouteReply } from '@homepoker/protocol';
import { serverOrigin } from '@/platform/server-origin';

const TIME_OUT_MS = 12_000;
const NO_CONNECTION = 'This needs a connection. Try again when you have one.';
const SERVER_DOWN = 'The server is not answering. Try again in a moment.';

export class ApiError extends Error {
  /** 0 when the server could not be reached. */
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }

  get isUnavailable(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

interface AnyInput {
  readonly params?: Record<string, string>;
  readonly query?: Record<string, string | number | undefined>;
  readonly body?: unknown;
}

function pathOf(path: string, { params, query }: AnyInput): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return `${filled}${pairs.length > 0 ? `?${new URLSearchParams(pairs).toString()}` : ''}`;
}

/** Calls a route of the protocol. Rejects with an ApiError whose message can be shown. */
export async function request<R extends Route>(
  route: R,
  input: RouteInput<R>,
  session?: string | null,
  origin: string = serverOrigin(),
): Promise<RouteReply<R>> {
  const [method, path = ''] = route.split(' ');
  const { body } = input as AnyInput;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIME_OUT_MS);
  const answer = await fetch(origin + pathOf(path, input as AnyInput), {
    method,
    signal: abort.signal,
    headers: {
      ...(session && { authorization: `Bearer ${session}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  })
    .then(async (response) => ({
      response,
      json: (await response.json().catch(() => undefined)) as unknown,
    }))
    .catch(() => null)
    .finally(() => clearTimeout(timer));

  if (answer?.json === undefined) {
    // A proxy in front of a stopped server answers with an error page of its own.
    throw new ApiError(0, answer && answer.response.status >= 500 ? SERVER_DOWN : NO_CONNECTION);
  }
  if (!answer.response.ok)
    throw new ApiError(answer.response.status, (answer.json as ErrorBody).message);
  return answer.json as RouteReply<R>;
}
