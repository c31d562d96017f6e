import express from 'express';
import {
  createAuthenticator,
  createMaintenanceGuard,
  createRedirector,
  createRequestLogger,
  parseBody,
} from './middleware';
import {createLoginRoutes, LOGIN_PATH} from './routes/login_routes';
import {createNotesRoutes, NOTES_API_PATH} from './routes/notes_routes';
import {createOcsRoutes} from './routes/ocs_routes';
import {createWebdavRoutes} from './routes/webdav_routes';

function getStatus(server) {
  return {
    installed: true,
    maintenance: server.config.isInMaintenance,
    needsDbUpgrade: false,
    version: '34.0.3.2',
    versionstring: '34.0.3',
    edition: '',
    productname: 'Nextcloud',
    extendedSupport: false,
  };
}

export function createApp(server) {
  const app = express();
  app.disable('etag');
  app.use(express.raw({type: () => true, limit: '64mb'}), parseBody);
  app.use(createRequestLogger(server));
  app.use(server.applyFault);
  app.use(createRedirector(server));
  app.get('/status.php', (request, response) =>
    response.json(getStatus(server)),
  );
  app.use(createMaintenanceGuard(server));
  app.use(createAuthenticator(server));
  app.use(LOGIN_PATH, createLoginRoutes(server));
  app.use(NOTES_API_PATH, createNotesRoutes(server));
  app.use('/ocs/v2.php', createOcsRoutes());
  app.use('/remote.php/webdav', createWebdavRoutes(server));
  app.use((request, response) =>
    response.status(404).send('<h1>Page not found</h1>'),
  );
  return app;
}
