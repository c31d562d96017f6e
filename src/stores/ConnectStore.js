import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {checkServer, startLogin} from '../api/login_flow';
import {parseServerAddress} from '../utils/server_url';
import {flowWithErrorMessage} from './flow_with_error_message';
import {LoginError, LoginPoller} from './models/LoginPoller';

export const ConnectStore = types
  .model('ConnectStore', {
    address: '',
    phase: types.optional(
      types.enumeration(['idle', 'checking', 'waiting']),
      'idle',
    ),
    errorCode: types.maybeNull(types.string),
    serverUrl: '',
    loginUrl: '',
  })
  .actions(self => {
    const {appState, browser, clock, fetch} = getEnv(self).services;
    let abortController = null;
    let loginPoller = null;

    function* waitForApproval(request) {
      const {loginUrl, pollToken} = yield startLogin(request);
      loginPoller = new LoginPoller({request: {...request, pollToken}, clock});
      self.serverUrl = request.serverUrl;
      self.loginUrl = loginUrl;
      self.phase = 'waiting';
      self.openLoginPage();
      const unsubscribe = appState.subscribe(() => loginPoller.skipDelay());
      try {
        return yield loginPoller.waitForCredentials();
      } finally {
        unsubscribe();
        browser.closeLoginPage();
      }
    }

    function* completeLogin(login) {
      const {accountStore, signIn} = getRoot(self);
      try {
        const notesServer = accountStore.createServer(login);
        const user = yield notesServer.getUser();
        if (
          accountStore.isSignedIn &&
          user.userId !== accountStore.account.userId
        ) {
          throw new LoginError(
            'wrongAccount',
            'userId differs from that of the stored account.',
          );
        }
        const settings = yield notesServer.getSettings();
        yield signIn({...login, ...user, ...settings});
      } catch (error) {
        yield accountStore.revokeLogin(login);
        throw error;
      }
    }

    return {
      setAddress(address) {
        self.address = address;
        self.errorCode = null;
      },

      /** Resolves to whether the user is now signed in. */
      connect: flow(function* () {
        const {account} = getRoot(self).accountStore;
        abortController = new AbortController();
        const {signal} = abortController;
        self.errorCode = null;
        self.phase = 'checking';
        try {
          const typedUrl =
            account?.serverUrl ?? parseServerAddress(self.address);
          const serverUrl = yield checkServer({
            serverUrl: typedUrl,
            fetch,
            signal,
          });
          const credentials = yield* waitForApproval({
            serverUrl,
            fetch,
            signal,
          });
          yield* completeLogin({serverUrl, ...credentials});
          return true;
        } catch (error) {
          self.errorCode = signal.aborted ? null : String(error.code);
          return false;
        } finally {
          self.phase = 'idle';
        }
      }),

      openLoginPage: flowWithErrorMessage(self, function* () {
        yield browser.openLoginPage(self.loginUrl);
        loginPoller.skipDelay();
      }),

      cancelLogin() {
        abortController?.abort();
      },
    };
  });
