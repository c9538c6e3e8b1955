import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

interface FakeRequest {
  /** For example `GET /verdicts`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: unknown;
}

type FakeResponse = { status?: number; data?: unknown };
type Responder = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/** An axios adapter. A route without a responder fails as an unreachable server does. */
export class FakeApi {
  requests: FakeRequest[] = [];
  private responders = new Map<string, Responder>();

  setResponder(route: string, responder: Responder): void {
    this.responders.set(route, responder);
  }

  setResponse(route: string, data: unknown): void {
    this.setResponder(route, () => ({ data }));
  }

  setError(route: string, status: number, code: string): void {
    this.setResponder(route, () => ({ status, data: { code, detail: code } }));
  }

  /** Requests to `route` stay pending until the returned function is called. */
  deferResponse(route: string, data: unknown): () => void {
    let sendResponse: () => void;
    const response = new Promise<FakeResponse>(
      (resolve) => (sendResponse = () => resolve({ data })),
    );
    this.setResponder(route, () => response);
    return () => sendResponse();
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  handleRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const url = new URL(config.url ?? "", config.baseURL || undefined);
    const request = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: { ...Object.fromEntries(url.searchParams), ...config.params },
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const responder = this.responders.get(request.route);
    if (!responder) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const { status = 200, data } = await responder(request);
    const response = { status, statusText: "", data, headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
}
