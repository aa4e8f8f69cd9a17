import { Failure, SECOND_MS, type FailureCause } from "@lavina/domain";
import * as v from "valibot";

export const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_REPLY_BYTES = 16_000_000;
/** Or the phone's own HTTP cache could answer, and pass for a successful check. */
const UNCACHED = { "Cache-Control": "no-cache" };

export type HttpOptions = { baseUrl: string; fetch?: typeof fetch };
export type CallOptions = { signal?: AbortSignal };

/** A value with the ETag that makes its next fetch conditional. */
export type Tagged<Value> = Value & { etag: string | null };

type Schema<Value> = v.GenericSchema<unknown, Value>;
type Reply = {
  status: number;
  etag: string | null;
  contentType: string | null;
  text: string;
};

/** Every call validates its reply and rejects only with a `Failure`. */
export type Http = {
  urlOf(path: string): string;
  /** Sends a HEAD request, and rejects with "badReply" unless the Content-Type is an image. */
  checkImage(path: string, options?: CallOptions): Promise<void>;
  get<Value>(
    path: string,
    schema: Schema<Value>,
    options?: CallOptions,
  ): Promise<Value>;
  post<Value>(
    path: string,
    body: unknown,
    schema: Schema<Value>,
    options?: CallOptions,
  ): Promise<Value>;
  /** Resolves to `held` itself when the server says that nothing has changed. */
  getIfChanged<Wire, Value extends Tagged<object>>(
    path: string,
    schema: Schema<Wire>,
    convert: (wire: Wire, etag: string | null) => Value,
    options?: CallOptions & { held?: Value | null },
  ): Promise<Value>;
};

export function causeOfStatus(status: number): FailureCause {
  if (status === 404 || status === 410) return "notFound";
  if (status === 429 || status === 503) return "busy";
  return status >= 500 ? "serverError" : "refused";
}

async function readLimited(response: Response): Promise<string> {
  const reader = response.body?.getReader();
  if (!reader) return "";
  const decoder = new TextDecoder();
  let text = "";
  let bytes = 0;
  for (
    let chunk = await reader.read();
    !chunk.done;
    chunk = await reader.read()
  ) {
    bytes += chunk.value.length;
    if (bytes > MAX_REPLY_BYTES) throw new Failure("badReply");
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

function validate<Value>(reply: Reply, schema: Schema<Value>): Value {
  try {
    return v.parse(schema, JSON.parse(reply.text));
  } catch (error) {
    throw new Failure("badReply", error);
  }
}

export function createHttp({
  baseUrl,
  fetch: send = fetch,
}: HttpOptions): Http {
  const urlOf = (path: string): string => baseUrl.replace(/\/+$/, "") + path;

  async function exchange(path: string, init: RequestInit): Promise<Reply> {
    const response = await send(urlOf(path), init);
    const { status } = response;
    if (!response.ok && status !== 304)
      throw new Failure(causeOfStatus(status));
    return {
      status,
      etag: response.headers.get("ETag"),
      contentType: response.headers.get("Content-Type"),
      text: response.ok ? await readLimited(response) : "",
    };
  }

  // On phones an aborted fetch may resolve or never settle, so our own timer and signal decide.
  async function request(
    path: string,
    init: RequestInit,
    { signal }: CallOptions = {},
  ): Promise<Reply> {
    if (signal?.aborted) throw new Failure("cancelled");
    const connection = new AbortController();
    let stop = (_reason: FailureCause): void => undefined;
    const stopped = new Promise<never>((_, reject) => {
      stop = (reason) => reject(new Failure(reason));
    });
    const cancel = (): void => stop("cancelled");
    const timer = setTimeout(() => stop("timeout"), REQUEST_TIMEOUT_MS);
    signal?.addEventListener("abort", cancel);
    try {
      return await Promise.race([
        exchange(path, { ...init, signal: connection.signal }),
        stopped,
      ]);
    } catch (error) {
      connection.abort();
      throw error instanceof Failure
        ? error
        : new Failure("unreachable", error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", cancel);
    }
  }

  return {
    urlOf,
    async checkImage(path, options) {
      const { contentType } = await request(
        path,
        { method: "HEAD", headers: UNCACHED },
        options,
      );
      if (!contentType?.startsWith("image/")) throw new Failure("badReply");
    },
    async get(path, schema, options) {
      return validate(
        await request(path, { headers: UNCACHED }, options),
        schema,
      );
    },
    async post(path, body, schema, options) {
      const init = {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
      };
      return validate(await request(path, init, options), schema);
    },
    async getIfChanged(path, schema, convert, options) {
      const held = options?.held;
      const headers = {
        ...UNCACHED,
        ...(held?.etag && { "If-None-Match": held.etag }),
      };
      const reply = await request(path, { headers }, options);
      return reply.status === 304 && held?.etag
        ? held
        : convert(validate(reply, schema), reply.etag);
    },
  };
}
