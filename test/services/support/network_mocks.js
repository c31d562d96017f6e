/**
 * Replaces the global XMLHttpRequest. Resolves to the next request that is
 * sent, whose handlers the test then calls.
 */
export function interceptRequest() {
  return new Promise(resolve => {
    global.XMLHttpRequest = class {
      headers = {};
      upload = {};
      withCredentials = true;
      abort = jest.fn();

      open(method, url) {
        Object.assign(this, {method, url});
      }

      setRequestHeader(name, value) {
        this.headers[name] = value;
      }

      send(body) {
        this.body = body;
        resolve(this);
      }

      sendResponse({status, url = this.url, body}) {
        Object.assign(this, {status, responseURL: url, response: body});
        this.onload();
      }
    };
  });
}

export function createMockBlob(text) {
  return {base64: Buffer.from(text).toString('base64'), close: jest.fn()};
}

export class MockFileReader {
  readAsDataURL(blob) {
    this.result = `data:image/png;base64,${blob.base64}`;
    this.onload();
  }
}
