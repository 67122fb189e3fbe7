import type { LinkingOptions } from '@react-navigation/native';
import { mapValues, omit } from 'es-toolkit';
import type { StackParams } from '../types/navigation';
import { stackScreens } from './stackScreens';

export const tabPaths = { Map: 'map', Comms: 'comms', Settings: 'settings' };

export const linkingFor = (
  serverUrl: string,
  getInitialURL: LinkingOptions<StackParams>['getInitialURL'],
): LinkingOptions<StackParams> => ({
  prefixes: ['turnout://', serverUrl],
  getInitialURL,
  config: {
    // A screen that a link opens has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: tabPaths },
      ...mapValues(stackScreens, screen => omit(screen, ['component'])),
    },
  },
});
