import axios, { AxiosError } from 'axios';

const links = new Map<string, Link>();

// Every client's requests are injected into the Fastify app, so these tests open no socket.
axios.defaults.adapter = (request) => links.get(request.baseURL).carry(request);

let linkCount = 0;

/** One phone's connection to the server, with every way that it can fail. */
export class Link {
  url = `link:${++linkCount}`;
  /** How many more requests get through. */
  requestsLeft = Infinity;
  losesReplies = false;
  /** The requests that reached the server, such as "GET /v1/me". */
  log = [];
  inFlight = 0;
  private gates = new Map();
  private rewrites = new Map();

  constructor(private app) {
    links.set(this.url, this);
  }

  cut() {
    this.requestsLeft = 0;
  }

  mend() {
    this.requestsLeft = Infinity;
    this.losesReplies = false;
  }

  /** Keeps back the replies to a route until the returned function is called. */
  hold(route) {
    let open;
    this.gates.set(route, new Promise((resolve) => (open = resolve)));
    return () => {
      this.gates.delete(route);
      open();
    };
  }

  rewrite(route, change) {
    this.rewrites.set(route, change);
  }

  close() {
    links.delete(this.url);
  }

  async carry(request) {
    if (this.requestsLeft <= 0) throw new AxiosError('Network Error', 'ERR_NETWORK');
    this.requestsLeft -= 1;
    const route = `${request.method.toUpperCase()} ${request.url}`;
    const { statusCode: status, body } = await this.inject(request);
    await this.gates.get(route);
    if (this.losesReplies) throw new AxiosError('Network Error', 'ERR_NETWORK');
    const data = this.rewrites.get(route)?.(JSON.parse(body)) ?? body;
    const response = { status, data, headers: {}, config: request };
    if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', request, null, response);
    return response;
  }

  private inject(request) {
    const method = request.method.toUpperCase();
    const url = axios.getUri(request).slice(this.url.length);
    this.log.push(`${method} ${url}`);
    this.inFlight += 1;
    return this.app
      .inject({ method, url, headers: request.headers.toJSON(), payload: request.data })
      .finally(() => (this.inFlight -= 1));
  }
}
