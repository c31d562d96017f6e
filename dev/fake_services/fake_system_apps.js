// Each fake records what it was asked, and answers from fields that a test or
// the preview's controls can set.
import {ServiceError} from '../../src/utils/ServiceError';

export class FakeBiometrics {
  availability = 'biometrics';
  result = 'success';
  promptCount = 0;

  async getAvailability() {
    return this.availability;
  }

  async authenticate() {
    this.promptCount += 1;
    return this.availability === 'none' ? 'failed' : this.result;
  }
}

export class FakeBrowser {
  loginUrls = [];
  openedUrls = [];
  #resolveLoginPage = null;

  openLoginPage(url) {
    this.loginUrls.push(url);
    return new Promise(resolve => {
      this.#resolveLoginPage = resolve;
    });
  }

  closeLoginPage() {
    this.#resolveLoginPage?.();
  }

  async openUrl(url) {
    this.openedUrls.push(url);
  }
}

export class FakeImagePicker {
  filePaths = [];
  errorCode = null;

  async pickImages(source) {
    if (this.errorCode) {
      throw new ServiceError(
        this.errorCode,
        `Picking from source ${source} failed.`,
      );
    }
    return this.filePaths;
  }
}

export class FakeShareSheet {
  shares = [];

  async shareText(share) {
    this.shares.push(share);
  }
}

export class FakeTaskLauncher {
  supportedAppNames = ['Tasks.org', 'OpenTasks', 'jtx Board'];
  installedApps = [{id: 'org.tasks', name: 'Tasks.org'}];
  tasks = [];

  async getInstalledApps() {
    return this.installedApps;
  }

  async createTask(appId, task) {
    this.tasks.push({appId, ...task});
  }
}

export class FakeWindowPrivacy {
  isSecure = false;

  setSecure(isSecure) {
    this.isSecure = isSecure;
  }
}

export class FakeAppearance {
  systemTheme = 'light';
  theme = null;

  getSystemTheme() {
    return this.systemTheme;
  }

  setTheme(theme) {
    this.theme = theme;
  }
}
