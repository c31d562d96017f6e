import {once} from 'node:events';
import express from 'express';
import {TEST_LOGIN} from '../test_login';
import {createApp} from './create_app';
import {FaultInjector} from './FaultInjector';
import {FileTree} from './FileTree';
import {LoginFlows} from './LoginFlows';
import {NotesDirectory} from './NotesDirectory';

const DEFAULT_CONFIG = {
  // 'enabled', 'disabled', 'outdated' (API 1.1) or 'restricted' (to a group).
  addOnState: 'enabled',
  isInMaintenance: false,
  isOverQuota: false,
  // A proxy that appends "-gzip" to ETag headers.
  hasGzipProxy: false,
  readonlyCategories: [],
  // Server URL to which every request is redirected.
  redirectUrl: null,
  // Server URL in login responses, as a misconfigured proxy reports it.
  reportedUrl: null,
};

/** The title that the web app gives a note. The API derives none. */
function deriveWebTitle(content = '') {
  return content.trimStart().split('\n', 1)[0].replace(/^#+ /, '');
}

/**
 * An in-memory Nextcloud with the Notes add-on. Its note and file methods act
 * as the first account's user in the web app, and bypass faults and permissions.
 */
export class FakeNextcloud extends FaultInjector {
  accounts = [];
  config = DEFAULT_CONFIG;
  lastNoteId = 0;
  requests = [];

  constructor({
    clock = {getTime: Date.now},
    login = TEST_LOGIN,
    notesPath,
  } = {}) {
    super();
    this.clock = clock;
    this.account = this.addAccount(login, notesPath);
    this.loginFlows = new LoginFlows(clock);
    this.app = createApp(this);
  }

  async listen({basePath = '/nextcloud'} = {}) {
    this.httpServer = express().use(basePath, this.app).listen(0, '127.0.0.1');
    // Closing an idle connection can race with the client's next request.
    this.httpServer.keepAliveTimeout = 0;
    await once(this.httpServer, 'listening');
    this.url = `http://127.0.0.1:${this.httpServer.address().port}${basePath}`;
    return this;
  }

  async close() {
    const closed = new Promise(resolve => this.httpServer.close(resolve));
    this.httpServer.closeAllConnections();
    await closed;
  }

  configure(changes) {
    const unknownKey = Object.keys(changes).find(key => !(key in this.config));
    if (unknownKey) {
      throw new Error(`Unknown configuration key "${unknownKey}"`);
    }
    this.config = {...this.config, ...changes};
  }

  clearRequests() {
    this.requests = [];
  }

  addAccount(login, notesPath = 'Notes') {
    const account = {
      ...login,
      notesPath,
      appPasswords: new Set([login.appPassword]),
      notes: this.createNotesDirectory(),
      files: new FileTree(),
    };
    this.accounts.push(account);
    return account;
  }

  /** Grants access to every pending login, as the account with `loginName`. */
  approveLogin({loginName} = this.account) {
    this.loginFlows.approveAll(this.getAccount(loginName));
  }

  getAccount(loginName) {
    return this.accounts.find(account => account.loginName === loginName);
  }

  revokeSessions() {
    this.accounts.forEach(account => account.appPasswords.clear());
  }

  createNote(fields) {
    const title = fields.title ?? deriveWebTitle(fields.content);
    return this.account.notes.createNote({...fields, title});
  }

  updateNote(id, fields) {
    return this.account.notes.updateNote(id, fields);
  }

  deleteNote(id) {
    this.account.notes.deleteNote(id);
  }

  getNote(id) {
    return this.account.notes.getNote(id);
  }

  getNotes() {
    return this.account.notes.getNotes();
  }

  /** Leaves an empty notes directory, as Nextcloud creates after a rename. */
  renameNotesDirectory() {
    this.renamedDirectory ??= this.account.notes;
    this.account.notes = this.createNotesDirectory();
  }

  restoreNotesDirectory() {
    this.account.notes = this.renamedDirectory;
    this.account.notes.markAllChanged();
    this.renamedDirectory = null;
  }

  createNotesDirectory() {
    return new NotesDirectory({
      clock: this.clock,
      createId: () => ++this.lastNoteId,
    });
  }

  putFile(path, bytes) {
    this.account.files.putFile(path, bytes);
  }

  getFile(path) {
    return this.account.files.getFile(path);
  }

  getFilePaths() {
    return this.account.files.getFilePaths();
  }
}
