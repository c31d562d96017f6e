import {Linking, NativeModules, Platform} from 'react-native';
import {ServiceError} from '../utils/ServiceError';
import {ANDROID_TASK_APPS, IOS_TASK_APPS} from './task_apps';

function sendTaskIntent(app, {title, description}) {
  const {DeckleSystem} = NativeModules;
  if (app.supportsSubject) {
    return DeckleSystem.sendTextToPackage(app.id, title, description);
  }
  const text = description ? `${title}\n${description}` : title;
  return DeckleSystem.sendTextToPackage(app.id, null, text);
}

// URLSearchParams encodes a space as "+", which these apps do not decode.
function openTaskUrl(app, {title, description}) {
  const query = [
    `${app.titleKey}=${encodeURIComponent(title)}`,
    `${app.descriptionKey}=${encodeURIComponent(description)}`,
  ].join('&');
  return Linking.openURL(`${app.id}:///add?${query}`);
}

const {supportedApps, isInstalled, sendTask} = Platform.select({
  android: {
    supportedApps: ANDROID_TASK_APPS,
    isInstalled: app => NativeModules.DeckleSystem.isPackageInstalled(app.id),
    sendTask: sendTaskIntent,
  },
  ios: {
    supportedApps: IOS_TASK_APPS,
    isInstalled: app => Linking.canOpenURL(`${app.id}:///add`),
    sendTask: openTaskUrl,
  },
});

export const taskLauncher = {
  supportedAppNames: supportedApps.map(app => app.name),

  async getInstalledApps() {
    const installedFlags = await Promise.all(supportedApps.map(isInstalled));
    return supportedApps
      .filter((app, index) => installedFlags[index])
      .map(({id, name}) => ({id, name}));
  },

  async createTask(appId, {title, description = ''}) {
    const app = supportedApps.find(({id}) => id === appId);
    try {
      await sendTask(app, {title, description});
    } catch (cause) {
      throw new ServiceError('openFailed', `Cannot open appId ${appId}.`, {
        cause,
      });
    }
  },
};
