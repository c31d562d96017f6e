import {getUtf8ByteCount} from '../../utils/note_text';
import {findEdit} from './text_edit';

/**
 * Counts the UTF-8 bytes of successive versions of a text from what changed.
 * On Hermes, counting all of a 1 MB note takes several frames.
 */
export class ByteCounter {
  #text = '';
  #byteCount = 0;

  countBytes(text) {
    const {start, end, insertedText} = findEdit(this.#text, text, 0);
    const removedText = this.#text.slice(start, end);
    this.#byteCount +=
      getUtf8ByteCount(insertedText) - getUtf8ByteCount(removedText);
    this.#text = text;
    return this.#byteCount;
  }
}
