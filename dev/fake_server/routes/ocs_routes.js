import {Router} from 'express';

const SUCCESS = {status: 'ok', statuscode: 200, message: 'OK'};
const UNAUTHORIZED = {
  status: 'failure',
  statuscode: 997,
  message: 'Unauthorised',
};

export function createOcsRoutes() {
  const router = Router();

  router.use((request, response, next) => {
    if (!request.account) {
      return response.status(401).json({ocs: {meta: UNAUTHORIZED, data: []}});
    }
    if (request.get('OCS-APIRequest') !== 'true') {
      return response.status(412).json({message: 'CSRF check failed'});
    }
    return next();
  });

  router.get('/cloud/user', (request, response) => {
    const {userId, displayName} = request.account;
    const data = {
      id: userId,
      displayname: displayName,
      'display-name': displayName,
    };
    response.json({ocs: {meta: SUCCESS, data}});
  });

  router.delete('/core/apppassword', (request, response) => {
    request.account.appPasswords.delete(request.appPassword);
    response.json({ocs: {meta: SUCCESS, data: []}});
  });

  return router;
}
