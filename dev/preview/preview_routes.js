import path from 'path';
import express from 'express';
import {SAMPLE_IMAGE_BYTES} from '../sample_data/add_sample_data';
import {PROJECT_DIRECTORY} from './metro_config';

const PAGES_DIRECTORY = path.join(__dirname, 'pages');

/** What the preview's controls can make happen on the server. */
function createControlRoutes(nextcloud) {
  const commands = {
    editNote() {
      const note =
        nextcloud.getNotes().find(({title}) => title === 'Groceries') ??
        nextcloud.createNote({content: 'Groceries'});
      nextcloud.updateNote(note.id, {
        content: `${note.content}\n- [ ] Added on another device`,
      });
    },
    failNextRequest: () => nextcloud.failNextRequest({status: 503}),
    revokeSessions: () => nextcloud.revokeSessions(),
  };

  const router = express.Router();
  for (const [name, runCommand] of Object.entries(commands)) {
    router.post(`/${name}`, (request, response) => {
      runCommand();
      response.sendStatus(204);
    });
  }
  return router;
}

/** Serves everything in the preview except the JavaScript bundle. */
export function createPreviewRoutes(nextcloud) {
  return express()
    .use(express.static(PAGES_DIRECTORY, {extensions: ['html']}))
    .use('/assets', express.static(path.join(PROJECT_DIRECTORY, 'assets')))
    .use('/controls', createControlRoutes(nextcloud))
    .use('/nextcloud', nextcloud.app)
    .get('/sample_image.png', (request, response) =>
      response.type('png').send(SAMPLE_IMAGE_BYTES),
    );
}
