import {
  isOpenFor,
  type Membership,
  type OrgEvent,
  type Resume,
  type ServerFrame,
  type SnapshotPage,
} from '@turnout/contract';
import { groupBy, keyBy, mapValues, omit } from 'es-toolkit';
import { withAlertEvents } from '../stores/alertsStore';
import { withConversationEvents } from '../stores/conversationsStore';
import { withEvents, withPage } from '../stores/directoryStore';
import { itemsFor } from '../stores/outboxStore';
import { withMemberships } from '../stores/sessionStore';
import { withMessages } from '../stores/threadsStore';
import { isLowBandwidthMode, getOwnUserId, type Context } from './context';

type EventsFrame = Extract<ServerFrame, { t: 'events' }>;

const idsIn = (rows: Record<string, { orgId: string }>, orgId: string) =>
  Object.keys(rows).filter(id => rows[id]?.orgId === orgId);

/** Brings the stores into line with what the server sends. */
export class Sync {
  private readonly leaving = new Set<string>();
  /** Called once an organization has been cleared from the stores. */
  onForgotten?: (orgId: string) => void;

  constructor(private readonly context: Context) {}

  /** What this device holds, for the server to go on from. */
  resume(): Resume {
    const { session, directory, alerts } = this.context.stores;
    const { memberships } = session.getState();
    return {
      cursors: {
        ...Object.fromEntries(memberships.map(({ orgId }) => [orgId, null])),
        ...mapValues(directory.getState().byOrg, ({ cursor }) => cursor),
      },
      alertIds: Object.values(alerts.getState().byId)
        .filter(isOpenFor)
        .map(alert => alert.id)
        .slice(-1000),
      lowBandwidth: isLowBandwidthMode(this.context),
    };
  }

  receive(frame: ServerFrame) {
    const { alerts } = this.context.stores;
    switch (frame.t) {
      case 'alert':
        return alerts.setState(({ byId }) => ({
          byId: { ...byId, [frame.alert.id]: frame.alert },
        }));
      case 'welcome':
        return alerts.setState(held =>
          frame.closedAlertIds.length > 0
            ? { byId: omit(held.byId, frame.closedAlertIds) }
            : held,
        );
      case 'snapshot':
        return this.applyPage(frame);
      case 'events':
        return this.applyEvents(frame);
      case 'removed':
        return this.forgetOrg(frame.orgId);
    }
  }

  keepMembership(membership: Membership) {
    this.context.stores.session.setState(({ memberships, activeOrgId }) =>
      withMemberships(
        Object.values(keyBy([...memberships, membership], m => m.orgId)),
        activeOrgId,
      ),
    );
  }

  /** While set, losing that organization is the user's own doing and needs no notice. */
  expectLeaving(orgId: string, expected: boolean) {
    this.leaving[expected ? 'add' : 'delete'](orgId);
  }

  forgetOrg(orgId: string) {
    const { session, directory, conversations, alerts, drafts, outbox } =
      this.context.stores;
    const { byId: opened, unopened } = conversations.getState();
    const conversationIds = idsIn({ ...opened, ...unopened }, orgId);
    const unsentCount = itemsFor(outbox.getState().items, 'sendMessage').filter(
      item => item.orgId === orgId,
    ).length;
    session.setState(({ memberships, activeOrgId, notice }) => {
      const lost = memberships.find(m => m.orgId === orgId);
      return {
        ...withMemberships(
          memberships.filter(m => m !== lost),
          activeOrgId,
        ),
        notice:
          lost && !this.leaving.has(orgId)
            ? { kind: 'removed', orgName: lost.orgName, unsentCount }
            : notice,
      };
    });
    this.dropConversations(conversationIds);
    conversations.setState({ unopened: omit(unopened, conversationIds) });
    drafts.setState(({ byId }) => ({ byId: omit(byId, conversationIds) }));
    alerts.setState(({ byId }) => ({ byId: omit(byId, idsIn(byId, orgId)) }));
    directory.setState(({ byOrg }) => ({ byOrg: omit(byOrg, [orgId]) }));
    this.onForgotten?.(orgId);
  }

  private dropConversations(ids: string[]) {
    const { conversations, threads } = this.context.stores;
    conversations.setState(({ byId }) => ({ byId: omit(byId, ids) }));
    threads.setState(({ byId }) => ({ byId: omit(byId, ids) }));
  }

  private applyPage(page: SnapshotPage) {
    const { directory, conversations } = this.context.stores;
    const { byOrg } = directory.getState();
    const next = withPage(byOrg[page.orgId], page);
    if (!next) {
      return;
    }
    if (page.head) {
      this.dropConversations(idsIn(conversations.getState().byId, page.orgId));
    }
    if (page.conversations?.length) {
      const arrived = keyBy(page.conversations, ({ id }) => id);
      conversations.setState(({ byId }) => ({ byId: { ...byId, ...arrived } }));
    }
    directory.setState({ byOrg: { ...byOrg, [page.orgId]: next } });
    if (page.head) {
      this.keepMembership(page.head.membership);
    }
  }

  private applyEvents({ orgId, cursor, events }: EventsFrame) {
    const { directory, conversations, alerts } = this.context.stores;
    const { byOrg } = directory.getState();
    const held = byOrg[orgId];
    if (!held) {
      return;
    }
    const me = getOwnUserId(this.context);
    this.applyToThreads(events, me);
    conversations.setState(state => {
      const byId = withConversationEvents(state.byId, events, me);
      return byId === state.byId ? state : { byId };
    });
    alerts.setState(state => {
      const byId = withAlertEvents(state.byId, events, me);
      return byId === state.byId ? state : { byId };
    });
    directory.setState({
      byOrg: { ...byOrg, [orgId]: withEvents(held, cursor, events, me) },
    });
    events.forEach(event => this.applyToSession(orgId, event));
  }

  private applyToThreads(events: OrgEvent[], me: string) {
    const messages = events.flatMap(e =>
      e.type === 'message' ? e.message : [],
    );
    const left = events.flatMap(e =>
      e.type === 'conversation_left' && e.userId === me ? e.conversationId : [],
    );
    if (messages.length + left.length === 0) {
      return;
    }
    this.context.stores.threads.setState(({ byId }) => {
      const grown = mapValues(
        groupBy(messages, message => message.conversationId),
        (arrived, id) => withMessages(byId[id], arrived),
      );
      return { byId: omit({ ...byId, ...grown }, left) };
    });
  }

  private applyToSession(orgId: string, event: OrgEvent) {
    const { session } = this.context.stores;
    const { user, memberships } = session.getState();
    const membership = memberships.find(m => m.orgId === orgId);
    if (!user || !membership) {
      return;
    }
    if (event.type === 'org') {
      this.keepMembership({ ...membership, orgName: event.org.name });
    } else if (event.type === 'member' && event.member.userId === user.id) {
      const { role, agencyId, displayName, callsign } = event.member;
      this.keepMembership({ ...membership, role, agencyId });
      session.setState({ user: { ...user, displayName, callsign } });
    }
  }
}
