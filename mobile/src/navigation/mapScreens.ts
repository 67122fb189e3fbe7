import { PickPinScreen } from '../screens/map/PickPinScreen';
import { ViewPinScreen } from '../screens/map/ViewPinScreen';

export const mapScreens = {
  PickPin: { component: PickPinScreen, path: 'map/pick/:conversationId' },
  ViewPin: { component: ViewPinScreen, path: 'map/pin' },
};
