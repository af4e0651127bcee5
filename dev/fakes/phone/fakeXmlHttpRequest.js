/**
 * As much of XMLHttpRequest as React Native's `fetch` uses.
 * `answer({ method, url, authorization, body })` resolves with `{ status, body }`.
 */
export const createFakeXmlHttpRequest = answer =>
  class {
    headers = {};

    open(method, url) {
      Object.assign(this, { method, url });
    }

    setRequestHeader(name, value) {
      this.headers[name.toLowerCase()] = value;
    }

    getAllResponseHeaders = () => 'content-type: application/json';

    abort = () => this.onabort();

    send(text) {
      const { method, url, headers } = this;
      const { authorization } = headers;
      answer({ method, url, authorization, body: JSON.parse(text) }).then(
        ({ status, body }) => {
          this.status = status;
          this.responseText = body ? JSON.stringify(body) : '';
          this.onload();
        },
        () => this.onerror(),
      );
    }
  };
