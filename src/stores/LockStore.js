import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

const LOCK_TIMEOUT_MS = 60 * 1000;

export const BIOMETRICS_ADVICE =
  'Set up fingerprint or face unlock in your phone’s settings first.';

const SCREEN_LOCK_ADVICE =
  'This phone has no screen lock. Set one in your phone’s settings, then try again.';

export const LockStore = types
  .model('LockStore', {
    availability: types.optional(
      types.enumeration(['biometrics', 'deviceCredential', 'none']),
      'none',
    ),
    // True from a successful prompt until the background timeout.
    isAuthenticated: false,
    isPromptOpen: false,
    hasPromptFailed: false,
  })
  .views(self => ({
    get hasBiometrics() {
      return self.availability === 'biometrics';
    },
    get isAppLocked() {
      return getRoot(self).preferenceStore.appLock && !self.isAuthenticated;
    },
    /** Why the last prompt could not succeed, or null. */
    get failureMessage() {
      if (!self.hasPromptFailed) {
        return null;
      }
      return self.availability === 'none'
        ? SCREEN_LOCK_ADVICE
        : 'That didn’t work. Use your fingerprint, face or screen lock.';
    },
    get hasProtectedContent() {
      const {conflictStore, openNoteStore, preferenceStore} = getRoot(self);
      return (
        preferenceStore.appLock ||
        openNoteStore.hasLockedNote ||
        conflictStore.isLocked
      );
    },
  }))
  .actions(self => {
    const {biometrics, clock} = getEnv(self).services;
    let backgroundStart = null;
    let pendingPrompt = null;

    function readClocks() {
      return {wallMs: clock.getTime(), monotonicMs: clock.getMonotonicTime()};
    }

    // The monotonic clock can stop while the phone sleeps, and the wall clock
    // can be set, so neither is trusted alone.
    function hasTimedOut(start) {
      const {wallMs, monotonicMs} = readClocks();
      const elapsedMs = Math.max(
        wallMs - start.wallMs,
        monotonicMs - start.monotonicMs,
      );
      return wallMs < start.wallMs || elapsedMs >= LOCK_TIMEOUT_MS;
    }

    const showPrompt = flow(function* (promptMessage) {
      self.isPromptOpen = true;
      self.hasPromptFailed = false;
      yield self.loadAvailability();
      // Android never answers a prompt that is requested in the background.
      const result = getRoot(self).isInBackground
        ? 'cancelled'
        : yield biometrics.authenticate(promptMessage);
      self.isPromptOpen = false;
      self.hasPromptFailed = result === 'failed';
      if (result !== 'success') {
        return false;
      }
      self.isAuthenticated = true;
      // Android's PIN screen puts the app in the background. That time does not count.
      backgroundStart = readClocks();
      return true;
    });

    return {
      loadAvailability: flow(function* () {
        self.availability = yield biometrics.getAvailability();
      }),

      /** Resolves to whether the user authenticated. Concurrent calls share one prompt. */
      authenticate(promptMessage) {
        if (!self.isPromptOpen) {
          pendingPrompt = showPrompt(promptMessage);
        }
        return pendingPrompt;
      },

      unlockApp: () => self.authenticate('Unlock Deckle'),

      /** Like `authenticate`, for an action that has no screen to show a failure on. */
      confirmIdentity: flow(function* (promptMessage) {
        const isAuthenticated = yield self.authenticate(promptMessage);
        if (self.hasPromptFailed) {
          getRoot(self).snackbarStore.showMessage(self.failureMessage);
        }
        return isAuthenticated;
      }),

      /** Resolves to whether a note may be locked now. */
      confirmNoteLock: flow(function* () {
        const {dialogStore, preferenceStore} = getRoot(self);
        yield self.loadAvailability();
        if (!self.hasBiometrics) {
          yield dialogStore.showNotice({
            title: 'Locks need biometrics',
            message: BIOMETRICS_ADVICE,
          });
          return false;
        }
        if (!preferenceStore.hasSeenLockExplanation) {
          const isConfirmed = yield dialogStore.askConfirmation({
            title: 'Lock this note?',
            message:
              'A lock protects the note on this phone only. Its title stays visible, and on your server it is an ordinary note.',
            confirmLabel: 'Lock',
          });
          yield preferenceStore.setPreferences({
            hasSeenLockExplanation: Boolean(isConfirmed),
          });
        }
        return preferenceStore.hasSeenLockExplanation;
      }),

      toggleAppLock: flow(function* () {
        const {preferenceStore} = getRoot(self);
        const appLock = !preferenceStore.appLock;
        if (
          yield self.confirmIdentity(
            appLock ? 'Turn on app lock' : 'Turn off app lock',
          )
        ) {
          yield preferenceStore.setPreferences({appLock});
        }
      }),

      handleBackground() {
        backgroundStart = readClocks();
      },

      handleForeground() {
        if (hasTimedOut(backgroundStart)) {
          self.isAuthenticated = false;
          getRoot(self).openNoteStore.revokeAccess();
          getRoot(self).conflictStore.revokeAccess();
        }
        self.loadAvailability();
      },
    };
  });
