/**
 * Fails every request to another origin while the simulated phone has no connection. Auth and
 * functions use fetch; Firestore transactions use XMLHttpRequest and ignore `disableNetwork`.
 */
export function blockRequestsWhileOffline(isOffline: () => boolean): void {
  const browserFetch = window.fetch;
  window.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : input;
    return isOffline() && new URL(url, location.href).origin !== location.origin
      ? Promise.reject(new TypeError('Network request failed'))
      : browserFetch(input, init);
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      super.open(method, isOffline() ? '/api/config' : url);
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      super.send(body);
      if (isOffline()) {
        // An abort ends with status 0, as a network failure does, without a console error.
        queueMicrotask(() => this.abort());
      }
    }
  };
}
