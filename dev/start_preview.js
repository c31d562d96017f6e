import {runServer} from 'metro';
import {FakeNextcloud} from './fake_server/FakeNextcloud';
import {createMetroConfig} from './preview/metro_config';
import {createPreviewRoutes} from './preview/preview_routes';
import {addSampleData} from './sample_data/add_sample_data';

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8080;

const nextcloud = new FakeNextcloud();
addSampleData(nextcloud);

const config = createMetroConfig({
  port: Number(process.env.PORT ?? DEFAULT_PORT),
  enhanceMiddleware: metroMiddleware =>
    createPreviewRoutes(nextcloud).use(metroMiddleware),
});

runServer(config, {
  host: HOST,
  onReady: server =>
    console.log(`Deckle preview: http://${HOST}:${server.address().port}/`),
});
