export const FAILURE_MESSAGES = {
  badRequest:
    'Your server rejected this change. It is safe on this phone. Try a simpler title.',
  forbidden:
    'Your server doesn’t let you change this note. Your change is safe on this phone. Ask its owner for access.',
  locked:
    'This note is open in Nextcloud’s web editor. Close it there, and your change will sync when the server releases it.',
  internalError:
    'Your server couldn’t save this note. Your change is safe on this phone. If the note is open in a browser, close it.',
  insufficientStorage:
    'Your server is out of space. Free some, and your change will sync.',
  notApplied: 'Your server didn’t store this change. It is safe on this phone.',
  unreadable:
    'Your server can’t read this note’s file. Check it in Nextcloud’s Files.',
  tooLarge:
    'This note is too large for this phone, where a note holds up to 1 MB. Open it in Nextcloud.',
};

export const NOTICE_MESSAGES = {
  conflict:
    'This note was also changed on another device. Your version is in a conflict copy.',
  editingCopy:
    'This note has changed on the server. You are now editing a conflict copy.',
  readonlyConflict:
    'This note can no longer be edited here. Your version is in a conflict copy.',
  readonlyChangeDropped:
    'This note became read-only, so it couldn’t be renamed or moved.',
  readonlyDeleteDropped:
    'This note became read-only, so it couldn’t be deleted.',
  restored:
    'You deleted this note, but it had been edited on another device, so it was kept.',
  deleted: 'This note has been deleted. Edit it to keep it.',
  editTooLarge:
    'That change was not made, because a note holds up to 1 MB. Continue in a new note.',
};
