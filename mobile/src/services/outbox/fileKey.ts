/** The `FileStore` key of an attachment. It is the same for an outbox item and its sent message. */
export const getFileKey = (senderId: string, clientId: string) =>
  `${senderId}-${clientId}`;
