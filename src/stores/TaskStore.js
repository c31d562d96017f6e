import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {flowWithErrorMessage} from './flow_with_error_message';

export const TaskStore = types
  .model('TaskStore')
  .volatile(() => ({installedApps: []}))
  .views(self => ({
    /** The only installed app, the remembered one, or undefined. */
    get selectedApp() {
      if (self.installedApps.length === 1) {
        return self.installedApps[0];
      }
      const {taskAppId} = getRoot(self).preferenceStore;
      return self.installedApps.find(app => app.id === taskAppId);
    },
  }))
  .actions(self => {
    const {shareSheet, taskLauncher} = getEnv(self).services;

    function describeMissingApp() {
      return {
        title: 'No task app installed',
        message: `Install one of these to turn notes into tasks: ${taskLauncher.supportedAppNames.join(', ')}.`,
      };
    }

    function* offerShareSheet({title, description}) {
      const isConfirmed = yield getRoot(self).dialogStore.askConfirmation({
        ...describeMissingApp(),
        confirmLabel: 'Share instead',
      });
      if (isConfirmed) {
        yield shareSheet.shareText({title, text: description || title});
      }
    }

    return {
      loadInstalledApps: flowWithErrorMessage(self, function* () {
        self.installedApps = yield taskLauncher.getInstalledApps();
      }),

      pickApp: flow(function* () {
        const {dialogStore, preferenceStore} = getRoot(self);
        if (self.installedApps.length === 0) {
          yield dialogStore.showNotice(describeMissingApp());
          return;
        }
        const app = yield dialogStore.askTaskApp({
          apps: self.installedApps,
          selectedAppId: self.selectedApp?.id,
        });
        if (app) {
          yield preferenceStore.setPreferences({taskAppId: app.id});
        }
      }),

      createTask: flow(function* (task) {
        yield self.loadInstalledApps();
        if (self.installedApps.length === 0) {
          yield* offerShareSheet(task);
          return;
        }
        if (!self.selectedApp) {
          yield self.pickApp();
        }
        if (self.selectedApp) {
          yield taskLauncher.createTask(self.selectedApp.id, task);
        }
      }),
    };
  });
