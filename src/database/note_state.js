// A note is an immutable plain object, as `buildNote` returns it. A version is
// the part of a note that the server stores.
import {v7 as createOrderedUuid} from 'uuid';
import {normalizeImageLinks, rewriteImageLinks} from '../markdown/image_links';
import {SyncState} from './note_codes';

export const SYNCED_FIELDS = ['title', 'content', 'category', 'favourite'];

export function getVersion({title, content, category, favourite, modified}) {
  return {title, content, category, favourite, modified};
}

/** `fields` must have title, content, category and modified. */
export function buildNote(fields) {
  return {
    // Random ids would make each batch of a sync rewrite most index pages.
    localId: createOrderedUuid(),
    remoteId: null,
    etag: null,
    favourite: false,
    readonly: false,
    locked: false,
    isDeleted: false,
    // The version that the server last confirmed. Null without a remoteId.
    base: null,
    // The versions that were sent since, with an unknown outcome.
    attempts: [],
    failureCode: null,
    noticeCode: null,
    conflictSourceId: null,
    // On a conflict copy, the version from which both sides started.
    conflictBase: null,
    ...fields,
  };
}

/** Returns the synced fields in which the note or an attempt left the base. */
export function getDirtyFields(note) {
  const versions = [note, ...note.attempts];
  return SYNCED_FIELDS.filter(field =>
    versions.some(version => version[field] !== note.base[field]),
  );
}

export function getSyncState(note) {
  if (note.isDeleted) {
    return SyncState.DELETED;
  }
  if (note.remoteId === null) {
    return SyncState.NEW;
  }
  return getDirtyFields(note).length > 0 ? SyncState.DIRTY : SyncState.SYNCED;
}

/** Compares two `{content, category}`, ignoring a move's rewriting of links. */
export function hasSameText(first, second) {
  return (
    first.content === second.content ||
    normalizeImageLinks(first.content, first.category) ===
      normalizeImageLinks(second.content, second.category)
  );
}

/** Returns the content of `version` with its image links set for `category`. */
export function getContentForCategory(version, category) {
  return rewriteImageLinks(version.content, version.category, category);
}

export function getUnixTime(clock) {
  return Math.floor(clock.getTime() / 1000);
}
