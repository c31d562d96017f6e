class EventSource {
  listeners = new Set();

  subscribe(listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value) {
    for (const listener of [...this.listeners]) {
      listener(value);
    }
  }
}

export class FakeAppState extends EventSource {}

export class FakeConnectivity extends EventSource {
  isConnected = true;

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.emit(isConnected);
  }
}

export class FakeBackButton extends EventSource {
  hasExited = false;

  /** Returns whether a handler consumed the press. */
  press() {
    return [...this.listeners].reverse().some(handler => handler());
  }

  exitApp() {
    this.hasExited = true;
  }
}

export class FakeShareReceiver extends EventSource {
  #pendingShares = [];

  subscribe(listener) {
    const unsubscribe = super.subscribe(listener);
    this.#deliverShares();
    return unsubscribe;
  }

  /** Before the app has subscribed, this is a share that starts the app. */
  sendShare({subject = '', text = '', filePaths = []}) {
    this.#pendingShares.push({subject, text, filePaths});
    this.#deliverShares();
  }

  #deliverShares() {
    while (this.listeners.size > 0 && this.#pendingShares.length > 0) {
      this.emit(this.#pendingShares.shift());
    }
  }
}
