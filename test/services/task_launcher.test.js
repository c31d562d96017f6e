import {Linking, NativeModules, Platform} from 'react-native';
import {taskLauncher} from '../../src/services/task_launcher';

const TASK = {title: 'Salt & oil', description: '1+1\n#2'};

const isPackageInstalled = jest.fn();
const sendTextToPackage = jest.fn();
NativeModules.DeckleSystem = {isPackageInstalled, sendTextToPackage};

const {checkInstallation, openApp} = Platform.select({
  android: {checkInstallation: isPackageInstalled, openApp: sendTextToPackage},
  ios: {checkInstallation: Linking.canOpenURL, openApp: Linking.openURL},
});

test('lists only the installed apps', async () => {
  checkInstallation.mockImplementation(async target =>
    ['at.techbee.jtx', 'omnifocus:///add'].includes(target),
  );

  expect(await taskLauncher.getInstalledApps()).toEqual([
    Platform.select({
      android: {id: 'at.techbee.jtx', name: 'jtx Board'},
      ios: {id: 'omnifocus', name: 'OmniFocus'},
    }),
  ]);
});

test('rejects with openFailed when the app does not open', async () => {
  const appId = Platform.select({android: 'org.tasks', ios: 'things'});
  openApp.mockRejectedValueOnce(new Error('Not installed'));

  await expect(taskLauncher.createTask(appId, TASK)).rejects.toMatchObject({
    code: 'openFailed',
  });
});

if (Platform.OS === 'android') {
  test.each([
    ['org.tasks', TASK, 'Salt & oil', '1+1\n#2'],
    ['org.dmfs.tasks', TASK, 'Salt & oil', '1+1\n#2'],
    ['at.techbee.jtx', TASK, null, 'Salt & oil\n1+1\n#2'],
    ['at.techbee.jtx', {title: 'Locked', description: ''}, null, 'Locked'],
  ])(
    'sends %s an intent for %j',
    async (appId, task, expectedSubject, expectedText) => {
      await taskLauncher.createTask(appId, task);

      expect(openApp).toHaveBeenLastCalledWith(
        appId,
        expectedSubject,
        expectedText,
      );
    },
  );
} else {
  test.each([
    ['things', 'things:///add?title=Salt%20%26%20oil&notes=1%2B1%0A%232'],
    ['omnifocus', 'omnifocus:///add?name=Salt%20%26%20oil&note=1%2B1%0A%232'],
  ])('opens %s with a percent-encoded URL', async (appId, expectedUrl) => {
    await taskLauncher.createTask(appId, TASK);

    expect(openApp).toHaveBeenLastCalledWith(expectedUrl);
  });
}
