export default {
  unknown: 'Member',
  unnamed: 'New member',
  former: '{{name}} (former member)',
  deleted: 'Former member',
  group: 'Group',
  broadcast: 'Broadcast: {{audience}}',
  everyone: 'Everyone',
  deletedAgency: 'Deleted agency',
  kinds: { photo: 'Photo', file: 'File', pin: 'Pin' },
  detailed: '{{what}}: {{detail}}',
} as const;
