import {readFileSync} from 'fs';
import path from 'path';
import {SAMPLE_NOTES} from './sample_notes';

const SECONDS_PER_HOUR = 3600;

export const SAMPLE_IMAGE_BYTES = readFileSync(
  path.join(__dirname, 'hills.png'),
);

export function addSampleData(nextcloud) {
  const nowSeconds = Math.floor(Date.now() / 1000);
  for (const {ageHours, ...fields} of SAMPLE_NOTES) {
    nextcloud.createNote({
      title: fields.content.split('\n')[0].replace('# ', ''),
      modified: nowSeconds - ageHours * SECONDS_PER_HOUR,
      ...fields,
    });
  }
  nextcloud.putFile(
    'Notes/.images/20270105-171204-k3x9.png',
    SAMPLE_IMAGE_BYTES,
  );
}
