import {Database} from '@nozbe/watermelondb';
import noop from 'lodash/noop';

/**
 * WatermelonDB starts a waiting reader or writer from a timer, and Android
 * pauses timers in the background, which would hold back the save on leaving
 * the app. This queue is in front of that one and uses only promises.
 */
export class QueuedDatabase extends Database {
  #lastTask = Promise.resolve();

  read(work) {
    return this.#enqueueTask(() => super.read(work));
  }

  write(work) {
    return this.#enqueueTask(() => super.write(work));
  }

  #enqueueTask(task) {
    const result = this.#lastTask.then(task);
    // The caller gets the value or the error; the queue only waits for it.
    this.#lastTask = result.then(noop, noop);
    return result;
  }
}
