import {
  DEVICE_KINDS,
  DEVICE_NAME_MAX,
  ROLES,
} from '../../../protocol/accounts.js';
import {
  array,
  boolean,
  libraryId,
  object,
  oneOf,
  string,
  text,
  time,
} from '../http/schemas.js';

/** Loose enough that the rules, with their clearer messages, do the refusing. */
export const typedField = text(1000);

export const deviceSchema = object({
  name: text(DEVICE_NAME_MAX),
  kind: oneOf(DEVICE_KINDS),
});

export const folderIdsSchema = array(libraryId, {
  uniqueItems: true,
  maxItems: 1000,
});

const sessionFields = {
  expiresAt: time,
  mediaKey: string,
  deviceId: string,
  sharedScreen: boolean,
  user: object({ id: string, username: string, role: oneOf(ROLES) }),
};
export const sessionSchema = object(sessionFields);
export const newSessionSchema = object({ token: string, ...sessionFields });
