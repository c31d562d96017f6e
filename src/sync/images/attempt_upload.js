import {isOfflineError, ServerErrorCode} from '../../api/ServerError';
import {UploadState} from '../../database/UploadRepository';
import {getParentPath} from '../../utils/category_path';

export const UploadOutcome = {
  DONE: 'done',
  FAILED: 'failed',
  // The phone is offline or the session has ended, which uses no attempt.
  INTERRUPTED: 'interrupted',
};

const SESSION_END_CODES = [
  ServerErrorCode.ABORTED,
  ServerErrorCode.UNAUTHORIZED,
];

async function transferImage(
  {notesServer, uploadRepository, imageCache, fileStorage},
  upload,
) {
  const {id, remotePath, mimeType, attempts} = upload;
  const filePath = imageCache.getAbsolutePath(upload.localFilePath);
  if (!(await fileStorage.hasFile(filePath))) {
    // No retry could succeed.
    return UploadOutcome.DONE;
  }
  const byteCount = await fileStorage.getFileSize(filePath);
  const isOnServer = async () =>
    (await notesServer.getFileSize(remotePath)) === byteCount;

  if (upload.state === UploadState.UPLOADING && (await isOnServer())) {
    return UploadOutcome.DONE;
  }
  await notesServer.createDirectory(getParentPath(remotePath));
  await uploadRepository.updateUpload(id, {
    state: UploadState.UPLOADING,
    attempts,
  });
  try {
    await notesServer.uploadFile({remotePath, filePath, mimeType});
    return UploadOutcome.DONE;
  } catch {
    // The error cannot tell a lost response from a proxy that resets large
    // uploads, or from being offline. This request can, and rejects if offline.
    return (await isOnServer()) ? UploadOutcome.DONE : UploadOutcome.FAILED;
  }
}

/** Resolves with an UploadOutcome, and never rejects. */
export async function attemptUpload(dependencies, upload) {
  try {
    return await transferImage(dependencies, upload);
  } catch (error) {
    return isOfflineError(error) || SESSION_END_CODES.includes(error.code)
      ? UploadOutcome.INTERRUPTED
      : UploadOutcome.FAILED;
  }
}
