/** Names a message's attachment on the device, so that the outbox's copy also serves once it is sent. */
export const getFileKey = (senderId: string, clientId: string) =>
  `${senderId}-${clientId}`;
