import {Share} from 'react-native';
import {ServiceError} from '../utils/ServiceError';

export const shareSheet = {
  async shareText({title, text}) {
    try {
      // Android reads `title`, and iOS reads `subject`.
      await Share.share({title, message: text}, {subject: title});
    } catch (cause) {
      throw new ServiceError('openFailed', 'Share.share failed.', {cause});
    }
  },
};
