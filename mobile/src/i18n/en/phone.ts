export default {
  /** Android lists these in the app's notification settings. */
  channels: {
    critical: 'Critical alerts',
    message: 'Messages',
    silent: 'Messages without sound',
  },
} as const;
