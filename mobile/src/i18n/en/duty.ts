export default {
  title: 'Duty & sharing',
  on: 'On duty',
  off: 'Off duty',
  onNote: 'Your team sees you on duty.',
  offNote: 'You are not tracked. Messages and alerts still arrive.',
  caveat: {
    unconfirmed: 'Unconfirmed',
    otherDevice: 'Other device',
    notSharing: 'Not sharing',
  },
  locationOff: 'Location off: others cannot see you',
  sharingOff: 'Sharing off: others cannot see you',
  noSignal: {
    title: 'No GPS signal',
    body: 'The last position that your team has is {{age}} old.',
  },
  fix: 'Fix',
  unconfirmed: {
    on: 'Going on duty is not confirmed yet',
    onBody: 'Your team will see you once the server is reached.',
    off: 'Going off duty is not confirmed yet',
    offBody:
      'Tracking on this device has stopped. Your team sees your last position until the server is reached.',
  },
  elsewhere: {
    title: 'On duty in {{org}}',
    body: 'You can be on duty in one organization at a time.',
    action: 'Move here',
  },
  otherDevice: {
    title: 'Another device reports for you',
    body: 'This one sends no position.',
    action: 'Use this one',
  },
  sharing: {
    title: 'Share location in the background',
    note: 'Only while on duty, also with the screen locked.',
    forced: 'Your organization requires this while on duty.',
  },
  battery: {
    title: 'Battery',
    note: 'Background location may reduce battery life. Your position is sent every {{seconds}} seconds, and sooner when you move.',
  },
  permission: {
    title: 'Location permission',
    unasked: 'Not asked yet',
    precise: 'Allowed, precise',
    approximate:
      'Approximate only. Your marker can be far from where you are: turn on precise location.',
    denied: 'Denied. Duty still works, but you have no marker.',
    off: 'Location is switched off on this device.',
    allow: 'Allow location',
    openSettings: 'Open system settings',
    inBrowser: 'Change this in the site settings, beside the address bar.',
  },
  reason: {
    title: 'Let your team see where you are',
    body: 'While you are on duty, Turnout shows your location on your organization’s map, also when the app is closed or not in use. Only your latest position is kept, and going off duty erases it.',
    confirm: 'Continue',
  },
  maydayOpen: {
    title: 'Your mayday is still open',
    body: 'Going off duty takes your position off the map of those looking for you.',
    confirm: 'Go off duty',
  },
  myStatus: 'My status',
  statusUnconfirmed: 'Status not sent yet',
  status: {
    available: 'Available',
    en_route: 'En route',
    on_scene: 'On scene',
    out_of_service: 'Out of service',
  },
} as const;
