import {serve} from '@hono/node-server';
import {Hono} from 'hono';
import {cors} from 'hono/cors';

import {gatewayRoutes} from './gateway';
import {googleRoutes} from './google';
import {mapRoutes} from './map';
import {routerRoutes} from './router';
import {readStackConfig} from '../stack/config';

const {urls} = readStackConfig(process.env);

const app = new Hono()
  .use(cors({origin: urls.preview.origin}))
  .get('/health', context => context.body(null, 204))
  .route('/gateway', gatewayRoutes)
  .route('/google', googleRoutes)
  .route('/router', routerRoutes)
  .route('/map', mapRoutes);

serve({
  fetch: app.fetch,
  hostname: urls.stub.hostname,
  port: Number(urls.stub.port),
});
