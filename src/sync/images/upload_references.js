// A link leaves its note with a conflict copy, a re-created note or a paste, so
// an upload belongs to the notes whose text has its file name.

function getFileName({remotePath}) {
  return remotePath.split('/').pop();
}

async function findReferringNotes(noteRepository, upload) {
  const fileName = getFileName(upload);
  const ownNote = await noteRepository.getNote(upload.noteLocalId);
  if (ownNote?.content.includes(fileName)) {
    return [ownNote];
  }
  const localIds = await noteRepository.findIdsContainingText(fileName);
  const notes = [];
  for (const localId of localIds) {
    notes.push(await noteRepository.getNote(localId));
  }
  // With no saved link, the link can still be in the own note's unsaved text.
  return (notes.length > 0 ? notes : [ownNote]).filter(Boolean);
}

/** Returns uploads with their `noteIds`, except those of deleted or unsaved notes. */
export async function getNeededUploads({noteRepository, uploadRepository}) {
  const uploads = [];
  for (const upload of await uploadRepository.getUploads()) {
    const notes = await findReferringNotes(noteRepository, upload);
    if (notes.length > 0) {
      uploads.push({...upload, noteIds: notes.map(note => note.localId)});
    }
  }
  return uploads;
}

// The text of a tombstone counts, because sync can restore the note.
async function isUploadUnused(noteRepository, upload) {
  if (await noteRepository.getNote(upload.noteLocalId)) {
    return false;
  }
  const localIds = await noteRepository.findIdsContainingText(
    getFileName(upload),
  );
  return localIds.length === 0;
}

export async function deleteUnusedUploads({
  fileStorage,
  imageCache,
  noteRepository,
  uploadRepository,
}) {
  for (const upload of await uploadRepository.getUploads()) {
    if (await isUploadUnused(noteRepository, upload)) {
      await fileStorage.deletePath(
        imageCache.getAbsolutePath(upload.localFilePath),
      );
      await uploadRepository.deleteUpload(upload.id);
    }
  }
}
