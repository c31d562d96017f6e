import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {NotesServer} from '../api/NotesServer';
import {ServerErrorCode} from '../api/ServerError';
import {formatCount} from '../utils/format';
import {formatServerUrl} from '../utils/server_url';
import {flowWithErrorMessage} from './flow_with_error_message';

function describeSignOut(changeCount, imageCount) {
  const unsyncedItems = [
    changeCount > 0 && formatCount(changeCount, 'change'),
    imageCount > 0 && formatCount(imageCount, 'image'),
  ].filter(Boolean);
  if (unsyncedItems.length === 0) {
    return 'Your notes will be removed from this phone. They stay on your server.';
  }
  return `Your notes will be removed from this phone. You will lose ${unsyncedItems.join(' and ')} that your server doesn’t have yet.`;
}

export const AccountStore = types
  .model('AccountStore')
  .volatile(() => ({account: null, notesServer: null}))
  .views(self => ({
    get isSignedIn() {
      return self.account !== null;
    },
    get serverName() {
      return self.isSignedIn ? formatServerUrl(self.account.serverUrl) : '';
    },
    get isRevoked() {
      return self.isSignedIn && self.account.isRevoked;
    },
  }))
  .actions(self => {
    const {accountRepository, noteRepository, services} = getEnv(self);
    const {credentialStorage, fetch, fileTransfer} = services;
    let login = null;

    function setSession(account, credentials) {
      login = {serverUrl: account.serverUrl, ...credentials};
      self.account = account;
      self.notesServer = self.createServer({
        ...login,
        onUnauthorized: self.markRevoked,
      });
      if (account.isRevoked) {
        self.notesServer.close();
      }
    }

    return {
      createServer: options =>
        new NotesServer({...options, fetch, fileTransfer}),

      load: flow(function* () {
        const account = yield accountRepository.getAccount();
        if (account === null) {
          return;
        }
        // Android's keystore can lose its key. Signing in again repairs that.
        const credentials = yield credentialStorage
          .getCredentials()
          .catch(() => null);
        setSession(
          {...account, isRevoked: account.isRevoked || credentials === null},
          credentials,
        );
      }),

      saveSession: flow(function* ({appPassword, ...accountFields}) {
        const credentials = {loginName: accountFields.loginName, appPassword};
        yield credentialStorage.setCredentials(credentials);
        const account = yield accountRepository.saveAccount({
          ...accountFields,
          isRevoked: false,
        });
        setSession(account, credentials);
      }),

      markRevoked: flowWithErrorMessage(self, function* () {
        self.account = {...self.account, isRevoked: true};
        yield accountRepository.saveAccount({isRevoked: true});
      }),

      reset() {
        self.notesServer = null;
        self.account = null;
        login = null;
      },

      /** Resolves to whether the server no longer accepts the app password. */
      revokeLogin: flow(function* (revokedLogin) {
        try {
          yield self.createServer(revokedLogin).revokeAppPassword();
          return true;
        } catch (error) {
          return error.code === ServerErrorCode.UNAUTHORIZED;
        }
      }),

      signOut: flowWithErrorMessage(self, function* () {
        const {
          deleteLocalData,
          dialogStore,
          imageStore,
          lockDialogStore,
          lockStore,
        } = getRoot(self);
        const visibleDialogStore = lockStore.isAppLocked
          ? lockDialogStore
          : dialogStore;
        const isConfirmed = yield visibleDialogStore.askConfirmation({
          title: 'Sign out?',
          message: describeSignOut(
            yield noteRepository.getUnsyncedCount(),
            yield imageStore.getPendingCount(),
          ),
          confirmLabel: 'Sign out',
          isDestructive: true,
        });
        if (!isConfirmed) {
          return;
        }
        // The deletion does not wait for the server, which may be unreachable.
        const revocation = self.revokeLogin(login);
        yield deleteLocalData();
        if (!(yield revocation)) {
          dialogStore.showNotice({
            title: 'Signed out on this phone',
            message:
              'Deckle’s app password couldn’t be revoked. Remove Deckle under Settings, Security in Nextcloud.',
          });
        }
      }),
    };
  });
