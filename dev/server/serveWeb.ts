import { PORTS } from '../stack/ports';
import { readStackConfigFromEnv } from '../stack/stackConfig';
import { createWebHost } from './createWebHost';

const [exportDirectory = 'dist'] = process.argv.slice(2);

createWebHost(exportDirectory).listen(PORTS[readStackConfigFromEnv().name].web, '127.0.0.1');
