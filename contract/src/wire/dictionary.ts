import { strToU8 } from 'fflate';

/**
 * Deflate's preset dictionary: the words that frames repeat, commonest last. Each
 * frame is compressed alone, so that one buffer serves every recipient, and iOS
 * has no permessage-deflate. Both ends must hold the same bytes: a change here
 * needs a new frame kind.
 */
export const dictionary = strToU8(
  [
    '{"t":"hello","token":"eyJhbGciOiJIUzI1NiJ9.eyJ","cursors":{"alertIds":[],"lowBandwidth":false}',
    '{"t":"watch","watch":{"watchId":,"selectedSlot":null,"bounds":{"south":,"west":,"north":,"east":',
    '{"t":"welcome","now":,"closedAlertIds":[]}{"t":"synced"}{"t":"typing"{"t":"receipt"',
    '"head":{"org":{"policy":{"forceSharingOnDuty":false,"updateIntervalSec":30,"staleAfterSec":300,"guestsSeeMap":false,"realertAfterSec":60,"textAfterSec":120,"textAlertContent":false}},"agencies":[{"color":"#"membership":{"orgName":"joinedAt":"role":"admin"guest"',
    '"conversations":[{"type":"direct"group"broadcast","title":null,"memberIds":["],"agencyIds":[],"createdBy":"lastMessage":{"lastMessageAt":"lastSeq":,"readSeq":,"unreadCount":0,"muted":false}',
    '{"t":"snapshot","page":"members":[{"userId":"","agencyId":null,"role":"member","status":"active","slot":,"displayName":"","callsign":"',
    '"duties":[{"type":"duty","duty":{"userId":"","onDuty":true,"sharing":true,"changedAt":"","deviceId":null,"status":"available","statusAt":"","maydayId":null}en_route on_scene',
    '{"type":"ack","ack":{"messageId":"alertId":"tally":{"revision":,"recipients":,"reached":,"acknowledged":,"needHelp":0,"acknowledgedBy":[]}',
    '"attachment":{"url":"/media/","name":"","mime":"image/jpeg","sizeBytes":"pin":{"lat":,"lng":,"label":"',
    '{"t":"call","callId":,"route":"sendMessage","body":{"t":"reply","callId":,"status":200,"body":{"id":"',
    '{"t":"alert","alert":{"id":"","kind":"critical","senderName":"","senderCallsign":"","endedAt":null,"tally":null,"addressed":true,"ackAt":null,"answer":null}}',
    '{"t":"events","orgId":"","cursor":{"seq":,"id":""},"events":[{"type":"message","message":{"id":"","clientId":"","conversationId":"","senderId":"","kind":"text","text":"","attachment":null,"pin":null,"critical":false,"priority":"essential","state":"sent","createdAt":"20Z","sentAt":"20Z","seq":,"place":}}]}',
  ].join(''),
);
