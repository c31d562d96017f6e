import {getEnv, types} from 'mobx-state-tree';
import moment from 'moment';
import {Timer} from '../utils/Timer';

/** Formats dates against the current day, so that screens update at midnight. */
export const DateStore = types
  .model('DateStore', {startOfTodayMs: 0})
  .views(self => ({
    formatDate(timeMs) {
      const time = moment(timeMs);
      return time.format(
        time.isSame(self.startOfTodayMs, 'day') ? 'HH:mm' : 'D MMM YYYY',
      );
    },
    formatModified(note) {
      return self.formatDate(note.modified * 1000);
    },
  }))
  .actions(self => {
    const {clock} = getEnv(self).services;
    const midnightTimer = new Timer(clock);

    return {
      updateToday() {
        const nowMs = clock.getTime();
        const startOfToday = moment(nowMs).startOf('day');
        self.startOfTodayMs = startOfToday.valueOf();
        midnightTimer.start(
          self.updateToday,
          startOfToday.add(1, 'day').diff(nowMs),
        );
      },
    };
  });
