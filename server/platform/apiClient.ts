import { fillPath, type AnswerOf, type CallInput, type Endpoint } from '#domain/endpoint';

export interface Outgoing {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  payload?: string | Buffer;
}

export interface Incoming {
  status: number;
  headers: Record<string, unknown>;
  bytes: Buffer;
}

export type Transport = (request: Outgoing) => Promise<Incoming>;

export interface Outcome extends Incoming {
  /** Parsed when it is JSON, else text. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- a success or a failure, whichever the caller expects
  body: any;
}

type InputArgs<E extends Endpoint> =
  object extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>];

/** Calls our own API as one person. Operator commands, the demo, tests and benchmarks use it. */
export interface ApiClient {
  token?: string;
  /** The answer, or an error holding the refusal's message. */
  call<E extends Endpoint>(endpoint: E, ...input: InputArgs<E>): Promise<AnswerOf<E>>;
  /** The status and body, whatever they are. */
  attempt<E extends Endpoint>(endpoint: E, ...input: InputArgs<E>): Promise<Outcome>;
  /** Any request. With a `contentType`, the body goes as it is. */
  send(method: Endpoint['method'], url: string, body?: unknown, contentType?: string): Promise<Outcome>;
  /** Posts bytes in the multipart field `file`. */
  upload(url: string, bytes: Uint8Array, filename?: string): Promise<Outcome>;
}

export class CallFailed extends Error {}

/** The body of a success. */
export function succeeded({ status, body }: Outcome): Outcome['body'] {
  if (status < 300) return body;
  throw new CallFailed(
    `${body?.error?.message ?? body} (${[status, ...Object.keys(body?.error?.fields ?? {})].join(', ')})`,
  );
}

function queryString(query: object = {}): string {
  const pairs = Object.entries(query).filter(([, value]) => value !== undefined);
  const text = new URLSearchParams(
    pairs.flatMap(([name, value]) => [value].flat().map((one): [string, string] => [name, String(one)])),
  );
  return pairs.length > 0 ? `?${text}` : '';
}

const BOUNDARY = 'rental-search-4f1c9b7e2d';

export function createApiClient(transport: Transport, token?: string): ApiClient {
  const send: ApiClient['send'] = async (method, url, body, contentType) => {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': contentType ?? 'application/json' }),
    };
    const payload = contentType ? (body as string | Buffer) : JSON.stringify(body);
    const answer = await transport({ method, url, headers, payload });
    const text = answer.bytes.toString();
    return {
      ...answer,
      body: String(answer.headers['content-type']).includes('json') ? JSON.parse(text) : text,
    };
  };
  const attempt: ApiClient['attempt'] = (endpoint, ...[input]) => {
    const { params, query, body } = (input ?? {}) as {
      params?: Record<string, string>;
      query?: object;
      body?: unknown;
    };
    return send(
      endpoint.method,
      fillPath(endpoint.path, params) + queryString(query),
      body,
      endpoint.consumes,
    );
  };
  return {
    token,
    send,
    attempt,
    call: async (endpoint, ...input) => succeeded(await attempt(endpoint, ...input)),
    upload(url, bytes, filename = 'upload') {
      const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="${filename}"\r\n\r\n`;
      const body = Buffer.concat([Buffer.from(head), bytes, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]);
      return send('POST', url, body, `multipart/form-data; boundary=${BOUNDARY}`);
    },
  };
}
