const CLOSED_CHECK_INTERVAL_MS = 250;

/** Opens pages in another window, as the phone opens them in its browser. */
export class PreviewBrowser {
  #loginWindow = null;

  async openLoginPage(url) {
    // `open` returns null when a pop-up blocker refuses the window.
    const loginWindow = window.open(url, 'login', 'width=420,height=640');
    this.#loginWindow = loginWindow;
    while (loginWindow && !loginWindow.closed) {
      await new Promise(resolve =>
        setTimeout(resolve, CLOSED_CHECK_INTERVAL_MS),
      );
    }
  }

  closeLoginPage() {
    this.#loginWindow?.close();
  }

  async openUrl(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  }
}
