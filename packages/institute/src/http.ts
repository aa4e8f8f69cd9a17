import { Failure, SECOND_MS, type FailureCause } from "@lavina/domain";
import * as v from "valibot";
import { runWithTimeout } from "./timeout";
import { describeSchemaIssue } from "./wire";

export const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;
/** Otherwise the phone's HTTP cache could respond, and pass for a successful check. */
const NO_CACHE_HEADERS = { "Cache-Control": "no-cache" };

export type HttpOptions = { baseUrl: string; fetch?: typeof fetch };
export type CallOptions = {
  signal?: AbortSignal;
  /** Receives the server's clock before the response is validated, if it has a `Date` header. */
  onServerTime?(timeMs: number): void;
};

/** A value with the ETag that makes its next fetch conditional. */
export type Tagged<Value> = Value & { etag: string | null };

type Route = {
  /** Failure messages contain `path` as it is, so user data belongs in `params`. */
  path: string;
  /** Values for the `{placeholders}` in `path`. */
  params?: Record<string, string | number>;
  /** A larger response body is rejected while it is being read. */
  maxBytes: number;
};

type Endpoint<Value> = Route & { schema: v.GenericSchema<unknown, Value> };

type Reply = {
  /** Method, path and status, for failure messages. */
  summary: string;
  status: number;
  headers: Headers;
  text: string;
};

/** Every call validates its response and rejects only with a `Failure`. */
export type Http = {
  getUrl(path: string): string;
  get<Value>(endpoint: Endpoint<Value>, options?: CallOptions): Promise<Value>;
  post<Value>(
    endpoint: Endpoint<Value>,
    body: unknown,
    options?: CallOptions,
  ): Promise<Value>;
  /** Resolves to `cached` itself on status 304. */
  getIfChanged<Wire, Value extends Tagged<object>>(
    endpoint: Endpoint<Wire>,
    convert: (wire: Wire, etag: string | null) => Value,
    options?: CallOptions & { cached?: Value | null },
  ): Promise<Value>;
};

export function classifyStatus(status: number): FailureCause {
  if (status === 404 || status === 410) return "notFound";
  if (status === 429 || status === 503) return "busy";
  if (status === 511) return "loginPage";
  return status >= 500 ? "serverError" : "refused";
}

/** A captive portal answers every request with its HTML page. */
function classifyInvalidBody(headers: Headers): FailureCause {
  return headers.get("Content-Type")?.includes("html")
    ? "loginPage"
    : "badReply";
}

/** Null if the body exceeds `maxBytes`. */
async function readBody(
  response: Response,
  maxBytes: number,
): Promise<string | null> {
  const reader = response.body?.getReader();
  if (!reader) return "";
  const decoder = new TextDecoder();
  let text = "";
  let byteCount = 0;
  for (
    let chunk = await reader.read();
    !chunk.done;
    chunk = await reader.read()
  ) {
    byteCount += chunk.value.length;
    if (byteCount > maxBytes) return null;
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

/** A cache passes on the origin's `Date`, and adds the seconds since then as `Age`. */
function readServerTimeMs(headers: Headers): number | null {
  const dateMs = Date.parse(headers.get("Date") ?? "");
  const ageMs = (Number(headers.get("Age")) || 0) * SECOND_MS;
  return Number.isNaN(dateMs) ? null : dateMs + ageMs;
}

function parseJson({ summary, headers, text }: Reply): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const message = `${summary}, body is not JSON`;
    throw new Failure(classifyInvalidBody(headers), message, error);
  }
}

function validateReply<Value>(
  reply: Reply,
  { schema }: Endpoint<Value>,
): Value {
  // Without `abortEarly`, each invalid item of a large array allocates an issue.
  const result = v.safeParse(schema, parseJson(reply), { abortEarly: true });
  if (result.success) return result.output;
  throw new Failure(
    "badReply",
    `${reply.summary}, ${describeSchemaIssue(result.issues[0])}`,
    new v.ValiError(result.issues),
  );
}

function fillPath({ path, params = {} }: Route): string {
  return path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
}

export function createHttp({
  baseUrl,
  fetch: send = fetch,
}: HttpOptions): Http {
  const getUrl = (path: string): string => baseUrl.replace(/\/+$/, "") + path;

  async function fetchReply(route: Route, init: RequestInit): Promise<Reply> {
    const response = await send(getUrl(fillPath(route)), init);
    const { status, headers } = response;
    const summary = `${init.method} ${route.path}: status ${status}`;
    if (status === 304) return { summary, status, headers, text: "" };
    if (!response.ok) throw new Failure(classifyStatus(status), summary);
    const text = await readBody(response, route.maxBytes);
    if (text === null)
      throw new Failure(
        classifyInvalidBody(headers),
        `${summary}, body exceeds ${route.maxBytes} bytes`,
      );
    return { summary, status, headers, text };
  }

  async function sendRequest(
    route: Route,
    init: RequestInit,
    options?: CallOptions,
  ): Promise<Reply> {
    const operation = `${init.method} ${route.path}`;
    try {
      const reply = await runWithTimeout(
        (signal) => fetchReply(route, { ...init, signal }),
        { operation, timeoutMs: REQUEST_TIMEOUT_MS, signal: options?.signal },
      );
      const serverTimeMs = readServerTimeMs(reply.headers);
      if (serverTimeMs !== null) options?.onServerTime?.(serverTimeMs);
      return reply;
    } catch (error) {
      throw error instanceof Failure
        ? error
        : new Failure("unreachable", `${operation}: connection failed`, error);
    }
  }

  return {
    getUrl,
    async get(endpoint, options) {
      const init = { method: "GET", headers: NO_CACHE_HEADERS };
      const reply = await sendRequest(endpoint, init, options);
      return validateReply(reply, endpoint);
    },
    async post(endpoint, body, options) {
      const init = {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
      };
      const reply = await sendRequest(endpoint, init, options);
      return validateReply(reply, endpoint);
    },
    async getIfChanged(endpoint, convert, options) {
      const cached = options?.cached;
      const headers = {
        ...NO_CACHE_HEADERS,
        ...(cached?.etag && { "If-None-Match": cached.etag }),
      };
      const init = { method: "GET", headers };
      const reply = await sendRequest(endpoint, init, options);
      return reply.status === 304 && cached?.etag
        ? cached
        : convert(validateReply(reply, endpoint), reply.headers.get("ETag"));
    },
  };
}
