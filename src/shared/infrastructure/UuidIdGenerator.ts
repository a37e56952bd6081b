import uuid from 'react-native-uuid';
import type { IdGenerator } from '../application/ports';

// Part of the stored format: another namespace would change every name-based id.
const UUID_NAMESPACE = '3f0c6d1e-8b57-4a92-9c41-d7e25a60b8f3';

export class UuidIdGenerator implements IdGenerator {
  createRandomId(): string {
    return uuid.v4();
  }

  createNameBasedId(name: string): string {
    return uuid.v5(name, UUID_NAMESPACE) as string;
  }
}
