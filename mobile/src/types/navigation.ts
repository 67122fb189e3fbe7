import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  /** Opens on a unit, or on a point. */
  Map:
    { userId?: string; lat?: number; lng?: number; label?: string } | undefined;
  Comms: undefined;
  Settings: undefined;
};

export type AuthParams = {
  SignIn: undefined;
};

export type AccountParams = {
  FirstRun: undefined;
  Join: { code?: string } | undefined;
  ScanInvite: undefined;
  CreateOrg: undefined;
  Profile: undefined;
  AlertPhone: undefined;
  Organizations: undefined;
  NotificationSettings: undefined;
  Readiness: undefined;
  Devices: undefined;
};

export type AdminParams = {
  Invites: { conversationId?: string } | undefined;
  Members: undefined;
  Member: { userId: string };
  Agencies: undefined;
  Policy: undefined;
  Records: undefined;
};

export type CommsParams = {
  Conversation: { conversationId: string };
  NewDirect: undefined;
  NewGroup: undefined;
  GroupInfo: { conversationId: string };
  AddPeople: { conversationId: string };
  /** Chooses the conversation that gets a pin. */
  SharePin: { lat: number; lng: number; label?: string };
};

export type PinParams = {
  /** Picks a point on the map and sends it. */
  PickPin: { conversationId: string };
  /** One point alone, for someone who has no Map. */
  ViewPin: { lat: number; lng: number; label?: string };
};

export type AlertParams = {
  /** With a conversation, a critical alert in that group. */
  Broadcast: { conversationId?: string } | undefined;
  RollCall: { conversationId?: string } | undefined;
  Roster: { alertId: string };
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AuthParams &
  AccountParams &
  AdminParams &
  CommsParams &
  PinParams &
  AlertParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
