import type { Plugin } from 'vite';
import type { PanelStatus } from '../panel/status';
import { sitePaths } from '../site/paths';

export const panelStatus = (read: () => PanelStatus): Plugin => ({
  name: 'panel-status',
  configureServer({ middlewares }) {
    middlewares.use(sitePaths.status, (_request, response) => {
      response.setHeader('content-type', 'application/json');
      response.end(JSON.stringify(read()));
    });
  },
});
