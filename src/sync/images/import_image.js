import {IMAGE_DIRECTORY} from '../../markdown/image_links';
import {splitPath} from '../../utils/split_path';
import {createImageFileName, inspectImage} from './image_files';
import {ImageError, ImageErrorCode} from './ImageError';

/** Copies `filePath` into app storage, stores its upload, and returns its file name. */
export async function importImage(
  {clock, fileStorage, imageCache, uploadRepository},
  {filePath, noteLocalId, notesPath},
) {
  const {mimeType, extension} = await inspectImage(fileStorage, filePath);
  const fileName = createImageFileName(clock.getTime(), extension);
  const remotePath = [...splitPath(notesPath), IMAGE_DIRECTORY, fileName].join(
    '/',
  );
  try {
    const localFilePath = await imageCache.addFile({filePath, remotePath});
    await uploadRepository.createUpload({
      noteLocalId,
      localFilePath,
      mimeType,
      remotePath,
    });
  } catch (cause) {
    throw new ImageError(
      ImageErrorCode.NOT_SAVED,
      `Cannot store ${filePath}.`,
      {cause},
    );
  }
  return fileName;
}
