export default {
  title: 'Join your team',
  body: 'Enter the invite code from your admin, or scan its QR code.',
  code: 'Invite code',
  codeHint: 'Six characters. You can also paste the invite link.',
  checking: 'Checking the code…',
  scan: 'Scan QR code',
  create: 'Create an organization',
  accept: 'Join',
  otherCode: 'Use another code',
  preview: {
    title: 'You are invited',
    body: 'Check that this is the organization you expect.',
    group: 'Group: {{title}}',
    member: 'You will see units on the map, message colleagues and get alerts.',
    guest:
      'You will take part only in the conversations that you are invited to.',
    alreadyMember:
      'You already belong to this organization. An invite never lowers your role.',
  },
  agency: {
    title: 'Which agency are you with?',
    body: 'It sets your colour on the map, and which broadcasts reach you. You can change it in your profile.',
  },
  scanner: {
    aim: 'Point the camera at the QR code',
    notAnInvite: 'That QR code is not a Turnout invite',
    denied: 'Camera not allowed',
    deniedBody:
      'Turnout needs the camera to read the QR code. Allow it in your settings, or type the code.',
    no_camera: 'No camera found',
    no_cameraBody: 'Type the six characters that are shown with the QR code.',
    type: 'Type the code',
    settings: 'Open settings',
  },
  organization: {
    title: 'New organization',
    body: 'You become its first admin. It starts empty: add agencies and invite people from Settings.',
    name: 'Organization name',
    placeholder: 'Lake County Fire Rescue',
    submit: 'Create',
  },
} as const;
