export default {
  said: '{{sender}}: {{text}}',
  counted: '{{title}} ({{count}} new)',
  newMessages_one: 'New message',
  newMessages_other: '{{count}} new messages',
  summary: '{{messages}} new messages in {{conversations}} conversations',
  oldPosition: 'Last known position, {{minutes}} min before the call',
  alert: {
    critical: {
      title: 'Critical alert from {{sender}}',
      body: 'Open to acknowledge.',
    },
    mayday: { title: 'MAYDAY: {{sender}}', body: 'This unit needs help now.' },
    roll_call: { title: 'Roll call from {{sender}}', body: 'Open to answer.' },
    test: {
      title: 'Test alert',
      body: 'This is how a critical alert sounds. Nobody else gets this one.',
    },
  },
  late: '{{age}}. {{text}}',
  maydayCleared: {
    title: 'Your mayday was cleared',
    body: 'If you still need help, send another.',
  },
  needHelp: {
    title_one: 'Roll call: {{count}} needs help',
    title_other: 'Roll call: {{count}} need help',
    body: 'Open to see who, and where they are.',
  },
  signedOut: {
    title: 'You were signed out',
    body: 'Alerts have stopped on this device. Sign in again to get them.',
  },
  status: {
    sharing: { title: 'On duty', body: 'Your location is shared.' },
    hidden: { title: 'On duty', body: 'Your location is not shared.' },
    offDuty: {
      title: 'Listening for alerts',
      body: 'Your location is not shared.',
    },
    goOffDuty: 'Go off duty',
  },
} as const;
