import { strToU8 } from 'fflate';

/** What stands in a frame's text for an id, a time, or one of those repeated. JSON never holds these raw. */
export const marks = { id: '\x01', time: '\x02', again: '\x03' } as const;
const { id, time, again } = marks;

/**
 * Deflate's preset dictionary: the words that frames repeat, commonest last. Each
 * frame is compressed alone, so that one buffer serves every recipient, and iOS
 * has no permessage-deflate. Both ends must hold the same bytes: a change here
 * needs a new frame kind.
 */
export const dictionary = strToU8(
  [
    `{"t":"hello","token":"eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiI","cursors":{${id}:{"seq":"}},"alertIds":[],"lowBandwidth":false}`,
    `{"t":"watch","watch":{"selectedSlot":null,"bounds":{"south":,"west":,"north":,"east":},"orgId":${id},"watchId":`,
    `{"t":"welcome","now":,"closedAlertIds":[]}{"t":"synced"}{"t":"typing"{"t":"receipt"`,
    `"head":{"org":{"policy":{"forceSharingOnDuty":false,"updateIntervalSec":30,"staleAfterSec":300,"guestsSeeMap":false,"realertAfterSec":60,"textAfterSec":120,"textAlertContent":false}},"agencies":[{"color":"#"membership":{"orgName":"joinedAt":"role":"admin"guest"`,
    `"conversations":[{"id":${id},"orgId":${again}0,"type":"direct"group"broadcast","title":null,"memberIds":[${id},${id}],"agencyIds":[],"createdBy":"lastMessage":null,"lastMessageAt":"lastSeq":"muted":false}`,
    `"route":"markRead"confirmReached"acknowledge"setDuty"setStatus"{"type":"read","conversationId":${id},"userId":${id},"readSeq":,"unreadCount":0}`,
    `{"type":"ack","ack":{"messageId":{"type":"alert_ended","alertId":${id},"tally":{"revision":,"recipients":,"reached":,"acknowledged":,"needHelp":0,"acknowledgedBy":[]}`,
    `"attachment":{"url":"/media/","name":"","mime":"image/jpeg","sizeBytes":"pin":{"lat":,"lng":,"label":"`,
    `en_route on_scene"events":[{"type":"duty","duty":{"userId":${id},"orgId":${again}0,"onDuty":false,`,
    `{"t":"snapshot","orgId":${id},"cursor":{"seq":","page":"m"},"members":[{"userId":${id},"agencyId":${id},"role":"member","status":"active","slot":,"displayName":"","callsign":""},{"userId":${id},"agencyId":null`,
    `"}],"duties":[{"userId":${again}1,"orgId":${again}0,"onDuty":true,"sharing":true,"changedAt":${time},"deviceId":null,"status":"available","statusAt":${again},"maydayId":null},{"userId":${again},"maydayId":null}]}`,
    `{"t":"call","callId":,"route":"sendMessage","orgId":${id},"body":{"kind":"text","text":"","clientId":${id},"conversationId":${id},"createdAt":${time}}}{"t":"reply","callId":,"status":204},"status":200,"body":{"id":`,
    `{"t":"alert","alert":{"id":${id},"orgId":${id},"kind":"critical","conversationId":${id},"senderId":${id},"senderName":"","senderCallsign":"","pin":null,"createdAt":${time},"sentAt":${time},"endedAt":null,"tally":null,"addressed":true,"ackAt":null,"answer":null}}`,
    `{"t":"events","orgId":${id},"cursor":{"seq":,"id":""},"events":[{"type":"message","message":{"id":${id},"clientId":${id},"conversationId":${id},"senderId":${id},"kind":"text","text":"","attachment":null,"pin":null,"critical":false,"priority":"essential","state":"sent","createdAt":${time},"sentAt":${time},"seq":,"place":}}]}`,
  ].join(''),
);
