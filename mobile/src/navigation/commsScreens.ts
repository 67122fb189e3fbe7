import { AddPeopleScreen } from '../screens/comms/AddPeopleScreen';
import { ConversationScreen } from '../screens/comms/ConversationScreen';
import { GroupInfoScreen } from '../screens/comms/GroupInfoScreen';
import { NewDirectScreen } from '../screens/comms/NewDirectScreen';
import { NewGroupScreen } from '../screens/comms/NewGroupScreen';
import { SharePinScreen } from '../screens/comms/SharePinScreen';

export const commsScreens = {
  NewDirect: { component: NewDirectScreen, path: 'comms/new' },
  NewGroup: { component: NewGroupScreen, path: 'comms/new-group' },
  SharePin: {
    component: SharePinScreen,
    path: 'comms/share-pin',
    parse: { lat: Number, lng: Number },
  },
  Conversation: {
    component: ConversationScreen,
    path: 'comms/:conversationId',
  },
  GroupInfo: { component: GroupInfoScreen, path: 'comms/:conversationId/info' },
  AddPeople: { component: AddPeopleScreen, path: 'comms/:conversationId/add' },
};
