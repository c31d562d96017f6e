export const LONG_TITLE =
  'Minutes of the extraordinary general meeting about the replacement of the communal boiler';

const DEEP_CATEGORY =
  'Home/Residents association and building management/Meetings/2027/Spring/Drafts';

export function findServerNote(nextcloud, title) {
  return nextcloud.getNotes().find(note => note.title === title);
}

/** Updates a sample note on the server, which also moves it up the list. */
export function updateServerNote(nextcloud, title, fields) {
  nextcloud.updateNote(findServerNote(nextcloud, title).id, {
    modified: Math.floor(Date.now() / 1000),
    ...fields,
  });
}

export function addLongNotes(nextcloud) {
  nextcloud.createNote({
    category: DEEP_CATEGORY,
    content: `# ${LONG_TITLE}\n\nDonaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft\n\n- [ ] Ask three heating engineers for a written quotation before the end of the month`,
    favorite: true,
    title: LONG_TITLE,
  });
  for (const title of ['شاي بالنعناع', '京都の旅', 'Καλοκαίρι στη Νάξο']) {
    updateServerNote(nextcloud, title, {favorite: true});
  }
}

export async function openNote(app, title) {
  await app.signIn();
  await app.pressRow(title);
}

export async function openSettings(app) {
  await app.pressControl('Open categories');
  await app.pressControl('Settings');
}

export async function runNoteAction(app, title, actionTitle) {
  await app.longPressRow(title);
  await app.pressControl(actionTitle);
}

export async function replaceNoteText(app, title, text) {
  await app.pressRow(title);
  await app.pressControl('Edit');
  await app.fillField('Note text', text);
  await app.pressControl('Back');
}

export function runSync(app) {
  return app.runControls(controls => controls.rootStore.syncStore.runSync());
}

export function turnNetworkOff(app) {
  return app.runControls(controls =>
    controls.services.connectivity.setConnected(false),
  );
}

/** Drops long timers, so that a snackbar stays for every screenshot. */
export function keepSnackbarOpen(app) {
  return app.page.evaluate(() => {
    const setRealTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      delayMs >= 4000 ? 0 : setRealTimeout(callback, delayMs);
  });
}

export function makeBiometricsFail(app) {
  return app.runControls(controls => {
    controls.services.biometrics.result = 'failed';
  });
}
