import { StackRouter } from '@react-navigation/native';
import {
  getCloseConversationAction,
  getPushConversationAction,
  maxStackLength,
} from '@turnout/mobile/src/utils/conversationRoutes';
import { range } from 'es-toolkit';

const router = StackRouter({});
const options = {
  routeNames: ['Tabs', 'Conversation'],
  routeParamList: {},
  routeGetIdList: {},
};

const applyAction = (state, action) =>
  router.getRehydratedState(
    router.getStateForAction(state, action, options),
    options,
  );

const openConversations = ids =>
  ids.reduce(
    (state, id) => applyAction(state, getPushConversationAction(state, id)),
    router.getInitialState(options),
  );

const listRoutes = ({ routes }) =>
  routes.map(({ name, params }) => params?.conversationId ?? name);

test('each switch of conversation adds a route', () => {
  const state = openConversations(['a', 'b', 'a']);
  expect(listRoutes(state)).toEqual(['Tabs', 'a', 'b', 'a']);
});

test('opening the open conversation adds no route', () => {
  expect(listRoutes(openConversations(['a', 'a']))).toEqual(['Tabs', 'a']);
});

test('a full stack starts again', () => {
  const state = openConversations([...range(1, maxStackLength), 'last']);
  expect(listRoutes(state)).toEqual(['Tabs', 'last']);
});

test('closing a conversation also closes those that it replaced', () => {
  const state = openConversations(['a', 'b']);
  const closedState = applyAction(state, getCloseConversationAction(state));
  expect(listRoutes(closedState)).toEqual(['Tabs']);
});
