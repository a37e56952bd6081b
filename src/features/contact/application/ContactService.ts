import type { ApiSchemas } from '../../../shared/api/schemas';
import { PersistedStore } from '../../../shared/application/PersistedStore';
import type { Device } from '../../../shared/application/ports';
import { toTimestamp } from '../../../shared/domain/time';
import {
  EMPTY_FORM,
  isSameForm,
  type ContactForm,
} from '../domain/contactForm';

// Keeps the stored value under 256 KB however much is pasted into a field.
const MAX_STORED_FIELD_LENGTH = 16_000;

export interface ContactApi {
  sendMessage(message: ApiSchemas['ContactMessage']): Promise<void>;
}

interface ContactState {
  draft: ContactForm;
  /** The last submission that got no response. Sending the same form again reuses its id. */
  unconfirmed?: { id: string; form: ContactForm };
}

export class ContactService {
  private constructor(
    private readonly store: PersistedStore<ContactState>,
    private readonly api: ContactApi,
    private readonly device: Device,
  ) {}

  static async open(device: Device, api: ContactApi): Promise<ContactService> {
    const store = await PersistedStore.open<ContactState>(
      device.keyValueStore,
      'contact',
      { draft: EMPTY_FORM },
    );
    return new ContactService(store, api, device);
  }

  getDraft(): ContactForm {
    return this.store.getState().draft;
  }

  saveDraft({ category, body, replyAddress }: ContactForm): Promise<void> {
    const draft = {
      category,
      body: body.slice(0, MAX_STORED_FIELD_LENGTH),
      replyAddress: replyAddress.slice(0, MAX_STORED_FIELD_LENGTH),
    };
    return this.store.updateState(state => ({ ...state, draft }));
  }

  /** Sends a validated form, then clears the draft. */
  async sendForm(form: ContactForm): Promise<void> {
    let id = this.device.idGenerator.createRandomId();
    // Updates run one at a time, so the second send of a double tap finds the id of the first.
    await this.store.updateState(state => {
      if (state.unconfirmed && isSameForm(state.unconfirmed.form, form)) {
        id = state.unconfirmed.id;
      }
      return { ...state, unconfirmed: { id, form } };
    });
    await this.api.sendMessage({
      id,
      category: form.category,
      body: form.body,
      replyAddress: form.replyAddress || undefined,
      appVersion: this.device.appVersion,
      sentAt: toTimestamp(this.device.clock.getTime()),
    });
    await this.store.updateState(() => ({ draft: EMPTY_FORM }));
  }
}
