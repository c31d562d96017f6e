import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import createLimiter from 'p-limit';
import {UploadState} from '../../database/UploadRepository';
import {attemptUpload, UploadOutcome} from './attempt_upload';
import {ImageError, ImageErrorCode} from './ImageError';
import {importImage} from './import_image';
import {deleteUnusedUploads, getNeededUploads} from './upload_references';

/** The delay after each failed attempt. The fifth failure waits for the user. */
export const RETRY_DELAYS_MS = [5000, 15000, 45000, 135000];

/** Uploads inserted images, one at a time. */
export class UploadQueue {
  #dependencies;
  #uploadRepository;
  #failedCounts = {};
  #isPassQueued = false;
  #isStopped = false;
  #latestPass = null;
  #limitImports = createLimiter(1);
  #limitPasses = createLimiter(1);
  #listeners = new Set();
  #retryTimerIds = new Map();
  #unsubscribeFromNotes = noop;

  /** `dependencies` is `{notesServer, uploadRepository, noteRepository, imageCache, fileStorage, clock}`. */
  constructor(dependencies) {
    this.#dependencies = dependencies;
    this.#uploadRepository = dependencies.uploadRepository;
  }

  /** Call it before an editor opens: unsaved text could need any upload. */
  async start() {
    const {noteRepository} = this.#dependencies;
    this.#unsubscribeFromNotes = noteRepository.subscribe(() => this.run());
    await Promise.all([
      this.#limitPasses(() => deleteUnusedUploads(this.#dependencies)),
      this.run(),
    ]);
  }

  /** Resolves with the file name for the link, without waiting for the upload. */
  async importImage({filePath, noteLocalId, notesPath}) {
    if (this.#isStopped) {
      throw new ImageError(ImageErrorCode.NOT_SAVED, 'The queue is stopped.');
    }
    const fileName = await this.#limitImports(() =>
      importImage(this.#dependencies, {filePath, noteLocalId, notesPath}),
    );
    this.run();
    return fileName;
  }

  /** Attempts every upload that is due. During a pass, it queues one more. */
  run() {
    if (!this.#isStopped && !this.#isPassQueued) {
      this.#isPassQueued = true;
      this.#latestPass = this.#limitPasses(() => this.#runPass());
    }
    return this.#latestPass;
  }

  async retryUploads(noteLocalId) {
    for (const {id, state, noteIds} of await getNeededUploads(
      this.#dependencies,
    )) {
      if (state === UploadState.FAILED && noteIds.includes(noteLocalId)) {
        await this.#uploadRepository.updateUpload(id, {
          state: UploadState.QUEUED,
          attempts: 0,
        });
      }
    }
    this.#publishFailedCounts(await getNeededUploads(this.#dependencies));
    await this.run();
  }

  async getPendingCount() {
    return (await getNeededUploads(this.#dependencies)).length;
  }

  /** `listener` receives the number of failed uploads by the `localId` of their note. */
  subscribe(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Resolves when nothing more will be written. `notesServer.close()` aborts a running transfer. */
  async stop() {
    this.#isStopped = true;
    this.#unsubscribeFromNotes();
    await Promise.all([this.#limitImports(noop), this.#limitPasses(noop)]);
    this.#retryTimerIds.forEach(timerId =>
      this.#dependencies.clock.clearTimeout(timerId),
    );
  }

  async #runPass() {
    this.#isPassQueued = false;
    const uploads = await getNeededUploads(this.#dependencies);
    this.#publishFailedCounts(uploads);
    const dueUploads = uploads.filter(
      ({id, state}) =>
        state !== UploadState.FAILED && !this.#retryTimerIds.has(id),
    );
    for (const upload of dueUploads) {
      const outcome = this.#isStopped
        ? UploadOutcome.INTERRUPTED
        : await attemptUpload(this.#dependencies, upload);
      if (outcome === UploadOutcome.INTERRUPTED) {
        return;
      }
      if (outcome === UploadOutcome.DONE) {
        await this.#uploadRepository.deleteUpload(upload.id);
        await this.#dependencies.imageCache.evictFiles();
      } else {
        await this.#recordFailure(upload);
      }
    }
  }

  async #recordFailure({id, attempts}) {
    const isLastAttempt = attempts >= RETRY_DELAYS_MS.length;
    await this.#uploadRepository.updateUpload(id, {
      state: isLastAttempt ? UploadState.FAILED : UploadState.QUEUED,
      attempts: attempts + 1,
    });
    if (isLastAttempt) {
      this.#publishFailedCounts(await getNeededUploads(this.#dependencies));
      return;
    }
    const timerId = this.#dependencies.clock.setTimeout(() => {
      this.#retryTimerIds.delete(id);
      this.run();
    }, RETRY_DELAYS_MS[attempts]);
    this.#retryTimerIds.set(id, timerId);
  }

  #publishFailedCounts(uploads) {
    const failedUploads = uploads.filter(
      ({state}) => state === UploadState.FAILED,
    );
    const failedCounts = countBy(failedUploads.flatMap(({noteIds}) => noteIds));
    if (!isEqual(failedCounts, this.#failedCounts)) {
      this.#failedCounts = failedCounts;
      this.#listeners.forEach(listener => listener(failedCounts));
    }
  }
}
