import {Router} from 'express';
import {
  renderApprovalPage,
  renderConnectedPage,
  renderExpiredPage,
} from './login_pages';

export const LOGIN_PATH = '/index.php/login/v2';

function getClientName(request) {
  const userAgent = request.get('User-Agent') ?? '';
  // Chromium does not let the preview replace its User-Agent.
  return userAgent.startsWith('Mozilla/') ? 'Deckle' : userAgent;
}

export function createLoginRoutes(server) {
  const router = Router();

  function getReportedUrl(request) {
    const [basePath] = request.originalUrl.split(LOGIN_PATH);
    const requestedUrl = `${request.protocol}://${request.host}${basePath}`;
    return server.config.reportedUrl ?? requestedUrl;
  }

  router.post('/', (request, response) => {
    const flow = server.loginFlows.startFlow(getClientName(request));
    const loginUrl = getReportedUrl(request) + LOGIN_PATH;
    response.json({
      poll: {token: flow.pollToken, endpoint: `${loginUrl}/poll`},
      login: `${loginUrl}/flow/${flow.loginToken}`,
    });
  });

  router.post('/poll', (request, response) => {
    if (!request.body.token) {
      return response.status(400).send('');
    }
    const credentials = server.loginFlows.takeCredentials(request.body.token);
    if (!credentials) {
      return response.status(404).json([]);
    }
    return response.json({server: getReportedUrl(request), ...credentials});
  });

  router
    .route('/flow/:loginToken')
    .all((request, response, next) => {
      request.flow = server.loginFlows.findFlow(request.params.loginToken);
      if (!request.flow) {
        return response.status(403).send(renderExpiredPage());
      }
      return next();
    })
    .get((request, response) => {
      const {clientName} = request.flow;
      response.send(
        renderApprovalPage({clientName, accounts: server.accounts}),
      );
    })
    .post((request, response) => {
      const account = server.getAccount(request.body.loginName);
      server.loginFlows.approveFlow(request.flow, account ?? server.account);
      response.send(renderConnectedPage());
    });

  return router;
}
