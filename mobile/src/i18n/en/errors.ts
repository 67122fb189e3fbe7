/** By reason. A reason that is not here shows the server's own sentence. */
export default {
  unreachable: 'Cannot reach the server. Check your connection and try again.',
  unavailable: 'The server is not answering right now. Try again in a moment.',
  unexpected: 'Something went wrong. Try again.',
  cancelled: 'Cancelled.',
  signed_out: 'You have been signed out. Sign in again to go on.',
  device_full:
    'This could not be saved on the device. Free some space and try again.',
  file_too_large: 'This file is too large. The limit is 25 MB.',
  text_too_long: 'This message is too long. The limit is 4,000 characters.',
  unsendable: 'This message is empty or holds characters that cannot be sent.',
  conversation_gone: 'You are no longer in this conversation.',
  download_refused: 'This file is no longer available to you.',
  file_unreadable:
    'This file could not be read. Choose it again, or choose another.',
  no_viewer: 'No app on this phone can open this kind of file.',
  no_camera: 'This device has no camera that Turnout can use.',
  location_off: 'Location is off. Allow it in system settings and try again.',
  no_fix:
    'Your position could not be found. Try again with a clear view of the sky.',
  duty_changed:
    'Your duty was changed elsewhere meanwhile, so the change made on this device was dropped.',
  invite_revoked: 'Invite revoked. Ask your admin for a new one.',
  invite_expired: 'Invite expired. Ask your admin for a new one.',
  invite_used_up: 'Invite used up. Ask your admin for a new one.',
  invite_unknown: 'Invite not found. Check the code and try again.',
} as const;
