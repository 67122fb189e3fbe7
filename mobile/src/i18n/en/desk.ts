export default {
  title: 'Desk',
  skipToComms: 'Skip to Comms',
  unreadTitle: '({{count}}) {{title}}',
  shortTally: '{{acknowledged, number}}/{{recipients, number}}',
  sidebar: {
    label: 'Sections',
    collapse: 'Collapse sidebar',
    expand: 'Expand sidebar',
  },
  counts: { onDuty: 'On duty', openAlerts: 'Open alerts' },
  noConversation: {
    title: 'No conversation open',
    body: 'Choose one from the list.',
  },
  crash: {
    title: 'This screen stopped working',
    body: 'Nothing is lost, and queued messages are still being sent.',
  },
  members: {
    name: 'Name',
    callsign: 'Callsign',
    agency: 'Agency',
    duty: 'Duty',
    joined: 'Joined',
  },
  invites: {
    code: 'Code',
    used: 'Used',
    uses: '{{uses, number}} of {{maxUses, number}}',
    expires: 'Expires',
    actions: 'Actions',
    show: 'Show {{code}}',
  },
} as const;
