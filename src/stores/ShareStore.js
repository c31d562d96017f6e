import uniqueId from 'lodash/uniqueId';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import createLimiter from 'p-limit';
import {NoteErrorCode} from '../database/NoteError';
import {inspectImage} from '../sync/images/image_files';
import {isContentTooLarge} from '../utils/note_text';
import {foldText, parseQuery} from '../utils/search_text';
import {getErrorMessage} from './error_messages';
import {flowWithErrorMessage} from './flow_with_error_message';

const BARE_URL = /^\s*https?:\/\/\S+\s*$/i;

function joinBlocks(blocks) {
  return blocks.filter(block => block.trim() !== '').join('\n\n');
}

function getSharedText({subject, text}) {
  // As a title, a URL would lose its punctuation on the server.
  if (subject === '' && BARE_URL.test(text) && URL.canParse(text)) {
    return joinBlocks([new URL(text).hostname, text]);
  }
  // Many apps repeat the subject at the start of the text.

  return joinBlocks(text.startsWith(subject) ? [text] : [subject, text]);
}

/** Content that other apps have shared, oldest first, until it is saved or discarded. */
export const ShareStore = types
  .model('ShareStore', {isSaving: false})
  .volatile(() => ({shares: []}))
  .views(self => ({
    get currentShare() {
      return self.shares[0];
    },
    /** The notes that a share can be appended to, matched by title and category. */
    findWritableNotes(query) {
      const words = parseQuery(query);
      return getRoot(self).noteListStore.summaries.filter(
        ({category, readonly, title}) =>
          !readonly &&
          words.every(word => foldText(`${title} ${category}`).includes(word)),
      );
    },
  }))
  .actions(self => {
    const {noteRepository, services} = getEnv(self);
    const runInOrder = createLimiter(1);

    function* readShare(received) {
      const share = {
        id: uniqueId(),
        text: getSharedText(received),
        imagePaths: [],
        errorCode: null,
      };
      if (isContentTooLarge(share.text)) {
        share.text = '';
        share.errorCode = NoteErrorCode.TOO_LARGE;
      }
      for (const filePath of received.filePaths) {
        try {
          yield inspectImage(services.fileStorage, filePath);
          share.imagePaths.push(filePath);
        } catch (error) {
          share.errorCode = error.code;
          yield services.fileStorage.deletePath(filePath);
        }
      }
      return share;
    }

    function* removeCurrentShare() {
      const {imagePaths} = self.currentShare;
      self.shares = self.shares.slice(1);
      yield getRoot(self).imageStore.deleteTemporaryFiles(imagePaths);
    }

    function* writeShare({text, imagePaths}, {localId, category}) {
      const imageLinks = yield getRoot(self).imageStore.importImages(
        imagePaths,
        {localId, category},
      );
      const content = joinBlocks([text, imageLinks]);
      return yield localId
        ? noteRepository.appendContent(localId, content)
        : noteRepository.createNote({content, category});
    }

    return {
      receiveShare: received => runInOrder(() => self.addShare(received)),

      addShare: flowWithErrorMessage(self, function* (received) {
        const {dialogStore, openNoteStore} = getRoot(self);
        yield openNoteStore.saveDrafts();
        const share = yield* readShare(received);
        if (share.text === '' && share.imagePaths.length === 0) {
          const {cause, advice} = getErrorMessage(
            share.errorCode ?? 'unsupportedShare',
          );
          dialogStore.showNotice({title: cause, message: advice});
          return;
        }
        self.shares = [...self.shares, share];
      }),

      /**
       * `target` is the summary of the note to append to, or {category} for a
       * new note. Resolves to the saved note.
       */
      saveShare: flowWithErrorMessage(self, function* (target) {
        if (self.isSaving) {
          return undefined;
        }
        self.isSaving = true;
        try {
          if (
            target.locked &&
            !(yield getRoot(self).lockStore.confirmIdentity(
              'Add to a locked note',
            ))
          ) {
            return undefined;
          }
          const note = yield* writeShare(self.currentShare, target);
          yield* removeCurrentShare();
          return note;
        } finally {
          self.isSaving = false;
        }
      }),

      discardAllShares: flow(function* () {
        while (self.currentShare) {
          yield* removeCurrentShare();
        }
      }),

      discardShare: flowWithErrorMessage(self, function* () {
        if (!self.isSaving) {
          yield* removeCurrentShare();
        }
      }),
    };
  });
