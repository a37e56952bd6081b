import uuid from 'react-native-uuid';
import { v5 as createUuidV5 } from 'uuid';
import type { IdGenerator } from '../application/ports';

// Part of the stored format: another namespace would change every name-based id.
const UUID_NAMESPACE = '3f0c6d1e-8b57-4a92-9c41-d7e25a60b8f3';

export class UuidIdGenerator implements IdGenerator {
  createRandomId(): string {
    return uuid.v4();
  }

  // The v5 of react-native-uuid is not RFC 9562: it uses the hash's hex digits as bytes.
  createNameBasedId(name: string): string {
    return createUuidV5(name, UUID_NAMESPACE);
  }
}
