import { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { fillPath, type AnswerOf, type CallInput, type Endpoint } from '#domain/endpoint';
import { failureSchema } from '#domain/fields';
import { shellWording } from '@/constants/shellWording';
import { isOnline, reportReachable, reportUnreachable } from '@/services/offline/connection';
import { forgetSearch, lostSearchId } from '@/services/offline/lostAccess';
import { closeSession } from '@/services/session/lifecycle';
import { currentToken } from '@/stores/session';
import { CallError, offlineError } from './CallError';
import { http } from './http';

const UPLOAD_TIMEOUT_MS = 180_000;

export interface AnyInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

interface CallOptions {
  signal?: AbortSignal;
}

/** The input may be left out when the endpoint needs none. */
type InputAnd<E extends Endpoint, Options> =
  object extends CallInput<E>
    ? [input?: CallInput<E>, options?: Options]
    : [input: CallInput<E>, options?: Options];

/** Calls the server and checks its answer. A write is refused while offline, and is never queued. */
export function call<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputAnd<E, CallOptions>
): Promise<AnswerOf<E>> {
  return exchange(endpoint, input as AnyInput | undefined, options);
}

/** `call` without the check of the input's type, for the helpers that build inputs themselves. */
export async function exchange<E extends Endpoint>(
  endpoint: E,
  input: AnyInput = {},
  options: CallOptions = {},
): Promise<AnswerOf<E>> {
  if (endpoint.method !== 'GET' && !isOnline()) throw offlineError(shellWording.offlineWrite);

  const token = endpoint.audience === 'public' ? undefined : currentToken();
  const response = await send(endpoint, requestFor(endpoint, input, token, options));
  if (response.status < 300) return checkedAnswer(endpoint, response);

  const error = refusalIn(response);
  // A late answer to an earlier session must not touch the present one.
  if (token && token === currentToken()) {
    if (error.status === 401) closeSession('expired');
    const searchId = lostSearchId(endpoint, input, error);
    if (searchId) forgetSearch(searchId);
  }
  throw error;
}

function requestFor(
  { method, path, consumes }: Endpoint,
  { params, query, body }: AnyInput,
  token: string | undefined,
  { signal }: CallOptions,
): AxiosRequestConfig {
  return {
    method,
    url: fillPath(path, params),
    params: query,
    data: body,
    signal,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      'Content-Type': consumes ?? (body === undefined ? false : 'application/json'),
    },
    ...(consumes && { timeout: UPLOAD_TIMEOUT_MS }),
  };
}

async function send({ method }: Endpoint, request: AxiosRequestConfig): Promise<AxiosResponse> {
  try {
    const response = await http.request(request);
    if (!isProxyFailure(response)) {
      reportReachable();
      return response;
    }
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
  }
  reportUnreachable();
  throw offlineError(method === 'GET' ? shellWording.offlineRead : shellWording.connectionLost);
}

/** A proxy in front of a stopped server answers in its place, but not in the server's format. */
const isProxyFailure = ({ status, data }: AxiosResponse): boolean =>
  status >= 502 && !failureSchema.safeParse(data).success;

function checkedAnswer<E extends Endpoint>(endpoint: E, { data, status }: AxiosResponse): AnswerOf<E> {
  if (!endpoint.response) return (endpoint.produces ? data : undefined) as AnswerOf<E>;
  const answer = endpoint.response.safeParse(data);
  if (!answer.success) throw new CallError({ code: 'bad_answer', message: shellWording.badAnswer }, status);
  return answer.data as AnswerOf<E>;
}

function refusalIn({ data, status }: AxiosResponse): CallError {
  const failure = failureSchema.safeParse(data).data?.error;
  return new CallError(failure ?? { code: 'unexpected', message: shellWording.unexpected }, status);
}
